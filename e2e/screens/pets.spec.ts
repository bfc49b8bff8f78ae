import { test } from '../preview';

test('first run and the first pet', async ({ preview }) => {
  const { t } = preview;
  await preview.open();
  await preview.capture('first-run');
  await preview.tap(t('pets.firstRun.addFirstPet'));
  await preview.capture('pet-add');
  await preview.tap(t('common.save'));
  await preview.capture('pet-add-invalid');
  await preview.enterText(t('pets.form.name'), 'Mochi');
  await preview.injectFault('diskFull');
  await preview.tap(t('common.save'));
  await preview.page.getByText(t('common.errors.diskFull')).waitFor();
  await preview.capture('pet-add-failed');
  await preview.tap(t('common.close'));
  await preview.capture('pet-add-discard');
});

test('switcher', async ({ preview }) => {
  await preview.open('/', { dataset: 'sample' });
  await preview.tap(preview.t('common.switchPet', { name: 'Mochi' }));
  await preview.capture('pet-switcher');
});

test('edit and delete', async ({ preview }) => {
  await preview.open('/pets/edit?id=mochi', { dataset: 'sample', deny: 'camera' });
  await preview.capture('pet-edit');
  await preview.tap(preview.t('common.photos.camera'));
  await preview.capture('pet-edit-camera-denied');
  await preview.tap(preview.t('common.delete'));
  await preview.capture('pet-delete');
});

test('profile and remembrance', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/pets/profile?id=mochi', { dataset: 'sample' });
  await preview.capture('pet-profile');
  await preview.scrollBy(3000);
  await preview.capture('pet-profile-end');
  await preview.tap(new RegExp(`^${t('pets.archive.entry')}`));
  await preview.capture('pet-remembrance');
  await preview.tap(t('common.save'));
  await preview.capture('pet-profile-archived');
  await preview.tap(t('common.back'));
  await preview.capture('home-archived');
});

test('profile without details', async ({ preview }) => {
  await preview.open('/pets/profile?id=mochi', { dataset: 'emptyPet' });
  await preview.capture('pet-profile-empty');
});

test('profile with extreme content', async ({ preview }) => {
  await preview.open('/pets/profile?id=extreme', { dataset: 'extreme' });
  await preview.capture('pet-profile-extreme');
});
