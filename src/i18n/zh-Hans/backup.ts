import type { Catalog } from '../catalog';

export const backup: Catalog['backup'] = {};
