export { ClosingNoteScreen as default } from '../../../features/memoir';
