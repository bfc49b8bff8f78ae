import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  failQueries,
  moveToForeground,
  pickValue,
  press,
  restartApp,
  startAppWithPet,
  waitUntilIdle,
  withStore,
} from '../../../test/app';
import { addSchedule, giveDose } from '../../../test/medications';
import { addPet } from '../../../test/store';
import { createTestServices } from '../../../test/testServices';
import { setTimeZone } from '../../../test/time';
import { saveRecord } from '../../data/write';

const PANEL_URL = '/health?tab=medications';
const DETAIL_URL = '/medications/detail?id=insulin';
const MORNING_BUTTON = /^Given: Insulin, 0?8:00/;
const EVENING_BUTTON = 'Given: Insulin, 20:00';

function startWithInsulin({
  url = PANEL_URL,
  givenDoses = [],
  services = createTestServices(),
  seed = undefined,
} = {}) {
  services.notifications.permission = 'granted';
  return startAppWithPet({
    url,
    services,
    async seed(store, pet) {
      await addSchedule(store, pet);
      for (const dateTime of givenDoses) await giveDose(store, dateTime);
      await seed?.(store, pet);
    },
  });
}

function readRows(services, sql) {
  return withStore(services, (store) => store.database.read((session) => session.connection.query(sql)));
}

function readLogs(services) {
  return readRows(services, 'SELECT date, time, status FROM medicationLogs ORDER BY date, time');
}

function findReminder(services, time) {
  return [...services.notifications.pending.values()].find(({ trigger }) => trigger.time === time);
}

async function respondToReminder(services, time, actionId, deliveredAt) {
  const { data } = findReminder(services, time);
  await act(() => services.notifications.respond({ actionId, data, deliveredAt: new Date(deliveredAt) }));
  await waitUntilIdle();
}

describe('logging', () => {
  test('one tap logs a dose and shows when it was given', async () => {
    const { services } = await startWithInsulin();
    await press(MORNING_BUTTON);
    expect(await screen.findByText(/Given today at 10:00/)).toBeOnTheScreen();
    expect(await readLogs(services)).toEqual([['2026-06-14', '08:00', 'given']]);
  });

  test('Undo removes a skip', async () => {
    const { services } = await startWithInsulin();
    await press('Skip: Insulin, 20:00');
    await press('Undo');
    expect(await readLogs(services)).toEqual([]);
  });

  test.each([
    ['Don’t log it', 1],
    ['Log it anyway', 2],
  ])('after a dose 2 hours ago, answering "%s" leaves %i logs', async (answer, logCount) => {
    const { services } = await startWithInsulin({ givenDoses: ['2026-06-14 08:00'] });
    await press(EVENING_BUTTON);
    expect(await screen.findByText(/would be 2 hours apart/)).toBeOnTheScreen();
    await press(answer);
    expect(await readLogs(services)).toHaveLength(logCount);
  });

  test('a failed write is shown and leaves the dose due', async () => {
    const services = createTestServices();
    failQueries(services, /INSERT INTO medicationLogs/);
    await startWithInsulin({ services });
    await press(MORNING_BUTTON);
    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: MORNING_BUTTON })).toBeOnTheScreen();
  });

  test('a dose becomes overdue while the screen is open', async () => {
    const { services } = await startWithInsulin({ givenDoses: ['2026-06-14 08:00'] });
    expect(screen.queryByText(/Overdue/)).toBeNull();
    services.clock.setNow('2026-06-14T20:30');
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(await screen.findByText(/Overdue/)).toBeOnTheScreen();
  });
});

describe('the dose sheet', () => {
  const readLogInstants = (services) => readRows(services, 'SELECT loggedAt FROM medicationLogs');

  test('changes a skipped dose to given at the present time, not the time of the skip', async () => {
    const seed = (store) => giveDose(store, '2026-06-14 08:00', { status: 'skipped' });
    const { services } = await startWithInsulin({ url: DETAIL_URL, seed });
    await press(/8:00 Skipped, Today/);
    await press('Given', 'radio');
    await press('Save');
    expect(await readLogInstants(services)).toEqual([['2026-06-14T15:00:00.000Z']]);
  });

  test('logs a dose that is still due from yesterday at the present time', async () => {
    const services = createTestServices({ now: '2026-06-14T01:00' });
    await startWithInsulin({ services });
    await press(/^Insulin.*Yesterday 20:00/);
    await press('Save');
    expect(await readLogInstants(services)).toEqual([['2026-06-14T06:00:00.000Z']]);
  });
});

describe('an unlogged morning dose in the evening', () => {
  const startInEvening = (url) =>
    startWithInsulin({ url, services: createTestServices({ now: '2026-06-14T19:00' }) });

  test('has no Given button in Health', async () => {
    await startInEvening(PANEL_URL);
    expect(await screen.findByText('Not logged')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: MORNING_BUTTON })).toBeNull();
  });

  test('is filled in from Home', async () => {
    const { services } = await startInEvening('/');
    await press(/^Fill in: Insulin for Mochi/);
    await press('Skipped', 'radio');
    await press('Save');
    expect(await readLogs(services)).toEqual([['2026-06-14', '08:00', 'skipped']]);
  });
});

describe('the detail screen', () => {
  test('backfills a missed dose at its scheduled time', async () => {
    const { services } = await startWithInsulin({ url: DETAIL_URL });
    await press('20:00 Not logged, Yesterday');
    await press('Save');
    expect(await screen.findByText('1 of 8 doses given · 7 not logged')).toBeOnTheScreen();
    expect(await readRows(services, 'SELECT loggedAt FROM medicationLogs')).toEqual([
      ['2026-06-14T01:00:00.000Z'],
    ]);
  });

  test('corrects a given dose to skipped', async () => {
    const { services } = await startWithInsulin({ url: DETAIL_URL, givenDoses: ['2026-06-13 20:00'] });
    await press('20:00 Given, Yesterday');
    await press('Skipped', 'radio');
    await press('Save');
    expect(await readLogs(services)).toEqual([['2026-06-13', '20:00', 'skipped']]);
  });

  test('logs an extra dose', async () => {
    await startWithInsulin({ url: DETAIL_URL });
    await press('Extra dose');
    await press('Save');
    expect(await screen.findByRole('button', { name: '10:00 Extra, Today' })).toBeOnTheScreen();
  });

  test('stops a schedule and its reminders', async () => {
    const { services } = await startWithInsulin({ url: DETAIL_URL });
    expect(services.notifications.pending.size).toBe(2);
    await press('Stop');
    await press('Stop medication');
    expect(await screen.findByText('Ended')).toBeOnTheScreen();
    expect(services.notifications.pending.size).toBe(0);
  });
});

describe('the form', () => {
  test('preselects the case in the route and saves for that case’s pet', async () => {
    const { services } = await startAppWithPet({
      url: '/medications/edit?caseId=ear',
      async seed(store) {
        await addPet(store, { id: 'momo', name: 'Momo' });
        const fields = { title: 'Ear', startedOn: '2026-06-01', status: 'active', notes: '', photoUris: [] };
        await saveRecord(store, 'illnessCases', { id: 'ear', petId: 'momo', ...fields });
      },
    });
    await enterText('Medication', ' Drops ');
    await press('Add a time');
    await press('Save');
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
    await press('Save');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a changed time keeps the adherence and does not offer the given dose again', async () => {
    await startWithInsulin({ url: DETAIL_URL, givenDoses: ['2026-06-14 08:00'] });
    await press('Edit');
    await pickValue('Time 1', '11:00');
    await press('Save');
    expect(await screen.findByText(/Every day at 11:00, 20:00/)).toBeOnTheScreen();
    expect(screen.getByText('1 of 9 doses given · 8 not logged')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^11:00/ })).toBeNull();
  });

  test('the first schedule explains and requests exact alarms, and reminders are then set again', async () => {
    const services = createTestServices();
    services.notifications.exactAlarmsAllowed = false;
    await startAppWithPet({ services, url: '/medications/edit' });
    await enterText('Medication', 'Drops');
    await press('Save');
    const inexactId = findReminder(services, '08:00').id;
    await press('Allow on-time reminders');
    await moveToForeground(services);
    expect(services.notifications.exactAlarmsAllowed).toBe(true);
    expect(findReminder(services, '08:00').id).not.toBe(inexactId);
  });
});

describe('notification actions', () => {
  test('on a cold start after midnight, the dose date is that of the delivery', async () => {
    const { services } = await startWithInsulin({ url: '/' });
    const { data } = findReminder(services, '20:00');
    await screen.unmount();
    services.clock.setNow('2026-07-15T00:10');
    services.notifications.respond({ actionId: 'given', data, deliveredAt: new Date('2026-07-14T20:00') });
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

  test('one action logs every pet’s dose of a shared reminder', async () => {
    const seed = async (store) =>
      addSchedule(store, await addPet(store, { name: 'Momo' }), { id: 'drops', name: 'Drops' });
    const { services } = await startWithInsulin({ seed });
    expect(findReminder(services, '08:00').body.split('\n').sort()).toEqual([
      'Mochi: Insulin, 2 units',
      'Momo: Drops, 2 units',
    ]);
    await respondToReminder(services, '08:00', 'given', '2026-06-14T08:00');
    await screen.findByText(/marked as given/);
    expect(await readLogs(services)).toHaveLength(2);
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
    await press('Close');
    await moveToForeground(services);
    await press('Keep these times');
    await restartApp(services, PANEL_URL);
    expect(await screen.findByText('Schedules')).toBeOnTheScreen();
    expect(screen.queryByText('You’re in a new time zone')).toBeNull();
  });

  test('the morning reminder’s action asks first', async () => {
    const services = await flyToChicago();
    await press('Keep these times');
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
