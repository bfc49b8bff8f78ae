import { expect, test } from '../preview';

async function swipeLeft(preview, name, distance) {
  const row = preview.getControl(name);
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await row.boundingBox();
  const { mouse } = preview.page;
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 20 - distance, y + height / 2, { steps: 12 });
  // A pause removes the release velocity, so that only `distance` decides.
  await preview.page.waitForTimeout(200);
  await mouse.move(x + width - 21 - distance, y + height / 2);
  await mouse.up();
}

test('a swipe deletes an expense, and Undo restores it', async ({ preview, page }) => {
  await preview.open('/expenses', { dataset: 'sample' });
  await swipeLeft(preview, /Summer trim/, 220);
  await expect(page.getByLabel('Total $213.60')).toBeAttached();
  await preview.tap('Undo');
  await expect(preview.getControl(/Summer trim/)).toBeInViewport({ ratio: 0.9 });
});

test('a short swipe neither deletes nor opens an expense', async ({ preview, page }) => {
  await preview.open('/expenses', { dataset: 'sample' });
  await swipeLeft(preview, /Summer trim/, 40);
  await expect(preview.getControl(/Summer trim/)).toBeInViewport({ ratio: 0.99 });
  await expect(page).toHaveURL(/\/expenses/);
});

test("a first expense in an earlier month is listed under that month's charts", async ({ preview }) => {
  await preview.open('/expenses', { dataset: 'emptyPet' });
  await preview.tap('Add expense');
  await preview.enterText('Amount', '12');
  await preview.pickValue('Date', '2026-05-20');
  await preview.tap('Save');
  await expect(preview.getControl(/^Food/)).toBeInViewport();
});

test('tapping a bar opens its month', async ({ preview, page }) => {
  await preview.open('/expenses', { dataset: 'sample' });
  await page.getByRole('img', { name: /Spending by month/ }).click({ position: { x: 10, y: 50 } });
  await expect(preview.getControl('January 2026. Choose a month')).toBeVisible();
});
