import { addPet, openTestStore } from '../../../test/store';
import { addDays } from '../../domain/dates';
import { PAGE_SIZE } from '../query';
import { saveRecord } from '../write';
import { earlierWeightsQuery, latestWeightQuery, weightHistoryQuery, weightSeriesQuery } from './weights';

const ENTRY_COUNT = PAGE_SIZE + 2;
let store;

function runQuery(query, parameters, cursor = null) {
  return store.database.read((session) => query.run(session, parameters, cursor));
}

beforeAll(async () => {
  store = await openTestStore();
  await addPet(store, { id: 'mochi' });
  await addPet(store, { id: 'tofu' });
  // Saved newest first, so that id order is the reverse of date order. 1 January has 1 kg, and so on.
  for (let kg = ENTRY_COUNT; kg > 0; kg -= 1)
    await saveRecord(store, 'weightEntries', { petId: 'mochi', date: addDays('2025-12-31', kg), kg });
});

test('the latest weight has the latest date, not the latest save', async () => {
  expect(await runQuery(latestWeightQuery, 'mochi')).toMatchObject({ kg: ENTRY_COUNT });
});

test('a pet without entries has no latest weight', async () => {
  expect(await runQuery(latestWeightQuery, 'tofu')).toBeNull();
});

test('a series includes both bounds, oldest first', async () => {
  const series = await runQuery(weightSeriesQuery, { petId: 'mochi', from: '2026-01-02', to: '2026-01-04' });
  expect(series.map(({ kg }) => kg)).toEqual([2, 3, 4]);
});

test('previousKg continues across a page boundary', async () => {
  const lastRow = (await runQuery(weightHistoryQuery, 'mochi')).at(-1);
  const nextPage = await runQuery(weightHistoryQuery, 'mochi', weightHistoryQuery.getCursor(lastRow));
  expect([lastRow, ...nextPage]).toMatchObject([
    { kg: 3, previousKg: 2 },
    { kg: 2, previousKg: 1 },
    { kg: 1, previousKg: null },
  ]);
});

test('the earlier weights are the six before the date, oldest first', async () => {
  const weights = await runQuery(earlierWeightsQuery, { petId: 'mochi', id: 'unsaved', date: '2026-01-10' });
  expect(weights.map(({ kg }) => kg)).toEqual([5, 6, 7, 8, 9, 10]);
});

test('an entry moved to a later date is not among its own earlier weights', async () => {
  const [{ id }] = await runQuery(weightSeriesQuery, { petId: 'mochi' });
  const weights = await runQuery(earlierWeightsQuery, { petId: 'mochi', id, date: '2026-01-04' });
  expect(weights.map(({ kg }) => kg)).toEqual([2, 3, 4]);
});
