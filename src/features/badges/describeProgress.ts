import type { TFunction } from 'i18next';

import type { BadgeStatus } from '../../data/repositories/badges';

/** Returns `9 of 10 favourites`, or null for a badge that one record unlocks. */
export function describeProgress({ metric, progress, threshold }: BadgeStatus, t: TFunction): string | null {
  if (threshold === 1) return null;
  switch (metric) {
    case 'doseCount':
    case 'cityCount':
    case 'favoriteCount':
    case 'milestoneCount':
    case 'expenseMonthCount':
    case 'weightEntryCount':
    case 'daysTogether':
      return t(`badges.progress.${metric}`, { progress, threshold });
    default:
      return null;
  }
}
