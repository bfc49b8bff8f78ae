import { test } from '../preview';
import { QUERY_STATES } from './queryStates';

test('list, milestones and entry', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/diary', { dataset: 'sample' });
  await preview.capture('diary');
  await preview.tap(new RegExp(t('diary.progress.upcoming')));
  await preview.capture('diary-milestones');
  await preview.tap(t('common.close'));
  await preview.tap(/First time seeing the sea/);
  await preview.capture('diary-entry');
  await preview.tap(t('common.edit'));
  await preview.capture('diary-entry-edit');
  await preview.open('/diary-entries/detail?id=diary-socks');
  await preview.capture('diary-entry-without-photo');
});

test('the first entry', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/diary', { dataset: 'emptyPet', deny: 'camera' });
  await preview.capture('diary-empty');
  await preview.tap(t('diary.add'));
  await preview.capture('diary-entry-add');
  await preview.tap(t('common.photos.camera'));
  await preview.tap(t('common.save'));
  await preview.capture('diary-entry-invalid-and-camera-denied');
  await preview.tap(new RegExp(t('diary.form.chooseMilestone')));
  await preview.capture('diary-entry-milestone-picker');
  await preview.tap(t('diary.milestones.first_bath.title'), 'radio');
  await preview.capture('diary-entry-prompt');
  await preview.tap(t('common.save'));
  await preview.page.getByText(t('badges.items.diary_entry_count_1.name'), { exact: true }).waitFor();
  await preview.capture('badge-celebration');
});

test('extreme content', async ({ preview }) => {
  await preview.open('/diary', { dataset: 'extreme' });
  await preview.capture('diary-extreme');
  await preview.open('/diary-entries/detail?id=extreme-diary-0');
  await preview.capture('diary-entry-extreme');
});

for (const { state, fault } of QUERY_STATES) {
  test(state, async ({ preview }) => {
    await preview.open('/', { dataset: 'emptyPet' });
    await preview.injectFault(fault);
    await preview.tap(preview.t('common.tabs.diary'), 'tab');
    await preview.capture(`diary-${state}`);
  });
}

test('an entry that fails to load', async ({ preview }) => {
  await preview.open('/diary', { dataset: 'sample' });
  await preview.injectFault('queryError');
  await preview.tap(/First time seeing the sea/);
  await preview.getControl(preview.t('common.tryAgain')).waitFor();
  await preview.capture('diary-entry-error');
});
