export { EntryEditScreen as default } from '../../../features/illness';
