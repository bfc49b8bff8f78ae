import { desc, type SQL, sql } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { CalendarDate } from '../domain/dates';
import type { Session } from './database';
import type { TableName } from './entities';

export const PAGE_SIZE = 30;

interface QueryIdentity {
  /** Unique among queries; part of the cache key. */
  name: string;
  /** The tables that `run` reads. A write to one of them refetches the query. */
  tables: TableName[];
}

export interface Query<Parameters, Result> extends QueryIdentity {
  /** Returns null, never undefined, for an absent value. */
  run(session: Session, parameters: Parameters): Promise<Result>;
}

/** The sort key of the last row of the previous page. */
export interface Cursor {
  date: CalendarDate;
  id: string;
}

export interface PagedQuery<Parameters, Row> extends QueryIdentity {
  /** Returns up to `PAGE_SIZE` rows after `cursor`, which is null for the first page. */
  run(session: Session, parameters: Parameters, cursor: Cursor | null): Promise<Row[]>;
  getCursor(row: Row): Cursor;
}

/** Keyset condition for a list that is ordered by `orderNewestFirst`. */
export function isOlderThan(
  dateColumn: AnySQLiteColumn,
  idColumn: AnySQLiteColumn,
  cursor: Cursor | null,
): SQL | undefined {
  return cursor ? sql`(${dateColumn}, ${idColumn}) < (${cursor.date}, ${cursor.id})` : undefined;
}

export function orderNewestFirst(dateColumn: AnySQLiteColumn, idColumn: AnySQLiteColumn): SQL[] {
  return [desc(dateColumn), desc(idColumn)];
}
