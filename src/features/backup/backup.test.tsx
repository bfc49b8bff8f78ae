import { copyFileSync, existsSync, readFileSync, rmSync } from 'node:fs';

import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { failQueries, press, restartApp, startApp, startAppWithPet, withStore } from '../../../test/app';
import {
  editExample,
  EXAMPLE_PATH,
  EXAMPLE_TEXT,
  importFile,
  listTemporaryFiles,
  queryRows,
  readAllData,
  writeBackupFile,
} from '../../../test/backup/backupFiles';
import { saveEveryRecord } from '../../../test/backup/everyRecord';
import { createTestServices } from '../../../test/testServices';
import { checkAllBadges } from '../../data/write';
import { PICKED_FILE_NAME } from '../../platform/fileSystem';

const EXPORT_ROW = /^Export JSON/;
/** File work takes real time, while each poll advances the fake clock. */
const WAIT_OPTIONS = { timeout: 60_000, interval: 5 };

function waitForText(text) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

async function startAppWithExample(url = '/settings', services = createTestServices()) {
  await withStore(services, async (store) => {
    await importFile(store, EXAMPLE_PATH);
    await checkAllBadges(store);
  });
  await startApp(services, url);
  return services;
}

async function chooseFile(services, path) {
  services.documents.pickFile.mockResolvedValue(path);
  await press('Choose a file');
}

function readSharedBackup(services) {
  const [[path]] = services.sharing.shareFiles.mock.lastCall;
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Holds every file read until the returned function is called. */
function pauseFileReads(services) {
  const { openReader } = services.fileSystem;
  const { promise, resolve } = Promise.withResolvers();
  services.fileSystem.openReader = (path) => promise.then(() => openReader(path));
  return () => act(async () => resolve());
}

test('acceptance 10: an export imports on a new install with every field and photo byte', async () => {
  const oldPhone = createTestServices();
  await withStore(oldPhone, saveEveryRecord);
  const savedPath = writeBackupFile('');
  oldPhone.sharing.shareFiles.mockImplementation(async ([path]) => {
    copyFileSync(path, savedPath);
    return 'shared';
  });
  await startApp(oldPhone, '/settings');
  await press(EXPORT_ROW);
  await waitForText('Backup exported');

  const newPhone = createTestServices();
  await restartApp(newPhone);
  await press('Restore from a backup');
  await chooseFile(newPhone, savedPath);
  await waitForText('Restore this backup?');
  await press('Restore');
  await waitForText('Your records are back');
  await press('Go to Home');

  expect(screen.getByText('Mochi')).toBeOnTheScreen();
  const restoredData = await withStore(newPhone, readAllData);
  expect(Object.values(restoredData.photos).filter(Boolean)).toHaveLength(3);
  expect(restoredData).toEqual(await withStore(oldPhone, readAllData));
});

test('acceptance 11: a malformed file shows an error and changes nothing', async () => {
  const services = await startAppWithExample();
  const dataBefore = await withStore(services, readAllData);
  await press(/^Import JSON/);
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
  await press('Choose a file');
  expect(await waitForText('Restore this backup?')).toBeOnTheScreen();
});

describe('export', () => {
  test('photos are included by default, and the size is estimated', async () => {
    const services = await startAppWithExample();
    expect(await waitForText(/^About [\d.]+ KB with photos$/)).toBeOnTheScreen();
    await press(EXPORT_ROW);
    await waitForText('pet-records-20260614.json');
    expect(readSharedBackup(services).photos).toHaveLength(1);
  });

  test('photos are left out when the option is off', async () => {
    const services = await startAppWithExample();
    await press(/^Include photos/, 'switch');
    await press(EXPORT_ROW);
    await waitForText('Backup exported');
    expect(readSharedBackup(services)).not.toHaveProperty('photos');
  });

  test.each([
    ['shared', 'Backup exported', 'Last export: 14 June 2026'],
    ['cancelled', 'Your backup is ready', 'No export from this phone yet'],
  ])('after a share that is %s, Settings shows the matching last export', async (result, title, expected) => {
    const { services } = await startAppWithPet({ url: '/settings' });
    services.sharing.shareFiles.mockResolvedValue(result);
    await press(EXPORT_ROW);
    await waitForText(title);
    await press('Back');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    ['Yes, I sent it', 'Last export: 14 June 2026'],
    ['Not yet', 'No export from this phone yet'],
  ])(
    'after a share with an unknown result, the answer "%s" decides the last export',
    async (answer, expected) => {
      const { services } = await startAppWithPet({ url: '/settings' });
      services.sharing.shareFiles.mockResolvedValue('unknown');
      await press(EXPORT_ROW);
      await waitForText('Did you send the backup?');
      await press(answer);
      await press('Back');
      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  test('a failed share is reported and can be repeated', async () => {
    const services = await startAppWithExample();
    services.sharing.shareFiles.mockRejectedValueOnce(new Error('No activity'));
    await press(EXPORT_ROW);
    await waitForText(/could not be saved there/);
    await press('Share the backup');
    expect(screen.getByText('Backup exported')).toBeOnTheScreen();
  });

  test('the backup goes to a chosen directory where the platform offers one', async () => {
    const services = createTestServices();
    services.documents.saveToDirectory = jest.fn(async () => 'saved');
    await startAppWithExample('/settings', services);
    await press(/^Save to a folder/);
    await waitForText('Backup exported');
    expect(services.documents.saveToDirectory).toHaveBeenCalledWith(
      expect.stringMatching(/20260614\.json$/),
      'application/json',
    );
    expect(services.sharing.shareFiles).not.toHaveBeenCalled();
  });

  test('a running export shows progress and keeps the screen awake', async () => {
    const services = await startAppWithExample();
    const resumeFileReads = pauseFileReads(services);
    await press(EXPORT_ROW);
    expect(screen.getByRole('progressbar', { name: 'Packing up your records' })).toBeOnTheScreen();
    expect(services.device.keepAwakeDuring).toHaveBeenCalledTimes(1);
    await resumeFileReads();
    await waitForText('Backup exported');
  });

  test('a cancelled export shares nothing', async () => {
    const services = await startAppWithExample();
    const resumeFileReads = pauseFileReads(services);
    await press(EXPORT_ROW);
    await press('Cancel');
    await resumeFileReads();
    await withStore(services, (store) =>
      waitFor(() => expect(listTemporaryFiles(store)).toEqual([]), WAIT_OPTIONS),
    );
    expect(services.sharing.shareFiles).not.toHaveBeenCalled();
  });

  test('a missing photo is reported', async () => {
    const services = await startAppWithExample();
    await withStore(services, (store) => rmSync(store.photos.getPhotoPath('photos/beach-1.jpg')));
    await press(EXPORT_ROW);
    expect(await waitForText(/^1 photo is no longer on this phone/)).toBeOnTheScreen();
  });

  test('a full phone is reported, and the export can be repeated without photos', async () => {
    const services = await startAppWithExample();
    jest.spyOn(services.fileSystem, 'getFreeSpace').mockResolvedValueOnce(0);
    await press(EXPORT_ROW);
    await waitForText(/out of storage/);
    await press('Export without photos');
    await waitForText('Backup exported');
    expect(readSharedBackup(services)).not.toHaveProperty('photos');
  });

  test('the exported file is deleted after the next start', async () => {
    const services = await startAppWithExample();
    await press(EXPORT_ROW);
    await waitForText('Backup exported');
    await restartApp(services);
    await act(() => jest.advanceTimersByTimeAsync(5_000));
    await waitFor(
      () => expect(existsSync(services.sharing.shareFiles.mock.lastCall[0][0])).toBe(false),
      WAIT_OPTIONS,
    );
  });
});

describe('import', () => {
  async function openConfirmation(text = EXAMPLE_TEXT, services = createTestServices()) {
    await startAppWithPet({ services, url: '/settings', pet: { name: 'Previous' } });
    await press(/^Import JSON/);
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
    await press('Export this phone first');
    await waitForText('Backup exported');
    await press('Done');
    await press('Replace everything');
    await waitForText('Your records are back');
    expect(readSharedBackup(services).pets).toMatchObject([{ name: 'Previous' }]);
    expect(await readPetNames(services)).toEqual(['Mochi']);
  });

  test('cancelling the confirmation keeps the data and deletes the staged files', async () => {
    const services = await openConfirmation();
    await press('Cancel');
    await withStore(services, (store) =>
      waitFor(() => expect(listTemporaryFiles(store)).toEqual([]), WAIT_OPTIONS),
    );
    expect(await readPetNames(services)).toEqual(['Previous']);
  });

  test('a check can be cancelled', async () => {
    const services = await startAppWithExample('/backup/import');
    const resumeFileReads = pauseFileReads(services);
    await chooseFile(services, EXAMPLE_PATH);
    await press('Cancel');
    await resumeFileReads();
    expect(await waitForText('Choose a file')).toBeOnTheScreen();
  });

  test('closing the file picker returns to the first step', async () => {
    await chooseFile(await startAppWithExample('/backup/import'), null);
    expect(screen.getByText('Choose a file')).toBeOnTheScreen();
  });

  test('a full disk during the replacement is reported and keeps the data', async () => {
    const services = createTestServices();
    failQueries(services, /INSERT INTO main\.expenses/);
    await openConfirmation(EXAMPLE_TEXT, services);
    await press('Replace everything');
    expect(await waitForText(/out of storage/)).toBeOnTheScreen();
    expect(await readPetNames(services)).toEqual(['Previous']);
  });

  describe('once it is confirmed', () => {
    async function completeImport(text) {
      const services = await openConfirmation(text);
      await press('Replace everything');
      await waitForText('Your records are back');
      return services;
    }

    test('Home shows the new pet', async () => {
      await completeImport();
      await press('Go to Home');
      expect(screen.getByText('Mochi')).toBeOnTheScreen();
      expect(screen.queryByText('Previous')).not.toBeOnTheScreen();
    });

    test('badges that the records have earned are unlocked', async () => {
      const services = await completeImport(editExample((backup) => (backup.badgeUnlocks = [])));
      const rows = await withStore(services, (store) =>
        queryRows(store, 'SELECT badgeKey FROM badgeUnlocks'),
      );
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
    await press('Delete');
    await act(async () => router.push('/backup/import'));
    await chooseFile(services, EXAMPLE_PATH);
    await waitForText('Replace everything?');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await press('Replace everything');
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
    await waitForText('Your records are back');
  });
});

describe("Home's export prompt", () => {
  const PROMPT_TITLE = 'Keep a copy somewhere safe';
  const oldPet = { createdAt: '2026-05-01T15:00:00.000Z' };

  test.each([
    ['a new pet', {}],
    ['an archived pet', { ...oldPet, archivedOn: '2026-06-01', archiveReason: 'passed_away' }],
  ])('is absent for %s', async (_name, pet) => {
    await startAppWithPet({ pet });
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('disappears after an export', async () => {
    await startAppWithPet({ pet: oldPet });
    await press('Export now');
    await waitForText('Backup exported');
    await press('Done');
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const { services } = await startAppWithPet({ pet: oldPet });
    await press('Not now');
    await restartApp(services);
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });
});
