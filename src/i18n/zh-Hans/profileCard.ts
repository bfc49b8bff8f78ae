import type { Catalog } from '../catalog';

export const profileCard: Catalog['profileCard'] = {
  title: '名片',
  share: '分享',
  loading: '正在生成名片',
  failedTitle: '名片没能生成',
  privacy: '名片上不含位置、芯片号和电话号码。',
  born: '{{date}}出生',
  days_other: '天的陪伴',
  cities_other: '座城市',
  badges_other: '枚徽章',
};
