import type { Catalog } from '../catalog';

export const reminders: Catalog['reminders'] = {
  channels: { vaccines: '疫苗提醒', medications: '用药提醒' },
  openApp: '请打开应用，以便安排之后的提醒。',
  vaccines: {
    title: '{{pet}}的健康提醒',
    groupTitle: '{{count, number}} 只宠物的健康提醒',
    petLine: '{{pet}}：{{line}}',
    upcoming_other: '{{vaccine}}还有 {{count, number}} 天到期。',
    due: '{{vaccine}}今天到期。',
    overdue: '{{vaccine}}已逾期 {{count, number}} 天。',
  },
  denied: {
    title: '提醒未开启',
    message: '到期事项仍会显示在这里。允许通知后即可收到提醒。',
  },
};
