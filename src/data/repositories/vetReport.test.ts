import { addCase, addCaseSchedule, addEntry } from '../../../test/illness';
import { addPet, openTestStore } from '../../../test/store';
import { addDays } from '../../domain/dates';
import { saveRecord } from '../write';
import { reportRecordsQuery } from './vetReport';

const MAY = { kind: 'range', range: { from: '2026-05-01', to: '2026-05-31' } };
let store;
let pet;

beforeEach(async () => {
  store = await openTestStore();
  pet = await addPet(store);
});

function readRecords(scope) {
  return store.database.read((session) =>
    reportRecordsQuery.run(session, { petId: pet.id, today: '2026-06-14', scope }),
  );
}

test('a range holds the events of its first and last day and every day between', async () => {
  const illnessCase = await addCase(store, pet, { startedOn: '2026-04-01' });
  for (let dayIndex = 0; dayIndex < 70; dayIndex += 1)
    await addEntry(store, illnessCase, { date: addDays('2026-04-01', dayIndex) });
  const expectedDates = Array.from({ length: 31 }, (_, index) => addDays('2026-05-31', -index));
  expect((await readRecords(MAY)).events.map(({ date }) => date)).toEqual(expectedDates);
});

test('a chronic case that started before the range is included', async () => {
  await addCase(store, pet, { title: 'Diabetes', status: 'chronic', startedOn: '2020-01-01' });
  expect((await readRecords(MAY)).ongoingCases).toMatchObject([{ title: 'Diabetes' }]);
});

test("one case's report also names the current medication of other cases", async () => {
  const illnessCase = await addCase(store, pet);
  const otherCase = await addCase(store, pet);
  await addCaseSchedule(store, illnessCase, { endsOn: '2026-05-04' });
  await addCaseSchedule(store, otherCase, { name: 'Insulin' });
  await addCaseSchedule(store, otherCase, { name: 'Finished', endsOn: '2026-05-04' });
  expect((await readRecords({ kind: 'case', caseId: illnessCase.id })).medications).toMatchObject([
    { schedule: { name: 'Insulin' }, isCurrent: true, adherence: null },
    { schedule: { name: 'Ear drops' }, isCurrent: false, adherence: { totalCount: 2 } },
  ]);
});

test('a vaccine has its latest dose, and the earlier doses of the range', async () => {
  for (const givenOn of ['2026-04-10', '2026-05-10', '2026-06-10']) {
    const nextDueOn = addDays(givenOn, 30);
    await saveRecord(store, 'vaccineDoses', {
      petId: pet.id,
      presetKey: 'external_parasite',
      givenOn,
      nextDueOn,
    });
  }
  expect((await readRecords(MAY)).vaccines).toMatchObject([
    { nextDueOn: '2026-07-10', earlierDates: ['2026-05-10'] },
  ]);
});

test('the latest weight is included when it is outside the range', async () => {
  await saveRecord(store, 'weightEntries', { petId: pet.id, date: '2026-06-10', kg: 9.6 });
  expect(await readRecords(MAY)).toMatchObject({ latestWeight: { kg: 9.6 }, weights: [] });
});
