import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  failQueries,
  pickValue,
  pressControl,
  restartApp,
  startAppWithPet,
  waitUntilIdle,
} from '../../../test/app';
import { addPet } from '../../../test/store';
import { createTestServices } from '../../../test/testServices';
import { setTimeZone } from '../../../test/time';
import { saveRecord } from '../../data/write';

/** Each row is `[date, category, amountCents]`. */
function startWithExpenses(rows = [], { url = '/expenses', services = undefined } = {}) {
  return startAppWithPet({
    services,
    url,
    async seed(store, pet) {
      await addPet(store, { name: 'Tofu', species: 'cat' });
      for (const [date, category, amountCents] of rows)
        await saveRecord(store, 'expenses', { petId: pet.id, date, category, amountCents });
    },
  });
}

async function addExpense(amount, { category = undefined, date = undefined } = {}) {
  await pressControl('Add expense');
  await enterText('Amount', amount);
  if (category) await pressControl(category, 'radio');
  if (date) await pickValue('Date', date);
  await pressControl('Save');
}

function findMonthButton(monthName) {
  return screen.findByRole('button', { name: `${monthName}. Choose a month` });
}

function findMonthSpendCard() {
  return screen.findByRole('button', { name: /Month spend/ });
}

async function advancePastMidnight(services, date) {
  services.clock.setNow(`${date}T00:00`);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await waitUntilIdle();
}

test('acceptance 6: food 60 and medical 40 total 100, with shares of 60% and 40%', async () => {
  await startWithExpenses();
  await addExpense('60', { category: 'Food' });
  await addExpense('40', { category: 'Medical' });
  expect(await screen.findByLabelText('Total $100.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Food 60%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Medical 40%')).toBeOnTheScreen();
});

test('three equal categories show 34%, 33% and 33%', async () => {
  await startWithExpenses(['food', 'medical', 'other'].map((category) => ['2026-06-01', category, 500]));
  await screen.findByLabelText('Total $15.00');
  expect(screen.getAllByText(/^\d+%$/).map((text) => text.children.join(''))).toEqual(['34%', '33%', '33%']);
});

test('a zero total says "No spending this month"', async () => {
  await startWithExpenses([['2026-05-31', 'food', 500]]);
  expect(await screen.findByText('No spending this month')).toBeOnTheScreen();
});

test('the list shows the month of a saved expense', async () => {
  await startWithExpenses();
  await addExpense('19.99', { date: '2024-02-29' });
  expect(await findMonthButton('February 2024')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Food.*\$19\.99$/ })).toBeOnTheScreen();
});

test.each([
  ['', 'This is needed'],
  ['0', 'Enter an amount above 0 and up to 1,000,000'],
  ['1,000,000.01', 'Enter an amount above 0 and up to 1,000,000'],
  ['€12', 'Amounts are kept in USD. Convert this one first'],
])('the amount %j gets the message "%s"', async (amount, message) => {
  await startWithExpenses();
  await addExpense(amount);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test("the device's decimal separator decides an ambiguous amount", async () => {
  await startWithExpenses([], { services: createTestServices({ locale: { decimalSeparator: ',' } }) });
  await addExpense('1.234');
  expect(await screen.findByLabelText('Total $1,234.00')).toBeOnTheScreen();
});

test('editing an expense replaces it', async () => {
  await startWithExpenses([['2026-06-01', 'food', 1990]]);
  await pressControl(/^Food/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('19.90');
  await enterText('Amount', '25');
  await pressControl('Save');
  expect(await screen.findByLabelText('Total $25.00')).toBeOnTheScreen();
});

test('the screen-reader action deletes an expense, and Undo restores it', async () => {
  await startWithExpenses([['2026-06-01', 'food', 500]]);
  const row = await screen.findByRole('button', { name: /^Food/ });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  expect(await screen.findByLabelText('Total $0.00')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(await screen.findByLabelText('Total $5.00')).toBeOnTheScreen();
});

test('the month picker jumps back fifteen years', async () => {
  await startWithExpenses([['2011-03-05', 'medical', 4200]]);
  await pressControl('June 2026. Choose a month');
  await pressControl('2011', 'radio');
  await pressControl(/^March/, 'radio');
  expect(await screen.findByLabelText('Total $42.00')).toBeOnTheScreen();
});

test('the arrows stop at the current month', async () => {
  await startWithExpenses([['2026-05-05', 'food', 500]]);
  expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('another pet opens at the current month', async () => {
  await startWithExpenses([['2026-05-05', 'food', 500]]);
  await pressControl('Previous month');
  await findMonthButton('May 2026');
  await pressControl('Switch pet. Showing Mochi');
  await pressControl(/Tofu/, 'radio');
  expect(await findMonthButton('June 2026')).toBeOnTheScreen();
});

test('the year table lists each month against last year', async () => {
  await startWithExpenses([
    ['2026-03-01', 'food', 500],
    ['2025-03-31', 'food', 700],
  ]);
  await pressControl('Year on year');
  expect(screen.getByRole('heading', { name: '2026 and 2025' })).toBeOnTheScreen();
  expect(screen.getByText('March').parent.parent).toHaveTextContent('March2025: $7.00$5.00');
});

test('an expense saved on 31 August at 23:30 in Chicago counts in August in Shanghai', async () => {
  const services = createTestServices({ now: '2026-08-31T23:30' });
  await startWithExpenses([], { services });
  await addExpense('12');
  setTimeZone('Asia/Shanghai');
  await restartApp(services, '/expenses');
  await findMonthButton('September 2026');
  await pressControl('Previous month');
  expect(await screen.findByLabelText('Total $12.00')).toBeOnTheScreen();
});

test('the tab follows the calendar into a new month', async () => {
  const services = createTestServices({ now: '2026-06-30T23:59' });
  await startWithExpenses([], { services });
  await advancePastMidnight(services, '2026-07-01');
  expect(await findMonthButton('July 2026')).toBeOnTheScreen();
});

describe("the form's month total", () => {
  const rows = [
    ['2026-06-01', 'food', 500],
    ['2026-06-02', 'medical', 2_000],
    ['2025-12-24', 'other', 700],
  ];

  test('includes the typed amount', async () => {
    await startWithExpenses(rows, { url: '/expense/edit' });
    await enterText('Amount', '1.50');
    expect(screen.getByText('Brings June to $26.50')).toBeOnTheScreen();
  });

  test('follows the date', async () => {
    await startWithExpenses(rows, { url: '/expense/edit' });
    await pickValue('Date', '2025-12-01');
    expect(screen.getByText('December 2025 so far: $7.00')).toBeOnTheScreen();
  });

  test('counts an edited expense once', async () => {
    await startWithExpenses(rows);
    await pressControl(/^Food/);
    await enterText('Amount', '6');
    expect(screen.getByText('Brings June to $26.00')).toBeOnTheScreen();
  });
});

describe("Home's Month spend card", () => {
  test("compares the same days of last year's month", async () => {
    await startWithExpenses(
      [
        ['2026-06-02', 'food', 8_800],
        ['2025-06-14', 'food', 10_000],
        ['2025-06-15', 'food', 90_000],
      ],
      { url: '/' },
    );
    expect(await screen.findByText('12% below last year')).toBeOnTheScreen();
  });

  test('updates when the app is left open over midnight', async () => {
    const services = createTestServices({ now: '2026-06-30T23:59' });
    await startWithExpenses([['2026-06-30', 'food', 500]], { url: '/', services });
    expect(await findMonthSpendCard()).toHaveTextContent(/\$5\.00June/);
    await advancePastMidnight(services, '2026-07-01');
    expect(await findMonthSpendCard()).toHaveTextContent(/\$0\.00July/);
  });

  test('opens the current month, whichever was viewed last', async () => {
    await startWithExpenses([['2026-05-05', 'food', 500]]);
    await pressControl('Previous month');
    await pressControl('Home', 'tab');
    await pressControl(/Month spend/);
    expect(await findMonthButton('June 2026')).toBeOnTheScreen();
  });

  test('does not expect spending on an archived pet', async () => {
    await startAppWithPet({ pet: { archivedOn: '2026-01-01', archiveReason: 'passed_away' } });
    expect(await findMonthSpendCard()).toHaveTextContent(/\$0\.00June$/);
  });

  test('reports a failed query', async () => {
    const services = createTestServices();
    failQueries(services, /sum\(amountCents\)/);
    await startWithExpenses([], { url: '/', services });
    expect(await findMonthSpendCard()).toHaveTextContent(/This could not be loaded/);
  });
});
