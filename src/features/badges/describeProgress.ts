import type { TFunction } from 'i18next';

import type { BadgeStatus } from '../../data/repositories/badges';
import type { BadgeGoal, BadgeMetric } from '../../domain/badges';

/** The metrics that have a badge with a threshold above 1. */
const COUNTED_METRICS = [
  'doseCount',
  'cityCount',
  'favoriteCount',
  'milestoneCount',
  'expenseMonthCount',
  'weightEntryCount',
  'daysTogether',
] as const satisfies BadgeMetric[];

function isCountedMetric(metric: BadgeMetric): metric is (typeof COUNTED_METRICS)[number] {
  return COUNTED_METRICS.some((candidate) => candidate === metric);
}

/** Returns `9 of 10 favourites`, or null for a badge that one record unlocks. */
export function describeProgress({ metric, progress, threshold }: BadgeStatus, t: TFunction): string | null {
  if (threshold === 1 || !isCountedMetric(metric)) return null;
  return t(`badges.progress.${metric}`, { progress, threshold });
}

/** Returns `1 favourite to go`, or the condition of a badge that one record unlocks. */
export function describeGoal({ key, metric, remainingCount, threshold }: BadgeGoal, t: TFunction): string {
  if (threshold === 1 || !isCountedMetric(metric)) return t(`badges.items.${key}.condition`);
  return t(`badges.remaining.${metric}`, { count: remainingCount });
}
