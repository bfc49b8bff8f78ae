import { test } from '../preview';
import { QUERY_STATES } from './queryStates';

const WEIGHT_PATH = '/health?tab=weight';

test('chart, history and form', async ({ preview }) => {
  const { t, page } = preview;
  await preview.open(WEIGHT_PATH, { dataset: 'sample' });
  await preview.capture('weight');
  await page.getByRole('img', { name: /9\.7/ }).click({ position: { x: 70, y: 60 } });
  await preview.capture('weight-read-out');
  await preview.tap(t('weight.ranges.year'), 'radio');
  await preview.capture('weight-year');
  await preview.tap(t('weight.form.addTitle'));
  await preview.capture('weight-add');
  await preview.enterText(t('weight.form.weight'), '9.85');
  await preview.capture('weight-add-typed');
  await preview.tap(t('common.close'));
  await preview.tap(t('common.form.discard'));
  await preview.scrollBy(500);
  await preview.capture('weight-history');
  await preview.tap(/9\.5/);
  await preview.capture('weight-edit');
  await preview.enterText(t('weight.form.weight'), '950');
  await preview.tap(t('common.save'));
  await preview.capture('weight-edit-invalid');
});

test('empty and first entry', async ({ preview }) => {
  const { t } = preview;
  await preview.open(WEIGHT_PATH, { dataset: 'emptyPet' });
  await preview.capture('weight-empty');
  await preview.tap(t('weight.empty.action'));
  await preview.enterText(t('weight.form.weight'), '4.25');
  await preview.capture('weight-add-first');
  await preview.tap(t('common.save'));
  await preview.page.getByText(t('weight.history'), { exact: true }).waitFor();
  await preview.capture('weight-first-entry');
});

for (const [dataset, name] of [
  ['extreme', 'weight-extreme'],
  ['fifteenYears', 'weight-fifteen-years'],
]) {
  test(name, async ({ preview }) => {
    await preview.open(WEIGHT_PATH, { dataset });
    await preview.capture(name);
  });
}

for (const { state, fault } of QUERY_STATES) {
  test(state, async ({ preview }) => {
    await preview.open('/health', { dataset: 'emptyPet' });
    await preview.injectFault(fault);
    await preview.tap(preview.t('health.tabs.weight'), 'tab');
    await preview.capture(`weight-${state}`);
  });
}
