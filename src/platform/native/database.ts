import { Platform } from 'react-native';

import { excludeFromBackup } from '../../../modules/backup-exclusion';
import type { DatabaseDriver } from '../database';
import type { FileSystem } from '../fileSystem';
import { openConnection } from './databaseConnection';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

/**
 * Opening a database is the first use of the data directory, so it creates the directory and excludes it from iOS
 * backups. Android backups are turned off in the manifest.
 */
export function createDatabaseDriver(fileSystem: FileSystem): DatabaseDriver {
  const { dataDirectory } = fileSystem;
  return {
    async open(name) {
      await fileSystem.createDirectory(dataDirectory);
      if (Platform.OS === 'ios') await excludeFromBackup(dataDirectory);
      return openConnection(dataDirectory, name);
    },
    // On a phone, expo-sqlite's own deletion rejects a missing database and then leaves its journal files.
    async remove(name) {
      for (const suffix of DATABASE_FILE_SUFFIXES)
        await fileSystem.remove(`${dataDirectory}/${name}${suffix}`);
    },
  };
}
