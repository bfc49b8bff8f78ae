import { test } from '../preview';

test('a lab photo', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/illness/case?id=case-ear', { dataset: 'sample' });
  await preview.tap(t('common.photos.open', { number: 1, total: 2 }));
  await preview.tap(t('photoViewer.zoomIn'));
  await preview.capture('photo-viewer-enlarged');
  await preview.tap(t('photoViewer.zoomOut'));
  await preview.capture('photo-viewer');
  await preview.page.mouse.dblclick(150, 260, { delay: 40 });
  await preview.capture('photo-viewer-zoomed');
});

test('a missing photo', async ({ preview }) => {
  await preview.open('/photos?uris=photos/absent.jpg', { dataset: 'emptyPet' });
  await preview.capture('photo-viewer-missing');
});
