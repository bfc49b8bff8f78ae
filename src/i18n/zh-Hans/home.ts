import type { Catalog } from '../catalog';

export const home: Catalog['home'] = {
  settings: '设置',
};
