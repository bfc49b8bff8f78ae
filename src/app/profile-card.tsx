export { ProfileCardScreen as default } from '../features/profile-card';
