import type { Catalog } from '../catalog';

export const vetReport: Catalog['vetReport'] = {};
