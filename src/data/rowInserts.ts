import { getTableColumns } from 'drizzle-orm';

import type { SqlValue } from '../platform/database';
import type { Session } from './database';
import { type EntityKind, getTable } from './entities';

export type Row = Record<string, unknown>;

/** Keeps a multi-row insert below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

/** Builds plain SQL, because Drizzle's builder is slow without a JIT. */
function buildInsert(kind: EntityKind, rows: Row[]): { sql: string; values: SqlValue[]; names: string[] } {
  const columns = Object.values(getTableColumns(getTable(kind)));
  const names = columns.map((column) => `"${column.name}"`);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const values = rows.flatMap((row) =>
    columns.map((column) => (row[column.name] === null ? null : column.mapToDriverValue(row[column.name]))),
  );
  return {
    sql: `INSERT INTO ${kind} (${names.join(', ')}) VALUES ${rows.map(() => placeholders).join(', ')}`,
    values: values as SqlValue[],
    names,
  };
}

/** Inserts complete rows, derived columns included, without validation. */
export async function insertRows({ connection }: Session, kind: EntityKind, rows: Row[]): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const { sql, values } = buildInsert(kind, rows.slice(start, start + BATCH_SIZE));
    await connection.query(sql, values);
  }
}

/** INSERT OR REPLACE would delete the old row first, and the delete would cascade to its children. */
export async function upsertRow({ connection }: Session, kind: EntityKind, row: Row): Promise<void> {
  const { sql, values, names } = buildInsert(kind, [row]);
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  await connection.query(`${sql} ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`, values);
}
