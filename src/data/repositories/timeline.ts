import { type CalendarDate, getYear } from '../../domain/dates';
import type { Pet } from '../../domain/schemas';
import { foldForSearch } from '../../domain/text';
import {
  createProfileRow,
  createTimelineRow,
  getSortKeyPrefix,
  listLifeEvents,
  TIMELINE_KINDS,
  type TimelineKind,
  type TimelineRow,
} from '../../domain/timeline';
import type { SqlValue } from '../../platform/database';
import type { Session } from '../database';
import { type Cursor, PAGE_SIZE, type PagedQuery, type Query } from '../query';
import { unlockedBadgesQuery } from './badges';
import { TIMELINE_SOURCES, type TimelineSource } from './timelineSources';

/** More than the two lines that a row shows. A search reads the whole text, to show the matching part. */
const EXCERPT_LENGTH = 200;
const LAST_YEAR = 9999;

/** A row matches when its text contains `word`, or when one of its translated names matches it. */
export interface SearchTerm {
  word: string;
  /** The kinds whose own name matches the word. */
  kinds: TimelineKind[];
  /** For each kind, the label keys whose name matches the word. */
  labelKeys: Partial<Record<TimelineKind, string[]>>;
}

export interface TimelineFilter {
  pet: Pet;
  today: CalendarDate;
  kinds: readonly TimelineKind[];
  /** A row must match every term. */
  terms: SearchTerm[];
  /** Starts the list at the end of this year. Null starts it at the newest row. */
  latestYear: number | null;
}

/** Adds a statement parameter and returns its placeholder. */
type BindValue = (value: SqlValue) => string;

function buildTermCondition(source: TimelineSource, term: SearchTerm, bindValue: BindValue): string {
  if (term.kinds.includes(source.kind)) return 'TRUE';
  const labelKeys = term.labelKeys[source.kind] ?? [];
  const textCondition = source.searchText ? `instr(${source.searchText}, ${bindValue(term.word)})` : 'FALSE';
  if (labelKeys.length === 0) return textCondition;
  return `(${textCondition} OR ${source.labelKey} IN (${labelKeys.map(bindValue).join(', ')}))`;
}

/** Parameter 1 is the pet's id; 3 and 4 are the cursor's date and sort key. */
function buildSelect(source: TimelineSource, terms: SearchTerm[], bindValue: BindValue): string {
  const { kind, date, labelKey, title, detail, text = 'NULL', quantity, photoUri } = source;
  const sortKey = `'${getSortKeyPrefix(kind)}' || id`;
  const excerpt = terms.length > 0 ? text : `substr(${text}, 1, ${EXCERPT_LENGTH})`;
  const fields = [labelKey, title, detail, excerpt, quantity, photoUri].map((field) => field ?? 'NULL');
  const conditions = terms.map((term) => `AND ${buildTermCondition(source, term, bindValue)}`);
  return `SELECT '${kind}', id, ${date} AS rowDate, ${sortKey} AS sortKey, ${fields.join(', ')} FROM ${kind}
    WHERE petId = ?1 AND ${date} <= ?3 AND (${date} < ?3 OR ${sortKey} < ?4) ${conditions.join(' ')}`;
}

/** SQLite merges the tables' date indexes and stops after one page. */
async function listRecordRows(
  session: Session,
  filter: TimelineFilter,
  cursor: Cursor,
): Promise<TimelineRow[]> {
  const parameters: SqlValue[] = [filter.pet.id, filter.today, cursor.date, cursor.id];
  const bindValue: BindValue = (value) => `?${parameters.push(value)}`;
  const selects = TIMELINE_SOURCES.filter((source) => filter.kinds.includes(source.kind)).map((source) =>
    buildSelect(source, filter.terms, bindValue),
  );
  if (selects.length === 0) return [];
  const rows = await session.connection.query(
    `${selects.join(' UNION ALL ')} ORDER BY rowDate DESC, sortKey DESC LIMIT ${PAGE_SIZE}`,
    parameters,
  );
  return rows.map(
    ([kind, id, date, sortKey, labelKey, title, detail, text, quantity, photoUri]) =>
      ({ kind, id, date, sortKey, labelKey, title, detail, text, quantity, photoUri }) as TimelineRow,
  );
}

function matchesTerm({ kind, labelKey, text }: TimelineRow, term: SearchTerm): boolean {
  const matchesLabel = term.labelKeys[kind]?.some((key) => key === labelKey) ?? false;
  return matchesLabel || term.kinds.includes(kind) || foldForSearch(text ?? '').includes(term.word);
}

/** Returns the few rows whose date is not a column: life events, and badges, which store an instant. */
async function listDerivedRows(
  session: Session,
  { pet, today, kinds, terms }: TimelineFilter,
): Promise<TimelineRow[]> {
  const badges = await unlockedBadgesQuery.run(session, pet.id);
  return [
    ...badges.map((badge) => createTimelineRow('badgeUnlocks', badge.badgeKey, badge.unlockedOn)),
    ...(terms.length > 0 ? [createProfileRow(pet)] : listLifeEvents(pet, today)),
  ].filter((row) => kinds.includes(row.kind) && terms.every((term) => matchesTerm(row, term)));
}

function getPosition({ date, sortKey }: TimelineRow): string {
  return date + sortKey;
}

/** A pet's records of every kind, newest first. The cursor's `id` is a row's sort key. */
export const timelineQuery: PagedQuery<TimelineFilter, TimelineRow> = {
  name: 'timeline',
  tables: [...TIMELINE_KINDS],
  async run(session, filter, previousCursor) {
    // `~` sorts after the digits with which every sort key starts.
    const cursor = previousCursor ?? { date: `${filter.latestYear ?? LAST_YEAR}-12-31`, id: '~' };
    const derivedRows = await listDerivedRows(session, filter);
    return [
      ...(await listRecordRows(session, filter, cursor)),
      ...derivedRows.filter((row) => getPosition(row) < cursor.date + cursor.id),
    ]
      .sort((left, right) => (getPosition(left) < getPosition(right) ? 1 : -1))
      .slice(0, PAGE_SIZE);
  },
  getCursor: ({ date, sortKey }) => ({ date, id: sortKey }),
};

const EARLIEST_DATES_SQL = TIMELINE_SOURCES.map(
  ({ kind, date }) => `SELECT min(${date}) FROM ${kind} WHERE petId = ?1`,
).join(' UNION ALL ');

/** Every year from the current one back to that of the timeline's oldest row. */
export const timelineYearsQuery: Query<Pick<TimelineFilter, 'pet' | 'today'>, number[]> = {
  name: 'timelineYears',
  tables: [...TIMELINE_KINDS],
  async run(session, { pet, today }) {
    const recordDates = await session.connection.query(EARLIEST_DATES_SQL, [pet.id, today]);
    const derivedRows = await listDerivedRows(session, {
      pet,
      today,
      kinds: TIMELINE_KINDS,
      terms: [],
      latestYear: null,
    });
    const dates = [today, ...recordDates.flat(), ...derivedRows.map((row) => row.date)];
    const firstYear = Math.min(...dates.filter((date) => typeof date === 'string').map(getYear));
    return Array.from({ length: getYear(today) - firstYear + 1 }, (_, index) => getYear(today) - index);
  },
};
