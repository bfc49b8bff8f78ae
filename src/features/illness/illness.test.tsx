import { act, screen, userEvent } from '@testing-library/react-native';

import {
  enterText,
  failQueries,
  pickValue,
  pressControl,
  restartApp,
  startAppWithPet,
} from '../../../test/app';
import { addCase, addCaseSchedule, addEntry } from '../../../test/illness';
import { addPet, addPhoto } from '../../../test/store';
import { createPickResult, createTestServices } from '../../../test/testServices';
import { saveRecord, updateSettings } from '../../data/write';

const LIST_URL = '/health?tab=illness';

/** Opens `url` with the active case `ear`, and the records that `seed(store, illnessCase, pet)` adds. */
function startWithCase({ url = '/illness/case?id=ear', seed = undefined, ...options } = {}) {
  return startAppWithPet({
    ...options,
    url,
    seed: async (store, pet) => {
      const illnessCase = await addCase(store, pet, { id: 'ear' });
      await seed?.(store, illnessCase, pet);
    },
  });
}

describe('cases', () => {
  test('a new case is listed as ongoing', async () => {
    await startAppWithPet({ url: LIST_URL });
    await screen.findByText('No illness on record');
    await userEvent.press(screen.getByText('Add case'));
    await enterText('Condition', ' Limping ');
    await pressControl('Save');
    expect(await screen.findByRole('button', { name: /^Limping.*Since 14 Jun.*Active/ })).toBeOnTheScreen();
  });

  test('a case needs a title', async () => {
    await startAppWithPet({ url: '/illness/edit' });
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('This is needed');
  });

  test('a tenth photo is blocked', async () => {
    const services = createTestServices();
    services.photoPicker.pickPhotos.mockResolvedValue(createPickResult(9));
    await startAppWithPet({ services, url: '/illness/edit' });
    await pressControl('Library');
    await screen.findByRole('button', { name: 'Open photo 9 of 9' });
    await pressControl('Library');
    expect(screen.getByRole('alert')).toHaveTextContent('Up to 9 photos');
  });

  test('a draft survives a restart', async () => {
    const { services } = await startAppWithPet({ url: '/illness/edit' });
    await enterText('Notes', 'Holding up the left paw');
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    await restartApp(services, '/illness/edit');
    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Holding up the left paw');
  });

  test('undoing a delete brings back the entries and the medication', async () => {
    await startWithCase({
      url: LIST_URL,
      seed: async (store, illnessCase) => {
        await addEntry(store, illnessCase, { text: 'Swab taken' });
        await addCaseSchedule(store, illnessCase);
      },
    });
    await pressControl(/^Ear infection/);
    await pressControl('Edit case');
    await pressControl('Delete');
    await screen.findByText('No illness on record');
    await pressControl('Undo');
    await pressControl(/^Ear infection/);
    expect(await screen.findByText('Swab taken')).toBeOnTheScreen();
    expect(screen.getByText('Ear drops')).toBeOnTheScreen();
  });
});

describe('the end date of a case', () => {
  async function enterRecoveryDate(date) {
    await startWithCase();
    await pressControl('Edit case');
    await pressControl('Recovered', 'radio');
    await pickValue('Recovered on', date);
  }

  test.each([
    ['2026-05-17', '3 May to 17 May · 15 days'],
    ['2026-05-03', '3 May · 1 day'],
    ['2026-05-02', 'Recovery cannot be before the illness started'],
    ['2026-06-15', 'Choose today or an earlier day'],
  ])('saving %s shows "%s"', async (date, expected) => {
    await enterRecoveryDate(date);
    await pressControl('Save');
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('has its year when the case started in an earlier one', async () => {
    const fields = { status: 'recovered', startedOn: '2025-12-30', recoveredOn: '2026-01-02' };
    await startAppWithPet({ url: LIST_URL, seed: (store, pet) => addCase(store, pet, fields) });
    expect(await screen.findByText('30 Dec 2025 to 2 Jan 2026 · 4 days')).toBeOnTheScreen();
  });

  test('is ignored when another status is chosen', async () => {
    await enterRecoveryDate('2026-05-02');
    await pressControl('Chronic', 'radio');
    await pressControl('Save');
    expect(await screen.findByText('Since 3 May')).toBeOnTheScreen();
  });
});

describe('entries', () => {
  test('a new entry appears on the timeline', async () => {
    await startWithCase();
    await pressControl('Add entry');
    await pressControl('Medication', 'radio');
    await enterText('What happened', 'Ear drops');
    await pressControl('Save');
    expect(await screen.findByRole('button', { name: /^Medication.*14 Jun.*Ear drops/ })).toBeOnTheScreen();
  });

  test('editing an entry replaces its text', async () => {
    await startWithCase({ seed: (store, illnessCase) => addEntry(store, illnessCase, { text: 'Swab' }) });
    await pressControl(/^Check/);
    await enterText('What happened', 'Swab was clear');
    await pressControl('Save');
    expect(await screen.findByRole('button', { name: /^Check/ })).toHaveTextContent(/Swab was clear/);
  });

  test('a future date is rejected', async () => {
    await startWithCase({ url: '/illness/entry/edit?caseId=ear' });
    await pickValue('Date', '2026-06-15');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier day');
  });

  test('a full disk keeps the input', async () => {
    const services = createTestServices();
    failQueries(services, /INSERT INTO illnessEntries/);
    await startWithCase({ services, url: '/illness/entry/edit?caseId=ear' });
    await enterText('What happened', 'Swab taken');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
    expect(screen.getByLabelText('What happened')).toHaveDisplayValue('Swab taken');
  });

  test('marking a case as recovered ends it on the chosen date', async () => {
    await startWithCase();
    await pressControl('Mark as recovered');
    await pickValue('Date', '2026-05-17');
    await pressControl('Save');
    expect(await screen.findByText('3 May to 17 May · 15 days')).toBeOnTheScreen();
  });

  test('marking a case as recovered before its start is rejected', async () => {
    await startWithCase();
    await pressControl('Mark as recovered');
    await pickValue('Date', '2026-05-02');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Recovery cannot be before the illness started');
  });

  test('changing the type from recovery note leaves the case active', async () => {
    await startWithCase();
    await pressControl('Mark as recovered');
    await pressControl('Check', 'radio');
    await pressControl('Save');
    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test("the timeline shows a schedule's adherence", async () => {
    await startWithCase({
      seed: async (store, illnessCase) => {
        const {
          id: scheduleId,
          name,
          dose,
        } = await addCaseSchedule(store, illnessCase, { endsOn: '2026-05-04' });
        const log = {
          date: '2026-05-03',
          time: '08:00',
          status: 'given',
          loggedAt: '2026-05-03T13:00:00.000Z',
        };
        await saveRecord(store, 'medicationLogs', { ...log, scheduleId, name, dose });
      },
    });
    expect(await screen.findByText(/^1 of 2 doses given/)).toBeOnTheScreen();
  });
});

describe('Vet view', () => {
  test('dates the current dose and the dose before an edit', async () => {
    const earlierPeriod = {
      from: '2026-05-03',
      to: '2026-05-09',
      dose: '2 drops',
      times: ['08:00'],
      intervalDays: 1,
    };
    await startWithCase({
      url: '/illness/vet-view',
      seed: (store, illnessCase) =>
        addCaseSchedule(store, illnessCase, { effectiveFrom: '2026-05-10', earlierPeriods: [earlierPeriod] }),
    });
    expect(await screen.findByText('From 10 May 2026')).toBeOnTheScreen();
    expect(screen.getByText(/^Earlier: 2 drops .* 3 May 2026 to 9 May 2026$/)).toBeOnTheScreen();
  });

  test('says from which date the doses of a backfilled schedule are counted', async () => {
    await startWithCase({
      url: '/illness/vet-view',
      seed: (store, illnessCase) => addCaseSchedule(store, illnessCase, { trackedFrom: '2026-06-07' }),
    });
    expect(await screen.findByText('Tracked in the app since 7 Jun 2026')).toBeOnTheScreen();
  });

  test('leads with the age, the latest weight and the allergies', async () => {
    await startWithCase({
      url: '/illness/vet-view',
      pet: { birthDate: '2023-04-02', allergies: 'Penicillin' },
      seed: (store, _, pet) =>
        saveRecord(store, 'weightEntries', { petId: pet.id, date: '2026-06-10', kg: 9.6 }),
    });
    for (const text of ['3 years', '9.6 kg', 'Penicillin'])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('also gives kilograms when the unit is jin', async () => {
    await startWithCase({
      url: '/illness/vet-view',
      seed: async (store, _, pet) => {
        await updateSettings(store, { weightUnit: 'jin' });
        await saveRecord(store, 'weightEntries', { petId: pet.id, date: '2026-06-10', kg: 4.25 });
      },
    });
    expect(await screen.findByText('4.25 kg · 10 Jun 2026')).toBeOnTheScreen();
  });

  test('switches from one case to all cases', async () => {
    await startWithCase({
      url: '/illness/vet-view?caseId=ear',
      seed: (store, _, pet) => addCase(store, pet, { title: 'Cough', status: 'recovered' }),
    });
    await screen.findByText('First noticed');
    expect(screen.queryByText('Cough')).toBeNull();
    await pressControl('All cases', 'radio');
    expect(await screen.findByText('Cough')).toBeOnTheScreen();
  });

  test("shows the case's own pet when another is selected", async () => {
    await startAppWithPet({
      url: '/illness/vet-view?caseId=ear',
      seed: async (store) => addCase(store, await addPet(store, { name: 'Tofu' }), { id: 'ear' }),
    });
    expect(await screen.findByRole('heading', { name: 'Tofu' })).toBeOnTheScreen();
  });

  test('expands a long note', async () => {
    const text = `${'Scratching. '.repeat(40)}The end.`;
    await startWithCase({
      url: '/illness/vet-view',
      seed: (store, illnessCase) => addEntry(store, illnessCase, { text }),
    });
    await pressControl('Show all');
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

test('a tapped photo opens in the viewer', async () => {
  await startWithCase({
    seed: async (store, illnessCase) =>
      addEntry(store, illnessCase, { photoUris: [await addPhoto(store), await addPhoto(store)] }),
  });
  await pressControl('Open photo 2 of 2');
  expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});
