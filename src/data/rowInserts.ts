import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { SqlValue } from '../platform/database';
import type { Session } from './database';
import { type EntityKind, getTable } from './entities';

export type Row = Record<string, unknown>;
export type Column = Pick<SQLiteColumn, 'name' | 'mapToDriverValue'>;

/** Keeps a multi-row insert below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

export function joinColumnNames(columns: Column[]): string {
  return columns.map(({ name }) => `"${name}"`).join(', ');
}

/** Builds the `(columns) VALUES (…)` of an INSERT as plain SQL, because Drizzle's builder is slow without a JIT. */
export function buildInsertValues(
  columns: Column[],
  rows: Row[],
): { clause: string; parameters: SqlValue[] } {
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const parameters: unknown[] = [];
  for (const row of rows) {
    for (const column of columns) {
      const value = row[column.name];
      parameters.push(value === null || typeof value === 'string' ? value : column.mapToDriverValue(value));
    }
  }
  return {
    clause: `(${joinColumnNames(columns)}) VALUES ${rows.map(() => placeholders).join(', ')}`,
    parameters: parameters as SqlValue[],
  };
}

function listColumns(kind: EntityKind): Column[] {
  return Object.values(getTableColumns(getTable(kind)));
}

/** Inserts complete rows, derived columns included, without validation. */
export async function insertRows({ connection }: Session, kind: EntityKind, rows: Row[]): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const { clause, parameters } = buildInsertValues(
      listColumns(kind),
      rows.slice(start, start + BATCH_SIZE),
    );
    await connection.query(`INSERT INTO ${kind} ${clause}`, parameters);
  }
}

/** INSERT OR REPLACE would delete the old row first, and the delete would cascade to its children. */
export async function upsertRow({ connection }: Session, kind: EntityKind, row: Row): Promise<void> {
  const columns = listColumns(kind);
  const { clause, parameters } = buildInsertValues(columns, [row]);
  const assignments = columns.map(({ name }) => `"${name}" = excluded."${name}"`).join(', ');
  await connection.query(
    `INSERT INTO ${kind} ${clause} ON CONFLICT (id) DO UPDATE SET ${assignments}`,
    parameters,
  );
}
