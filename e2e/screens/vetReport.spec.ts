import { expect, test } from '../preview';

test('choosing what the report covers', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/health', { dataset: 'sample' });
  await preview.tap(t('vetReport.title'));
  await preview.capture('vet-report');
  await preview.tap(t('vetReport.scope.dates'), 'radio');
  await preview.capture('vet-report-dates');
  await preview.tap(t('vetReport.scope.case'), 'radio');
  await preview.capture('vet-report-choose-case');
  await preview.tap(/^Ear infection/, 'radio');
  await preview.capture('vet-report-case');
  await preview.injectFault('printError');
  await preview.tap(t('vetReport.create'));
  await preview.getControl(t('common.tryAgain')).waitFor();
  await preview.capture('vet-report-failed');
  await preview.injectFault('printHang');
  await preview.tap(t('common.tryAgain'));
  await expect(preview.getControl(t('vetReport.creating'), 'progressbar')).toHaveAttribute(
    'aria-valuenow',
    '85',
  );
  await preview.capture('vet-report-progress');
});

test('extreme content and a cancelled share', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/vet-report?petId=extreme', { dataset: 'extreme' });
  await preview.capture('vet-report-extreme');
  await preview.injectFault('shareCancel');
  await preview.tap(t('vetReport.create'));
  await preview.page.getByText(t('vetReport.notShared')).waitFor();
  await preview.capture('vet-report-not-shared');
});

test('a pet without records', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/vet-report', { dataset: 'emptyPet' });
  await preview.capture('vet-report-empty');
  await preview.injectFault('queryError');
  await preview.tap(t('vetReport.scope.year'), 'radio');
  await preview.capture('vet-report-error');
  await preview.injectFault('queryHang');
  await preview.tap(t('vetReport.scope.quarter'), 'radio');
  await preview.capture('vet-report-loading');
});
