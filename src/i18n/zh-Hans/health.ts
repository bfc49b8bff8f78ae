import type { Catalog } from '../catalog';

export const health: Catalog['health'] = {
  tabs: { vaccines: '疫苗', medications: '用药', illness: '病历', weight: '体重' },
  add: { vaccines: '添加接种记录', medications: '添加用药', illness: '添加病历', weight: '记录体重' },
};
