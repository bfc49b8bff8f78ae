import { test } from '../preview';

for (const [name, dataset] of [
  ['profile-card', 'sample'],
  ['profile-card-empty', 'emptyPet'],
  ['profile-card-extreme', 'extreme'],
]) {
  test(name, async ({ preview }) => {
    await preview.open('/profile-card', { dataset });
    await preview.page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await preview.capture(name);
  });
}

/** Opens the card with its photo served from `/photo`, which `handleRequest` answers. */
async function openCardWithRoutedPhoto(preview, handleRequest) {
  await preview.open('/about', { dataset: 'sample' });
  await preview.page.route('**/photo', handleRequest);
  await preview.page.addInitScript(() => {
    URL.createObjectURL = () => `${location.origin}/photo`;
  });
  await preview.open('/profile-card');
}

test('profile card while its photo loads', async ({ preview }) => {
  await openCardWithRoutedPhoto(preview, () => undefined);
  await preview.getControl(preview.t('profileCard.loading'), 'progressbar').waitFor();
  await preview.capture('profile-card-loading');
});

test('profile card whose photo fails to load', async ({ preview }) => {
  await openCardWithRoutedPhoto(preview, (route) => route.abort());
  await preview.page.getByText(preview.t('profileCard.failedTitle')).waitFor();
  await preview.capture('profile-card-failed');
});

test('profile card without library access', async ({ preview }) => {
  await preview.open('/profile-card', { dataset: 'emptyPet', deny: 'library' });
  await preview.tap(preview.t('common.save'));
  await preview.getControl(preview.t('common.openSettings')).waitFor();
  await preview.capture('profile-card-denied');
});
