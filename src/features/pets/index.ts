export { FirstRunScreen } from './FirstRunScreen';
export { PetArchiveScreen } from './PetArchiveScreen';
export { PetEditScreen } from './PetEditScreen';
export { PetProfileScreen } from './PetProfileScreen';
export { PetSwitcherSheet } from './PetSwitcherSheet';
