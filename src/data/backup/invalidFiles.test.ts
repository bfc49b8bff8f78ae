import {
  editExample,
  EXAMPLE_TEXT,
  findProblem,
  listTemporaryFiles,
  openExampleStore,
  readAllData,
} from '../../../test/backup/backupFiles';
import { REQUIRED_KEYS, SCHEMA_VERSION } from './format';
import { MAX_ELEMENT_BYTES, MAX_RECORD_COUNT } from './limits';

const MINIFIED = editExample(() => undefined);
const SCHEDULE = {
  id: 's',
  petId: 'pet-1',
  name: 'Drops',
  dose: '',
  times: ['08:00'],
  intervalDays: 1,
  startsOn: '2026-05-03',
};

let store;
let dataBefore;

beforeAll(async () => {
  store = await openExampleStore();
  dataBefore = await readAllData(store);
});

afterEach(async () => {
  jest.restoreAllMocks();
  expect(await readAllData(store)).toEqual(dataBefore);
  expect(listTemporaryFiles(store)).toEqual([]);
});

function prependMember(memberText) {
  return `{${memberText},${MINIFIED.slice(1)}`;
}

function createWeights(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `w${index}`,
    petId: 'pet-1',
    date: '2026-06-10',
    kg: 9,
  }));
}

test.each([
  ['an empty file', '', { code: 'empty' }],
  ['only whitespace', ' \r\n', { code: 'empty' }],
  ['plain text', 'Mochi, 9.65 kg', { code: 'notJsonObject' }],
  ['a JSON list', '[]', { code: 'notJsonObject' }],
  ['a JPEG file', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), { code: 'notUtf8' }],
  ['Latin-1 text', Buffer.from(EXAMPLE_TEXT, 'latin1'), { code: 'notUtf8' }],
  [
    'a truncated file',
    EXAMPLE_TEXT.slice(0, -50),
    { code: 'truncated', location: { key: 'photos', index: 0 } },
  ],
  ['trailing text', `${EXAMPLE_TEXT} x`, { code: 'trailingText' }],
  ['a trailing backslash', `${EXAMPLE_TEXT}\\`, { code: 'trailingText' }],
  ['two backups in one file', EXAMPLE_TEXT + EXAMPLE_TEXT, { code: 'trailingText' }],
  [
    'a trailing comma',
    MINIFIED.replace('9.65}', '9.65},'),
    { code: 'invalidJson', location: { key: 'weightEntries', index: 1 } },
  ],
  ['a syntax error in an unknown value', prependMember('"extra":[tru]'), { code: 'invalidJson' }],
  ['a repeated collection', prependMember('"pets":[]'), { code: 'duplicateKey', location: { key: 'pets' } }],
  [
    'a repeated field',
    MINIFIED.replace('"kg":9.65', '"kg":1,"kg":9.65'),
    { code: 'duplicateKey', location: { key: 'weightEntries', id: 'weight-1' } },
  ],
])('%s is refused', async (_name, content, expected) => {
  expect(await findProblem(store, content)).toMatchObject(expected);
});

test.each(REQUIRED_KEYS)('a file without %s is refused', async (key) => {
  const text = editExample((backup) => delete backup[key]);
  expect(await findProblem(store, text)).toEqual({ code: 'missingKey', field: key });
});

test.each([
  [
    'null for a required list',
    (backup) => (backup.pets = null),
    { code: 'notList', location: { key: 'pets' } },
  ],
  [
    'a list for the settings',
    (backup) => (backup.settings = []),
    { code: 'invalidValue', location: { key: 'settings' } },
  ],
  [
    'no weight unit',
    (backup) => delete backup.settings.weightUnit,
    { code: 'missingKey', field: 'weightUnit' },
  ],
  [
    'a version that is text',
    (backup) => (backup.schemaVersion = '1'),
    { code: 'invalidValue', value: '"1"' },
  ],
  [
    'a record that is null',
    (backup) => backup.pets.push(null),
    { code: 'invalidValue', location: { index: 1 } },
  ],
  [
    'a missing field',
    (backup) => delete backup.expenses[1].category,
    { code: 'missingKey', field: 'category', location: { key: 'expenses', index: 1, id: 'expense-2' } },
  ],
  [
    'the date 2025-02-30',
    (backup) => (backup.expenses[0].date = '2025-02-30'),
    { field: 'date', value: '"2025-02-30"', issue: { code: 'invalidDate' }, location: { id: 'expense-1' } },
  ],
  [
    'a weight out of range',
    (backup) => (backup.weightEntries[0].kg = 151),
    { field: 'kg', value: '151', issue: { code: 'weightOutOfRange' }, location: { id: 'weight-1' } },
  ],
  [
    'text that SQLite cannot store',
    (backup) => (backup.pets[0].name = 'a\0'),
    { issue: { code: 'invalidCharacters' } },
  ],
  [
    'a duplicate id',
    (backup) => (backup.expenses[1].id = 'expense-1'),
    { code: 'duplicateId', location: { key: 'expenses', index: 1, id: 'expense-1' } },
  ],
  [
    'a duplicate id thousands of records later',
    (backup) => (backup.weightEntries = [...createWeights(2_550), ...createWeights(1)]),
    { code: 'duplicateId', location: { index: 2_550, id: 'w0' } },
  ],
  [
    'two memoirs for one year',
    (backup) => backup.memoirs.push({ ...backup.memoirs[0], id: 'memoir-2' }),
    { code: 'duplicateRecord', field: 'petId, year', location: { key: 'memoirs', index: 1, id: 'memoir-2' } },
  ],
  [
    'a reference to a missing pet',
    (backup) =>
      (backup.weightEntries = [...createWeights(2_000), { ...backup.weightEntries[0], petId: 'pet-9' }]),
    {
      code: 'missingReference',
      field: 'petId',
      value: '"pet-9"',
      location: { index: 2_000, id: 'weight-1' },
    },
  ],
  [
    'an entry of a missing case',
    (backup) => (backup.illnessCases = []),
    { code: 'missingReference', field: 'caseId', location: { key: 'illnessEntries', id: 'entry-1' } },
  ],
  [
    'a schedule of a missing case',
    (backup) => (backup.medicationSchedules = [{ ...SCHEDULE, caseId: 'case-9' }]),
    { code: 'missingReference', field: 'caseId', location: { key: 'medicationSchedules', id: 's' } },
  ],
  [
    "a record's photo URI outside the directory",
    (backup) => (backup.checkIns[0].photoUris = ['photos/../records.db']),
    { field: 'photoUris', value: '"photos/../records.db"', issue: { code: 'invalidPhoto' } },
  ],
  [
    "a photo's URI outside the directory",
    (backup) => (backup.photos[0].uri = '../escape.jpg'),
    { field: 'uri', issue: { code: 'invalidPhoto' }, location: { key: 'photos' } },
  ],
  [
    'a wrong md5',
    (backup) => (backup.photos[0].md5 = '0'.repeat(32)),
    { code: 'wrongChecksum', location: { key: 'photos', index: 0, id: 'photos/beach-1.jpg' } },
  ],
  [
    'a repeated photo',
    (backup) => backup.photos.push(backup.photos[0]),
    { code: 'duplicatePhoto', location: { index: 1 } },
  ],
  [
    'an instant that is past the year 9999 in UTC',
    (backup) => (backup.pets[0].createdAt = '9999-12-31T23:00:00-05:00'),
    { field: 'createdAt' },
  ],
  ['a newer version', (backup) => (backup.schemaVersion = SCHEMA_VERSION + 1), { code: 'newerVersion' }],
])('a file with %s is refused', async (_name, edit, expected) => {
  expect(await findProblem(store, editExample(edit))).toMatchObject(expected);
});

test('a newer version is the cause even when it follows records that this version refuses', async () => {
  const text = editExample((backup) => {
    backup.pets[0].species = 'rabbit';
    delete backup.schemaVersion;
    backup.schemaVersion = SCHEMA_VERSION + 1;
  });
  expect(await findProblem(store, text)).toEqual({ code: 'newerVersion' });
});

test('malformed base64 is a wrong checksum on a platform that rejects it', async () => {
  jest.spyOn(store.services.fileSystem, 'writeBase64').mockRejectedValue(new Error('bad base-64'));
  const text = editExample((backup) => (backup.photos[0].base64 = '!!!!'));
  expect(await findProblem(store, text)).toMatchObject({ code: 'wrongChecksum' });
});

describe('limits', () => {
  test.each([
    [16, null],
    [17, 'nestingTooDeep'],
    [100_000, 'nestingTooDeep'],
  ])('nesting of depth %i gives %s', async (depth, expectedCode) => {
    const text = prependMember(`"extra":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}`);
    expect((await findProblem(store, text))?.code ?? null).toBe(expectedCode);
  });

  test.each([
    ['x', MAX_ELEMENT_BYTES - 2, null],
    ['x', MAX_ELEMENT_BYTES - 1, 'elementTooLarge'],
    ['狗', Math.ceil(MAX_ELEMENT_BYTES / 3), 'elementTooLarge'],
  ])('a string of %s × %i gives %s', async (character, count, expectedCode) => {
    const text = prependMember(`"extra":"${character.repeat(count)}"`);
    expect((await findProblem(store, text))?.code ?? null).toBe(expectedCode);
  });

  test('an element that never ends is refused once it passes the limit', async () => {
    const filler = Buffer.alloc(1024 * 1024, 'x');
    const read = jest
      .fn()
      .mockResolvedValueOnce(Buffer.from('{"schemaVersion":1,"pets":["'))
      .mockResolvedValue(filler);
    jest.spyOn(store.services.fileSystem, 'openReader').mockResolvedValue({ read, close: jest.fn() });
    expect(await findProblem(store, '')).toEqual({
      code: 'elementTooLarge',
      limit: 32,
      location: { key: 'pets', index: 0 },
    });
    expect(read).toHaveBeenCalledTimes(33);
  });

  test('too many records are refused before most of them are validated', async () => {
    const validRecords = JSON.stringify(createWeights(110_000)).slice(1, -1);
    const text = `{"schemaVersion":1,"weightEntries":[${validRecords}${',0'.repeat(MAX_RECORD_COUNT + 1 - 110_000)}]}`;
    expect(await findProblem(store, text)).toEqual({ code: 'tooManyRecords', limit: MAX_RECORD_COUNT });
  });
});
