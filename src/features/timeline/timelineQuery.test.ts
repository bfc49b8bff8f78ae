import { addCheckIn } from '../../../test/checkIns';
import { DATASET_SHAPES, generateDataset, loadDataset } from '../../../test/datasets';
import { addDiaryEntry } from '../../../test/diaryEntries';
import { addPet, openTestStore } from '../../../test/store';
import { PAGE_SIZE } from '../../data/query';
import { timelineQuery, timelineYearsQuery } from '../../data/repositories/timeline';
import { saveRecord } from '../../data/write';
import { TIMELINE_KINDS } from '../../domain/timeline';
import { createI18n } from '../../i18n/createI18n';
import { createLabels, createSearchTerms } from './labels';

const today = '2026-06-14';
const petId = 'mochi';

let store;
let pet;

beforeEach(async () => {
  store = await openTestStore();
  pet = await addPet(store, {
    id: petId,
    birthDate: '2024-02-29',
    arrivalDate: '2024-06-01',
    allergies: 'Chicken',
  });
});

async function listAllRows(filterFields = {}) {
  const filter = { pet, today, kinds: TIMELINE_KINDS, terms: [], latestYear: null, ...filterFields };
  const rows = [];
  let page;
  do {
    const cursor = rows.length > 0 ? timelineQuery.getCursor(rows.at(-1)) : null;
    page = await store.database.read((session) => timelineQuery.run(session, filter, cursor));
    rows.push(...page);
  } while (page.length === PAGE_SIZE);
  return rows;
}

function searchRows(input, language = 'en') {
  const { t } = createI18n(language);
  return listAllRows({ terms: createSearchTerms(input, createLabels(t), t) });
}

function addExpense(fields) {
  return saveRecord(store, 'expenses', { petId, amountCents: 100, category: 'food', date: today, ...fields });
}

describe('a year of records', () => {
  const dataset = generateDataset(DATASET_SHAPES.oneYear, { today });

  beforeEach(async () => {
    await loadDataset(store, dataset);
    [pet] = dataset.pets;
  });

  test('has each of the pet’s records once, except dose logs', async () => {
    const kinds = TIMELINE_KINDS.filter((kind) => kind !== 'pets' && kind !== 'badgeUnlocks');
    const expectedIds = kinds
      .flatMap((kind) => dataset[kind].map(({ id }) => id))
      .filter((id) => id.startsWith(pet.id));
    const rows = await listAllRows({ kinds });
    expect(rows.map((row) => row.id).sort()).toEqual(expectedIds.sort());
  });

  test('is ordered newest first', async () => {
    const dates = (await listAllRows()).map((row) => row.date);
    expect(dates).toEqual([...dates].sort().reverse());
  });
});

test('records of different kinds that share an id and a date survive a page boundary', async () => {
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    await addExpense({ id: String(index) });
    await saveRecord(store, 'weightEntries', { id: String(index), petId, date: today, kg: 9 });
  }
  await addDiaryEntry(store, petId, { id: '0', date: today });
  expect(await listAllRows({ kinds: ['expenses', 'weightEntries', 'diaryEntries'] })).toHaveLength(
    2 * PAGE_SIZE + 1,
  );
});

test('life events mark the birth, the arrival and each birthday', async () => {
  expect(await listAllRows({ kinds: ['pets'] })).toMatchObject([
    { labelKey: 'birthday', date: '2026-02-28', quantity: 2 },
    { labelKey: 'birthday', date: '2025-02-28', quantity: 1 },
    { labelKey: 'joined', date: '2024-06-01' },
    { labelKey: 'born', date: '2024-02-29' },
  ]);
});

test('birthdays stop at the archive date', async () => {
  pet = { ...pet, archivedOn: '2025-01-01', archiveReason: 'passed_away' };
  const rows = await listAllRows({ kinds: ['pets'] });
  expect(rows.map((row) => row.labelKey)).toEqual(['passed_away', 'joined', 'born']);
});

test('a jump to a year starts on its 31 December', async () => {
  await addExpense({ date: '2026-01-01' });
  await addExpense({ date: '2025-12-31' });
  expect((await listAllRows({ latestYear: 2025 }))[0]).toMatchObject({ date: '2025-12-31' });
});

test('the years reach back to the oldest record', async () => {
  await addExpense({ date: '2023-12-31' });
  const years = await store.database.read((session) => timelineYearsQuery.run(session, { pet, today }));
  expect(years).toEqual([2026, 2025, 2024, 2023]);
});

describe('search', () => {
  test.each([
    ['ÉVORA', 'A day in évora'],
    ['evora', 'A day in Évora'],
    ['ｐｏｎｄ', 'The pond'],
    ['湖', '今天去了西湖'],
    ['西湖', '今天去了西湖'],
    ['50%', 'I ate 50% of it'],
    ['a_b', 'Tag a_b'],
    ["bao's", 'Bao’s ball'],
    ['heron pond', 'The pond had a heron'],
    ['heron', `${'We walked. '.repeat(1_000)}A heron.`],
  ])('%j finds the entry that contains it', async (input, text) => {
    const { id } = await addDiaryEntry(store, petId, { text });
    expect(await searchRows(input)).toMatchObject([{ id, text }]);
  });

  test.each(['%', '_', 'p_nd', 'p%d', "' OR 1=1 --", 'pond heron'])(
    '%j does not find “The pond”',
    async (input) => {
      await addDiaryEntry(store, petId, { text: 'The pond' });
      expect(await searchRows(input)).toEqual([]);
    },
  );

  test.each([
    ['rabies', 'en', 'vaccineDoses'],
    ['狂犬', 'zh-Hans', 'vaccineDoses'],
    ['grooming', 'en', 'expenses'],
    ['cafe', 'en', 'checkIns'],
    ['cafe hangzhou', 'en', 'checkIns'],
    ['first snow', 'en', 'diaryEntries'],
    ['explorer', 'en', 'badgeUnlocks'],
    ['weight', 'en', 'weightEntries'],
  ])('%j in %s finds a translated name in %s', async (input, language, kind) => {
    await saveRecord(store, 'vaccineDoses', {
      petId,
      presetKey: 'rabies',
      givenOn: today,
      nextDueOn: '2027-06-14',
    });
    await saveRecord(store, 'weightEntries', { petId, date: today, kg: 9 });
    await addExpense({ category: 'grooming' });
    await addCheckIn(store, petId, { placeType: 'cafe' });
    await addDiaryEntry(store, petId, { milestoneKey: 'first_snow' });
    expect(await searchRows(input, language)).toMatchObject([{ kind }]);
  });

  test('finds the text of the profile', async () => {
    expect(await searchRows('chicken')).toMatchObject([{ kind: 'pets', id: 'profile' }]);
  });

  test('finds a memoir’s closing note', async () => {
    await saveRecord(store, 'memoirs', {
      petId,
      year: 2025,
      featuredPhotoUris: [],
      closingNote: 'Thank you',
    });
    expect(await searchRows('thank')).toMatchObject([{ kind: 'memoirs', date: '2025-12-31' }]);
  });

  test('leaves out other pets', async () => {
    const otherPet = await addPet(store, { name: 'Tofu' });
    await addDiaryEntry(store, otherPet.id, { text: 'The pond' });
    expect(await searchRows('pond')).toEqual([]);
  });

  test('accepts fifty one-letter words', async () => {
    const input = Array.from('abcdefghijklmnopqrstuvwxyz0123456789αβγδεζηθικλμνξ').join(' ');
    const { id } = await addDiaryEntry(store, petId, { text: input });
    expect(await searchRows(input)).toMatchObject([{ id }]);
  });
});
