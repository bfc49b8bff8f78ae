import {
  editExample,
  EXAMPLE_PATH,
  EXAMPLE_TEXT,
  exportParsedBackup,
  importFile,
  importText,
  listTemporaryFiles,
  openExampleStore,
  readAllData,
  writeBackupFile,
} from '../../../test/backup/backupFiles';
import { addPet, openTestStore } from '../../../test/store';
import { TABLE_NAMES } from '../entities';

const EXAMPLE = JSON.parse(EXAMPLE_TEXT);

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeCodeUnit(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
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
