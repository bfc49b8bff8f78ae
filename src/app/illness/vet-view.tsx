export { VetViewScreen as default } from '../../features/illness';
