import type { Catalog } from '../catalog';

export const illness: Catalog['illness'] = {};
