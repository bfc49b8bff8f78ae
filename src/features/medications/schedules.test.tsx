import { screen } from '@testing-library/react-native';

import { enterText, pickValue, pressControl, startAppWithPet } from '../../../test/app';
import { addCase } from '../../../test/illness';
import { addSchedule } from '../../../test/medications';
import { DETAIL_URL, PANEL_URL, readRows, startWithInsulin } from '../../../test/medicationScreens';
import { addPet } from '../../../test/store';

describe('the form', () => {
  test('preselects the case in the route and saves for that case’s pet', async () => {
    const { services } = await startAppWithPet({
      url: '/medications/edit?caseId=ear',
      async seed(store) {
        await addCase(store, await addPet(store, { id: 'momo', name: 'Momo' }), { id: 'ear' });
      },
    });
    await enterText('Medication', ' Drops ');
    await pressControl('Add a time');
    await pressControl('Save');
    expect(await readRows(services, 'SELECT petId, caseId, name, times FROM medicationSchedules')).toEqual([
      ['momo', 'ear', 'Drops', '["08:00","20:00"]'],
    ]);
  });

  test.each([
    ['a repeated time', () => pickValue('Time 2', '08:00'), 'This time is already on the list'],
    [
      'a last day that would erase history',
      () => pickValue('Last day', '2026-06-12'),
      'Choose today or a later day',
    ],
  ])('rejects %s', async (_, enterValue, message) => {
    await startWithInsulin({ url: '/medications/edit?id=insulin' });
    await enterValue();
    await pressControl('Save');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  describe('after the time of a given dose is changed', () => {
    beforeEach(async () => {
      await startWithInsulin({ url: DETAIL_URL, givenDoses: ['2026-06-14 08:00'] });
      await pressControl('Edit');
      await pickValue('Time 1', '11:00');
      await pressControl('Save');
    });

    test('the new times are shown', async () => {
      expect(await screen.findByText(/Every day at 11:00, 20:00/)).toBeOnTheScreen();
    });

    test('the adherence is unchanged', () => {
      expect(screen.getByText('1 of 9 doses given · 8 not logged')).toBeOnTheScreen();
    });

    test('the dose is not offered again', () => {
      expect(screen.queryByRole('button', { name: /^11:00/ })).toBeNull();
    });
  });
});

test('Stop ends a schedule and its reminders', async () => {
  const { services } = await startWithInsulin({ url: DETAIL_URL });
  expect(services.notifications.pending.size).toBe(2);
  await pressControl('Stop');
  await pressControl('Stop medication');
  expect(await screen.findByText('Ended')).toBeOnTheScreen();
  expect(services.notifications.pending.size).toBe(0);
});

test('the day after the only course ends, the panel says that none is running', async () => {
  await startAppWithPet({
    url: PANEL_URL,
    seed: (store, pet) => addSchedule(store, pet, { endsOn: '2026-06-13' }),
  });
  expect(await screen.findByText('No medication right now')).toBeOnTheScreen();
});
