import {
  BADGE_RULES,
  type BadgeGoal,
  type BadgeMetric,
  type BadgeRule,
  findNearestGoal,
  GOAL_RULES,
} from '../../domain/badges';
import { type CalendarDate, toCalendarDate } from '../../domain/dates';
import { countDaysTogether } from '../../domain/petAge';
import type { BadgeKey } from '../../domain/schemas';
import type { Session } from '../database';
import type { EntityKind, TableName } from '../entities';
import type { Query } from '../query';
import { findRow } from './records';

interface MetricSource {
  kind: EntityKind;
  /** Counts distinct values of this expression instead of rows. */
  distinct?: string;
  condition?: string;
}

const METRIC_SOURCES: Record<BadgeMetric, MetricSource> = {
  petCount: { kind: 'pets' },
  daysTogether: { kind: 'pets' },
  doseCount: { kind: 'vaccineDoses' },
  illnessCaseCount: { kind: 'illnessCases' },
  recoveredCaseCount: { kind: 'illnessCases', condition: "status = 'recovered'" },
  checkInCount: { kind: 'checkIns' },
  cityCount: { kind: 'checkIns', distinct: 'cityKey', condition: 'cityKey IS NOT NULL' },
  beachCheckInCount: { kind: 'checkIns', condition: "placeType = 'beach'" },
  mountainCheckInCount: { kind: 'checkIns', condition: "placeType = 'mountain'" },
  favoriteCount: { kind: 'checkIns', condition: 'favorite = 1' },
  diaryEntryCount: { kind: 'diaryEntries' },
  milestoneCount: { kind: 'diaryEntries', distinct: 'milestoneKey', condition: 'milestoneKey IS NOT NULL' },
  expenseCount: { kind: 'expenses' },
  expenseMonthCount: { kind: 'expenses', distinct: 'substr(date, 1, 7)' },
  weightEntryCount: { kind: 'weightEntries' },
};

const PROGRESS_TABLES: TableName[] = [
  'badgeUnlocks',
  ...new Set(Object.values(METRIC_SOURCES).map((source) => source.kind)),
];

export function listRulesAffectedBy(kind: EntityKind): BadgeRule[] {
  return BADGE_RULES.filter((rule) => METRIC_SOURCES[rule.metric].kind === kind);
}

/** Returns the value of the rule's metric, capped at its threshold so that the count stops early. */
async function measureProgress(
  session: Session,
  rule: BadgeRule,
  petId: string,
  today: CalendarDate,
): Promise<number> {
  if (rule.metric === 'daysTogether') {
    const pet = await findRow(session, 'pets', petId);
    return Math.min((pet && countDaysTogether(pet, today)) ?? 0, rule.threshold);
  }
  const { kind, distinct, condition = 'TRUE' } = METRIC_SOURCES[rule.metric];
  const petColumn = kind === 'pets' ? 'id' : 'petId';
  const selection = distinct ? `DISTINCT ${distinct}` : '1';
  const rows = await session.connection.query(
    `SELECT ${selection} FROM ${kind} WHERE ${petColumn} = ? AND ${condition} LIMIT ${rule.threshold}`,
    [petId],
  );
  return rows.length;
}

/** Returns those of `rules` that are still locked for the pet and whose condition now holds. */
export async function findNewlyMetRules(
  session: Session,
  rules: BadgeRule[],
  petId: string,
  today: CalendarDate,
): Promise<BadgeRule[]> {
  if (rules.length === 0) return [];
  const unlockedRows = await session.connection.query('SELECT badgeKey FROM badgeUnlocks WHERE petId = ?', [
    petId,
  ]);
  const unlockedKeys = new Set(unlockedRows.flat());
  const metRules: BadgeRule[] = [];
  for (const rule of rules) {
    if (unlockedKeys.has(rule.key)) continue;
    if ((await measureProgress(session, rule, petId, today)) >= rule.threshold) metRules.push(rule);
  }
  return metRules;
}

export interface UnlockedBadge {
  badgeKey: BadgeKey;
  /** The day of the unlock in the device's time zone. */
  unlockedOn: CalendarDate;
}

/** The pet's unlocked badges, latest first. */
export const unlockedBadgesQuery: Query<string, UnlockedBadge[]> = {
  name: 'unlockedBadges',
  tables: ['badgeUnlocks'],
  async run(session, petId) {
    const rows = await session.connection.query(
      'SELECT badgeKey, unlockedAt FROM badgeUnlocks WHERE petId = ? ORDER BY julianday(unlockedAt) DESC, id DESC',
      [petId],
    );
    return (rows as [BadgeKey, string][]).map(([badgeKey, unlockedAt]) => ({
      badgeKey,
      unlockedOn: toCalendarDate(new Date(unlockedAt)),
    }));
  },
};

export interface BadgeStatus extends BadgeRule {
  /** Null while the badge is locked. */
  unlockedOn: CalendarDate | null;
  /** From 0 to `threshold`. */
  progress: number;
}

/** Every badge in display order. Only locked badges are measured. */
export const badgeStatusesQuery: Query<{ petId: string; today: CalendarDate }, BadgeStatus[]> = {
  name: 'badgeStatuses',
  tables: PROGRESS_TABLES,
  async run(session, { petId, today }) {
    const unlockedBadges = await unlockedBadgesQuery.run(session, petId);
    const statuses: BadgeStatus[] = [];
    for (const rule of BADGE_RULES) {
      const unlockedOn = unlockedBadges.find((badge) => badge.badgeKey === rule.key)?.unlockedOn ?? null;
      const progress = unlockedOn ? rule.threshold : await measureProgress(session, rule, petId, today);
      statuses.push({ ...rule, unlockedOn, progress });
    }
    return statuses;
  },
};

export interface BadgeSummary {
  /** Latest first. */
  unlockedBadges: UnlockedBadge[];
  nextGoal: BadgeGoal | null;
}

export const badgeSummaryQuery: Query<{ petId: string; today: CalendarDate }, BadgeSummary> = {
  name: 'badgeSummary',
  tables: PROGRESS_TABLES,
  async run(session, { petId, today }) {
    const unlockedBadges = await unlockedBadgesQuery.run(session, petId);
    const goals: BadgeGoal[] = [];
    for (const rule of GOAL_RULES) {
      if (unlockedBadges.some((badge) => badge.badgeKey === rule.key)) continue;
      // A locked badge that one record unlocks has no progress to measure.
      const progress = rule.threshold === 1 ? 0 : await measureProgress(session, rule, petId, today);
      if (progress < rule.threshold) goals.push({ ...rule, remainingCount: rule.threshold - progress });
    }
    return { unlockedBadges, nextGoal: findNearestGoal(goals) };
  },
};
