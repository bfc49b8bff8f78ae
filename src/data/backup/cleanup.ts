import { readDeviceState } from '../repositories/settings';
import { DATABASE_NAME, type Store } from '../store';

export const STAGING_DATABASE_SUFFIX = '-staging';
export const PHOTO_DIRECTORY_PREFIX = 'photos';

const startupCleanups = new WeakMap<Store, Promise<void>>();

export function getExportDirectory({ services }: Store): string {
  return `${services.fileSystem.cacheDirectory}/backup`;
}

/** Deletes the staging database, and every photo directory but the one that the database names. */
export async function deleteImportFiles({ database, photos, services }: Store): Promise<void> {
  const { databaseDriver, fileSystem } = services;
  // BEGIN fails inside a transaction whose rollback failed, so this never reads an uncommitted name.
  const { photoDirectoryName } = await database.runTransaction(readDeviceState);
  // A commit can be durable although it reported a failure.
  photos.directoryName = photoDirectoryName;
  await databaseDriver.remove(`${DATABASE_NAME}${STAGING_DATABASE_SUFFIX}`);
  for (const name of await fileSystem.listDirectory(fileSystem.dataDirectory)) {
    if (name.startsWith(PHOTO_DIRECTORY_PREFIX) && name !== photoDirectoryName) {
      await fileSystem.remove(`${fileSystem.dataDirectory}/${name}`);
    }
  }
}

/**
 * Deletes the temporary files of earlier launches. It runs once per store, and exports and imports wait for it,
 * so it never deletes a file of this launch. It never rejects: the next launch repeats a failed clean-up.
 */
export function deleteStaleBackupFiles(store: Store): Promise<void> {
  const cleanup =
    startupCleanups.get(store) ??
    store.photos.maintenanceMutex.runExclusive(async () => {
      await Promise.allSettled([
        store.services.fileSystem.remove(getExportDirectory(store)),
        deleteImportFiles(store),
      ]);
    });
  startupCleanups.set(store, cleanup);
  return cleanup;
}
