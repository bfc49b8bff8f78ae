export { expenses } from './expenses';
export { illnessCases, illnessEntries, vaccineDoses, weightEntries } from './health';
export { medicationLogs, medicationSchedules } from './medications';
export { badgeUnlocks, checkIns, diaryEntries, memoirs } from './memories';
export { pets } from './pets';
export { deviceState, drafts, settings } from './preferences';
