import { test } from '../preview';
import { QUERY_STATES } from './queryStates';

test('panel, history and Given today', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/health', { dataset: 'sample' });
  await preview.capture('vaccines');
  await preview.tap(new RegExp(`^${t('vaccines.presets.rabies')}`));
  await preview.capture('vaccine-history');
  await preview.tap(new RegExp(t('vaccines.history.doseNumber', { number: 2 })));
  await preview.capture('vaccine-dose-edit');
  await preview.tap(t('common.close'));
  await preview.tap(t('vaccines.history.stop'));
  await preview.capture('vaccine-history-stopped');
  await preview.tap(t('common.back'));
  await preview.tap(new RegExp(`^${t('vaccines.givenToday.button')}`));
  await preview.capture('vaccines-given-today');
});

test('dose form', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/vaccines/edit', { dataset: 'sample' });
  await preview.capture('vaccine-dose-add');
  await preview.scrollBy(2000);
  await preview.capture('vaccine-dose-add-details');
  await preview.tap(t('vaccines.presets.canine_core'), 'radio');
  await preview.pickValue(t('vaccines.form.givenOn'), '2023-06-18');
  await preview.tap(new RegExp(`^${t('vaccines.form.givenOn')}, `));
  await preview.capture('vaccine-dose-young');
  await preview.tap(t('vaccines.form.other'), 'radio');
  await preview.tap(t('common.save'));
  await preview.capture('vaccine-dose-invalid');
});

test('empty, then notifications denied', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/health', { dataset: 'emptyPet', deny: 'notifications' });
  await preview.capture('vaccines-empty');
  await preview.tap(t('vaccines.empty.action'));
  await preview.tap(t('common.save'));
  await preview.page.getByText(t('reminders.denied.title')).waitFor();
  await preview.capture('vaccines-notifications-denied');
});

test('an archived pet', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/pets/profile?id=mochi', { dataset: 'sample' });
  await preview.tap(new RegExp(`^${t('pets.archive.entry')}`));
  await preview.tap(t('common.save'));
  await preview.tap(t('common.back'));
  await preview.tap(t('common.tabs.health'), 'tab');
  await preview.capture('vaccines-archived');
  await preview.tap(t('health.tabs.medications'), 'tab');
  await preview.capture('medications-archived');
});

test('extreme content', async ({ preview }) => {
  await preview.open('/health', { dataset: 'extreme' });
  await preview.capture('vaccines-extreme');
  await preview.tap(new RegExp(preview.t('vaccines.inDays', { count: 30 })));
  await preview.capture('vaccine-history-extreme');
});

for (const { state, fault } of QUERY_STATES) {
  test(`the panel's ${state} state`, async ({ preview }) => {
    await preview.open('/health?tab=weight', { dataset: 'sample' });
    await preview.injectFault(fault);
    await preview.tap(preview.t('health.tabs.vaccines'), 'tab');
    await preview.capture(`vaccines-${state}`);
  });

  test(`the ${state} state of the history and the form`, async ({ preview }) => {
    const { t } = preview;
    await preview.open('/health', { dataset: 'sample' });
    await preview.injectFault(fault);
    await preview.tap(new RegExp(`^${t('vaccines.presets.rabies')}`));
    await preview.capture(`vaccine-history-${state}`);
    await preview.tap(t('common.back'));
    await preview.tap(t('health.add.vaccines'));
    await preview.capture(`vaccine-dose-${state}`);
  });
}
