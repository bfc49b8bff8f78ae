import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, relative } from 'node:path';

import { act, screen, waitFor } from '@testing-library/react-native';

import { pickValue, pressControl, restartApp, startAppWithPet, waitUntilIdle } from '../../../test/app';
import { addCase, addEntry } from '../../../test/illness';
import { addSchedule } from '../../../test/medications';
import { addPhoto } from '../../../test/store';
import { saveRecord } from '../../data/write';
import { MAX_TOTAL_PHOTO_LENGTH } from './reportPhotos';

const url = '/vet-report';

function listCacheFiles({ fileSystem }) {
  const entries = readdirSync(fileSystem.cacheDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

/** The test printer writes the HTML as the file's content. */
async function createReport({ sharing }) {
  await pressControl('Create PDF');
  await waitFor(() => expect(sharing.shareFiles).toHaveBeenCalled(), { timeout: 60_000 });
  await waitUntilIdle();
  const [path] = sharing.shareFiles.mock.lastCall[0];
  return { path, html: readFileSync(path, 'utf8') };
}

function countPhotos(html) {
  return html.split('<figure>').length - 1;
}

function startWithPhotos(photoCount, content = undefined) {
  return startAppWithPet({
    url,
    seed: async (store, pet) => {
      const illnessCase = await addCase(store, pet);
      for (let count = 0; count < photoCount; count += 5) {
        const photoUris = await Promise.all(Array.from({ length: 5 }, () => addPhoto(store, content)));
        await addEntry(store, illnessCase, { photoUris });
      }
    },
  });
}

test.each(['vaccines', 'illness'])('the %s tab of Health opens the report', async (tab) => {
  await startAppWithPet({ url: `/health?tab=${tab}` });
  await pressControl('Vet report');
  expect(await screen.findByRole('button', { name: 'Create PDF' })).toBeEnabled();
});

describe("the owner's text", () => {
  test('stays text in every field', async () => {
    const text = '<b>&"';
    const { services } = await startAppWithPet({
      url,
      pet: { name: text, breed: text, allergies: text, vetName: text, vetPhone: text, microchipNumber: text },
      seed: async (store, { id: petId }) => {
        const illnessCase = await addCase(store, { id: petId }, { title: text, notes: text });
        await addEntry(store, illnessCase, { text, photoUris: [await addPhoto(store)] });
        const doseDates = { givenOn: '2026-01-01', nextDueOn: '2027-01-01' };
        await saveRecord(store, 'vaccineDoses', {
          petId,
          customName: text,
          clinic: text,
          note: text,
          ...doseDates,
        });
        const timing = { times: ['08:00'], intervalDays: 1, startsOn: '2026-06-01' };
        await saveRecord(store, 'medicationSchedules', { petId, name: text, dose: text, ...timing });
      },
    });
    const { html } = await createReport(services);
    expect(html).toContain('<h1>&lt;b&gt;&amp;&quot;</h1>');
    expect(html).not.toContain('<b>');
  });

  test('cannot move the file out of its directory', async () => {
    const { services } = await startAppWithPet({ url, pet: { name: '../x' } });
    const { path } = await createReport(services);
    expect(relative(services.fileSystem.cacheDirectory, path)).toBe('vet-report/x-Vet-report-2026-06-14.pdf');
  });
});

test('a long vaccine history is listed in full', async () => {
  const { services } = await startAppWithPet({
    url,
    seed: async (store, pet) => {
      for (let year = 2015; year <= 2025; year += 1) {
        const doseDates = { givenOn: `${year}-03-01`, nextDueOn: `${year + 1}-03-01` };
        await saveRecord(store, 'vaccineDoses', { petId: pet.id, presetKey: 'rabies', ...doseDates });
      }
    },
  });
  const { html } = await createReport(services);
  expect(html.split('<h2>Vaccine history</h2>')[1].match(/1 Mar 20\d\d/g)).toHaveLength(10);
});

test('a backfilled schedule has the date from which its doses are counted', async () => {
  const { services } = await startAppWithPet({
    url,
    seed: (store, pet) => addSchedule(store, pet, { startsOn: '2025-02-18', trackedFrom: '2026-06-07' }),
  });
  expect((await createReport(services)).html).toContain('Tracked in the app since 7 Jun 2026');
});

describe('the scope', () => {
  async function startWithTwoCases() {
    const { services } = await startAppWithPet({
      url,
      seed: async (store, pet) => {
        await addCase(store, pet, { title: 'Cough', status: 'recovered', startedOn: '2025-02-01' });
        await addCase(store, pet, { title: 'Limping', status: 'recovered', startedOn: '2026-06-01' });
      },
    });
    return services;
  }

  test('can be a range of dates', async () => {
    const services = await startWithTwoCases();
    await pressControl('Choose dates', 'radio');
    await pickValue('From', '2025-01-01');
    await pickValue('To', '2025-12-31');
    const { html } = await createReport(services);
    expect(html).toContain('Cough');
    expect(html).not.toContain('Limping');
  });

  test('can be one case', async () => {
    const services = await startWithTwoCases();
    await pressControl('One case', 'radio');
    await pressControl(/^Limping/, 'radio');
    const { html } = await createReport(services);
    expect(html).toContain('Case: Limping');
    expect(html).not.toContain('Cough');
  });

  test('of one case is chosen from a list that mounts at most 40 rows', async () => {
    await startAppWithPet({
      url: '/vet-report',
      async seed(store, pet) {
        for (let index = 0; index < 50; index += 1) await addCase(store, pet);
      },
    });
    await pressControl('One case', 'radio');
    const rows = await screen.findAllByRole('radio', { name: /^Ear infection/ });
    expect(rows.length).toBeLessThanOrEqual(40);
  });

  test('of one case cannot be exported before a case is chosen', async () => {
    await startWithTwoCases();
    await pressControl('One case', 'radio');
    await pressControl('Close');
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
  });
});

describe('photos', () => {
  test('of 300, 24 are included and the rest are counted', async () => {
    const { services } = await startWithPhotos(300);
    const { html } = await createReport(services);
    expect(countPhotos(html)).toBe(24);
    expect(html).toContain('276 older photos were left out');
  });

  test('large ones stop at the size limit', async () => {
    const { services } = await startWithPhotos(15, 'x'.repeat(1_000_000));
    const { html } = await createReport(services);
    expect(html.length).toBeLessThan(MAX_TOTAL_PHOTO_LENGTH);
    expect(html).toContain('7 older photos were left out');
  });

  test('a missing file is counted and does not fail the report', async () => {
    const { services } = await startAppWithPet({
      url,
      seed: async (store, pet) => {
        const photoUris = [await addPhoto(store), await addPhoto(store)];
        await addCase(store, pet, { photoUris });
        rmSync(store.photos.getPhotoPath(photoUris[0]));
      },
    });
    const { html } = await createReport(services);
    expect(countPhotos(html)).toBe(1);
    expect(html).toContain('1 photo was missing');
  });
});

describe('the export', () => {
  test('leaves only the shared file in the cache', async () => {
    const { services } = await startWithPhotos(5);
    const { path } = await createReport(services);
    expect(listCacheFiles(services)).toEqual([basename(path)]);
  });

  test('is deleted at the next launch', async () => {
    const { services } = await startAppWithPet({ url });
    const { path } = await createReport(services);
    await restartApp(services);
    await waitFor(() => expect(existsSync(path)).toBe(false));
  });

  test('shares nothing and leaves no file when cancelled while printing', async () => {
    const { services } = await startAppWithPet({ url });
    const printToFile = services.pdfPrinter.printToFile.getMockImplementation();
    const { promise: printing, resolve: finishPrinting } = Promise.withResolvers();
    services.pdfPrinter.printToFile.mockReturnValue(printing);
    await pressControl('Create PDF');
    await pressControl('Cancel');
    await act(async () => finishPrinting(await printToFile('report')));
    await waitFor(() => expect(listCacheFiles(services)).toEqual([]));
    expect(services.sharing.shareFiles).not.toHaveBeenCalled();
  });

  test('can be shared again after a cancelled share, without printing again', async () => {
    const { services } = await startAppWithPet({ url });
    services.sharing.shareFiles.mockResolvedValueOnce('cancelled');
    await createReport(services);
    await pressControl('Share PDF');
    expect(await screen.findByText('Report shared')).toBeOnTheScreen();
    expect(services.pdfPrinter.printToFile).toHaveBeenCalledTimes(1);
  });

  test('is deleted when the owner leaves after a cancelled share', async () => {
    const { services } = await startAppWithPet({ url });
    services.sharing.shareFiles.mockResolvedValueOnce('cancelled');
    await createReport(services);
    await pressControl('Back');
    await waitFor(() => expect(listCacheFiles(services)).toEqual([]));
  });

  test('is kept for the receiving app when the result of the share is unknown', async () => {
    const { services } = await startAppWithPet({ url });
    services.sharing.shareFiles.mockResolvedValueOnce('unknown');
    await createReport(services);
    await pressControl('Back');
    expect(listCacheFiles(services)).toHaveLength(1);
  });

  test('reports a failed share', async () => {
    const { services } = await startAppWithPet({ url });
    services.sharing.shareFiles.mockRejectedValueOnce(new Error('No activity found.'));
    await createReport(services);
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);
  });

  test.each([
    ['ENOSPC', /out of storage/],
    ['The renderer crashed.', /could not be made/],
  ])('explains the printer error "%s" and can be repeated', async (message, expected) => {
    const { services } = await startAppWithPet({ url });
    services.pdfPrinter.printToFile.mockRejectedValueOnce(new Error(message));
    await pressControl('Create PDF');
    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
    await pressControl('Try again');
    expect(await screen.findByText('Report shared')).toBeOnTheScreen();
  });
});
