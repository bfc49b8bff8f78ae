import { readFileSync, rmSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import {
  createBackupPhoto,
  editExample,
  EXAMPLE_PATH,
  EXAMPLE_TEXT,
  exportParsedBackup,
  findProblem,
  importFile,
  importText,
  listTemporaryFiles,
  openExampleStore,
  queryRows,
  readAllData,
  writeBackupFile,
} from '../../../test/backup/backupFiles';
import { addPet, createTestStorageServices, openTestStore } from '../../../test/store';
import { TABLE_NAMES } from '../entities';
import { saveDraft } from '../repositories/drafts';
import { readDeviceState, readSettings } from '../repositories/settings';
import { deleteRecord, restoreDeletion, updateDeviceState, updateSettings } from '../write';
import { BackupCancelledError } from './errors';
import { exportBackup } from './exportBackup';
import { stageImport } from './importBackup';

const EXAMPLE = JSON.parse(EXAMPLE_TEXT);
const BEACH_URI = 'photos/beach-1.jpg';

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeCodeUnit(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

function readPhoto(store, photoUri) {
  return readFileSync(store.photos.getPhotoPath(photoUri));
}

test('the example backup imports with every field and photo', async () => {
  const { exportedAt, ...contents } = EXAMPLE;
  expect(await exportParsedBackup(await openExampleStore())).toMatchObject(contents);
});

test('the summary counts the pets, records and photos of the file', async () => {
  expect(await importFile(await openTestStore(), EXAMPLE_PATH)).toEqual({
    exportedAt: '2026-06-14T08:30:00.000Z',
    petCount: 1,
    recordCount: 12,
    photoCount: 1,
    keptPhotoCount: 0,
    missingPhotoCount: 0,
  });
});

test.each([
  ['minified', JSON.stringify(EXAMPLE)],
  ['indented with tabs', JSON.stringify(EXAMPLE, null, '\t')],
  ['with CRLF line ends', `${EXAMPLE_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['with a byte order mark', `\ufeff${EXAMPLE_TEXT}`],
  ['with \\u escapes', EXAMPLE_TEXT.replace(/[\u0080-\uffff]|[pP]/g, escapeCodeUnit)],
  ['with \\/ escapes', EXAMPLE_TEXT.replaceAll('/', '\\/')],
  ['with its keys reversed', JSON.stringify(EXAMPLE, reverseKeys)],
  ['with a space in its instants', EXAMPLE_TEXT.replaceAll('T10:', ' 10:')],
  ['with UTC offsets', EXAMPLE_TEXT.replaceAll('T10:00:00.000Z', 'T15:30:00+05:30')],
  ['with UTC offsets without a colon', EXAMPLE_TEXT.replaceAll('T10:00:00.000Z', 'T05:00:00-0500')],
  ['with unknown keys', editExample((backup) => Object.assign(backup, { tags: [1, [{}]], app: { id: 1 } }))],
  ['with a notificationId', editExample((backup) => (backup.vaccineDoses[0].notificationId = '7'))],
  ['with null for optional fields', editExample((backup) => (backup.vaccineDoses[0].note = null))],
  ['with null for an optional collection', editExample((backup) => (backup.medicationLogs = null))],
  ['with an upper-case md5', editExample(({ photos }) => (photos[0].md5 = photos[0].md5.toUpperCase()))],
])('a file %s imports the same as the original', async (_name, text) => {
  const store = await openTestStore();
  await importText(store, text);
  expect(await readAllData(store)).toEqual(await readAllData(await openExampleStore()));
});

test('a file renamed to .txt imports', async () => {
  const summary = await importFile(await openTestStore(), writeBackupFile(EXAMPLE_TEXT, 'backup.txt'));
  expect(summary.petCount).toBe(1);
});

test('an import replaces the existing records', async () => {
  const store = await openTestStore();
  await addPet(store, { name: 'Previous' });
  await importFile(store, EXAMPLE_PATH);
  expect(await readAllData(store)).toEqual(await readAllData(await openExampleStore()));
});

test('an import publishes a change of every table and unlocks no badge', async () => {
  const store = await openTestStore();
  const listener = jest.fn();
  store.subscribe(listener);
  await importFile(store, EXAMPLE_PATH);
  expect(listener.mock.calls).toEqual([[{ tables: TABLE_NAMES, unlockedBadges: [] }]]);
});

test('an import leaves no temporary file and no previous photo directory', async () => {
  const store = await openExampleStore();
  await importFile(store, EXAMPLE_PATH);
  expect(listTemporaryFiles(store)).toEqual([]);
});

describe('photos', () => {
  const withoutPhotos = editExample((backup) => delete backup.photos);
  const withOtherPhoto = editExample((backup) => {
    backup.pets[0].avatarUri = 'photos/other.jpg';
    backup.photos = [createBackupPhoto('photos/other.jpg', 'other')];
  });
  const withCaseVariants = editExample((backup) => {
    backup.diaryEntries[0].photoUris = ['photos/a.jpg', 'photos/A.jpg'];
    backup.photos.push(
      createBackupPhoto('photos/a.jpg', 'lower'),
      createBackupPhoto('photos/A.jpg', 'upper'),
    );
  });

  test.each([
    ['has no photos key', withoutPhotos],
    ['lacks that URI', withOtherPhoto],
  ])('a referenced photo on this phone is kept when the file %s', async (_name, text) => {
    const store = await openExampleStore();
    expect(await importText(store, text)).toMatchObject({ keptPhotoCount: 1, missingPhotoCount: 0 });
    expect(readPhoto(store, BEACH_URI).toString('base64')).toBe(EXAMPLE.photos[0].base64);
  });

  test('a photo that neither the file nor this phone has is counted as missing', async () => {
    const summary = await importText(await openTestStore(), withoutPhotos);
    expect(summary).toMatchObject({ photoCount: 0, keptPhotoCount: 0, missingPhotoCount: 1 });
  });

  test("the file's photo replaces a different one with the same URI", async () => {
    const store = await openExampleStore();
    await importText(
      store,
      editExample((backup) => (backup.photos = [createBackupPhoto(BEACH_URI, 'new')])),
    );
    expect(readPhoto(store, BEACH_URI).toString()).toBe('new');
  });

  test('photos of the replaced records are deleted when the file has no photos', async () => {
    const store = await openExampleStore();
    await importText(store, withoutPhotos.replaceAll('beach-1', 'beach-2'));
    expect(await store.photos.listStoredUris()).toEqual([]);
  });

  test('URIs that differ only in case are refused on a case-insensitive file system', async () => {
    const services = createTestStorageServices();
    for (const method of ['writeBase64', 'getSize', 'getMd5']) {
      const original = services.fileSystem[method];
      services.fileSystem[method] = (path, ...rest) =>
        original(join(dirname(path), basename(path).toLowerCase()), ...rest);
    }
    expect(await findProblem(await openTestStore(services), withCaseVariants)).toEqual({
      code: 'photoNameConflict',
      location: { key: 'photos', index: 2, id: 'photos/A.jpg' },
    });
  });

  // Other systems have a case-insensitive temporary directory by default.
  (process.platform === 'linux' ? test : test.skip)(
    'URIs that differ only in case keep their own bytes',
    async () => {
      const store = await openTestStore();
      await importText(store, withCaseVariants);
      expect(['a', 'A'].map((name) => readPhoto(store, `photos/${name}.jpg`).toString())).toEqual([
        'lower',
        'upper',
      ]);
    },
  );
});

describe('state of this phone', () => {
  test('settings that the file lacks or sets to null keep their values', async () => {
    const store = await openTestStore();
    await updateSettings(store, { currency: 'CNY', theme: 'dark', onlineTilesEnabled: false });
    await importText(
      store,
      editExample((backup) => (backup.settings.theme = null)),
    );
    expect(await store.database.read(readSettings)).toMatchObject({
      weightUnit: 'jin',
      reminderLeadDays: 7,
      currency: 'CNY',
      theme: 'dark',
      onlineTilesEnabled: false,
    });
  });

  test('drafts are deleted, even those of a pet that the file also has', async () => {
    const store = await openExampleStore();
    await saveDraft(store, { key: 'diary', petId: 'pet-1', formValues: {}, photoUris: [] });
    await importFile(store, EXAMPLE_PATH);
    expect(await queryRows(store, 'SELECT * FROM drafts')).toEqual([]);
  });

  test.each([
    ['stays selected when the file has it', 'archived', 'archived'],
    ["gives way to the file's first pet that is not archived", 'unknown', 'pet-1'],
  ])('the selected pet %s', async (_name, selectedPetId, expected) => {
    const archivedPet = { ...EXAMPLE.pets[0], id: 'archived', archivedOn: '2026-01-01' };
    const store = await openTestStore();
    await addPet(store, { id: selectedPetId });
    await updateDeviceState(store, { selectedPetId });
    await importText(
      store,
      editExample((backup) => backup.pets.push(archivedPet)),
    );
    expect((await store.database.read(readDeviceState)).selectedPetId).toBe(expected);
  });

  test.each([
    [null, '2026-06-14T08:30:00.000Z'],
    ['2026-01-01T00:00:00.000Z', '2026-06-14T08:30:00.000Z'],
    ['2026-06-14T09:00:00.000Z', '2026-06-14T09:00:00.000Z'],
  ])('a last export of %s becomes %s', async (lastExportedAt, expected) => {
    const store = await openTestStore();
    await updateDeviceState(store, { lastExportedAt });
    await importFile(store, EXAMPLE_PATH);
    expect((await store.database.read(readDeviceState)).lastExportedAt).toBe(expected);
  });

  test('an Undo from before the import restores nothing', async () => {
    const store = await openExampleStore();
    const deletion = await deleteRecord(store, 'weightEntries', 'weight-1');
    await importText(
      store,
      editExample((backup) => (backup.weightEntries = [])),
    );
    await restoreDeletion(store, deletion);
    expect(await queryRows(store, 'SELECT * FROM weightEntries')).toEqual([]);
  });
});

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
