import type { Href } from 'expo-router';

import type { Pet } from '../../domain/schemas';
import type { TimelineRow } from '../../domain/timeline';
import type { Formatter } from '../../i18n/formatter';
import { getRecordHref } from '../common';
import type { Labels } from './labels';

interface RowDescription {
  title: string;
  /** Shown after the date. */
  details: (string | null)[];
  /** An amount or a weight. */
  figure?: string;
}

export function describeRow(row: TimelineRow, labels: Labels, formatter: Formatter): RowDescription {
  const { t } = formatter.options;
  const kindName = t(`timeline.kinds.${row.kind}`);
  const label = labels[row.kind]?.[row.labelKey ?? ''] ?? null;
  const title = row.title ?? kindName;
  const quantity = row.quantity ?? 0;

  switch (row.kind) {
    case 'diaryEntries':
      return { title, details: [label !== null && label !== title ? label : kindName] };
    case 'checkIns':
      return { title, details: [label, row.detail?.trim() ?? null] };
    case 'illnessCases':
      return { title, details: [kindName, label] };
    case 'illnessEntries':
      return { title, details: [label] };
    case 'vaccineDoses':
    case 'medicationSchedules':
    case 'badgeUnlocks':
      return { title: label ?? title, details: [kindName, row.detail] };
    case 'weightEntries':
      return { title, details: [], figure: formatter.formatWeight(quantity) };
    case 'expenses':
      return { title: label ?? title, details: [kindName], figure: formatter.formatMoney(quantity) };
    case 'memoirs':
      return { title: t('timeline.memoirTitle', { year: quantity }), details: [] };
    case 'pets':
      return { title, details: [] };
  }
}

export function getRowHref({ kind, id, quantity }: TimelineRow, pet: Pet): Href {
  switch (kind) {
    case 'pets':
      return { pathname: '/pets/profile', params: { id: pet.id } };
    case 'badgeUnlocks':
      return { pathname: '/badges', params: { badge: id } };
    case 'memoirs':
      return { pathname: '/memoir', params: { year: String(quantity) } };
    default:
      return getRecordHref(kind, id);
  }
}
