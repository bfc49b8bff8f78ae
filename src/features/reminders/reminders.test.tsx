import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  moveToForeground,
  pickValue,
  pressControl,
  startAppWithPet,
  waitUntilIdle,
  withStore,
} from '../../../test/app';
import { addPet } from '../../../test/store';
import { createTestServices } from '../../../test/testServices';
import { DEFAULT_TIME_ZONE, setTimeZone } from '../../../test/time';
import { addDoseDueOn } from '../../../test/vaccines';
import {
  createServicesWithPermission,
  listCurrentDoses,
  listReminderInstants,
  seedUpcomingDose,
} from '../../../test/vaccineScreens';
import { exportBackup } from '../../data/backup/exportBackup';
import { toCalendarDate } from '../../domain/dates';

/** Imports, on the open import screen, another phone's backup with one dose that is due on 2026-08-01. */
async function importBackupWithDose(services) {
  const { path } = await withStore(createTestServices(), async (store) => {
    await addDoseDueOn(store, await addPet(store), '2026-08-01');
    const exporting = exportBackup(store, { includePhotos: false });
    await waitUntilIdle();
    return exporting;
  });
  services.documents.pickFile.mockResolvedValue(path);
  await pressControl('Choose a file');
  await pressControl('Replace everything');
  await screen.findByText('Your records are back');
  await waitUntilIdle();
}

afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));

describe('the notification permission', () => {
  test('acceptance 12: with the permission denied, a dose is saved and the banner shows', async () => {
    const { services } = await startAppWithPet({ url: '/health' });
    services.notifications.promptAnswer = 'denied';
    await pressControl('Add dose');
    await pressControl('Save');
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Rabies.*OK/ })).toBeOnTheScreen();
  });

  test('is not requested at start-up or on foreground', async () => {
    const { services } = await startAppWithPet({ seed: seedUpcomingDose });
    await moveToForeground(services);
    expect(services.notifications.permission).toBe('undetermined');
  });

  test('is not requested by a save that produces no reminder', async () => {
    const { services } = await startAppWithPet({ url: '/vaccines/edit' });
    await pickValue('Given on', '2020-01-01');
    await pressControl('Save');
    expect(services.notifications.permission).toBe('undetermined');
  });

  test('is requested by an import that produces a reminder', async () => {
    const { services } = await startAppWithPet({ url: '/backup/import' });
    await importBackupWithDose(services);
    expect(services.notifications.permission).toBe('granted');
  });

  describe('when granted in the system settings', () => {
    let services;

    beforeEach(async () => {
      services = createServicesWithPermission('denied');
      await startAppWithPet({
        services,
        url: '/health',
        seed: seedUpcomingDose,
      });
      services.device.openSystemSettings.mockImplementation(
        async () => void (services.notifications.permission = 'granted'),
      );
      await pressControl('Open settings');
      await moveToForeground(services);
    });

    test('schedules the reminders', () => {
      expect(listReminderInstants(services)).toHaveLength(3);
    });

    test('hides the banner', () => {
      expect(screen.queryByText('Reminders are off')).toBeNull();
    });
  });
});

describe('reminders', () => {
  function createTap(petId) {
    return { actionId: null, deliveredAt: new Date(), data: { source: 'vaccines', petId } };
  }

  async function tapReminder(services, petId) {
    await act(() => services.notifications.emitResponse(createTap(petId)));
    await waitUntilIdle();
  }

  function seedSecondPet(store) {
    return addPet(store, { id: 'tofu', name: 'Tofu', createdAt: '2026-12-01T00:00:00Z' });
  }

  function expectVaccinesOfSecondPet() {
    expect(screen.getByRole('tab', { name: 'Vaccines', selected: true })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Switch pet. Showing Tofu' })).toBeOnTheScreen();
  }

  test('a failing scheduler does not fail a save', async () => {
    const { services } = await startAppWithPet({ url: '/health' });
    jest
      .spyOn(services.notifications, 'listPendingIds')
      .mockRejectedValue(new Error('The scheduler is unavailable.'));
    await pressControl('Add dose');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^Rabies.*OK/ })).toBeOnTheScreen();
  });

  test('an import replaces the pending reminders', async () => {
    const { services } = await startAppWithPet({
      services: createServicesWithPermission('granted'),
      url: '/backup/import',
      seed: seedUpcomingDose,
    });
    await importBackupWithDose(services);
    expect(listReminderInstants(services).map(toCalendarDate)).toEqual([
      '2026-07-29',
      '2026-08-01',
      '2026-08-08',
    ]);
  });

  test('a new time zone takes effect on foreground', async () => {
    setTimeZone('Asia/Shanghai');
    const { services } = await startAppWithPet({
      services: createServicesWithPermission('granted'),
      seed: seedUpcomingDose,
    });
    setTimeZone('America/Chicago');
    await moveToForeground(services);
    expect(listReminderInstants(services)[0]).toEqual(new Date('2026-06-17T14:00:00Z'));
  });

  test.each(['/', '/health?tab=weight'])('a tap at %s opens the vaccines of its pet', async (url) => {
    const { services } = await startAppWithPet({ url, seed: seedSecondPet });
    await tapReminder(services, 'tofu');
    expectVaccinesOfSecondPet();
  });

  test('a tap closes the screens above the tabs', async () => {
    const { services } = await startAppWithPet({
      url: '/health',
      seed: (store, pet) => Promise.all([seedSecondPet(store), seedUpcomingDose(store, pet)]),
    });
    await pressControl(/^Rabies/);
    await tapReminder(services, 'tofu');
    expectVaccinesOfSecondPet();
  });

  test('a tap that launches the app opens the vaccines of its pet', async () => {
    const services = createTestServices();
    services.notifications.emitResponse(createTap('tofu'));
    await startAppWithPet({ services, seed: seedSecondPet });
    await waitUntilIdle();
    expectVaccinesOfSecondPet();
  });

  test('a tap for a deleted pet opens Home', async () => {
    const { services } = await startAppWithPet({ url: '/health' });
    await tapReminder(services, 'deleted');
    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test('a form that is kept open after a tap still saves for its own pet', async () => {
    const { services, pet } = await startAppWithPet({ url: '/health', seed: seedSecondPet });
    await pressControl('Add dose');
    await enterText('Note', 'Batch 7');
    await tapReminder(services, 'tofu');
    await pressControl('Keep editing');
    await pressControl('Save');
    expect(await listCurrentDoses(services, pet)).toHaveLength(1);
  });
});
