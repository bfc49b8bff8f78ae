import { act, screen } from '@testing-library/react-native';

import { failQueries, pressControl } from '../../../test/app';
import { giveDose } from '../../../test/medications';
import { DETAIL_URL, PANEL_URL, readLogs, readRows, startWithInsulin } from '../../../test/medicationScreens';
import { createTestServices } from '../../../test/testServices';

const MORNING_BUTTON = /^Given: Insulin, 0?8:00/;
const EVENING_BUTTON = 'Given: Insulin, 20:00';

function readLogInstants(services) {
  return readRows(services, 'SELECT loggedAt FROM medicationLogs');
}

describe('logging', () => {
  test('one tap logs a dose and shows when it was given', async () => {
    const { services } = await startWithInsulin();
    await pressControl(MORNING_BUTTON);
    expect(await screen.findByText(/Given today at 10:00/)).toBeOnTheScreen();
    expect(await readLogs(services)).toEqual([['2026-06-14', '08:00', 'given']]);
  });

  test('Undo removes a skip', async () => {
    const { services } = await startWithInsulin();
    await pressControl('Skip: Insulin, 20:00');
    await pressControl('Undo');
    expect(await readLogs(services)).toEqual([]);
  });

  test.each([
    ['Don’t log it', 1],
    ['Log it anyway', 2],
  ])('after a dose 2 hours ago, answering "%s" leaves %i logs', async (answer, logCount) => {
    const { services } = await startWithInsulin({ givenDoses: ['2026-06-14 08:00'] });
    await pressControl(EVENING_BUTTON);
    expect(await screen.findByText(/would be 2 hours apart/)).toBeOnTheScreen();
    await pressControl(answer);
    expect(await readLogs(services)).toHaveLength(logCount);
  });

  test.each([
    ['Don’t log it', 0],
    ['Log it anyway', 1],
  ])('for the evening dose in the morning, answering "%s" leaves %i logs', async (answer, logCount) => {
    const { services } = await startWithInsulin();
    await pressControl(EVENING_BUTTON);
    expect(await screen.findByText(/is due today at 20:00/)).toBeOnTheScreen();
    await pressControl(answer);
    expect(await readLogs(services)).toHaveLength(logCount);
  });

  test('a failed write is shown and leaves the dose due', async () => {
    const services = createTestServices();
    failQueries(services, /INSERT INTO medicationLogs/);
    await startWithInsulin({ services });
    await pressControl(MORNING_BUTTON);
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
  test('changes a skipped dose to given at the present time, not the time of the skip', async () => {
    const seed = (store) => giveDose(store, '2026-06-14 08:00', { status: 'skipped' });
    const { services } = await startWithInsulin({ url: DETAIL_URL, seed });
    await pressControl(/8:00 Skipped, Today/);
    await pressControl('Given', 'radio');
    await pressControl('Save');
    expect(await readLogInstants(services)).toEqual([['2026-06-14T15:00:00.000Z']]);
  });

  test('logs a dose that is still due from yesterday at the present time', async () => {
    const services = createTestServices({ now: '2026-06-14T01:00' });
    await startWithInsulin({ services });
    await pressControl(/^Insulin.*Yesterday 20:00/);
    await pressControl('Save');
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

  test.each([
    ['Home', '/', /^Fill in: Insulin for Mochi/],
    ['Health', PANEL_URL, /^Fill in: Insulin, /],
  ])('is filled in from %s', async (_screenName, url, buttonName) => {
    const { services } = await startInEvening(url);
    await pressControl(buttonName);
    await pressControl('Skipped', 'radio');
    await pressControl('Save');
    expect(await readLogs(services)).toEqual([['2026-06-14', '08:00', 'skipped']]);
  });
});

describe('the detail screen', () => {
  test('backfills a missed dose at its scheduled time', async () => {
    const { services } = await startWithInsulin({ url: DETAIL_URL });
    await pressControl('20:00 Not logged, Yesterday');
    await pressControl('Save');
    expect(await screen.findByText('1 of 8 doses given · 7 not logged')).toBeOnTheScreen();
    expect(await readLogInstants(services)).toEqual([['2026-06-14T01:00:00.000Z']]);
  });

  test('corrects a given dose to skipped', async () => {
    const { services } = await startWithInsulin({ url: DETAIL_URL, givenDoses: ['2026-06-13 20:00'] });
    await pressControl('20:00 Given, Yesterday');
    await pressControl('Skipped', 'radio');
    await pressControl('Save');
    expect(await readLogs(services)).toEqual([['2026-06-13', '20:00', 'skipped']]);
  });

  test('logs an extra dose', async () => {
    await startWithInsulin({ url: DETAIL_URL });
    await pressControl('Extra dose');
    await pressControl('Save');
    expect(await screen.findByRole('button', { name: '10:00 Extra, Today' })).toBeOnTheScreen();
  });
});
