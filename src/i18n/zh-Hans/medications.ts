import type { Catalog } from '../catalog';

export const medications: Catalog['medications'] = {
  listSeparator: '、',
  describe: {
    daily: '每天 {{times}}',
    everyDays: '每 {{days, number}} 天，{{times}}',
    from: '{{from}}起',
    fromTo: '{{from}}至{{to}}',
    noDoses: '还没有用药记录',
    given_other: '应给药 {{count, number}} 次，已给 {{given, number}} 次',
    skipped: '跳过 {{number, number}} 次',
    missed: '未记录 {{number, number}} 次',
  },
};
