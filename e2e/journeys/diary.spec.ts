import { expect, test } from '../preview';

test('scrolling through months of entries keeps at most 40 rows mounted', async ({ preview, page }) => {
  await preview.open('/diary', { dataset: 'oneYear' });
  const datelines = page.getByText(/ · day\s\d/);
  await datelines.first().waitFor();
  while (!(await page.getByRole('heading', { name: /2025/ }).first().isVisible()))
    await preview.scrollBy(1_500);
  expect(await datelines.count()).toBeLessThanOrEqual(40);
});
