import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { DatabaseConnection } from '../platform/database';

/** Exclusive access to the database: Drizzle's query builder, and the connection for plain SQL. */
export type Session = SqliteRemoteDatabase & { connection: DatabaseConnection };

/** One connection behind one mutex. A task must not call `read` or `runTransaction` again. */
export interface Database {
  read<Result>(task: (session: Session) => Promise<Result>): Promise<Result>;
  runTransaction<Result>(task: (session: Session) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Commits `task`, or rolls it back and rethrows its original error. */
export async function runInTransaction<Result>(
  connection: DatabaseConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK fails with a less useful error.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: DatabaseConnection): Database {
  const mutex = new Mutex();
  const queryBuilder = drizzle(async (sql, parameters, method) => {
    const rows = await connection.query(sql, parameters);
    // For `get`, Drizzle expects the single row, or undefined, in place of the row list.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const session = Object.assign(queryBuilder, { connection });

  return {
    read: (task) => mutex.runExclusive(() => task(session)),
    runTransaction: (task) => mutex.runExclusive(() => runInTransaction(connection, () => task(session))),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
