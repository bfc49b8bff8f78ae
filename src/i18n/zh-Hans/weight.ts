import type { Catalog } from '../catalog';

export const weight: Catalog['weight'] = {
  latest: '最新 · {{date}}',
  changeSince: '较{{date}} {{change}}',
  unchangedSince: '与{{date}}持平',
  history: '历史记录',
  chart: '{{from}}至{{to}}的体重曲线。最轻 {{lowest}}，最重 {{highest}}。',
  singleEntryHint: '再记一次体重，就能看到变化趋势。',
  ranges: { title: '图表范围', threeMonths: '3 个月', year: '1 年', all: '全部' },
  empty: {
    title: '还没有体重记录',
    message: '隔段时间给{{name}}称一称，\n就能看到体重的变化。',
    action: '记下第一次体重',
  },
  form: {
    addTitle: '记录体重',
    editTitle: '编辑体重',
    weight: '体重',
    date: '日期',
    first: '{{name}}的第一次称重',
    previous: '上次 {{weight}}',
    trend: '近期趋势',
    tip: '没有宠物秤？抱着{{name}}称一次，再减去自己的体重。',
  },
};
