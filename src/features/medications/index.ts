export { DueMedicationRow } from './DueMedicationRow';
export { MedicationDetailScreen } from './MedicationDetailScreen';
export { MedicationEditScreen } from './MedicationEditScreen';
export { MedicationsPanel } from './MedicationsPanel';
export { TimeZoneCheck } from './TimeZoneCheck';
export { useDueMedications } from './useDueMedications';
export { useExactAlarmPrompt } from './useExactAlarms';
export { useMedicationResponseHandler } from './useMedicationResponseHandler';
