import { expect, test } from '../preview';

test('dragging across the chart reads out the entry under the finger', async ({ preview, page }) => {
  await preview.open('/health?tab=weight', { dataset: 'sample' });
  const { x, y } = await page.getByRole('img', { name: /Weight chart/ }).boundingBox();
  await page.mouse.move(x + 200, y + 80);
  await page.mouse.down();
  await page.mouse.move(x + 4, y + 80, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('2.9 kg').first()).toBeInViewport();
  await expect(page.getByText(/^Latest/)).toBeHidden();
});
