import { chooseBackup, EXAMPLE_BACKUP } from '../backupFiles';
import { expect, type Preview, test } from '../preview';

async function exportFromSettings(preview: Preview) {
  const { fileName, content } = await preview.shareFile(/^Export JSON/);
  expect(fileName).toBe('pet-records-20260614.json');
  const { exportedAt, ...records } = JSON.parse(content);
  return { exportedAt, records };
}

test('a backup restores every record and photo on a new install', async ({ preview }) => {
  await preview.open('/settings', { dataset: 'sample' });
  const { exportedAt, records } = await exportFromSettings(preview);
  expect(records.photos.length).toBeGreaterThan(0);

  // The session would otherwise keep the `dataset` option and seed the new storage.
  await preview.page.evaluate(() => sessionStorage.clear());
  await preview.open('/', { storage: 'new-phone' });
  await preview.tap('Restore from a backup');
  await chooseBackup(preview, { exportedAt, ...records });
  await preview.tap('Restore');
  await preview.tap('Go to Home');
  await expect(preview.getControl(/^Switch pet/)).toBeVisible();

  await preview.open('/settings');
  expect((await exportFromSettings(preview)).records).toEqual(records);
});

test('a reload before the confirmation keeps the data and allows another import', async ({ preview }) => {
  const backup = { ...EXAMPLE_BACKUP, pets: [{ ...EXAMPLE_BACKUP.pets[0], name: 'Imported' }] };
  await preview.open('/backup/import', { dataset: 'sample' });
  await chooseBackup(preview, backup);
  await preview.getControl('Replace everything').waitFor();

  await preview.open('/backup/import');
  await chooseBackup(preview, backup);
  await expect(preview.page.getByLabel('Pets: 2 on this phone, 1 in the backup')).toBeVisible();
  await preview.tap('Replace everything');
  await preview.tap('Go to Home');
  await expect(preview.getControl(/Imported/).first()).toBeVisible();
});
