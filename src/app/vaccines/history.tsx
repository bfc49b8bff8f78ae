export { VaccineHistoryScreen as default } from '../../features/vaccines';
