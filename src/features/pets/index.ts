export { FirstRunScreen } from './FirstRunScreen';
export { PetEditScreen } from './PetEditScreen';
export { PetSwitcherSheet } from './PetSwitcherSheet';
