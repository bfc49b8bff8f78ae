import { copyFileSync } from 'node:fs';

import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  failQueries,
  pressControl,
  restartApp,
  startApp,
  startAppWithPet,
  withStore,
} from '../../../test/app';
import {
  editExample,
  EXAMPLE_PATH,
  EXAMPLE_TEXT,
  listTemporaryFiles,
  queryRows,
  readAllData,
  writeBackupFile,
} from '../../../test/backup/backupFiles';
import { saveEveryRecord } from '../../../test/backup/everyRecord';
import {
  chooseFile,
  EXPORT_ROW,
  pauseFileReads,
  readSharedBackup,
  startAppWithExample,
  WAIT_OPTIONS,
  waitForText,
} from '../../../test/backup/screens';
import { createTestServices } from '../../../test/testServices';
import { PICKED_FILE_NAME } from '../../platform/fileSystem';

test('acceptance 10: an export imports on a new install with every field and photo byte', async () => {
  const oldPhone = createTestServices();
  await withStore(oldPhone, saveEveryRecord);
  const savedPath = writeBackupFile('');
  oldPhone.sharing.shareFiles.mockImplementation(async ([path]) => {
    copyFileSync(path, savedPath);
    return 'shared';
  });
  await startApp(oldPhone, '/settings');
  await pressControl(EXPORT_ROW);
  await waitForText('Backup exported');

  const newPhone = createTestServices();
  await restartApp(newPhone);
  await pressControl('Restore from a backup');
  await chooseFile(newPhone, savedPath);
  await waitForText('Restore this backup?');
  await pressControl('Restore');
  await waitForText('Your records are back');
  await pressControl('Go to Home');

  expect(screen.getByText('Mochi')).toBeOnTheScreen();
  const restoredData = await withStore(newPhone, readAllData);
  expect(Object.values(restoredData.photos).filter(Boolean)).toHaveLength(3);
  expect(restoredData).toEqual(await withStore(oldPhone, readAllData));
});

test('acceptance 11: a malformed file shows an error and changes nothing', async () => {
  const services = await startAppWithExample();
  const dataBefore = await withStore(services, readAllData);
  await pressControl(/^Import JSON/);
  await chooseFile(services, writeBackupFile(EXAMPLE_TEXT.slice(0, 900)));

  expect(await waitForText('File is not a valid backup')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/The file ends too early/);
  expect(await withStore(services, readAllData)).toEqual(dataBefore);
});

test('the start-up clean-up keeps a file that the picker copies right after launch', async () => {
  const services = createTestServices();
  const copyPath = `${services.fileSystem.cacheDirectory}/${PICKED_FILE_NAME}`;
  services.documents.pickFile.mockImplementation(async () => {
    await services.fileSystem.copyFile(EXAMPLE_PATH, copyPath);
    return copyPath;
  });
  await startApp(services, '/backup/import');
  await pressControl('Choose a file');
  expect(await waitForText('Restore this backup?')).toBeOnTheScreen();
});

async function openConfirmation(text = EXAMPLE_TEXT, services = createTestServices()) {
  await startAppWithPet({ services, url: '/settings', pet: { name: 'Previous' } });
  await pressControl(/^Import JSON/);
  await chooseFile(services, writeBackupFile(text));
  await waitForText('Replace everything?');
  return services;
}

function readPetNames(services) {
  return withStore(services, async (store) => (await queryRows(store, 'SELECT name FROM pets')).flat());
}

test('the confirmation compares the file with this phone', async () => {
  await openConfirmation();
  expect(screen.getByLabelText('Pets: 1 on this phone, 1 in the backup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Records: 0 on this phone, 12 in the backup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: 0 on this phone, 1 in the backup')).toBeOnTheScreen();
});

test('the confirmation says how many photos are missing', async () => {
  await openConfirmation(editExample((backup) => delete backup.photos));
  expect(screen.getByText(/^1 photo is missing from both/)).toBeOnTheScreen();
});

test('the current data can be exported before it is replaced', async () => {
  const services = await openConfirmation();
  await pressControl('Export this phone first');
  await waitForText('Backup exported');
  await pressControl('Done');
  await pressControl('Replace everything');
  await waitForText('Your records are back');
  expect(readSharedBackup(services).pets).toMatchObject([{ name: 'Previous' }]);
  expect(await readPetNames(services)).toEqual(['Mochi']);
});

test('cancelling the confirmation keeps the data and deletes the staged files', async () => {
  const services = await openConfirmation();
  await pressControl('Cancel');
  await withStore(services, (store) =>
    waitFor(() => expect(listTemporaryFiles(store)).toEqual([]), WAIT_OPTIONS),
  );
  expect(await readPetNames(services)).toEqual(['Previous']);
});

test('a check can be cancelled', async () => {
  const services = await startAppWithExample('/backup/import');
  const resumeFileReads = pauseFileReads(services);
  await chooseFile(services, EXAMPLE_PATH);
  await pressControl('Cancel');
  await resumeFileReads();
  expect(await waitForText('Choose a file')).toBeOnTheScreen();
});

test('closing the file picker returns to the first step', async () => {
  await chooseFile(await startAppWithExample('/backup/import'), null);
  expect(screen.getByText('Choose a file')).toBeOnTheScreen();
});

test('closing the file picker after a refused file does not repeat the error', async () => {
  const services = await startAppWithExample('/backup/import');
  await chooseFile(services, writeBackupFile(''));
  await waitForText('File is not a valid backup');
  services.documents.pickFile.mockResolvedValue(null);
  await pressControl('Choose another file');
  expect(services.haptics.playFeedback.mock.calls.filter(([type]) => type === 'error')).toHaveLength(1);
});

test('a full disk during the replacement is reported and keeps the data', async () => {
  const services = createTestServices();
  failQueries(services, /INSERT INTO main\.expenses/);
  await openConfirmation(EXAMPLE_TEXT, services);
  await pressControl('Replace everything');
  expect(await waitForText(/out of storage/)).toBeOnTheScreen();
  expect(await readPetNames(services)).toEqual(['Previous']);
});

describe('once it is confirmed', () => {
  async function completeImport(text) {
    const services = await openConfirmation(text);
    await pressControl('Replace everything');
    await waitForText('Your records are back');
    return services;
  }

  test('Home shows the new pet', async () => {
    await completeImport();
    await pressControl('Go to Home');
    expect(screen.getByText('Mochi')).toBeOnTheScreen();
    expect(screen.queryByText('Previous')).not.toBeOnTheScreen();
  });

  test('badges that the records have earned are unlocked', async () => {
    const services = await completeImport(editExample((backup) => (backup.badgeUnlocks = [])));
    const rows = await withStore(services, (store) => queryRows(store, 'SELECT badgeKey FROM badgeUnlocks'));
    expect(rows.flat()).toContain('check_in_beach');
  });

  test("reminders are scheduled for the file's records", async () => {
    const { notifications } = await completeImport();
    await waitFor(
      () => expect(JSON.stringify([...notifications.pending.values()])).toContain('Mochi'),
      WAIT_OPTIONS,
    );
  });

  test("the map's tile cache is cleared", async () => {
    expect((await completeImport()).mapTileCache.clearTiles).toHaveBeenCalled();
  });
});

test('an import withdraws a pending Undo', async () => {
  const services = await startAppWithExample('/diary-entries/edit?id=diary-1');
  await pressControl('Delete');
  await act(async () => router.push('/backup/import'));
  await chooseFile(services, EXAMPLE_PATH);
  await waitForText('Replace everything?');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await pressControl('Replace everything');
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  await waitForText('Your records are back');
});
