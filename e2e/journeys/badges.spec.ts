import { expect, type Preview, test } from '../preview';

/** Saves a first expense and returns the bounds of its celebration's text. */
async function unlockBookkeeper(preview: Preview) {
  await preview.open('/expenses', { dataset: 'emptyPet' });
  await preview.tap('Add expense');
  await preview.enterText('Amount', '12');
  await preview.tap('Save');
  return preview.page.getByText(/earned a badge$/).boundingBox();
}

test('a celebration leaves the upper half of the screen visible', async ({ preview, page }) => {
  const { y } = await unlockBookkeeper(preview);
  expect(y).toBeGreaterThan(page.viewportSize().height / 2);
});

test('a tap passes through a celebration', async ({ preview, page }) => {
  const { x, y } = await unlockBookkeeper(preview);
  const tappedText = await page.evaluate(
    (point) => document.elementFromPoint(point.x + 4, point.y + 4).textContent,
    { x, y },
  );
  expect(tappedText).not.toContain('earned a badge');
});
