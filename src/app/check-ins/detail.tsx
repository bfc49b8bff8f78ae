export { CheckInDetailScreen as default } from '../../features/check-ins';
