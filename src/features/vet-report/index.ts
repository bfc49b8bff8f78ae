export { VetReportScreen } from './VetReportScreen';
