import type { Catalog } from '../catalog';

export const diary: Catalog['diary'] = {};
