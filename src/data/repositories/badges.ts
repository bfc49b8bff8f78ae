import { BADGE_RULES, type BadgeMetric, type BadgeRule } from '../../domain/badges';
import type { CalendarDate } from '../../domain/dates';
import { countDaysTogether } from '../../domain/petAge';
import type { Session } from '../database';
import type { EntityKind } from '../entities';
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

export function listRulesAffectedBy(kind: EntityKind): BadgeRule[] {
  return BADGE_RULES.filter((rule) => METRIC_SOURCES[rule.metric].kind === kind);
}

/** Returns the value of the rule's metric, capped at its threshold so that the count stops early. */
export async function measureProgress(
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
