import { diaryEntriesQuery } from '../src/data/repositories/diary';
import { monthExpensesQuery } from '../src/data/repositories/expenses';
import { timelineQuery } from '../src/data/repositories/timeline';
import { saveRecord } from '../src/data/write';
import { enterText, pressControl, startAppWithPet } from './app';
import { addDiaryEntry } from './diaryEntries';

/** Called for each commit in which a list, or a component inside it, rendered. */
const mockOnListRender = jest.fn();

jest.mock('../src/ui/List', () => {
  const { Profiler } = require('react');
  const { List } = jest.requireActual('../src/ui/List');
  return {
    List: (props) => (
      <Profiler id="list" onRender={mockOnListRender}>
        <List {...props} />
      </Profiler>
    ),
  };
});

afterEach(() => jest.restoreAllMocks());

async function addRecords(store, pet) {
  await addDiaryEntry(store, pet.id, {});
  await saveRecord(store, 'weightEntries', { petId: pet.id, date: '2026-06-01', kg: 4 });
  await saveRecord(store, 'expenses', {
    petId: pet.id,
    date: '2026-06-01',
    category: 'food',
    amountCents: 500,
  });
}

async function saveExpense() {
  await pressControl('Add expense');
  await enterText('Amount', '12');
  await pressControl('Save');
}

test.each([
  ['/diary', 'Add diary entry', 'Title'],
  ['/expenses', 'Add expense', 'Amount'],
  ['/health?tab=weight', 'Add weight', 'Weight'],
])('typing in a form does not render the list of %s', async (url, addLabel, fieldLabel) => {
  mockOnListRender.mockClear();
  await startAppWithPet({ url, seed: addRecords });
  await pressControl(addLabel);
  const renderCount = mockOnListRender.mock.calls.length;

  await enterText(fieldLabel, '1');
  await enterText(fieldLabel, '12');

  expect(renderCount).toBeGreaterThan(0);
  expect(mockOnListRender).toHaveBeenCalledTimes(renderCount);
});

test('a save refetches the mounted list once', async () => {
  await startAppWithPet({ url: '/expenses', seed: addRecords });
  const runSpy = jest.spyOn(monthExpensesQuery, 'run');

  await saveExpense();

  expect(runSpy).toHaveBeenCalledTimes(1);
});

test('a save does not refetch a screen that has been closed', async () => {
  const runSpy = jest.spyOn(timelineQuery, 'run');
  await startAppWithPet({ seed: addRecords });
  await pressControl(/^Timeline/);
  await pressControl('Back');
  await pressControl('Expenses', 'tab');
  expect(runSpy).toHaveBeenCalledTimes(1);

  await saveExpense();

  expect(runSpy).toHaveBeenCalledTimes(1);
});

test('a save does not refetch a mounted screen that reads other tables', async () => {
  const runSpy = jest.spyOn(diaryEntriesQuery, 'run');
  await startAppWithPet({ url: '/diary', seed: addRecords });
  await pressControl('Expenses', 'tab');
  expect(runSpy).toHaveBeenCalledTimes(1);

  await saveExpense();

  expect(runSpy).toHaveBeenCalledTimes(1);
});
