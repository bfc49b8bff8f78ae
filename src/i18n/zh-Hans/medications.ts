import type { Catalog } from '../catalog';

export const medications: Catalog['medications'] = {};
