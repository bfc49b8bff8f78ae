import { expect, test } from '../preview';

async function dragUp(page, x, fromY, toY) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y: fromY }] });
  for (let y = fromY; y > toY; y -= 40) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
    // Chromium coalesces the moves of one frame, and a pan ignores the move that activates it.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function waitForMap(page) {
  return page.locator('[data-testid=map][aria-busy=false]').waitFor({ timeout: 60_000 });
}

test('with outside requests blocked, a check-in with photos gets a photo pin that opens it', async ({
  preview,
  page,
}) => {
  await preview.open('/map', { dataset: 'emptyPet' });
  await preview.tap('Add check-in');
  await preview.enterText('Place name', 'Su Causeway');
  await preview.enterText('City', 'hangz');
  await preview.tap('Hangzhou · Zhejiang, China');
  await preview.addPhotos(2);
  await expect(preview.getControl('Open photo 2 of 2')).toBeVisible();
  await preview.tap('Save');

  const pin = preview.getControl('Su Causeway, Park');
  await expect(pin).toBeInViewport();
  // The pin shows the thumbnail, whose long edge is 640 pixels.
  await expect(pin.locator('img')).toHaveJSProperty('naturalHeight', 640);
  await pin.click();
  await expect(preview.getControl('Open photo 2 of 2')).toBeVisible();
});

test('a long press opens the form with the pressed position', async ({ preview, page }) => {
  await preview.open('/map', { dataset: 'sample' });
  await waitForMap(page);
  await page.mouse.click(20, 560, { delay: 800 });

  await expect(preview.getControl('Coordinates', 'textbox')).toHaveValue(/^2\d\.\d+, 11\d\.\d+$/);
});

test('Show all pins returns to the first view after a cluster was opened', async ({ preview, page }) => {
  await preview.open('/map', { dataset: 'sample' });
  await waitForMap(page);
  const firstCluster = preview.getControl(/^1\d check-ins here$/);
  const firstBox = await firstCluster.boundingBox();
  await firstCluster.click();
  await expect(preview.getControl('Xianghu lawn, Park')).toBeInViewport();
  await waitForMap(page);
  await preview.tap('Show all pins');

  await expect.poll(async () => (await firstCluster.boundingBox())?.y).toBeCloseTo(firstBox.y, 0);
});

test('dragging the title up expands the list', async ({ preview, page }) => {
  await preview.open('/map', { dataset: 'sample' });
  await waitForMap(page);
  const title = preview.getControl('26 check-ins');
  await dragUp(page, 150, (await title.boundingBox()).y + 30, 200);

  await expect(title).toHaveAttribute('aria-expanded', 'true');
  await expect(page.getByTestId('check-in-row').nth(4)).toBeInViewport();
});
