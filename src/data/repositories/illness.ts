import { and, between, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { CalendarDate, DateRange } from '../../domain/dates';
import { ALL_DATES } from '../../domain/medications/periods';
import type { IllnessCase, IllnessEntry, MedicationSchedule } from '../../domain/schemas';
import type { Session } from '../database';
import { type Cursor, isOlderThan, orderNewestFirst, PAGE_SIZE, type PagedQuery, type Query } from '../query';
import { illnessCases, illnessEntries, medicationSchedules } from '../tables';

export interface CaseSummary extends Pick<IllnessCase, 'id' | 'title' | 'startedOn' | 'status' | 'notes'> {
  /** `recoveredOn`, or without it the date of the last entry when that is a recovery note. */
  endedOn: CalendarDate | null;
}

/** An event of the illness timeline. `sortKey` is unique, and orders the events of one day. */
export type IllnessEvent = { date: CalendarDate; sortKey: string } & (
  | { kind: 'case'; illnessCase: IllnessCase & CaseSummary }
  | { kind: 'schedule'; schedule: MedicationSchedule; caseTitle: string | null }
  | { kind: 'entry'; entry: IllnessEntry; caseTitle: string }
);

/** One case, or all of a pet's cases when `caseId` is null. */
interface CaseScope {
  petId: string;
  caseId: string | null;
}

/** On one day, a case starts before its medication does, and the entries follow. */
const SORT_KEY_PREFIXES = { case: '1', schedule: '2', entry: '3' };

const CASE_SUMMARY_COLUMNS = {
  id: illnessCases.id,
  title: illnessCases.title,
  startedOn: illnessCases.startedOn,
  status: illnessCases.status,
  notes: illnessCases.notes,
  endedOn: sql<CalendarDate | null>`coalesce(illnessCases.recoveredOn, (
    SELECT date FROM illnessEntries
    WHERE caseId = illnessCases.id AND type = 'recovery'
      AND date = (SELECT max(date) FROM illnessEntries WHERE caseId = illnessCases.id)
  ))`,
};

const NEWEST_CASE_FIRST = orderNewestFirst(illnessCases.startedOn, illnessCases.id);

/** Active cases, then chronic ones. */
export const ongoingCasesQuery: Query<string, CaseSummary[]> = {
  name: 'ongoingCases',
  tables: ['illnessCases', 'illnessEntries'],
  run: (session, petId) =>
    session
      .select(CASE_SUMMARY_COLUMNS)
      .from(illnessCases)
      .where(and(eq(illnessCases.petId, petId), inArray(illnessCases.status, ['active', 'chronic'])))
      .orderBy(illnessCases.status, ...NEWEST_CASE_FIRST),
};

export const recoveredCasesQuery: PagedQuery<string, CaseSummary> = {
  name: 'recoveredCases',
  tables: ['illnessCases', 'illnessEntries'],
  run: (session, petId, cursor) =>
    session
      .select(CASE_SUMMARY_COLUMNS)
      .from(illnessCases)
      .where(
        and(
          eq(illnessCases.petId, petId),
          eq(illnessCases.status, 'recovered'),
          isOlderThan(illnessCases.startedOn, illnessCases.id, cursor),
        ),
      )
      .orderBy(...NEWEST_CASE_FIRST)
      .limit(PAGE_SIZE),
  getCursor: ({ startedOn, id }) => ({ date: startedOn, id }),
};

export const caseSummaryQuery: Query<string, CaseSummary | null> = {
  name: 'caseSummary',
  tables: ['illnessCases', 'illnessEntries'],
  async run(session, caseId) {
    const [summary] = await session
      .select(CASE_SUMMARY_COLUMNS)
      .from(illnessCases)
      .where(eq(illnessCases.id, caseId));
    return summary ?? null;
  },
};

interface EventBounds {
  range: DateRange;
  cursor: Cursor | null;
  /** Applies to each of the three sources of events. -1 means no limit. */
  limit: number;
}

/** The condition for one source of events. The date range ends at the cursor, which lets SQLite seek in the index. */
function isWithinBounds(
  kind: IllnessEvent['kind'],
  dateColumn: AnySQLiteColumn,
  idColumn: AnySQLiteColumn,
  { range, cursor }: EventBounds,
): SQL | undefined {
  if (cursor === null) return between(dateColumn, range.from, range.to);
  return and(
    between(dateColumn, range.from, cursor.date),
    sql`(${dateColumn}, ${SORT_KEY_PREFIXES[kind]} || ${idColumn}) < (${cursor.date}, ${cursor.id})`,
  );
}

function compareNewestFirst(first: IllnessEvent, second: IllnessEvent): number {
  return first.date + first.sortKey < second.date + second.sortKey ? 1 : -1;
}

/** The starts of cases and medication schedules, and the entries, newest first. */
export async function listIllnessEvents(
  session: Session,
  { petId, caseId }: CaseScope,
  bounds: EventBounds,
): Promise<IllnessEvent[]> {
  const cases = await session
    .select({ ...getTableColumns(illnessCases), ...CASE_SUMMARY_COLUMNS })
    .from(illnessCases)
    .where(
      and(
        caseId === null ? eq(illnessCases.petId, petId) : eq(illnessCases.id, caseId),
        isWithinBounds('case', illnessCases.startedOn, illnessCases.id, bounds),
      ),
    )
    .orderBy(...NEWEST_CASE_FIRST)
    .limit(bounds.limit);
  const schedules = await session
    .select({ ...getTableColumns(medicationSchedules), caseTitle: illnessCases.title })
    .from(medicationSchedules)
    .leftJoin(illnessCases, eq(illnessCases.id, medicationSchedules.caseId))
    .where(
      and(
        caseId === null ? eq(medicationSchedules.petId, petId) : eq(medicationSchedules.caseId, caseId),
        isWithinBounds('schedule', medicationSchedules.startsOn, medicationSchedules.id, bounds),
      ),
    )
    .orderBy(...orderNewestFirst(medicationSchedules.startsOn, medicationSchedules.id))
    .limit(bounds.limit);
  const entries = await session
    .select({ ...getTableColumns(illnessEntries), caseTitle: illnessCases.title })
    .from(illnessEntries)
    .innerJoin(illnessCases, eq(illnessCases.id, illnessEntries.caseId))
    .where(
      and(
        caseId === null ? eq(illnessEntries.petId, petId) : eq(illnessEntries.caseId, caseId),
        isWithinBounds('entry', illnessEntries.date, illnessEntries.id, bounds),
      ),
    )
    .orderBy(...orderNewestFirst(illnessEntries.date, illnessEntries.id))
    .limit(bounds.limit);

  const events: IllnessEvent[] = [
    ...cases.map((illnessCase) => ({
      kind: 'case' as const,
      date: illnessCase.startedOn,
      sortKey: SORT_KEY_PREFIXES.case + illnessCase.id,
      illnessCase,
    })),
    ...schedules.map(({ caseTitle, ...schedule }) => ({
      kind: 'schedule' as const,
      date: schedule.startsOn,
      sortKey: SORT_KEY_PREFIXES.schedule + schedule.id,
      schedule,
      caseTitle,
    })),
    ...entries.map(({ caseTitle, ...entry }) => ({
      kind: 'entry' as const,
      date: entry.date,
      sortKey: SORT_KEY_PREFIXES.entry + entry.id,
      entry,
      caseTitle,
    })),
  ];
  return events.sort(compareNewestFirst);
}

export const illnessTimelineQuery: PagedQuery<CaseScope, IllnessEvent> = {
  name: 'illnessTimeline',
  tables: ['illnessCases', 'illnessEntries', 'medicationSchedules'],
  async run(session, scope, cursor) {
    const events = await listIllnessEvents(session, scope, { range: ALL_DATES, cursor, limit: PAGE_SIZE });
    return events.slice(0, PAGE_SIZE);
  },
  getCursor: ({ date, sortKey }) => ({ date, id: sortKey }),
};
