import type { Catalog } from '../catalog';

export const badges: Catalog['badges'] = {
  title: '徽章',
  latest: '最新：{{name}}',
  unlockedOfTotal: '/ {{total}} 枚已解锁',
  unlockedOn: '{{date}}解锁',
  locked: '尚未解锁',
  howToEarn: '如何获得',
  howItWasEarned: '获得条件',
  progressLabel: '进度',
  unlockedCell: '{{name}} {{caption}}，已解锁',
  lockedCell: '{{name}} {{caption}}，未解锁',
  celebration: {
    message_other: '{{name}}获得了 {{count}} 枚新徽章',
    listSeparator: '、',
  },
  progress: {
    doseCount: '{{progress}} / {{threshold}} 次接种',
    cityCount: '{{progress}} / {{threshold}} 座城市',
    favoriteCount: '{{progress}} / {{threshold}} 个收藏',
    milestoneCount: '{{progress}} / {{threshold}} 个里程碑',
    expenseMonthCount: '{{progress}} / {{threshold}} 个月',
    weightEntryCount: '{{progress}} / {{threshold}} 次体重',
    daysTogether: '{{progress}} / {{threshold}} 天',
  },
  items: {
    pet_created: { name: '第一步', condition: '添加一只宠物', story: '{{name}}的故事翻开了第一页。' },
    dose_count_1: { name: '守护者', condition: '记录一次疫苗', story: '小小一针，{{name}}多了一份保护。' },
    dose_count_5: {
      name: '全面防护',
      condition: '记录 5 次疫苗',
      story: '五次接种都记下了，{{name}}被照顾得很好。',
    },
    illness_case_count_1: {
      name: '勇敢小病号',
      condition: '记录一次生病',
      story: '{{name}}很勇敢，而你一直都在。',
    },
    illness_case_recovered: {
      name: '康复啦',
      condition: '从一次生病中康复',
      story: '{{name}}又活蹦乱跳了。',
    },
    check_in_count_1: {
      name: '探险家',
      condition: '打卡一个地点',
      story: '{{name}}的地图上有了第一个爪印。',
    },
    city_count_2: { name: '双城记', condition: '在 2 座城市打卡', story: '一座城市已经不够{{name}}逛了。' },
    city_count_5: {
      name: '跨城旅行家',
      condition: '在 5 座城市打卡',
      story: '已经有五座城市见过{{name}}了。',
    },
    check_in_beach: { name: '海滩日', condition: '在海滩打卡', story: '{{name}}的爪子里全是沙子。' },
    check_in_mountain: { name: '山野伙伴', condition: '在山上打卡', story: '{{name}}看过山顶的风景了。' },
    favorite_count_10: {
      name: '收藏家',
      condition: '收藏 10 个地点',
      story: '十个{{name}}随时都想再去的地方。',
    },
    diary_entry_count_1: { name: '故事大王', condition: '写一篇日记', story: '原来{{name}}有这么多话想说。' },
    milestone_count_5: {
      name: '里程碑守护者',
      condition: '记录 5 个不同的里程碑',
      story: '{{name}}的五个重要时刻，永远留下了。',
    },
    expense_count_1: { name: '小账房', condition: '记一笔花销', story: '为{{name}}花的每一笔都值得。' },
    expense_month_count_3: {
      name: '精打细算',
      condition: '在 3 个不同的月份记账',
      story: '已经为{{name}}记了三个月的账。',
    },
    weight_entry_count_10: {
      name: '茁壮成长',
      condition: '记录 10 次体重',
      story: '称了十次体重，{{name}}差一点就坐稳了。',
    },
    days_together_365: { name: '一周年', condition: '相伴 365 天', story: '你和{{name}}相伴整整一年了。' },
  },
};
