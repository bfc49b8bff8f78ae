import type { DeviceState } from '../../domain/schemas';
import type { Session } from '../database';
import { ENTITIES, listPhotoUris, TABLE_NAMES } from '../entities';
import { deleteUnreferencedPhotos } from '../photoCleanup';
import { OWNER_RECORD_KINDS, petsQuery } from '../repositories/pets';
import { readDeviceState, writeValues } from '../repositories/settings';
import type { Store } from '../store';
import { deleteImportFiles, deleteStaleBackupFiles } from './cleanup';
import { type BackupHeader, readBackup } from './readBackup';
import { StagedPhotos } from './stagedPhotos';
import { StagingDatabase } from './stagingDatabase';
import type { DataCounts } from './summary';
import { requireFreeSpace, Task, type TaskOptions } from './task';

/** Base64 encodes three bytes as four characters. */
const DECODED_SIZE_RATIO = 0.75;
const READ_PROGRESS_SHARE = 0.95;

export interface ImportSummary extends DataCounts {
  exportedAt: string;
  /** Referenced photos that the file lacks and this phone has. */
  keptPhotoCount: number;
  /** Referenced photos that neither the file nor this phone has. */
  missingPhotoCount: number;
}

/** A fully validated file that has changed nothing yet. Only the first call of either method has an effect. */
export interface StagedImport {
  summary: ImportSummary;
  /** Replaces all data in one transaction. A rejection leaves the previous data intact. */
  commit(options?: TaskOptions): Promise<void>;
  /** Never rejects. */
  discard(): Promise<void>;
}

interface Staging {
  records: StagingDatabase;
  photos: StagedPhotos;
}

async function fillStaging(
  { services: { fileSystem } }: Store,
  { records, photos }: Staging,
  path: string,
  task: Task,
): Promise<{ header: BackupHeader; summary: ImportSummary }> {
  const referencedUris = new Set<string>();
  await records.createTables();
  task.startPhase(0, READ_PROGRESS_SHARE);
  const header = await readBackup(
    { fileSystem, path, task },
    {
      addRecords(kind, batch) {
        if (ENTITIES[kind].photoField) {
          for (const record of batch) for (const uri of listPhotoUris(kind, record)) referencedUris.add(uri);
        }
        return records.addRecords(kind, batch);
      },
      addPhoto: (photo, location) => photos.addPhoto(photo, location),
    },
  );
  await records.finish(task);
  task.startPhase(READ_PROGRESS_SHARE, 1);
  const { keptCount, missingCount } = await photos.keepExistingPhotos(referencedUris, task);
  task.reportProgress(1);

  const summary = {
    exportedAt: header.exportedAt,
    petCount: records.recordCounts.get('pets') ?? 0,
    recordCount: OWNER_RECORD_KINDS.reduce((count, kind) => count + (records.recordCounts.get(kind) ?? 0), 0),
    photoCount: referencedUris.size - keptCount - missingCount,
    keptPhotoCount: keptCount,
    missingPhotoCount: missingCount,
  };
  return { header, summary };
}

/** The file is itself an export of the new data, so it counts as the last one unless this phone has a later one. */
async function deriveDeviceState(
  session: Session,
  exportedAt: string,
  now: Date,
): Promise<Partial<DeviceState>> {
  const { selectedPetId, lastExportedAt } = await readDeviceState(session);
  const pets = await petsQuery.run(session, null);
  const selectedPet =
    pets.find((pet) => pet.id === selectedPetId) ?? pets.find((pet) => pet.archivedOn === null);
  const fileTime = Math.min(Date.parse(exportedAt), now.getTime());
  const isFileLater = lastExportedAt === null || fileTime > Date.parse(lastExportedAt);
  return {
    selectedPetId: selectedPet?.id ?? null,
    lastExportedAt: isFileLater ? new Date(Math.max(fileTime, 0)).toISOString() : lastExportedAt,
  };
}

async function replaceData(store: Store, staging: Staging, header: BackupHeader, task: Task): Promise<void> {
  const photoDirectoryName = staging.photos.directoryName;
  // Drafts cascade from the deleted pets.
  await store.database.runTransaction(async (session) => {
    await staging.records.replaceRecords(session.connection, task);
    await writeValues(session, 'settings', header.settings);
    const deviceState = await deriveDeviceState(session, header.exportedAt, store.services.clock.getNow());
    await writeValues(session, 'deviceState', { ...deviceState, photoDirectoryName });
    await task.yieldControl();
  });
  store.photos.directoryName = photoDirectoryName;
  store.importCount += 1;
  store.publishChange({ tables: TABLE_NAMES, unlockedBadges: [] });
}

/** A failure leaves only temporary files, which the next launch deletes, so it must not mask the outcome. */
async function deleteStaging(store: Store, { records }: Staging): Promise<void> {
  await records
    .detach()
    .then(() => deleteImportFiles(store))
    .catch(() => undefined);
}

/** Validates the whole file at `path` and stages it. A rejection leaves nothing behind. */
export async function stageImport(
  store: Store,
  path: string,
  options: TaskOptions = {},
): Promise<StagedImport> {
  const { fileSystem } = store.services;
  const { maintenanceMutex } = store.photos;
  const staging = { records: new StagingDatabase(store.database), photos: new StagedPhotos(store) };
  await deleteStaleBackupFiles(store);

  const { header, summary } = await maintenanceMutex.runExclusive(async () => {
    await requireFreeSpace(fileSystem, ((await fileSystem.getSize(path)) ?? 0) * DECODED_SIZE_RATIO);
    await staging.records.attach();
    try {
      return await fillStaging(store, staging, path, new Task(options));
    } catch (error) {
      await deleteStaging(store, staging);
      throw error;
    }
  });

  let isSettled = false;
  return {
    summary,
    async commit(commitOptions = {}) {
      if (isSettled) throw new Error('The staged import was already committed or discarded.');
      isSettled = true;
      await maintenanceMutex.runExclusive(() =>
        replaceData(store, staging, header, new Task(commitOptions)).finally(() =>
          deleteStaging(store, staging),
        ),
      );
      // The data is replaced either way, and the next launch repeats this clean-up.
      await deleteUnreferencedPhotos(store).catch(() => undefined);
    },
    async discard() {
      if (isSettled) return;
      isSettled = true;
      await maintenanceMutex.runExclusive(() => deleteStaging(store, staging));
    },
  };
}
