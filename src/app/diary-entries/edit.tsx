export { DiaryEntryEditScreen as default } from '../../features/diary';
