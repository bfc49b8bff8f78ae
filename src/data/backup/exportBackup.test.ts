import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';

import {
  exportParsedBackup,
  importFile,
  listTemporaryFiles,
  openExampleStore,
  queryRows,
  readAllData,
} from '../../../test/backup/backupFiles';
import { DATASET_SHAPES, generateDataset, loadDataset } from '../../../test/datasets';
import { addPhoto, createTestStorageServices, openTestStore } from '../../../test/store';
import { ENTITY_KINDS } from '../entities';
import { readSettings } from '../repositories/settings';
import { deleteRecord } from '../write';
import { deleteStaleBackupFiles } from './cleanup';
import { describeCollection } from './collections';
import { BackupCancelledError } from './errors';
import { exportBackup } from './exportBackup';
import { SCHEMA_VERSION } from './format';
import { estimateExportSize } from './summary';

async function openYearStore() {
  const store = await openTestStore();
  const photoUris = [await addPhoto(store, 'a'.repeat(90_000)), await addPhoto(store, 'b'.repeat(30_000))];
  await loadDataset(store, generateDataset(DATASET_SHAPES.oneYear, { today: '2026-06-14', photoUris }));
  return store;
}

/** Passes each text that the export writes through `transform`. */
function interceptWrites(store, transform) {
  const { fileSystem } = store.services;
  const { openWriter } = fileSystem;
  fileSystem.openWriter = async (path) => {
    const writer = await openWriter(path);
    return {
      ...writer,
      write: (bytes) => writer.write(Buffer.from(transform(Buffer.from(bytes).toString()))),
    };
  };
}

test('a year of records and photos survives an export and an import', async () => {
  const source = await openYearStore();
  const target = await openTestStore();
  await importFile(target, (await exportBackup(source, { includePhotos: true })).path);
  expect(await readAllData(target)).toEqual(await readAllData(source));
});

test('the file is named after the local date and is alone in its directory', async () => {
  const store = await openExampleStore(createTestStorageServices('2026-08-31T23:30'));
  const { path } = await exportBackup(store, { includePhotos: true });
  expect(readdirSync(dirname(path))).toEqual(['pet-records-20260831.json']);
});

test('without photos the file has no photos key', async () => {
  expect(await exportParsedBackup(await openExampleStore(), false)).not.toHaveProperty('photos');
});

test('a photo that no record refers to is not exported', async () => {
  const store = await openExampleStore();
  await addPhoto(store);
  expect((await exportParsedBackup(store)).photos).toMatchObject([{ uri: 'photos/beach-1.jpg' }]);
});

test('a missing photo file is counted and does not block the export', async () => {
  const store = await openExampleStore();
  rmSync(store.photos.getPhotoPath('photos/beach-1.jpg'));
  expect(await exportBackup(store, { includePhotos: true })).toMatchObject({
    photoCount: 0,
    missingPhotoCount: 1,
  });
});

test('a delete during the export does not reach the file', async () => {
  const store = await openExampleStore();
  let deletion;
  const { path } = await exportBackup(store, {
    includePhotos: true,
    onProgress: () => (deletion ??= deleteRecord(store, 'pets', 'pet-1')),
  });
  await deletion;
  expect(JSON.parse(readFileSync(path, 'utf8'))).toMatchObject({ pets: [{}], memoirs: [{}], photos: [{}] });
});

test('progress never decreases and ends at 1', async () => {
  const fractions = [];
  await exportBackup(await openYearStore(), {
    includePhotos: true,
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});

test('the size estimate is within a fifth of the file size', async () => {
  const store = await openYearStore();
  const { recordBytes, photoBytes } = await estimateExportSize(store);
  const { byteCount } = await exportBackup(store, { includePhotos: true });
  expect(Math.abs((recordBytes + photoBytes) / byteCount - 1)).toBeLessThan(0.2);
});

test('a cancelled export leaves no file', async () => {
  const store = await openExampleStore();
  const controller = new AbortController();
  const options = { includePhotos: true, signal: controller.signal, onProgress: () => controller.abort() };
  await expect(exportBackup(store, options)).rejects.toThrow(BackupCancelledError);
  expect(listTemporaryFiles(store)).toEqual([]);
});

test('an export is refused when free space is short', async () => {
  const store = await openExampleStore();
  jest.spyOn(store.services.fileSystem, 'getFreeSpace').mockResolvedValue(100);
  await expect(exportBackup(store, { includePhotos: true })).rejects.toMatchObject({ code: 'diskFull' });
});

test.each([
  ['a lost end', (text) => text.replace(/^}\n$/, ''), 'truncated'],
  ['a lost record', (text) => text.replace(/\{"id":"weight-1".*/, ''), 'rows'],
  ['a damaged photo', (text) => text.replace('/9j/', 'AAAA'), 'wrongChecksum'],
])('verification rejects a file with %s and deletes it', async (_name, transform, expectedMessage) => {
  const store = await openExampleStore();
  interceptWrites(store, transform);
  await expect(exportBackup(store, { includePhotos: true })).rejects.toThrow(expectedMessage);
  expect(listTemporaryFiles(store)).toEqual([]);
});

test('the exported file is deleted at the next start', async () => {
  const store = await openExampleStore();
  await exportBackup(store, { includePhotos: true });
  await store.database.close();
  const restartedStore = await openTestStore(store.services);
  await deleteStaleBackupFiles(restartedStore);
  expect(listTemporaryFiles(restartedStore)).toEqual([]);
});

test('a late start-up clean-up keeps the export of this launch', async () => {
  const store = await openExampleStore();
  const { path, byteCount } = await exportBackup(store, { includePhotos: true });
  await deleteStaleBackupFiles(store);
  expect(await store.services.fileSystem.getSize(path)).toBe(byteCount);
});

describe('coverage', () => {
  /** They describe this installation, not the pets. */
  const EXCLUDED_TABLES = ['deviceState', 'drafts'];
  /** An import computes them again. */
  const EXCLUDED_COLUMNS =
    /\.searchText$|^checkIns\.cityKey$|^vaccineDoses\.vaccineKey$|^(illnessEntries|medicationLogs)\.petId$/;

  test('every table is backed up or explicitly excluded', async () => {
    const store = await openTestStore();
    const backedUpKeys = Object.keys(await exportParsedBackup(store));
    const tables = (await queryRows(store, "SELECT name FROM sqlite_schema WHERE type = 'table'")).flat();
    expect(tables.filter((table) => !backedUpKeys.includes(table)).sort()).toEqual(EXCLUDED_TABLES);
  });

  test.each(ENTITY_KINDS)('every column of %s is backed up or explicitly excluded', async (kind) => {
    const columns = (
      await queryRows(await openTestStore(), `SELECT name FROM pragma_table_info('${kind}')`)
    ).flat();
    const backedUpColumns = describeCollection(kind).fieldColumns.map(({ name }) => name);
    expect(columns.filter((column) => !EXCLUDED_COLUMNS.test(`${kind}.${column}`))).toEqual(backedUpColumns);
  });

  test('every setting is backed up', async () => {
    const store = await openTestStore();
    const settings = await store.database.read(readSettings);
    expect((await exportParsedBackup(store)).settings).toEqual({
      ...settings,
      schemaVersion: SCHEMA_VERSION,
    });
  });
});
