import { readFileSync, rmSync } from 'node:fs';

import {
  editExample,
  EXAMPLE_PATH,
  listTemporaryFiles,
  openExampleStore,
  readAllData,
  writeBackupFile,
} from '../../../test/backup/backupFiles';
import { addPet, openTestStore } from '../../../test/store';
import { BackupCancelledError } from './errors';
import { exportBackup } from './exportBackup';
import { stageImport } from './importBackup';

describe('an import that does not complete', () => {
  const otherText = editExample((backup) => (backup.pets[0].name = 'Other'));
  let store;
  let dataBefore;
  let otherPath;

  beforeEach(async () => {
    store = await openExampleStore();
    dataBefore = await readAllData(store);
    otherPath = writeBackupFile(otherText);
  });

  async function expectNoChange() {
    expect(await readAllData(store)).toEqual(dataBefore);
    expect(listTemporaryFiles(store)).toEqual([]);
  }

  function createAbortOnProgress() {
    const controller = new AbortController();
    return { signal: controller.signal, onProgress: () => controller.abort() };
  }

  test('changes nothing when it is discarded', async () => {
    await (await stageImport(store, otherPath)).discard();
    await expectNoChange();
  });

  test('changes nothing when it is cancelled while reading', async () => {
    await expect(stageImport(store, otherPath, createAbortOnProgress())).rejects.toThrow(
      BackupCancelledError,
    );
    await expectNoChange();
  });

  test('changes nothing when it is cancelled while replacing', async () => {
    const stagedImport = await stageImport(store, otherPath);
    await expect(stagedImport.commit(createAbortOnProgress())).rejects.toThrow(BackupCancelledError);
    await expectNoChange();
  });

  test('changes nothing when free space is short', async () => {
    jest.spyOn(store.services.fileSystem, 'getFreeSpace').mockResolvedValue(100);
    await expect(stageImport(store, otherPath)).rejects.toMatchObject({ code: 'diskFull' });
    await expectNoChange();
  });

  test('changes nothing when the file has disappeared', async () => {
    rmSync(otherPath);
    await expect(stageImport(store, otherPath)).rejects.toThrow('ENOENT');
    await expectNoChange();
  });
});

test('the current data can be exported while an import is staged', async () => {
  const store = await openTestStore();
  await addPet(store, { name: 'Previous' });
  const stagedImport = await stageImport(store, EXAMPLE_PATH);
  const { path } = await exportBackup(store, { includePhotos: true });
  await stagedImport.commit();
  expect(JSON.parse(readFileSync(path, 'utf8')).pets).toMatchObject([{ name: 'Previous' }]);
  expect(await readAllData(store)).toEqual(await readAllData(await openExampleStore()));
});

test('a second import is rejected while one is staged, and leaves that one intact', async () => {
  const store = await openTestStore();
  const stagedImport = await stageImport(store, EXAMPLE_PATH);
  await expect(stageImport(store, EXAMPLE_PATH)).rejects.toThrow('already in use');
  await stagedImport.commit();
  expect(await readAllData(store)).toEqual(await readAllData(await openExampleStore()));
});
