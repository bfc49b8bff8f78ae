export { PetProfileScreen as default } from '../../features/pets';
