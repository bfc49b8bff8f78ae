export { CheckInEditScreen as default } from '../../features/check-ins';
