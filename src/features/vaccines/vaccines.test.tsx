import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  failQueries,
  pickValue,
  pressControl,
  restartApp,
  startAppWithPet,
} from '../../../test/app';
import { createTestServices } from '../../../test/testServices';
import { addDose, addDoseDueOn } from '../../../test/vaccines';
import {
  createServicesWithPermission,
  listCurrentDoses,
  listReminderInstants,
  seedUpcomingDose,
} from '../../../test/vaccineScreens';
import { toLocalInstant } from '../../domain/dates';

const FORM_URL = '/vaccines/edit';
const HISTORY_URL = '/vaccines/history?vaccineKey=rabies';

function getDueDateRow() {
  return screen.getByRole('button', { name: /^Next due, / });
}

function seedOverdueDose(store, pet) {
  return addDoseDueOn(store, pet, '2026-06-13');
}

describe('the dose form', () => {
  test('acceptance 3: a rabies dose given 2024-03-01 is due 2025-03-01 and has a lead-day reminder', async () => {
    const { services, pet } = await startAppWithPet({
      services: createTestServices({ now: '2024-03-05T10:00' }),
      url: '/health',
    });
    await pressControl('Add dose');
    await pressControl('Rabies', 'radio');
    await pickValue('Given on', '2024-03-01');
    await pressControl('Save');
    expect(await listCurrentDoses(services, pet)).toMatchObject([
      { presetKey: 'rabies', nextDueOn: '2025-03-01' },
    ]);
    expect(listReminderInstants(services)[0]).toEqual(toLocalInstant('2025-02-26', '09:00'));
  });

  test('offers the presets of the species', async () => {
    await startAppWithPet({ url: FORM_URL, pet: { species: 'cat' } });
    expect(screen.getByRole('radio', { name: 'Feline core combo' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Canine core combo' })).toBeNull();
  });

  test('says when the first reminder comes', async () => {
    await startAppWithPet({ url: FORM_URL });
    expect(screen.getByText('We’ll remind you on 11 June 2027 at 9:00')).toBeOnTheScreen();
  });

  test('an edited due date no longer follows the date given', async () => {
    await startAppWithPet({ url: FORM_URL });
    await pickValue('Next due', '2029-06-14');
    await pickValue('Given on', '2026-06-01');
    expect(getDueDateRow()).toHaveAccessibleName('Next due, 14 June 2029');
  });

  test('a stored computed due date follows the date given', async () => {
    await startAppWithPet({
      url: `${FORM_URL}?id=dose`,
      seed: (store, pet) => addDose(store, pet, '2026-03-01', { id: 'dose' }),
    });
    await pickValue('Given on', '2023-03-01');
    expect(getDueDateRow()).toHaveAccessibleName('Next due, 29 February 2024');
  });

  describe('for a puppy born 2026-01-01 with a core combo on 2026-02-26', () => {
    beforeEach(async () => {
      await startAppWithPet({ url: FORM_URL, pet: { birthDate: '2026-01-01' } });
      await pressControl('Canine core combo', 'radio');
      await pickValue('Given on', '2026-02-26');
    });

    test('preselects 2026-03-19', () => {
      expect(getDueDateRow()).toHaveAccessibleName('Next due, 19 March 2026');
    });

    test('explains the interval', () => {
      expect(
        screen.getByText(/every 2 to 4 weeks.*If your vet gave you a date, that comes first/),
      ).toBeOnTheScreen();
    });

    test('offers the standard interval', async () => {
      await pressControl('Standard: 1 year', 'radio');
      expect(getDueDateRow()).toHaveAccessibleName('Next due, 26 February 2027');
    });
  });

  test('a custom vaccine needs a name and a due date', async () => {
    await startAppWithPet({ url: FORM_URL });
    await pressControl('Other…', 'radio');
    await pressControl('Save');
    expect(screen.getAllByText('This is needed')).toHaveLength(2);
  });

  test('a due date before the date given is rejected', async () => {
    await startAppWithPet({ url: FORM_URL });
    await pickValue('Next due', '2026-06-01');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('The due date must be after the date given');
  });

  test('a typed preset name is stored as the preset', async () => {
    const { services, pet } = await startAppWithPet({ url: FORM_URL });
    await pressControl('Other…', 'radio');
    await enterText('Vaccine name', ' rabies ');
    await pickValue('Next due', '2029-06-14');
    await pressControl('Save');
    expect(await listCurrentDoses(services, pet)).toMatchObject([{ presetKey: 'rabies', customName: null }]);
  });

  test('an earlier custom vaccine is suggested with its interval', async () => {
    const fields = { presetKey: null, customName: 'Lyme', nextDueOn: '2026-03-11' };
    await startAppWithPet({ url: FORM_URL, seed: (store, pet) => addDose(store, pet, '2026-03-01', fields) });
    await pressControl('Other…', 'radio');
    await pressControl('Lyme');
    expect(getDueDateRow()).toHaveAccessibleName('Next due, 24 June 2026');
  });

  test('an earlier clinic is suggested', async () => {
    await startAppWithPet({
      url: FORM_URL,
      seed: (store, pet) => addDose(store, pet, '2026-03-01', { clinic: 'Lakeside Vets' }),
    });
    await pressControl('Lakeside Vets');
    expect(screen.getByLabelText('Clinic')).toHaveDisplayValue('Lakeside Vets');
  });

  test('a certificate photo is shown in the history', async () => {
    const { services } = await startAppWithPet({ url: FORM_URL });
    await pressControl('Library');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await pressControl('Save');
    await restartApp(services, HISTORY_URL);
    expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('acceptance 4: a dose due yesterday is overdue on the card, which opens the vaccines tab', async () => {
    await startAppWithPet({ seed: seedOverdueDose });
    await pressControl(/^Vaccines.*Overdue.*Rabies/);
    expect(screen.getByRole('tab', { name: 'Vaccines', selected: true })).toBeOnTheScreen();
  });

  test('the card gives the date of an overdue dose when nothing else is due soon', async () => {
    await startAppWithPet({ seed: seedOverdueDose });
    expect(screen.getByRole('button', { name: /^Vaccines/ })).toHaveTextContent(/Was due 13 June$/);
  });

  test('the card counts doses due from today to 30 days ahead', async () => {
    const dueDates = {
      rabies: '2026-06-13',
      canine_core: '2026-06-14',
      kennel_cough: '2026-07-14',
      leptospirosis: '2026-07-15',
    };
    await startAppWithPet({
      seed: (store, pet) =>
        Promise.all(
          Object.entries(dueDates).map(([presetKey, date]) => addDoseDueOn(store, pet, date, { presetKey })),
        ),
    });
    expect(screen.getByText('2 due within 30 days')).toBeOnTheScreen();
  });

  test('the card becomes overdue at midnight', async () => {
    const { services } = await startAppWithPet({
      seed: (store, pet) => addDoseDueOn(store, pet, '2026-06-14'),
    });
    services.clock.setNow('2026-06-15T00:00');
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(screen.getByRole('button', { name: /^Vaccines.*Overdue/ })).toBeOnTheScreen();
  });

  test('the card shows a failed query', async () => {
    const services = createTestServices();
    failQueries(services, /WITH RECURSIVE vaccine/);
    await startAppWithPet({ services });
    expect(screen.getByRole('button', { name: /^Vaccines.*could not be loaded/ })).toBeOnTheScreen();
  });
});

describe('the panel and the history', () => {
  test('Given today shows the new due date', async () => {
    await startAppWithPet({ url: '/health', seed: seedOverdueDose });
    await pressControl('Given today: Rabies for Mochi');
    expect(screen.getByText('Rabies logged. Next due 14 June 2027')).toBeOnTheScreen();
  });

  test('Undo reverts Given today', async () => {
    await startAppWithPet({ url: '/health', seed: seedOverdueDose });
    await pressControl('Given today: Rabies for Mochi');
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: /^Rabies.*Was due 13 June.*Overdue/ })).toBeOnTheScreen();
  });

  test('Given today is not offered for a vaccine that was given today', async () => {
    await startAppWithPet({ url: HISTORY_URL, seed: seedOverdueDose });
    await pressControl('Given today: Rabies for Mochi');
    expect(screen.queryByRole('button', { name: /^Given today/ })).toBeNull();
  });

  test('an archived pet has no due states', async () => {
    await startAppWithPet({
      url: '/health',
      pet: { archivedOn: '2026-01-01', archiveReason: 'rehomed' },
      seed: seedOverdueDose,
    });
    expect(screen.getByText('1 dose · last given 13 Jun 2025')).toBeOnTheScreen();
    expect(screen.queryByText('Overdue')).toBeNull();
  });

  test('Stop tracking cancels the reminders', async () => {
    const { services } = await startAppWithPet({
      services: createServicesWithPermission('granted'),
      url: HISTORY_URL,
      seed: seedUpcomingDose,
    });
    await pressControl('Stop tracking');
    expect(listReminderInstants(services)).toEqual([]);
  });

  test('Stop tracking keeps the history', async () => {
    await startAppWithPet({ url: HISTORY_URL, seed: seedUpcomingDose });
    await pressControl('Stop tracking');
    expect(screen.getByText('20 June 2025')).toBeOnTheScreen();
  });

  test('Track again restores the reminders', async () => {
    const { services } = await startAppWithPet({
      url: HISTORY_URL,
      seed: (store, pet) => addDose(store, pet, '2026-03-01', { trackingStopped: true }),
    });
    await pressControl('Track again');
    expect(listReminderInstants(services)).toHaveLength(3);
  });

  test('deleting the only dose returns to the panel', async () => {
    await startAppWithPet({ url: '/health', seed: seedUpcomingDose });
    await pressControl(/^Rabies/);
    await pressControl(/^20 June 2025/);
    await pressControl('Delete');
    expect(await screen.findByText('No vaccines yet')).toBeOnTheScreen();
  });
});
