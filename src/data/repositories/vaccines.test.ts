import { addPet, openTestStore } from '../../../test/store';
import { addDose } from '../../../test/vaccines';
import { addDays } from '../../domain/dates';
import { PAGE_SIZE } from '../query';
import { commitWrite, deleteRecord } from '../write';
import {
  currentDosesQuery,
  doseCountsQuery,
  doseHistoryQuery,
  doseSpansQuery,
  recentClinicsQuery,
  trackedDosesQuery,
} from './vaccines';
import { repeatDose, saveDose, setTrackingStopped } from './vaccineWrites';

const today = '2026-06-14';

let store;
let pet;
let rabies;

beforeEach(async () => {
  store = await openTestStore();
  pet = await addPet(store);
  rabies = { petId: pet.id, vaccineKey: 'rabies' };
});

function runQuery(query, parameters, cursor = null) {
  return store.database.read((session) => query.run(session, parameters, cursor));
}

function listCurrentDoses() {
  return runQuery(currentDosesQuery, pet.id);
}

function commitDose(input) {
  return commitWrite(store, (writer) => saveDose(writer, input));
}

function commitRepeatDose() {
  return commitWrite(store, (writer) => repeatDose(writer, rabies, today));
}

describe('queries', () => {
  test('an older dose that is entered later does not become current', async () => {
    await addDose(store, pet, '2025-03-01');
    await addDose(store, pet, '2024-03-01');
    expect(await listCurrentDoses()).toMatchObject([{ nextDueOn: '2026-03-01' }]);
  });

  test('deleting the latest dose makes the previous one current', async () => {
    const previousDose = await addDose(store, pet, '2024-03-01');
    const latestDose = await addDose(store, pet, '2025-03-01');
    await deleteRecord(store, 'vaccineDoses', latestDose.id);
    expect(await listCurrentDoses()).toMatchObject([{ id: previousDose.id }]);
  });

  test('custom names that differ in case and whitespace are one vaccine', async () => {
    await addDose(store, pet, '2024-03-01', { presetKey: null, customName: ' LYME ' });
    await addDose(store, pet, '2025-03-01', { presetKey: null, customName: 'Lyme' });
    expect(await runQuery(doseCountsQuery, pet.id)).toEqual({ 'custom:lyme': 2 });
  });

  test('tracked doses span all pets, earliest due date first', async () => {
    await addDose(store, pet, '2025-03-01');
    await addDose(store, await addPet(store, { name: 'Tofu' }), '2025-02-01');
    expect(await runQuery(trackedDosesQuery, null)).toMatchObject([
      { petName: 'Tofu' },
      { petName: 'Mochi' },
    ]);
  });

  test('an archived pet has no tracked doses', async () => {
    await addDose(store, await addPet(store, { archivedOn: today, archiveReason: 'rehomed' }), '2025-03-01');
    expect(await runQuery(trackedDosesQuery, null)).toEqual([]);
  });

  test('a span ignores the excluded dose', async () => {
    const firstDose = await addDose(store, pet, '2023-03-01');
    await addDose(store, pet, '2024-03-01');
    await addDose(store, pet, '2025-03-01');
    expect(await runQuery(doseSpansQuery, { petId: pet.id, excludedDoseId: firstDose.id })).toEqual([
      { vaccineKey: 'rabies', firstGivenOn: '2024-03-01', lastGivenOn: '2025-03-01' },
    ]);
  });

  test('recent clinics are distinct and span all pets', async () => {
    await addDose(store, pet, '2023-03-01', { clinic: 'Lakeside' });
    await addDose(store, pet, '2024-03-01', { clinic: 'Lakeside' });
    await addDose(store, pet, '2025-06-01');
    await addDose(store, await addPet(store), '2025-03-01', { clinic: 'Hillside' });
    expect(await runQuery(recentClinicsQuery, null)).toEqual(['Hillside', 'Lakeside']);
  });

  test('the second history page continues after the first', async () => {
    for (let index = 0; index <= PAGE_SIZE; index += 1)
      await addDose(store, pet, addDays('2020-01-01', index));
    const cursor = doseHistoryQuery.getCursor((await runQuery(doseHistoryQuery, rabies)).at(-1));
    expect(await runQuery(doseHistoryQuery, rabies, cursor)).toMatchObject([{ givenOn: '2020-01-01' }]);
  });
});

describe('repeatDose', () => {
  test('adds one dose when it is called twice on a day', async () => {
    await addDose(store, pet, '2025-03-01');
    await Promise.all([commitRepeatDose(), commitRepeatDose()]);
    expect(await runQuery(doseCountsQuery, pet.id)).toEqual({ rabies: 2 });
  });

  test('copies no details of the previous dose', async () => {
    await addDose(store, pet, '2025-03-01', { clinic: 'Lakeside', note: 'Batch 7' });
    expect(await commitRepeatDose()).toMatchObject({ nextDueOn: '2027-06-14', clinic: null, note: null });
  });
});

describe('a stopped vaccine', () => {
  let olderDose;
  let latestDose;

  beforeEach(async () => {
    olderDose = await addDose(store, pet, '2024-03-01');
    latestDose = await addDose(store, pet, '2025-03-01');
    await commitWrite(store, (writer) => setTrackingStopped(writer, rabies, true));
  });

  test('is not among the tracked doses', async () => {
    expect(await runQuery(trackedDosesQuery, null)).toEqual([]);
  });

  test.each([
    ['an older dose is edited', () => commitDose({ ...olderDose, note: 'Batch 7' })],
    ['an older dose becomes the latest', () => commitDose({ ...olderDose, givenOn: '2025-04-01' })],
    ['the latest dose becomes an older one', () => commitDose({ ...latestDose, givenOn: '2023-03-01' })],
    ['an older dose is added', () => commitDose({ ...olderDose, id: undefined, givenOn: '2023-03-01' })],
    ['the latest dose is deleted', () => deleteRecord(store, 'vaccineDoses', latestDose.id)],
  ])('stays stopped when %s', async (_name, changeDoses) => {
    await changeDoses();
    expect(await listCurrentDoses()).toMatchObject([{ trackingStopped: true }]);
  });

  test('is tracked again after a new latest dose', async () => {
    await commitDose({ ...latestDose, id: undefined, givenOn: today });
    expect(await listCurrentDoses()).toMatchObject([{ givenOn: today, trackingStopped: false }]);
  });

  test('stays resumed when a dose from before the stop becomes the latest', async () => {
    await commitDose({ ...latestDose, id: undefined, givenOn: '2026-01-01' });
    await commitDose({ ...olderDose, trackingStopped: true, givenOn: today });
    expect(await listCurrentDoses()).toMatchObject([{ id: olderDose.id, trackingStopped: false }]);
  });
});
