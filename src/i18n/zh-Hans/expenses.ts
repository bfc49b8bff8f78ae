import type { Catalog } from '../catalog';

export const expenses: Catalog['expenses'] = {};
