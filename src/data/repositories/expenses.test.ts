import { addPet, openTestStore } from '../../../test/store';
import { PAGE_SIZE } from '../query';
import { saveRecord } from '../write';
import { expenseSummaryQuery, expenseYearsQuery, monthExpensesQuery } from './expenses';

const parameters = { petId: 'mochi', month: '2026-06', today: '2026-06-14' };
let store;

function runQuery(query, cursor = null) {
  return store.database.read((session) => query.run(session, parameters, cursor));
}

function addExpense(date, amountCents, fields = {}) {
  return saveRecord(store, 'expenses', { petId: 'mochi', category: 'food', date, amountCents, ...fields });
}

beforeEach(async () => {
  store = await openTestStore();
  await addPet(store, { id: 'mochi' });
});

test('the month total includes the first and last day and no other month', async () => {
  await addExpense('2026-05-31', 1);
  await addExpense('2026-06-01', 20);
  await addExpense('2026-06-30', 300);
  await addExpense('2026-07-01', 4_000);
  expect((await runQuery(expenseSummaryQuery)).totalCents).toBe(320);
});

test("another pet's expenses are not in the summary", async () => {
  await addPet(store, { id: 'tofu' });
  await addExpense('2026-06-01', 500, { petId: 'tofu' });
  expect(await runQuery(expenseSummaryQuery)).toEqual({
    month: '2026-06',
    totalCents: 0,
    comparison: { currentCents: 0, previousCents: 0 },
    categoryTotals: [],
    monthlyTotals: {},
    recordedMonths: null,
  });
});

test('monthlyTotals covers the year and the year before', async () => {
  await addExpense('2024-12-31', 1);
  await addExpense('2025-01-01', 20);
  await addExpense('2025-01-31', 300);
  await addExpense('2026-06-01', 4_000);
  expect((await runQuery(expenseSummaryQuery)).monthlyTotals).toEqual({ '2025-01': 320, '2026-06': 4_000 });
});

test('pages list each expense of one day once, newest first', async () => {
  const amounts = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => index + 1);
  for (const amountCents of amounts) await addExpense('2026-06-10', amountCents);
  const firstPage = await runQuery(monthExpensesQuery);
  const secondPage = await runQuery(monthExpensesQuery, monthExpensesQuery.getCursor(firstPage.at(-1)));
  expect([...firstPage, ...secondPage].map(({ amountCents }) => amountCents)).toEqual(amounts.reverse());
});

test('the expense years list each year with an expense once', async () => {
  for (const date of ['2011-12-31', '2012-01-01', '2012-12-31', '2026-06-01']) await addExpense(date, 100);
  const years = await store.database.read((session) => expenseYearsQuery.run(session, 'mochi'));
  expect(years).toEqual([2011, 2012, 2026]);
});
