import { test } from '../preview';
import { QUERY_STATES } from './queryStates';

test('grid and detail', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/badges', { dataset: 'sample' });
  await preview.capture('badges');
  await preview.tap(new RegExp(t('badges.items.check_in_beach.name')));
  await preview.capture('badge-unlocked');
  await preview.tap(t('common.close'));
  await preview.tap(new RegExp(t('badges.items.favorite_count_10.name')));
  await preview.capture('badge-locked');
});

test('a new pet', async ({ preview }) => {
  await preview.open('/badges', { dataset: 'emptyPet' });
  await preview.capture('badges-new-pet');
  await preview.scrollBy(5_000);
  await preview.capture('badges-new-pet-end');
});

test('celebration', async ({ preview }) => {
  const { t } = preview;
  await preview.open();
  await preview.tap(t('pets.firstRun.addFirstPet'));
  await preview.enterText(t('pets.form.name'), 'Mochi');
  await preview.pickValue(t('pets.form.arrivalDate'), '2024-01-01');
  await preview.tap(t('common.save'));
  await preview.page.getByText(t('badges.celebration.message', { name: 'Mochi', count: 2 })).waitFor();
  await preview.capture('badge-celebration-several');
});

for (const { state, fault } of QUERY_STATES) {
  test(state, async ({ preview }) => {
    await preview.open('/', { dataset: 'emptyPet' });
    await preview.injectFault(fault);
    await preview.tap(new RegExp(`^${preview.t('badges.title')}`));
    await preview.capture(`badges-${state}`);
  });
}
