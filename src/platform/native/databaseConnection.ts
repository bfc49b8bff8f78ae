import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { DatabaseConnection, SqlValue } from '../database';

const MAX_CACHED_STATEMENTS = 64;

function createConnection(database: SQLiteDatabase): DatabaseConnection {
  /** Least recently used first. Preparing and finalizing are a native round trip each. */
  const statements = new Map<string, SQLiteStatement>();

  async function evictStatement(sql: string): Promise<void> {
    const statement = statements.get(sql);
    statements.delete(sql);
    // Finalizing repeats the error of the statement's last run, which its caller has already received.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function getStatement(sql: string): Promise<SQLiteStatement> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.delete(sql);
    statements.set(sql, statement);
    const [leastRecentSql] = statements.keys();
    if (leastRecentSql && statements.size > MAX_CACHED_STATEMENTS) await evictStatement(leastRecentSql);
    return statement;
  }

  return {
    execute: (script) => database.execAsync(script),
    async query(sql, parameters = []) {
      const statement = await getStatement(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...parameters]);
        return await result.getAllAsync();
      } catch (error) {
        await evictStatement(sql);
        throw error;
      }
    },
    async close() {
      for (const sql of [...statements.keys()]) await evictStatement(sql);
      await database.closeAsync();
    },
  };
}

/** expo-sqlite also runs in a browser, so the preview opens its databases with this function too. */
export async function openConnection(directory: string, name: string): Promise<DatabaseConnection> {
  // By default, callers that open the same file share one connection and its transaction.
  return createConnection(await openDatabaseAsync(name, { useNewConnection: true }, directory));
}
