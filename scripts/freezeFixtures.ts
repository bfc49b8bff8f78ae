/**
 * Writes `test/fixtures/version<N>/`, where N is the database version: a data directory and its backup, both
 * written by the app. Run it after each new migration, and never for a version that has been released.
 */
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { exportBackup } from '../src/data/backup/exportBackup';
import migrationScripts from '../src/data/migrations/scripts.json';
import { saveDraft } from '../src/data/repositories/drafts';
import { openStore } from '../src/data/store';
import { updateDeviceState } from '../src/data/write';
import { saveEveryRecord } from '../test/backup/everyRecord';
import { createNodeStorageServices } from '../test/services/nodeStorageServices';

const NOW = new Date('2026-06-14T15:00:00Z');

async function freezeFixtures(outputDirectory: string): Promise<void> {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'freeze-fixtures-'));
  const services = createNodeStorageServices(rootDirectory);
  const store = await openStore({ ...services, clock: { ...services.clock, getNow: () => NOW } }, 'USD');
  await saveEveryRecord(store);
  await saveDraft(store, { key: 'draft', petId: 'mochi', formValues: { title: 'Unsaved' }, photoUris: [] });
  await updateDeviceState(store, { selectedPetId: 'mochi', lastExportedAt: NOW.toISOString() });
  const { path } = await exportBackup(store, { includePhotos: true });
  await store.database.close();

  await rm(outputDirectory, { recursive: true, force: true });
  await cp(services.fileSystem.dataDirectory, join(outputDirectory, 'data'), { recursive: true });
  await cp(path, join(outputDirectory, 'backup.json'));
  await rm(rootDirectory, { recursive: true });
}

void freezeFixtures(`test/fixtures/version${migrationScripts.length}`);
