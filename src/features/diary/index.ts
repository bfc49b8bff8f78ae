export { DiaryEntryEditScreen } from './DiaryEntryEditScreen';
export { DiaryEntryScreen } from './DiaryEntryScreen';
export { DiaryScreen } from './DiaryScreen';
export { MILESTONE_ICONS } from './milestoneIcons';
export { OnThisDayCard } from './OnThisDayCard';
