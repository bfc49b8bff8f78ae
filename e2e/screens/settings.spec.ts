import { test } from '../preview';

test('settings', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/settings', { dataset: 'sample', deny: 'notifications' });
  await preview.page.getByText(/\d KB/).waitFor();
  await preview.capture('settings');
  await preview.tap(new RegExp(`^${t('settings.currency.title')}`));
  await preview.capture('settings-currency');
  await preview.tap(/^EUR/, 'radio');
  await preview.capture('settings-currency-confirm');
  await preview.tap(t('common.cancel'));
  await preview.tap(new RegExp(`^${t('settings.reminders.notifications')}`));
  await preview.page.getByText(t('settings.reminders.statusHint.denied')).waitFor();
  await preview.capture('settings-notifications-denied');
  await preview.scrollBy(5000);
  await preview.capture('settings-end');
});

test('about', async ({ preview }) => {
  await preview.open('/about', { dataset: 'emptyPet' });
  await preview.capture('about');
  await preview.scrollBy(5000);
  await preview.capture('about-end');
  await preview.tap(preview.t('settings.about.licensesTitle'));
  await preview.capture('licenses');
  await preview.tap(/figtree/);
  await preview.capture('license-text');
});
