import type { Catalog } from '../catalog';

export const weight: Catalog['weight'] = {};
