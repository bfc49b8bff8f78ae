import { expect, type Preview, test } from '../preview';

/** Saves a first dose and returns its reminders: the lead day, the due day and a week later. */
async function addDoseWithReminders(preview: Preview) {
  await preview.open('/health', { dataset: 'emptyPet' });
  await preview.tap('Add dose');
  await preview.tap('External parasite', 'radio');
  await preview.tap('Save');
  const listReminders = () => preview.page.evaluate(() => window.previewControls.listPendingNotifications());
  await expect.poll(listReminders).toHaveLength(3);
  return listReminders();
}

test('a reminder that launches the app opens the vaccines', async ({ preview, page }) => {
  const [{ data }] = await addDoseWithReminders(preview);
  await page.evaluate((response) => window.previewControls.setLaunchResponse(response), { data });
  await preview.open('/');
  await expect(preview.getControl(/^External parasite Due 14 July/)).toBeVisible();
});

test('a refused camera at the end of the form scrolls its explanation into view', async ({ preview }) => {
  await preview.open('/vaccines/edit', { dataset: 'emptyPet', deny: 'camera' });
  await preview.tap('Camera');
  await expect(preview.getControl('Open settings')).toBeInViewport({ ratio: 1 });
});
