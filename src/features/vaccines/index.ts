export { getVaccineName } from './describeVaccine';
export { DueVaccineRow } from './DueVaccineRow';
export { DoseEditScreen } from './form/DoseEditScreen';
export { useDueVaccines } from './useDueVaccines';
export { VaccineHistoryScreen } from './VaccineHistoryScreen';
export { VaccinesCard } from './VaccinesCard';
export { VaccinesPanel } from './VaccinesPanel';
