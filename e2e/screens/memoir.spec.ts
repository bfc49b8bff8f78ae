import { test } from '../preview';

const SECTION_NAMES = ['cover', 'days', 'health', 'map', 'moments', 'badges', 'note'];

async function captureSections(preview, prefix) {
  for (const name of SECTION_NAMES) {
    await preview.tap(preview.t(`memoir.sections.${name}`), 'tab');
    await preview.scrollBy(-1_000);
    await preview.capture(`${prefix}-${name}`);
  }
}

test('memoir pages', async ({ preview }) => {
  await preview.open('/memoir', { dataset: 'sample' });
  await captureSections(preview, 'memoir');
});

test('memoir pages with extreme content', async ({ preview }) => {
  await preview.open('/memoir', { dataset: 'extreme' });
  await captureSections(preview, 'memoir-extreme');
  await preview.tap(preview.t('memoir.changeYear', { year: 2026 }));
  await preview.capture('memoir-years-extreme');
});

test('memoir loading', async ({ preview }) => {
  await preview.open('/', { dataset: 'emptyPet' });
  await preview.injectFault('queryHang');
  await preview.tap(new RegExp(`^${preview.t('memoir.title')}`));
  await preview.page.waitForURL(/memoir/);
  await preview.capture('memoir-loading');
});

test('memoir editors', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/memoir', { dataset: 'sample' });
  await preview.tap(t('memoir.photos.title'));
  await preview.capture('memoir-photos');
  await preview.tap(t('common.close'));
  await preview.tap(t('memoir.editNote'));
  await preview.capture('memoir-note-edit');
  await preview.tap(t('common.close'));
  await preview.tap(t('memoir.changeYear', { year: 2026 }));
  await preview.capture('memoir-years');
  await preview.injectFault('queryError');
  await preview.tap('2025', 'radio');
  await preview.capture('memoir-error');
});

test('memoir export', async ({ preview }) => {
  const { t } = preview;
  const exportLabel = new RegExp(`^${t('memoir.exportShort')}`);
  await preview.open('/memoir', { dataset: 'sample' });
  await preview.tap(exportLabel);
  await preview.capture('memoir-exporting');
  await preview.page.reload();
  await preview.getControl(t('memoir.editNote')).waitFor();
  await preview.injectFault('viewCapture');
  await preview.tap(exportLabel);
  await preview.getControl(t('common.tryAgain')).waitFor();
  await preview.capture('memoir-export-failed');
});

test('a closing note that is too long', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/memoir/note/edit', { dataset: 'sample' });
  await preview.enterText(t('memoir.note.label', { year: 2026 }), 'Good dog. '.repeat(2_001));
  await preview.tap(t('common.save'));
  await preview.capture('memoir-note-invalid');
});

test('memoir without library access', async ({ preview }) => {
  await preview.open('/memoir', { dataset: 'sample', deny: 'library' });
  await preview.tap(preview.t('common.save'));
  await preview.getControl(preview.t('common.openSettings')).waitFor({ timeout: 60_000 });
  await preview.capture('memoir-denied');
});

test('memoir of an empty year', async ({ preview }) => {
  await preview.open('/memoir', { dataset: 'emptyPet' });
  await preview.capture('memoir-empty');
  await preview.open('/memoir/photos/edit', { dataset: 'emptyPet' });
  await preview.capture('memoir-photos-empty');
});
