import { readFileSync } from 'node:fs';

import { expect, type Preview, test } from '../preview';

/** Decodes the PNG at `path` in the browser, and returns its size and its number of distinct colours. */
function measureImage(page, path) {
  return page.evaluate(
    async (dataUrl) => {
      const response = await fetch(dataUrl);
      const bitmap = await createImageBitmap(await response.blob());
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const pixels = new Uint32Array(context.getImageData(0, 0, width, height).data.buffer);
      return { width, height, colorCount: new Set(pixels).size };
    },
    `data:image/png;base64,${readFileSync(path, 'base64')}`,
  );
}

/** Taps `buttonName`, saves each exported image in `dist/exports/<outputName>` and returns its measurements. */
async function exportImages(preview: Preview, buttonName, outputName) {
  const { page } = preview;
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await preview.tap(buttonName);
  await expect.poll(() => downloads.length, { timeout: 100_000 }).toBeGreaterThan(0);
  await preview.getControl(buttonName).waitFor();

  const images = [];
  for (const download of downloads) {
    const path = `dist/exports/${outputName}/${download.suggestedFilename()}`;
    await download.saveAs(path);
    images.push(await measureImage(page, path));
  }
  return images;
}

/** A blank page has a handful of colours; antialiased text alone gives hundreds. */
function expectRenderedPages(images, expectedCount) {
  expect(images).toHaveLength(expectedCount);
  for (const image of images) {
    expect(image).toMatchObject({ width: 1080, height: 1440 });
    expect(image.colorCount).toBeGreaterThan(100);
  }
}

test('a full year exports seven pages', async ({ preview }) => {
  await preview.open('/memoir?year=2025', { dataset: 'sample' });
  const images = await exportImages(preview, 'Export and share', 'full');
  expectRenderedPages(images, 7);
});

test('a year with one weight exports seven pages', async ({ preview }) => {
  await preview.open('/health?tab=weight', { dataset: 'emptyPet' });
  await preview.tap('Add weight');
  await preview.enterText('Weight', '4.5');
  await preview.tap('Save');
  await preview.page.getByText('Saved').waitFor();
  await preview.open('/memoir', { dataset: 'emptyPet' });
  const images = await exportImages(preview, 'Export and share', 'sparse');
  expectRenderedPages(images, 7);
});

test('a year in one city exports seven pages', async ({ preview }) => {
  await preview.open('/check-ins/detail?id=check-in-east-lake', { dataset: 'sample' });
  await preview.tap('Delete');
  await preview.getControl('Home', 'tab').waitFor();
  await preview.open('/memoir?year=2023', { dataset: 'sample' });
  const images = await exportImages(preview, 'Export and share', 'one-city');
  expectRenderedPages(images, 7);
});

test('a crowded year continues on more pages', async ({ preview }) => {
  test.slow();
  await preview.open('/memoir', { dataset: 'extreme' });
  await preview.tap('Edit note');
  await preview.enterText(
    'Your note for 2026',
    'We walked by the WEST LAKE at dawn, 你一直摇着尾巴。 '.repeat(30),
  );
  await preview.tap('Save');
  const images = await exportImages(preview, 'Export and share', 'crowded');
  // The cities and the badges take two pages each, and the note four.
  expectRenderedPages(images, 12);
});

test.describe('in Chinese', () => {
  test.use({ locale: 'zh-CN' });

  test('a pet with Chinese text exports seven pages', async ({ preview }) => {
    await preview.open('/', { dataset: 'sample' });
    await preview.tap('切换宠物，当前是Mochi');
    await preview.tap(/^汤圆/, 'radio');
    await preview.getControl('切换宠物，当前是汤圆').waitFor();
    await preview.tap(/^回忆录/);
    const images = await exportImages(preview, '导出并分享', 'chinese');
    expectRenderedPages(images, 7);
  });
});

test('the profile card exports one image at three times its size on screen', async ({ preview }) => {
  await preview.open('/profile-card', { dataset: 'sample' });
  const images = await exportImages(preview, 'Share', 'card');
  expectRenderedPages(images, 1);
});
