import { toCalendarDate } from '../../domain/dates';
import type { Store } from '../store';
import { deleteStaleBackupFiles, getExportDirectory } from './cleanup';
import { readBackup } from './readBackup';
import { writeVerifiedPhoto } from './stagedPhotos';
import { estimateExportSize } from './summary';
import { requireFreeSpace, Task, type TaskOptions } from './task';
import { writeBackup, type WrittenBackup } from './writeBackup';

const WRITE_PROGRESS_SHARE = 0.5;

interface ExportOptions extends TaskOptions {
  includePhotos: boolean;
}

export interface ExportedBackup extends WrittenBackup {
  /** In the cache directory, until the next export or launch. */
  path: string;
  fileName: string;
  byteCount: number;
}

/** Reads the file back with the import's reader, and compares it with what was written. */
async function verifyBackup(store: Store, path: string, written: WrittenBackup, task: Task): Promise<void> {
  const { fileSystem } = store.services;
  const scratchPath = `${path}.photo`;
  let rowCount = 0;
  let photoCount = 0;
  await readBackup(
    { fileSystem, path, task },
    {
      async addRecords(_kind, records) {
        rowCount += records.length;
      },
      async addPhoto(photo, location) {
        photoCount += 1;
        await writeVerifiedPhoto(fileSystem, scratchPath, photo, location);
        await fileSystem.remove(scratchPath);
      },
    },
  );
  if (rowCount !== written.rowCount || photoCount !== written.photoCount) {
    throw new Error(
      `The export holds ${rowCount} of ${written.rowCount} rows and ${photoCount} of ${written.photoCount} photos.`,
    );
  }
}

async function createBackupFile(
  store: Store,
  directory: string,
  options: ExportOptions,
): Promise<ExportedBackup> {
  const { fileSystem, clock } = store.services;
  const fileName = `pet-records-${toCalendarDate(clock.getNow()).replaceAll('-', '')}.json`;
  const path = `${directory}/${fileName}`;
  const partialPath = `${path}.partial`;
  const task = new Task(options);

  await fileSystem.remove(directory);
  const { recordBytes, photoBytes } = await estimateExportSize(store);
  await requireFreeSpace(fileSystem, recordBytes + (options.includePhotos ? photoBytes : 0));
  await fileSystem.createDirectory(directory);

  task.startPhase(0, WRITE_PROGRESS_SHARE);
  const written = await writeBackup(store, partialPath, options.includePhotos, task);
  task.startPhase(WRITE_PROGRESS_SHARE, 1);
  await verifyBackup(store, partialPath, written, task);
  await fileSystem.moveFile(partialPath, path);

  const byteCount = (await fileSystem.getSize(path)) ?? 0;
  return { ...written, path, fileName, byteCount };
}

/** Writes and verifies a backup file. It gets its final name only once it is known to import. */
export async function exportBackup(store: Store, options: ExportOptions): Promise<ExportedBackup> {
  const directory = getExportDirectory(store);
  await deleteStaleBackupFiles(store);
  return store.photos.maintenanceMutex.runExclusive(async () => {
    try {
      return await createBackupFile(store, directory, options);
    } catch (error) {
      // The next launch deletes what remains, so a failure here must not mask `error`.
      await store.services.fileSystem.remove(directory).catch(() => undefined);
      throw error;
    }
  });
}
