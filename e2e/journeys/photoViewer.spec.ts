import { expect, test } from '../preview';

async function openLabPhoto(preview) {
  await preview.open('/illness/case?id=case-ear', { dataset: 'sample' });
  await preview.tap('Open photo 1 of 2');
  const photo = preview.getControl('Photo 1 of 2', 'img').locator('img').first();
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  return photo;
}

async function dragHorizontally({ mouse }, fromX, toX) {
  await mouse.move(fromX, 400);
  await mouse.down();
  await mouse.move(toX, 400, { steps: 10 });
  await mouse.up();
}

async function expectScale(photo, scale) {
  await expect.poll(async () => Math.round((await photo.boundingBox()).width)).toBe(scale * 390);
}

async function zoomByDoubleTap(page, photo) {
  await page.mouse.dblclick(195, 420, { delay: 40 });
  await expectScale(photo, 4);
}

test('a swipe shows the next photo', async ({ preview, page }) => {
  await openLabPhoto(preview);
  await dragHorizontally(page, 360, 30);
  await expect(preview.getControl('Photo 2 of 2', 'img')).toBeVisible();
});

test('after a double tap, a drag pans the enlarged photo', async ({ preview, page }) => {
  const photo = await openLabPhoto(preview);
  await zoomByDoubleTap(page, photo);
  const { x: initialX } = await photo.boundingBox();
  await dragHorizontally(page, 100, 250);
  await expect.poll(async () => (await photo.boundingBox()).x).toBeGreaterThan(initialX + 100);
});

test('a pinch enlarges the photo', async ({ preview, page, context }) => {
  const photo = await openLabPhoto(preview);
  const session = await context.newCDPSession(page);
  const sendTouches = (type, offset) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 195 + side * offset, y: 420 })),
    });
  await sendTouches('touchStart', 30);
  for (let offset = 35; offset <= 150; offset += 5) await sendTouches('touchMove', offset);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * 390);
});

test('Zoom out undoes a zoom by gesture', async ({ preview, page }) => {
  const photo = await openLabPhoto(preview);
  await zoomByDoubleTap(page, photo);
  await preview.tap('Zoom out');
  await expectScale(photo, 1);
  await expect(preview.getControl('Zoom out')).toBeDisabled();
});

test('Zoom in does not shrink a photo that a gesture enlarged', async ({ preview, page }) => {
  const photo = await openLabPhoto(preview);
  await zoomByDoubleTap(page, photo);
  await preview.tap('Zoom in');
  await expect(preview.getControl('Zoom in')).toBeDisabled();
  await expectScale(photo, 4);
});
