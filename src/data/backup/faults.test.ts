import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { dirname, join } from 'node:path';

import {
  createBackupPhoto,
  editExample,
  importFile,
  listTemporaryFiles,
  openExampleStore,
  queryRows,
  readAllData,
  writeBackupFile,
} from '../../../test/backup/backupFiles';
import { interceptOperations } from '../../../test/backup/faultInjection';
import { createNodeStorageServices } from '../../../test/services/nodeStorageServices';
import { addPhoto, openTestStore } from '../../../test/store';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';
import { createTestClock } from '../../../test/time';
import { deleteUnreferencedPhotos } from '../photoCleanup';
import { deleteRecord, saveRecord } from '../write';
import { deleteStaleBackupFiles } from './cleanup';
import { exportBackup } from './exportBackup';

/** It changes records and settings, adds a photo, and needs the phone's own copy of another. */
const NEW_BACKUP_TEXT = editExample((backup) => {
  backup.settings.weightUnit = 'kg';
  backup.expenses = [];
  Object.assign(backup.pets[0], { name: 'Momo', avatarUri: 'photos/new.jpg' });
  backup.photos = [createBackupPhoto('photos/new.jpg', 'new photo')];
});

const OPERATIONS = {
  async 'a save with photos'(store) {
    const photoUris = [await addPhoto(store, 'first'), await addPhoto(store, 'second')];
    const entry = { id: 'new', petId: 'pet-1', title: 'Snow', date: '2026-06-14', text: '', photoUris };
    await saveRecord(store, 'diaryEntries', entry);
  },
  async 'a pet delete'(store) {
    await deleteRecord(store, 'pets', 'pet-1');
    await deleteUnreferencedPhotos(store);
  },
  'an export': (store) => exportBackup(store, { includePhotos: true }),
  'an import': (store) => importFile(store, writeBackupFile(NEW_BACKUP_TEXT)),
};

let templateDirectory;

beforeAll(async () => {
  const store = await openExampleStore();
  await store.database.close();
  templateDirectory = dirname(store.services.fileSystem.dataDirectory);
});

function copyTemplate() {
  const rootDirectory = createTemporaryDirectory();
  cpSync(templateDirectory, rootDirectory, { recursive: true });
  return rootDirectory;
}

function createServices(rootDirectory) {
  return { ...createNodeStorageServices(rootDirectory), clock: createTestClock() };
}

/** Starts the app on `rootDirectory`, checks its integrity, and returns its data as comparable text. */
async function restartAndRead(rootDirectory) {
  const store = await openTestStore(createServices(rootDirectory));
  await deleteStaleBackupFiles(store);
  await deleteUnreferencedPhotos(store);
  expect(await queryRows(store, 'PRAGMA integrity_check')).toEqual([['ok']]);
  expect(await queryRows(store, 'PRAGMA foreign_key_check')).toEqual([]);
  // The Node resizer's own scratch files are the operating system's to delete.
  expect(listTemporaryFiles(store).filter((name) => !name.endsWith('.jpg'))).toEqual([]);
  const { tables, photos } = await readAllData(store);
  await store.database.close();
  // A new photo's name is random, so its bytes stand for it.
  return JSON.stringify(tables).replace(/photos\/[\w-]+\.jpg/g, (photoUri) => photos[photoUri] ?? 'MISSING');
}

/** Runs `operation`, failing each step for which `shouldFail(stepNumber)` holds. A step is one side of one operation. */
async function runWithFaults(operation, shouldFail) {
  const rootDirectory = copyTemplate();
  let stepCount = 0;
  let isArmed = false;
  const services = interceptOperations(createServices(rootDirectory), () => {
    if (isArmed && shouldFail((stepCount += 1))) throw new Error(`Injected fault at step ${stepCount}.`);
  });
  const store = await openTestStore(services);
  isArmed = true;
  const [{ status }] = await Promise.allSettled([operation(store)]);
  isArmed = false;
  await store.database.close();
  return { status, stepCount, data: await restartAndRead(rootDirectory) };
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test.each([
    ['only operation N fails', (stepNumber, faultNumber) => stepNumber === faultNumber],
    ['every operation from N on fails', (stepNumber, faultNumber) => stepNumber >= faultNumber],
  ])('leaves entirely the old or the new data when %s, for every N', async (_mode, shouldFail) => {
    const oldData = await restartAndRead(copyTemplate());
    const { data: newData, stepCount } = await runWithFaults(operation, () => false);
    expect(oldData + newData).not.toContain('MISSING');

    let rejectionCount = 0;
    for (let faultNumber = 1; faultNumber <= stepCount; faultNumber += 1) {
      const { status, data } = await runWithFaults(operation, (stepNumber) =>
        shouldFail(stepNumber, faultNumber),
      );
      expect(status === 'fulfilled' ? [newData] : [oldData, newData]).toContain(data);
      if (status === 'rejected') rejectionCount += 1;
    }
    expect(rejectionCount).toBeGreaterThan(0);
  });
});

test('a process that is killed during an import leaves entirely the old or the new data', async () => {
  const KILL_STRIDE = 4;
  const scriptPath = join(createTemporaryDirectory(), 'killedImport.cjs');
  const sourcePath = require.resolve('../../../test/backup/killedImport');
  execFileSync('npx', [
    'esbuild',
    sourcePath,
    '--bundle',
    '--platform=node',
    '--log-level=error',
    `--outfile=${scriptPath}`,
  ]);
  const backupPath = writeBackupFile(NEW_BACKUP_TEXT);
  const oldData = await restartAndRead(copyTemplate());
  const { data: newData } = await runWithFaults(OPERATIONS['an import'], () => false);

  const outcomes = new Set();
  for (let operationCount = 1; ; operationCount += KILL_STRIDE) {
    const rootDirectory = copyTemplate();
    const { signal, status } = spawnSync(process.execPath, [
      scriptPath,
      rootDirectory,
      backupPath,
      String(operationCount),
    ]);
    if (status === 0) break;
    expect(signal).toBe('SIGKILL');
    outcomes.add(await restartAndRead(rootDirectory));
  }
  expect([...outcomes]).toEqual([oldData, newData]);
});
