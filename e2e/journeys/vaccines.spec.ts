import { expect, test } from '../preview';

test('a first dose has reminders, and its reminder opens the vaccines after a restart', async ({
  preview,
  page,
}) => {
  await preview.open('/health', { dataset: 'emptyPet' });
  await preview.tap('Add dose');
  await preview.tap('External parasite', 'radio');
  await preview.tap('Save');
  const listReminders = () => page.evaluate(() => window.previewControls.listPendingNotifications());
  await expect.poll(listReminders).toHaveLength(3);

  const [{ data }] = await listReminders();
  await page.evaluate((response) => window.previewControls.setLaunchResponse(response), { data });
  await preview.open('/');
  await expect(preview.getControl(/^External parasite Due 14 July/)).toBeVisible();
});

test('a refused camera at the end of the form scrolls its explanation into view', async ({ preview }) => {
  await preview.open('/vaccines/edit', { dataset: 'emptyPet', deny: 'camera' });
  await preview.tap('Camera');
  await expect(preview.getControl('Open settings')).toBeInViewport({ ratio: 1 });
});
