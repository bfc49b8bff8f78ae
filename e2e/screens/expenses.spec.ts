import { test } from '../preview';
import { QUERY_STATES } from './queryStates';

function openMonthPicker(preview) {
  return preview.tap(new RegExp(preview.t('expenses.months.choose', { month: '' })));
}

test('charts, sheets, list and form', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/expenses', { dataset: 'sample' });
  await preview.capture('expenses');
  await preview.tap(t('expenses.details'));
  await preview.capture('expenses-details');
  await preview.tap(t('common.close'));
  await preview.tap(t('expenses.comparison.title'));
  await preview.capture('expenses-year-table');
  await preview.tap(t('common.close'));
  await preview.scrollBy(400);
  await preview.capture('expenses-list');
  await preview.tap(/Salmon kibble/);
  await preview.capture('expense-edit');
  await preview.tap(t('common.delete'));
  await preview.page.getByText('Salmon kibble, 6 kg').first().waitFor({ state: 'detached' });
  await preview.capture('expenses-deleted');
});

test('empty and first expense', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/expenses', { dataset: 'emptyPet' });
  await preview.capture('expenses-empty');
  await preview.tap(t('expenses.add'));
  await preview.capture('expense-add');
  await preview.enterText(t('expenses.form.amount'), '€12');
  await preview.tap(t('common.save'));
  await preview.capture('expense-add-invalid');
  await preview.enterText(t('expenses.form.amount'), '1,219.99');
  await preview.pickValue(t('expenses.form.date'), '2026-05-20');
  await preview.tap(t('common.save'));
  await preview.getControl(t('expenses.details')).waitFor();
  await preview.capture('expenses-one-category');
  await preview.tap(t('expenses.months.next'));
  await preview.page.getByText(t('expenses.noSpending')).waitFor();
  await preview.capture('expenses-zero-total');
});

test('extreme content', async ({ preview }) => {
  await preview.open('/', { dataset: 'extreme' });
  await preview.capture('expenses-home-card-extreme');
  await preview.tap(new RegExp(preview.t('expenses.card.title')));
  await preview.capture('expenses-extreme');
  await preview.scrollBy(900);
  await preview.capture('expenses-extreme-list');
  await preview.tap(/extraordinarily/);
  await preview.capture('expense-edit-extreme');
});

test('fifteen years', async ({ preview }) => {
  await preview.open('/expenses', { dataset: 'fifteenYears' });
  await openMonthPicker(preview);
  await preview.capture('expenses-month-picker');
});

for (const { state, fault } of QUERY_STATES) {
  test(state, async ({ preview }) => {
    await preview.open('/', { dataset: 'emptyPet' });
    await preview.injectFault(fault);
    await preview.tap(preview.t('common.tabs.expenses'), 'tab');
    await preview.capture(`expenses-${state}`);
  });

  test(`the month picker's ${state} state`, async ({ preview }) => {
    await preview.open('/expenses', { dataset: 'sample' });
    await preview.injectFault(fault);
    await openMonthPicker(preview);
    await preview.capture(`expenses-month-picker-${state}`);
  });
}
