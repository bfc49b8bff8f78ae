import type { Catalog } from '../catalog';

export const memoir: Catalog['memoir'] = {};
