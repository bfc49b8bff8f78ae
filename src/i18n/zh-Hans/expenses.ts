import type { Catalog } from '../catalog';

export const expenses: Catalog['expenses'] = {
  categories: {
    food: '食品',
    medical: '医疗',
    grooming: '洗护',
    supplies: '用品',
    services: '服务',
    other: '其他',
  },
  add: '记一笔',
  total: '合计',
  noSpending: '本月没有花销',
  details: '明细',
  deleteAction: '删除这笔花销',
  empty: {
    title: '还没有记过账',
    action: '记下第一笔',
    message: '记下口粮、看病和零食的花费，看看养{{name}}的钱都花在了哪里。',
  },
  months: {
    previous: '上个月',
    next: '下个月',
    choose: '{{month}}，选择月份',
    title: '选择月份',
    year: '年份',
    current: '回到本月',
  },
  change: {
    above: '比去年多 {{percent}}',
    below: '比去年少 {{percent}}',
    same: '与去年持平',
    multiple: '是去年的 {{factor}} 倍',
    overMultiple: '超过去年的 {{factor}} 倍',
    sameDays: '去年同月截至{{date}}支出 {{amount}}',
    wholeMonth: '{{month}}支出 {{amount}}',
  },
  comparison: {
    title: '同比',
    tableTitle: '{{year}} 年与 {{previousYear}} 年',
    chart: '每月花销。{{year}} 年：{{total}}。{{previousYear}} 年：{{previousTotal}}。',
    previousTotal: '{{year}} 年：{{total}}',
  },
  card: { title: '本月花销', nothingYet: '还没有花销' },
  form: {
    editTitle: '编辑花销',
    amount: '金额',
    category: '分类',
    date: '日期',
    note: '备注',
    notePlaceholder: '这笔钱花在了哪里？',
  },
};
