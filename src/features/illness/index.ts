export { CaseDetailScreen } from './CaseDetailScreen';
export { CaseEditScreen } from './CaseEditScreen';
export { describeCasePeriod, describeEarlierRegimen, describeKilograms, describeSex } from './descriptions';
export { EntryEditScreen } from './EntryEditScreen';
export { IllnessPanel } from './IllnessPanel';
export { VetViewScreen } from './VetViewScreen';
