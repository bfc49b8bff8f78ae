import type { Catalog } from '../catalog';

export const badges: Catalog['badges'] = {};
