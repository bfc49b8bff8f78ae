export { ProfileCardScreen } from './ProfileCardScreen';
