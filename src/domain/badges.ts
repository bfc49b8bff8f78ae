import { BADGE_KEYS, type BadgeKey } from './schemas';

export type BadgeMetric =
  | 'petCount'
  | 'doseCount'
  | 'illnessCaseCount'
  | 'recoveredCaseCount'
  | 'checkInCount'
  | 'cityCount'
  | 'beachCheckInCount'
  | 'mountainCheckInCount'
  | 'favoriteCount'
  | 'diaryEntryCount'
  | 'milestoneCount'
  | 'expenseCount'
  | 'expenseMonthCount'
  | 'weightEntryCount'
  | 'daysTogether';

/** A badge unlocks when its metric reaches its threshold. */
export interface BadgeRule {
  key: BadgeKey;
  metric: BadgeMetric;
  threshold: number;
}

const CONDITIONS: Record<BadgeKey, Omit<BadgeRule, 'key'>> = {
  pet_created: { metric: 'petCount', threshold: 1 },
  dose_count_1: { metric: 'doseCount', threshold: 1 },
  dose_count_5: { metric: 'doseCount', threshold: 5 },
  illness_case_count_1: { metric: 'illnessCaseCount', threshold: 1 },
  illness_case_recovered: { metric: 'recoveredCaseCount', threshold: 1 },
  check_in_count_1: { metric: 'checkInCount', threshold: 1 },
  city_count_2: { metric: 'cityCount', threshold: 2 },
  city_count_5: { metric: 'cityCount', threshold: 5 },
  check_in_beach: { metric: 'beachCheckInCount', threshold: 1 },
  check_in_mountain: { metric: 'mountainCheckInCount', threshold: 1 },
  favorite_count_10: { metric: 'favoriteCount', threshold: 10 },
  diary_entry_count_1: { metric: 'diaryEntryCount', threshold: 1 },
  milestone_count_5: { metric: 'milestoneCount', threshold: 5 },
  expense_count_1: { metric: 'expenseCount', threshold: 1 },
  expense_month_count_3: { metric: 'expenseMonthCount', threshold: 3 },
  weight_entry_count_10: { metric: 'weightEntryCount', threshold: 10 },
  days_together_365: { metric: 'daysTogether', threshold: 365 },
};

export const BADGE_RULES: BadgeRule[] = BADGE_KEYS.map((key) => ({ key, ...CONDITIONS[key] }));

/** The badges that the app may suggest earning. Nobody aims for an illness. */
export const GOAL_RULES = BADGE_RULES.filter(
  ({ metric }) => metric !== 'illnessCaseCount' && metric !== 'recoveredCaseCount',
);

export interface BadgeGoal extends BadgeRule {
  /** `threshold` minus the metric's value. */
  remainingCount: number;
}

/** Returns the goal with the least remaining. A tie goes to the one with more progress, then to the earlier one. */
export function findNearestGoal(goals: BadgeGoal[]): BadgeGoal | null {
  const [nearestGoal] = [...goals].sort(
    (first, second) => first.remainingCount - second.remainingCount || second.threshold - first.threshold,
  );
  return nearestGoal ?? null;
}
