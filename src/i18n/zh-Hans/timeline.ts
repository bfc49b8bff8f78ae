import type { Catalog } from '../catalog';

export const timeline: Catalog['timeline'] = {};
