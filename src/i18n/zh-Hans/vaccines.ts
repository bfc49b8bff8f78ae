import type { Catalog } from '../catalog';

export const vaccines: Catalog['vaccines'] = {};
