import type { DatabaseConnection } from '../platform/database';
import { runInTransaction } from './database';
import { StorageError } from './errors';
import bundledScripts from './migrations/scripts.json';

async function applyMigration(
  connection: DatabaseConnection,
  script: string,
  version: number,
): Promise<void> {
  await runInTransaction(connection, async () => {
    await connection.execute(script);
    const violations = await connection.query('PRAGMA foreign_key_check');
    if (violations.length > 0) {
      throw new Error(`Migration ${version} leaves ${violations.length} foreign key violations.`);
    }
    await connection.execute(`PRAGMA user_version = ${version}`);
  });
}

/** Brings the schema to the version of the last script and configures the connection for durable writes. */
export async function migrateDatabase(
  connection: DatabaseConnection,
  scripts: string[] = bundledScripts,
): Promise<void> {
  const [versionRow] = await connection.query('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > scripts.length) {
    throw new StorageError(
      'newerDatabase',
      `Database version ${storedVersion} is newer than the supported version ${scripts.length}.`,
    );
  }

  // On iOS, a plain fsync leaves writes in the drive's cache, where a power loss can drop or reorder them.
  await connection.execute('PRAGMA fullfsync = ON; PRAGMA synchronous = FULL; PRAGMA journal_mode = WAL');
  // Foreign keys cannot be disabled inside a transaction, and with them enabled a table rebuild cascades.
  await connection.execute('PRAGMA foreign_keys = OFF');
  for (const [index, script] of scripts.entries()) {
    if (index >= storedVersion) await applyMigration(connection, script, index + 1);
  }
  await connection.execute('PRAGMA foreign_keys = ON');
}
