import { expect, test } from '../preview';

/** Counts the taps that reach the page from now on, and returns the function that reads the count. */
async function startCountingTaps(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

test('a pet, a vaccine, a weight and an expense are all there after a reload', async ({ preview, page }) => {
  await preview.open();
  await preview.tap('Add your first pet');
  await preview.addPhotos(1);
  await preview.enterText('Name', 'Mochi');
  await preview.pickValue('Came home', '2026-06-05');
  await preview.getControl('Remove photo').waitFor();
  await preview.tap('Save');

  await preview.tap(/^Vaccines/);
  await preview.tap('Add dose');
  await preview.tap('External parasite', 'radio');
  await preview.tap('Save');

  await preview.tap('Weight', 'tab');
  await preview.tap('Add weight');
  await preview.enterText('Weight', '4,5');
  await preview.tap('Save');

  await preview.tap('Expenses', 'tab');
  await preview.tap('Add expense');
  await preview.enterText('Amount', '19.99');
  await preview.tap('Save');
  await preview.tap('Home', 'tab');

  await page.reload();
  await expect(preview.getControl(/^Vaccines/)).toContainText('External parasite');
  await expect(preview.getControl(/^Month spend/)).toContainText('£19.99');
  await expect(preview.getControl(/days together/)).toContainText(/^10days together/);
  // The thumbnail of a 390 × 844 photo is 296 × 640.
  await expect(preview.getControl('Mochi’s profile').locator('img')).toHaveJSProperty('naturalWidth', 296);
  await preview.tap(/^Vaccines/);
  await preview.tap('Weight', 'tab');
  await expect(preview.getControl(/4\.5 kg/)).toBeVisible();
});

test('marking a due medication given takes one tap', async ({ preview, page }) => {
  await preview.open('/', { dataset: 'sample' });
  const getTapCount = await startCountingTaps(page);
  const label = await preview
    .getControl(/^Given: /)
    .first()
    .getAttribute('aria-label');
  await preview.tap(label);
  await expect(preview.getControl(label)).toBeHidden();
  expect(await getTapCount()).toBe(1);
});

test('repeating a due vaccine takes one tap', async ({ preview, page }) => {
  await preview.open('/', { dataset: 'sample' });
  const getTapCount = await startCountingTaps(page);
  await preview.tap(/^Given today.*External parasite/);
  await expect(preview.getControl(/^Vaccines/)).not.toContainText('Overdue');
  expect(await getTapCount()).toBe(1);
});

test('adding an expense takes three taps besides the digits', async ({ preview, page }) => {
  await preview.open('/', { dataset: 'emptyPet' });
  const getTapCount = await startCountingTaps(page);
  await preview.tap(/^Month spend/);
  await preview.tap('Add expense');
  await expect(preview.getControl('Amount', 'textbox')).toBeFocused();
  await page.keyboard.type('19.99');
  await preview.tap('Save');
  await expect(page.getByLabel('Total $19.99')).toBeVisible();
  expect(await getTapCount()).toBe(3);
});
