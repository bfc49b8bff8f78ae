export { DoseEditScreen as default } from '../../features/vaccines';
