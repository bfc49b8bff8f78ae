import { addCheckIn } from '../../../test/checkIns';
import { addDiaryEntry } from '../../../test/diaryEntries';
import { addPet, openTestStore } from '../../../test/store';
import { addDays } from '../../domain/dates';
import { MILESTONE_KEYS } from '../../domain/schemas';
import { deleteRecord, saveRecord } from '../write';
import { badgeStatusesQuery } from './badges';

const today = '2026-06-14';
const petId = 'mochi';
const CITIES = ['Hangzhou', 'Ningbo', 'Suzhou', 'Chicago', 'Évora'];

let store;

beforeEach(async () => {
  store = await openTestStore();
  await addPet(store, { id: petId });
});

async function getStatus(badgeKey, ownerId = petId) {
  const statuses = await store.database.read((session) =>
    badgeStatusesQuery.run(session, { petId: ownerId, today }),
  );
  return statuses.find((status) => status.key === badgeKey);
}

const addDose = () =>
  saveRecord(store, 'vaccineDoses', { petId, presetKey: 'rabies', givenOn: today, nextDueOn: '2027-06-14' });
const addCase = (status) =>
  saveRecord(store, 'illnessCases', {
    petId,
    title: 'Cough',
    startedOn: today,
    status,
    notes: '',
    photoUris: [],
  });
const addExpense = (date) =>
  saveRecord(store, 'expenses', { petId, amountCents: 100, category: 'food', date });
const addVisit = (fields = {}) => addCheckIn(store, petId, fields);

/** Each badge's threshold, and a function that adds the record with a given index. */
const COUNTED_BADGES = [
  ['dose_count_1', 1, addDose],
  ['dose_count_5', 5, addDose],
  ['illness_case_count_1', 1, () => addCase('active')],
  ['illness_case_recovered', 1, () => addCase('recovered')],
  ['check_in_count_1', 1, () => addVisit()],
  ['city_count_2', 2, (index) => addVisit({ city: CITIES[index] })],
  ['city_count_5', 5, (index) => addVisit({ city: CITIES[index] })],
  ['check_in_beach', 1, () => addVisit({ placeType: 'beach' })],
  ['check_in_mountain', 1, () => addVisit({ placeType: 'mountain' })],
  ['favorite_count_10', 10, () => addVisit({ favorite: true })],
  ['diary_entry_count_1', 1, () => addDiaryEntry(store, petId)],
  ['milestone_count_5', 5, (index) => addDiaryEntry(store, petId, { milestoneKey: MILESTONE_KEYS[index] })],
  ['expense_count_1', 1, () => addExpense(today)],
  ['expense_month_count_3', 3, (index) => addExpense(`${2024 + index}-06-01`)],
  ['weight_entry_count_10', 10, () => saveRecord(store, 'weightEntries', { petId, date: today, kg: 9 })],
];

async function addRecords(count, addRecord) {
  for (let index = 0; index < count; index += 1) await addRecord(index);
}

describe.each(COUNTED_BADGES)('%s', (badgeKey, threshold, addRecord) => {
  test(`is locked at ${threshold - 1}`, async () => {
    await addRecords(threshold - 1, addRecord);
    expect(await getStatus(badgeKey)).toMatchObject({ unlockedOn: null, progress: threshold - 1 });
  });

  test(`unlocks at ${threshold}`, async () => {
    await addRecords(threshold, addRecord);
    expect(await getStatus(badgeKey)).toMatchObject({ unlockedOn: today });
  });
});

describe('pet_created', () => {
  test('is locked before the pet is saved', async () => {
    expect(await getStatus('pet_created', 'unsaved')).toMatchObject({ unlockedOn: null, progress: 0 });
  });

  test('unlocks with the pet', async () => {
    expect(await getStatus('pet_created')).toMatchObject({ unlockedOn: today });
  });
});

describe('days_together_365', () => {
  test('is locked on day 364', async () => {
    await addPet(store, { id: petId, arrivalDate: addDays(today, -363) });
    expect(await getStatus('days_together_365')).toMatchObject({ unlockedOn: null, progress: 364 });
  });

  test('unlocks on day 365', async () => {
    await addPet(store, { id: petId, arrivalDate: addDays(today, -364) });
    expect(await getStatus('days_together_365')).toMatchObject({ unlockedOn: today });
  });
});

test.each([
  ['illness_case_recovered', 'chronic cases', 0, () => addCase('chronic')],
  ['check_in_beach', 'parks', 0, () => addVisit()],
  ['check_in_mountain', 'beaches', 0, () => addVisit({ placeType: 'beach' })],
  ['favorite_count_10', 'check-ins that are not favourites', 0, () => addVisit()],
  [
    'city_count_2',
    'spellings of one city',
    1,
    (index) => addVisit({ city: ['Hangzhou', ' hangzhou', '杭州市'][index] }),
  ],
  [
    'milestone_count_5',
    'entries for one milestone',
    1,
    () => addDiaryEntry(store, petId, { milestoneKey: 'first_bath' }),
  ],
  ['expense_month_count_3', 'expenses in one month', 1, (index) => addExpense(addDays(today, -index))],
])('for %s, three %s count as %i', async (badgeKey, _description, progress, addRecord) => {
  await addRecords(3, addRecord);
  expect(await getStatus(badgeKey)).toMatchObject({ unlockedOn: null, progress });
});

test('a badge stays unlocked after its record is deleted', async () => {
  const entry = await addDiaryEntry(store, petId);
  await deleteRecord(store, 'diaryEntries', entry.id);
  expect(await getStatus('diary_entry_count_1')).toMatchObject({ unlockedOn: today });
});

test('a later record leaves the unlock date unchanged', async () => {
  await addDiaryEntry(store, petId);
  store.services.clock.setNow('2026-07-01T10:00');
  await addDiaryEntry(store, petId);
  expect(await getStatus('diary_entry_count_1')).toMatchObject({ unlockedOn: today });
});

test('an unlock late in the evening has the local date', async () => {
  store.services.clock.setNow('2026-06-14T23:30');
  await addDiaryEntry(store, petId);
  expect(await getStatus('diary_entry_count_1')).toMatchObject({ unlockedOn: '2026-06-14' });
});

test('one pet’s records unlock nothing for another', async () => {
  const otherPet = await addPet(store, { name: 'Tofu' });
  await addDiaryEntry(store, petId);
  expect(await getStatus('diary_entry_count_1', otherPet.id)).toMatchObject({ unlockedOn: null });
});
