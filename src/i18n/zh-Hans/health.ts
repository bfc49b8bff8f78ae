import type { Catalog } from '../catalog';

export const health: Catalog['health'] = {};
