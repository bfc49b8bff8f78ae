import { test } from '../preview';
import { QUERY_STATES } from './queryStates';

test('cases and a timeline', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/health?tab=illness', { dataset: 'sample' });
  await preview.capture('illness-list');
  await preview.tap(/^Ear infection/);
  await preview.capture('illness-case');
  await preview.tap(t('illness.vetView.title'));
  await preview.capture('vet-view-case');
  await preview.tap(t('illness.vetView.allCases'), 'radio');
  await preview.scrollBy(520);
  await preview.capture('vet-view-all-timeline');
  await preview.tap(t('common.close'));
  await preview.tap(t('illness.detail.edit'));
  await preview.capture('illness-case-edit');
});

test('the first case', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/health?tab=illness', { dataset: 'emptyPet', deny: 'camera' });
  await preview.capture('illness-list-empty');
  await preview.tap(t('health.add.illness'));
  await preview.capture('illness-case-add');
  await preview.tap(t('common.photos.camera'));
  await preview.tap(t('common.save'));
  await preview.capture('illness-case-add-invalid');
  await preview.enterText(t('illness.caseForm.title'), 'Limping');
  await preview.tap(t('common.save'));
  await preview.getControl(/^Limping/).waitFor();
  await preview.capture('illness-list-active');
  // A reload removes the toast and the badge notice, which would cover the empty timeline.
  await preview.open('/health?tab=illness');
  await preview.tap(/^Limping/);
  await preview.capture('illness-case-empty');
  await preview.tap(t('illness.detail.markRecovered'));
  await preview.capture('illness-entry-add');
  await preview.pickValue(t('illness.entryForm.date'), '2026-06-01');
  await preview.tap(t('common.save'));
  await preview.capture('illness-entry-invalid');
});

test('Vet view without records', async ({ preview }) => {
  await preview.open('/illness/vet-view', { dataset: 'emptyPet' });
  await preview.capture('vet-view-empty');
});

test('a chronic case with medication', async ({ preview }) => {
  await preview.open('/illness/case?id=case-diabetes', { dataset: 'sample' });
  await preview.capture('illness-case-chronic');
  await preview.scrollBy(3000);
  await preview.capture('illness-case-medication');
  await preview.tap(preview.t('illness.vetView.title'));
  await preview.capture('vet-view-chronic');
});

test('extreme content', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/health?tab=illness', { dataset: 'extreme' });
  await preview.capture('illness-list-extreme');
  await preview.tap(/^An extraordinarily/);
  await preview.capture('illness-case-extreme');
  await preview.tap(t('illness.vetView.title'));
  await preview.capture('vet-view-extreme');
});

for (const { state, fault } of QUERY_STATES) {
  test(`the list's ${state} state`, async ({ preview }) => {
    await preview.open('/health', { dataset: 'emptyPet' });
    await preview.injectFault(fault);
    await preview.tap(preview.t('health.tabs.illness'), 'tab');
    await preview.capture(`illness-list-${state}`);
  });

  test(`the ${state} state of Vet view and of a case`, async ({ preview }) => {
    await preview.open('/health?tab=illness', { dataset: 'sample' });
    await preview.getControl(/^Ear infection/).waitFor();
    await preview.injectFault(fault);
    await preview.tap(preview.t('illness.vetView.title'));
    await preview.capture(`vet-view-${state}`);
    await preview.tap(preview.t('common.close'));
    await preview.tap(/^Ear infection/);
    await preview.capture(`illness-case-${state}`);
  });

  test(`the ${state} state of an entry's form`, async ({ preview }) => {
    await preview.open('/health?tab=illness', { dataset: 'oneYear' });
    await preview.injectFault(fault);
    await preview.tap(new RegExp(`^${preview.t('illness.detail.addEntry')}`));
    await preview.capture(`illness-entry-add-${state}`);
  });
}
