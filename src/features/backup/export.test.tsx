import { existsSync, rmSync } from 'node:fs';

import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl, restartApp, startAppWithPet, withStore } from '../../../test/app';
import { listTemporaryFiles } from '../../../test/backup/backupFiles';
import {
  EXPORT_ROW,
  pauseFileReads,
  readSharedBackup,
  startAppWithExample,
  WAIT_OPTIONS,
  waitForText,
} from '../../../test/backup/screens';
import { createTestServices } from '../../../test/testServices';

test('photos are included by default, and the size is estimated', async () => {
  const services = await startAppWithExample();
  expect(await waitForText(/^About [\d.]+ KB with photos$/)).toBeOnTheScreen();
  await pressControl(EXPORT_ROW);
  await waitForText('pet-records-20260614.json');
  expect(readSharedBackup(services).photos).toHaveLength(1);
});

test('photos are left out when the option is off', async () => {
  const services = await startAppWithExample();
  await pressControl(/^Include photos/, 'switch');
  await pressControl(EXPORT_ROW);
  await waitForText('Backup exported');
  expect(readSharedBackup(services)).not.toHaveProperty('photos');
});

test.each([
  ['shared', 'Backup exported', 'Last export: 14 June 2026'],
  ['cancelled', 'Your backup is ready', 'No export from this phone yet'],
])('after a share that is %s, Settings shows the matching last export', async (result, title, expected) => {
  const { services } = await startAppWithPet({ url: '/settings' });
  services.sharing.shareFiles.mockResolvedValue(result);
  await pressControl(EXPORT_ROW);
  await waitForText(title);
  await pressControl('Back');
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
    await pressControl(EXPORT_ROW);
    await waitForText('Did you send the backup?');
    await pressControl(answer);
    await pressControl('Back');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('a failed share is reported and can be repeated', async () => {
  const services = await startAppWithExample();
  services.sharing.shareFiles.mockRejectedValueOnce(new Error('No activity'));
  await pressControl(EXPORT_ROW);
  await waitForText(/could not be saved there/);
  await pressControl('Share the backup');
  expect(screen.getByText('Backup exported')).toBeOnTheScreen();
});

test('the backup goes to a chosen directory where the platform offers one', async () => {
  const services = createTestServices();
  services.documents.saveToDirectory = jest.fn(async () => 'saved');
  await startAppWithExample('/settings', services);
  await pressControl(/^Save to a folder/);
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
  await pressControl(EXPORT_ROW);
  expect(screen.getByRole('progressbar', { name: 'Packing up your records' })).toBeOnTheScreen();
  expect(services.device.keepAwakeDuring).toHaveBeenCalledTimes(1);
  await resumeFileReads();
  await waitForText('Backup exported');
});

test('a cancelled export shares nothing', async () => {
  const services = await startAppWithExample();
  const resumeFileReads = pauseFileReads(services);
  await pressControl(EXPORT_ROW);
  await pressControl('Cancel');
  await resumeFileReads();
  await withStore(services, (store) =>
    waitFor(() => expect(listTemporaryFiles(store)).toEqual([]), WAIT_OPTIONS),
  );
  expect(services.sharing.shareFiles).not.toHaveBeenCalled();
});

test('a missing photo is reported', async () => {
  const services = await startAppWithExample();
  await withStore(services, (store) => rmSync(store.photos.getPhotoPath('photos/beach-1.jpg')));
  await pressControl(EXPORT_ROW);
  expect(await waitForText(/^1 photo is no longer on this phone/)).toBeOnTheScreen();
});

test('a full phone is reported, and the export can be repeated without photos', async () => {
  const services = await startAppWithExample();
  jest.spyOn(services.fileSystem, 'getFreeSpace').mockResolvedValueOnce(0);
  await pressControl(EXPORT_ROW);
  await waitForText(/out of storage/);
  await pressControl('Export without photos');
  await waitForText('Backup exported');
  expect(readSharedBackup(services)).not.toHaveProperty('photos');
});

test('the exported file is deleted after the next start', async () => {
  const services = await startAppWithExample();
  await pressControl(EXPORT_ROW);
  await waitForText('Backup exported');
  await restartApp(services);
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  await waitFor(
    () => expect(existsSync(services.sharing.shareFiles.mock.lastCall[0][0])).toBe(false),
    WAIT_OPTIONS,
  );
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
    await pressControl('Export now');
    await waitForText('Backup exported');
    await pressControl('Done');
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const { services } = await startAppWithPet({ pet: oldPet });
    await pressControl('Not now');
    await restartApp(services);
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });
});
