import { deleteDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '../../src/platform/database';
import { openConnection } from '../../src/platform/native/databaseConnection';

/** Real SQLite, as WebAssembly, in the browser's origin-private file system. One tab can use it at a time. */
export function createDatabaseDriver(storageName: string): DatabaseDriver {
  return {
    open: (name) => openConnection(storageName, name),
    remove: (name) => deleteDatabaseAsync(name, storageName),
  };
}
