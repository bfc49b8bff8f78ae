export { MapScreen as default } from '../../features/check-ins';
