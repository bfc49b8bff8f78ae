import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  moveToForeground,
  pressControl,
  restartApp,
  startAppWithPet,
  waitUntilIdle,
} from '../../../test/app';
import { addSchedule } from '../../../test/medications';
import { PANEL_URL, readLogs, startWithInsulin } from '../../../test/medicationScreens';
import { addPet } from '../../../test/store';
import { createTestServices } from '../../../test/testServices';
import { setTimeZone } from '../../../test/time';

function findReminder(services, time) {
  return [...services.notifications.pending.values()].find(({ trigger }) => trigger.time === time);
}

async function respondToReminder(services, time, actionId, deliveredAt) {
  const { data } = findReminder(services, time);
  await act(() =>
    services.notifications.emitResponse({ actionId, data, deliveredAt: new Date(deliveredAt) }),
  );
  await waitUntilIdle();
}

describe('notification actions', () => {
  test('on a cold start after midnight, the dose date is that of the delivery', async () => {
    const { services } = await startWithInsulin({ url: '/' });
    const { data } = findReminder(services, '20:00');
    await screen.unmount();
    services.clock.setNow('2026-07-15T00:10');
    services.notifications.emitResponse({
      actionId: 'given',
      data,
      deliveredAt: new Date('2026-07-14T20:00'),
    });
    await restartApp(services);
    expect(await screen.findByText('Insulin marked as given')).toBeOnTheScreen();
    expect(await readLogs(services)).toEqual([['2026-07-14', '20:00', 'given']]);
  });

  test('a logged dose is not logged again', async () => {
    const { services } = await startWithInsulin({ givenDoses: ['2026-06-14 08:00'] });
    await respondToReminder(services, '08:00', 'skipped', '2026-06-14T08:00');
    expect(await screen.findByText(/Don’t give it again/)).toBeOnTheScreen();
    expect(await readLogs(services)).toEqual([['2026-06-14', '08:00', 'given']]);
  });
});

describe('a reminder that two pets share', () => {
  function startWithTwoPets() {
    return startWithInsulin({
      seed: async (store) =>
        addSchedule(store, await addPet(store, { name: 'Momo' }), { id: 'drops', name: 'Drops' }),
    });
  }

  test('names each pet and its dose', async () => {
    const { services } = await startWithTwoPets();
    expect(findReminder(services, '08:00').body.split('\n').sort()).toEqual([
      'Mochi: Insulin, 2 units',
      'Momo: Drops, 2 units',
    ]);
  });

  test('logs both doses with one action', async () => {
    const { services } = await startWithTwoPets();
    await respondToReminder(services, '08:00', 'given', '2026-06-14T08:00');
    await screen.findByText(/marked as given/);
    expect(await readLogs(services)).toHaveLength(2);
  });
});

describe('without the exact alarm permission', () => {
  async function saveFirstSchedule() {
    const services = createTestServices();
    services.notifications.exactAlarmsAllowed = false;
    await startAppWithPet({ services, url: '/medications/edit' });
    await enterText('Medication', 'Drops');
    await pressControl('Save');
    return services;
  }

  test('the first schedule explains and requests it', async () => {
    const services = await saveFirstSchedule();
    await pressControl('Allow on-time reminders');
    expect(services.notifications.exactAlarmsAllowed).toBe(true);
  });

  test('reminders are scheduled again once it is granted', async () => {
    const services = await saveFirstSchedule();
    const inexactId = findReminder(services, '08:00').id;
    await pressControl('Allow on-time reminders');
    await moveToForeground(services);
    expect(findReminder(services, '08:00').id).not.toBe(inexactId);
  });
});

describe('from Hangzhou to Chicago', () => {
  /** The last dose is at 20:00 in Hangzhou, which is 07:00 in Chicago. The app opens there at 07:45. */
  async function flyToChicago(givenDoses = ['2026-06-14 20:00']) {
    setTimeZone('Asia/Shanghai');
    const { services } = await startWithInsulin({
      services: createTestServices({ now: '2026-06-14T20:05' }),
      givenDoses,
    });
    setTimeZone('America/Chicago');
    services.clock.setNow('2026-06-14T07:45');
    await moveToForeground(services);
    return services;
  }

  test('the app shows the gaps around the last dose', async () => {
    await flyToChicago();
    expect(await screen.findByText('Last dose 45 minutes ago')).toBeOnTheScreen();
    expect(screen.getByText(/The next is today at 0?8:00, 1 hour after the last/)).toBeOnTheScreen();
  });

  test('the question returns until the times are confirmed', async () => {
    const services = await flyToChicago();
    await pressControl('Close');
    await moveToForeground(services);
    await pressControl('Keep these times');
    await restartApp(services, PANEL_URL);
    expect(await screen.findByText('Schedules')).toBeOnTheScreen();
    expect(screen.queryByText('You’re in a new time zone')).toBeNull();
  });

  test('the morning reminder’s action asks first', async () => {
    const services = await flyToChicago();
    await pressControl('Keep these times');
    services.clock.setNow('2026-06-14T08:00');
    await respondToReminder(services, '08:00', 'given', '2026-06-14T08:00');
    expect(await screen.findByText(/would be 1 hour apart/)).toBeOnTheScreen();
  });

  test('the morning reminder says when its dose was given in Hangzhou', async () => {
    const services = await flyToChicago(['2026-06-14 08:00', '2026-06-14 20:00']);
    expect(findReminder(services, '08:00').body).toBe(
      'Insulin, 2 units (the dose for 14 June is already given)',
    );
  });
});
