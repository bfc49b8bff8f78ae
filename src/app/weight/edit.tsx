export { WeightEditScreen as default } from '../../features/weight';
