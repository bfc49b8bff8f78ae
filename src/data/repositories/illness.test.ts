import { addCase, addCaseSchedule, addEntry } from '../../../test/illness';
import { addPet, openTestStore } from '../../../test/store';
import { addDays } from '../../domain/dates';
import { caseSummaryQuery, illnessTimelineQuery, ongoingCasesQuery } from './illness';

let store;
let pet;

beforeEach(async () => {
  store = await openTestStore();
  pet = await addPet(store);
});

function runQuery(query, parameters, cursor = null) {
  return store.database.read((session) => query.run(session, parameters, cursor));
}

async function listAllEvents(caseId = null) {
  const events = [];
  for (;;) {
    const cursor = events.length > 0 ? illnessTimelineQuery.getCursor(events.at(-1)) : null;
    const page = await runQuery(illnessTimelineQuery, { petId: pet.id, caseId }, cursor);
    if (page.length === 0) return events;
    events.push(...page);
  }
}

test('ongoing cases are the active ones, then the chronic ones', async () => {
  await addCase(store, pet, { title: 'Diabetes', status: 'chronic', startedOn: '2026-06-01' });
  await addCase(store, pet, { title: 'Cough', status: 'recovered' });
  await addCase(store, pet, { title: 'Limping', status: 'active' });
  const summaries = await runQuery(ongoingCasesQuery, pet.id);
  expect(summaries.map(({ title }) => title)).toEqual(['Limping', 'Diabetes']);
});

test.each([
  ['2026-05-10', '2026-05-17'],
  ['2026-05-17', '2026-05-17'],
  ['2026-05-20', null],
])('with a recovery note on 17 May and a check on %s, endedOn is %s', async (checkDate, expected) => {
  const illnessCase = await addCase(store, pet);
  await addEntry(store, illnessCase, { type: 'recovery', date: '2026-05-17' });
  await addEntry(store, illnessCase, { date: checkDate });
  expect((await runQuery(caseSummaryQuery, illnessCase.id)).endedOn).toBe(expected);
});

test('recoveredOn ends a case whatever its later entries are', async () => {
  const illnessCase = await addCase(store, pet, { status: 'recovered', recoveredOn: '2026-05-17' });
  await addEntry(store, illnessCase, { type: 'recovery', date: '2026-06-01' });
  expect((await runQuery(caseSummaryQuery, illnessCase.id)).endedOn).toBe('2026-05-17');
});

test('on one day, the start of a case is older than its schedule and its entries', async () => {
  const illnessCase = await addCase(store, pet, { id: 'z' });
  await addEntry(store, illnessCase, { id: 'a' });
  await addCaseSchedule(store, illnessCase, { id: 'm' });
  expect((await listAllEvents()).map(({ kind }) => kind)).toEqual(['entry', 'schedule', 'case']);
});

test('paging returns each event once, newest first, when days span several pages', async () => {
  for (let index = 0; index < 40; index += 1) {
    const illnessCase = await addCase(store, pet, { startedOn: addDays('2026-05-03', index % 2) });
    await addEntry(store, illnessCase);
    await addCaseSchedule(store, illnessCase);
  }
  const keys = (await listAllEvents()).map(({ date, sortKey }) => date + sortKey);
  expect(keys).toHaveLength(120);
  expect(keys).toEqual([...new Set(keys)].sort().reverse());
});

test("one case's timeline has no event of another case", async () => {
  const illnessCase = await addCase(store, pet);
  const otherCase = await addCase(store, pet);
  await addEntry(store, otherCase);
  await addCaseSchedule(store, otherCase);
  expect(await listAllEvents(illnessCase.id)).toMatchObject([{ illnessCase: { id: illnessCase.id } }]);
});

test("a pet's timeline has no event of another pet", async () => {
  const otherCase = await addCase(store, await addPet(store));
  await addEntry(store, otherCase);
  await addCaseSchedule(store, otherCase);
  expect(await listAllEvents()).toEqual([]);
});
