export { PetArchiveScreen as default } from '../../../features/pets';
