export { VetReportScreen as default } from '../features/vet-report';
