import type { Catalog } from '../catalog';

export const home: Catalog['home'] = {
  settings: '设置',
  search: '搜索',
  profile: '{{name}}的档案',
  daysTogether_other: '天的陪伴',
  since: '从{{date}}开始',
  period: '{{from}}至\n{{to}}',
  addArrivalDate: '记下到家日',
  addArrivalDateHint: '数一数相伴的日子',
  due: '今日待办',
  dueFailed: '今日待办没能加载，你的记录不受影响。',
  shortcuts: {
    diary: '日记',
    diaryCount_zero: '还没有日记',
    diaryCount_other: '{{count, number}} 篇',
    memoir: '回忆录',
    memoirYear: '{{year}} 年至今',
    memoirLastYear: '回顾 {{year}} 年',
    memoirArchived: '相伴的岁月',
    timeline: '时间线',
    timelineHint: '全部记录',
    card: '名片',
    cardHint: '分享给朋友',
  },
};
