export { type Dataset, FIRST_PET_ID, generateDataset } from './generateDataset';
export { loadDataset } from './loadDataset';
export { DATASET_SHAPES, type ShapeName } from './shapes';
