import { expect, test } from '../preview';

test('a notification action that launches the app logs its dose once', async ({ preview, page }) => {
  await preview.open('/', { dataset: 'sample' });
  const data = {
    source: 'medications',
    petId: 'tangyuan',
    scheduleIds: '["schedule-insulin"]',
    time: '08:00',
  };
  const response = { actionId: 'given', data, deliveredAt: Date.parse('2026-06-14T13:00:00Z') };
  await page.evaluate((launchResponse) => window.previewControls.setLaunchResponse(launchResponse), response);

  await preview.open('/');
  await expect(page.getByText(/Given today at 10:0/)).toBeVisible();

  await page.evaluate(
    (nextResponse) => window.previewControls.deliverNotificationResponse(nextResponse),
    response,
  );
  await expect(page.getByRole('dialog', { name: 'This dose is already logged' })).toBeVisible();
});
