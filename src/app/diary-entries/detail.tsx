export { DiaryEntryScreen as default } from '../../features/diary';
