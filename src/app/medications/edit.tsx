export { MedicationEditScreen as default } from '../../features/medications';
