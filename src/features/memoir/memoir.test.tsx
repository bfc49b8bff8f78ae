import { dirname, basename } from 'node:path';

import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { enterText, pressControl, restartApp, startAppWithPet, withStore } from '../../../test/app';
import { addDiaryEntry } from '../../../test/diaryEntries';
import { finishExport } from '../../../test/images';
import { addPet } from '../../../test/store';
import { yearRecordsQuery } from '../../data/repositories/memoirs';

function openMemoir({ pet = {}, photoUris = [] } = {}) {
  return startAppWithPet({
    url: '/memoir',
    pet: { id: 'mochi', arrivalDate: '2024-01-01', ...pet },
    seed: (store) => addDiaryEntry(store, 'mochi', { photoUris }),
  });
}

async function readMemoir(services) {
  const records = await withStore(services, (store) =>
    store.database.read((session) => yearRecordsQuery.run(session, { petId: 'mochi', year: 2026 })),
  );
  return records.memoir;
}

async function exportMemoir(buttonName = 'Export and share') {
  await pressControl(buttonName);
  await finishExport();
}

test('a year with no records says so and disables Export', async () => {
  await openMemoir();
  await pressControl('2026, change year');
  await pressControl('2025', 'radio');
  expect(screen.getByText('Nothing recorded in 2025')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export and share' })).toBeDisabled();
});

test.each([
  [2025, /^Date, 31 December 2025/],
  [2026, /^Date, Today/],
])('a diary entry written from an empty %i is dated in that year', async (year, expectedName) => {
  await startAppWithPet({ url: `/memoir?year=${year}` });
  await pressControl('Write a diary entry');
  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('Export opens one share sheet for all seven pages', async () => {
  const { services } = await openMemoir();
  await exportMemoir();
  const fileNames = services.sharing.shareFiles.mock.calls.map(([paths]) =>
    paths.map((path) => basename(path)),
  );
  expect(fileNames).toEqual([[1, 2, 3, 4, 5, 6, 7].map((number) => `Mochi-Memoir-2026-0${number}.png`)]);
});

test('a shared memoir records its export', async () => {
  const { services } = await openMemoir();
  await exportMemoir();
  expect(await readMemoir(services)).toMatchObject({ exportedAt: '2026-06-14T15:00:00.000Z' });
});

test('a cancelled share is not an export', async () => {
  const { services } = await openMemoir();
  services.sharing.shareFiles.mockResolvedValue('cancelled');
  await exportMemoir();
  expect(services.sharing.shareFiles).toHaveBeenCalledTimes(1);
  expect(await readMemoir(services)).toBeNull();
});

test('Export captures nothing until the page’s photos have loaded', async () => {
  const { services } = await openMemoir({ photoUris: ['photos/a.jpg'] });
  await exportMemoir();
  expect(services.viewCapture.captureView).not.toHaveBeenCalled();
});

test('Cancel stops the export before the share sheet', async () => {
  const { services } = await openMemoir();
  await pressControl('Export and share');
  await pressControl('Cancel');
  await jest.advanceTimersByTimeAsync(2_000);
  expect(services.sharing.shareFiles).not.toHaveBeenCalled();
});

test('Cancel leaves no captured page in the cache', async () => {
  const { services } = await openMemoir();
  const capturePath = await services.viewCapture.captureView();
  const { promise: capture, resolve: finishCapture } = Promise.withResolvers();
  services.viewCapture.captureView.mockClear().mockReturnValue(capture);
  await pressControl('Export and share');
  await waitFor(() => expect(services.viewCapture.captureView).toHaveBeenCalled());
  await pressControl('Cancel');
  finishCapture(capturePath);
  await waitFor(async () => expect(await services.fileSystem.getSize(capturePath)).toBeNull());
});

test.each(['2026, change year', 'Choose photos', 'Edit note'])(
  '%s is disabled during an export',
  async (name) => {
    await openMemoir({ photoUris: ['photos/a.jpg'] });
    await pressControl('Export and share');
    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

test('changing the year clears a failed export', async () => {
  const { services } = await openMemoir();
  services.viewCapture.captureView.mockRejectedValueOnce(new Error('capture failed'));
  await exportMemoir();
  await screen.findByRole('button', { name: 'Try again' });
  await pressControl('2026, change year');
  await pressControl('2025', 'radio');
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a denied save permission leads to the system settings', async () => {
  const { services } = await openMemoir();
  services.sharing.saveImagesToLibrary.mockResolvedValue('denied');
  await exportMemoir('Save');
  await pressControl('Open settings');
  expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
});

test.each(['<b>&"', '../x'])('a pet named %s exports inside the cache directory', async (name) => {
  const { services } = await openMemoir({ pet: { name } });
  await exportMemoir();
  const [[[firstPath]]] = services.sharing.shareFiles.mock.calls;
  expect(dirname(dirname(firstPath))).toBe(services.fileSystem.cacheDirectory);
  expect(basename(firstPath)).toMatch(/^[bx]-Memoir-2026-01\.png$/);
});

test('an edited note survives a restart', async () => {
  const { services } = await openMemoir();
  await pressControl('Edit note');
  await enterText('Your note for 2026', 'Good dog.');
  await pressControl('Save');
  await restartApp(services, '/memoir/note/edit');
  expect(screen.getByLabelText('Your note for 2026')).toHaveDisplayValue('Good dog.');
});

test('a note is saved for its own pet after a reminder selects another', async () => {
  const { services } = await startAppWithPet({
    pet: { id: 'mochi' },
    seed: (store) => addPet(store, { id: 'tofu', name: 'Tofu', createdAt: '2026-12-01T00:00:00Z' }),
  });
  await act(() => router.push('/memoir/note/edit'));
  await enterText('Your note for 2026', 'Good dog.');
  const data = { source: 'vaccines', petId: 'tofu' };
  await act(() => services.notifications.emitResponse({ actionId: null, deliveredAt: new Date(), data }));
  await pressControl('Keep editing');
  await pressControl('Save');
  expect(await readMemoir(services)).toMatchObject({ closingNote: 'Good dog.' });
});

test('a long note continues on more pages', async () => {
  await openMemoir();
  await pressControl('Edit note');
  await enterText('Your note for 2026', 'line\n'.repeat(30));
  await pressControl('Save');
  expect(screen.getByText('Cover · 1 of 9')).toBeOnTheScreen();
});

test('the chosen photos are stored in the owner’s order', async () => {
  const { services } = await openMemoir({ photoUris: ['photos/a.jpg', 'photos/b.jpg', 'photos/c.jpg'] });
  await pressControl('Choose photos');
  await pressControl('Move photo 3 earlier');
  await pressControl('Remove photo 1');
  await pressControl('Save');
  expect(await readMemoir(services)).toMatchObject({ featuredPhotoUris: ['photos/c.jpg', 'photos/b.jpg'] });
});

test('a tenth photo is refused', async () => {
  const photoUris = Array.from({ length: 9 }, (_, index) => `photos/${index}.jpg`);
  await startAppWithPet({
    url: '/memoir/photos/edit',
    async seed(store, pet) {
      await addDiaryEntry(store, pet.id, { photoUris });
      await addDiaryEntry(store, pet.id, { date: '2026-01-02', photoUris: ['photos/old.jpg'] });
    },
  });
  await pressControl('Photo from 2 January', 'checkbox');
  expect(screen.getByText('Up to 9 photos')).toBeOnTheScreen();
});
