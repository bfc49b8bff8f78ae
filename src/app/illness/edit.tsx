export { CaseEditScreen as default } from '../../features/illness';
