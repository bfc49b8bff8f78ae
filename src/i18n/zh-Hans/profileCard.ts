import type { Catalog } from '../catalog';

export const profileCard: Catalog['profileCard'] = {};
