import { chooseBackup, EXAMPLE_BACKUP } from '../backupFiles';
import { type Preview, test } from '../preview';

function waitForText(preview: Preview, key) {
  return preview.page.getByText(preview.t(key), { exact: true }).waitFor();
}

function clearFault(preview: Preview, fault) {
  return preview.page.evaluate((name) => window.previewControls.clearFault(name), fault);
}

async function scrollToControl(preview: Preview, name, role = 'button') {
  await preview.getControl(name, role).evaluate((control) => control.scrollIntoView({ block: 'center' }));
}

test('export', async ({ preview }) => {
  const { t } = preview;
  const exportRow = new RegExp(`^${t('backup.settings.export')}`);
  await preview.open('/settings', { dataset: 'sample' });
  await preview.page.getByText(/\d KB/).waitFor();
  await scrollToControl(preview, new RegExp(`^${t('backup.settings.includePhotos')}`), 'switch');
  await preview.capture('backup-settings');
  await preview.injectFault('queryHang');
  await preview.tap(exportRow);
  await preview.capture('backup-export-running');
  await preview.injectFault('queryError');
  await clearFault(preview, 'queryHang');
  await waitForText(preview, 'backup.export.failedTitle');
  await preview.capture('backup-export-failed');
  await clearFault(preview, 'queryError');
  await preview.injectFault('shareCancel');
  await preview.tap(t('common.tryAgain'));
  await waitForText(preview, 'backup.export.readyTitle');
  await preview.capture('backup-export-ready');
  await clearFault(preview, 'shareCancel');
  await preview.injectFault('shareUnknown');
  await preview.tap(t('backup.export.share'));
  await waitForText(preview, 'backup.export.confirmTitle');
  await preview.capture('backup-export-confirm');
  await preview.tap(t('backup.export.confirmDelivered'));
  await waitForText(preview, 'backup.export.doneTitle');
  await preview.capture('backup-export-done');
});

test('import over existing records', async ({ preview }) => {
  const { t } = preview;
  const invalidBackup = {
    ...EXAMPLE_BACKUP,
    expenses: [{ ...EXAMPLE_BACKUP.expenses[0], date: '2025-02-30' }],
  };
  await preview.open('/backup/import', { dataset: 'sample' });
  await preview.capture('backup-import');
  await preview.injectFault('queryHang');
  await chooseBackup(preview, invalidBackup);
  await preview.capture('backup-import-checking');
  await clearFault(preview, 'queryHang');
  await waitForText(preview, 'backup.import.invalidTitle');
  await preview.capture('backup-import-invalid');
  await chooseBackup(preview, { ...EXAMPLE_BACKUP, schemaVersion: 2 }, t('backup.import.chooseAnotherFile'));
  await waitForText(preview, 'backup.problems.newerVersion');
  await preview.capture('backup-import-newer');
  await chooseBackup(preview, { ...EXAMPLE_BACKUP, photos: null }, t('backup.import.chooseAnotherFile'));
  await waitForText(preview, 'backup.import.replaceTitle');
  await preview.capture('backup-import-replace');
  await preview.injectFault('diskFull');
  await preview.tap(t('backup.import.replace'));
  await waitForText(preview, 'backup.import.failedTitle');
  await preview.capture('backup-import-disk-full');
});

test('restore on a new phone, then the prompt and an export with a missing photo', async ({ preview }) => {
  const { t } = preview;
  const [pet] = EXAMPLE_BACKUP.pets;
  const backup = {
    ...EXAMPLE_BACKUP,
    exportedAt: '2026-03-02T18:00:00Z',
    pets: [{ ...pet, avatarUri: 'photos/gone.jpg' }],
  };
  await preview.open();
  await preview.tap(t('backup.firstRun.restore'));
  await chooseBackup(preview, backup);
  await waitForText(preview, 'backup.import.restoreTitle');
  await preview.capture('backup-import-restore');
  await preview.injectFault('queryHang');
  await preview.tap(t('backup.import.restore'));
  await waitForText(preview, 'backup.import.replacing');
  await preview.capture('backup-import-restoring');
  await clearFault(preview, 'queryHang');
  await waitForText(preview, 'backup.import.doneTitle');
  await preview.capture('backup-import-done');
  await preview.tap(t('common.errors.goHome'));
  await scrollToControl(preview, t('backup.prompt.export'));
  await preview.capture('backup-prompt');
  await preview.tap(t('backup.prompt.export'));
  await waitForText(preview, 'backup.export.doneTitle');
  await preview.capture('backup-export-missing-photo');
});
