export { CaseDetailScreen as default } from '../../features/illness';
