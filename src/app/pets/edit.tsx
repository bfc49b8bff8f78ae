export { PetEditScreen as default } from '../../features/pets';
