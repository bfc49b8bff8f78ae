import { expect, test } from '../preview';

test('a tap passes through the celebration to the control below it', async ({ preview, page }) => {
  await preview.open('/diary', { dataset: 'emptyPet' });
  await preview.tap('Add diary entry');
  await preview.enterText('Title', 'Rain again');
  await preview.tap('Save');
  const milestonesCard = await preview.getControl(/of 11 milestones/).boundingBox();
  await expect(page.getByText('Storyteller', { exact: true })).toBeVisible();
  await page.mouse.click(
    milestonesCard.x + milestonesCard.width / 2,
    milestonesCard.y + milestonesCard.height - 8,
  );
  await expect(page.getByRole('dialog', { name: 'Milestones' })).toBeVisible();
});

test('scrolling through months of entries keeps at most 40 rows mounted', async ({ preview, page }) => {
  await preview.open('/diary', { dataset: 'oneYear' });
  const datelines = page.getByText(/ · day \d/);
  await datelines.first().waitFor();
  while (!(await page.getByRole('heading', { name: /2025/ }).first().isVisible()))
    await preview.scrollBy(1_500);
  expect(await datelines.count()).toBeLessThanOrEqual(40);
});
