export { WeightEditScreen } from './WeightEditScreen';
export { WeightPanel } from './WeightPanel';
