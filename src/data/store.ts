import type { BadgeUnlock } from '../domain/schemas';
import type { StorageServices } from '../platform/services';
import { createDatabase, type Database } from './database';
import type { TableName } from './entities';
import { migrateDatabase } from './migrate';
import { PhotoStore } from './photoStore';
import { initializePreferences } from './repositories/settings';

export const DATABASE_NAME = 'records.db';

export interface DataChange {
  tables: TableName[];
  unlockedBadges: BadgeUnlock[];
}

/** The open records and photos of this installation. */
export interface Store {
  services: StorageServices;
  database: Database;
  photos: PhotoStore;
  /** The number of imports since the store was opened. An Undo from before an import no longer applies. */
  importCount: number;
  /** Calls `listener` after each committed write. Returns the unsubscribe function. */
  subscribe(listener: (change: DataChange) => void): () => void;
  publishChange(change: DataChange): void;
}

/** Opens and migrates the database. A failure leaves the stored data as it was. */
export async function openStore(services: StorageServices, defaultCurrency: string): Promise<Store> {
  const connection = await services.databaseDriver.open(DATABASE_NAME);
  try {
    await migrateDatabase(connection);
    const database = createDatabase(connection);
    const { photoDirectoryName } = await database.read((session) =>
      initializePreferences(session, defaultCurrency),
    );
    const listeners = new Set<(change: DataChange) => void>();

    return {
      services,
      database,
      photos: new PhotoStore(services, photoDirectoryName),
      importCount: 0,
      subscribe(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      publishChange: (change) => listeners.forEach((listener) => listener(change)),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
