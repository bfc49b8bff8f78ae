import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';

import type { DatabaseConnection, DatabaseDriver, SqlValue } from '../../src/platform/database';

function openConnection(path: string): DatabaseConnection {
  const database = new DatabaseSync(path);
  return {
    execute: async (script) => database.exec(script),
    async query(sql, parameters = []) {
      const statement: StatementSync = database.prepare(sql);
      statement.setReturnArrays(true);
      return statement.all(...parameters) as unknown as SqlValue[][];
    },
    close: async () => database.close(),
  };
}

export function createNodeDatabaseDriver(dataDirectory: string): DatabaseDriver {
  return {
    open: async (name) => openConnection(join(dataDirectory, name)),
    async remove(name) {
      for (const suffix of ['', '-wal', '-shm', '-journal'])
        await rm(join(dataDirectory, name + suffix), { force: true });
    },
  };
}
