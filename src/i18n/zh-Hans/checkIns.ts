import type { Catalog } from '../catalog';

export const checkIns: Catalog['checkIns'] = {};
