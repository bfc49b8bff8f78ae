import { addSchedule, giveDose } from '../../test/medications';
import { addPet, openTestStore } from '../../test/store';
import { setTimeZone } from '../../test/time';

async function openStoreWithSchedule(fields = {}) {
  const store = await openTestStore();
  await addSchedule(store, await addPet(store), { startsOn: '2026-01-01', ...fields });
  return store;
}

test('of two simultaneous requests for one dose, one is logged', async () => {
  const store = await openStoreWithSchedule();
  const outcomes = await Promise.all([
    giveDose(store, '2026-06-14 08:00'),
    giveDose(store, '2026-06-14 08:00'),
  ]);
  expect(outcomes.map(({ type }) => type)).toEqual(['logged', 'alreadyLogged']);
});

test.each([
  ['an ordinary day', '2026-06-13', '2026-06-14', '2026-06-14T01:59-05:00', 'tooSoon'],
  ['an ordinary day', '2026-06-13', '2026-06-14', '2026-06-14T02:00-05:00', 'logged'],
  ['the spring clock change', '2026-03-07', '2026-03-08', '2026-03-08T01:59-06:00', 'tooSoon'],
  ['the spring clock change', '2026-03-07', '2026-03-08', '2026-03-08T03:00-05:00', 'logged'],
  ['the autumn clock change', '2026-10-31', '2026-11-01', '2026-11-01T01:59-05:00', 'tooSoon'],
  ['the autumn clock change', '2026-10-31', '2026-11-01', '2026-11-01T01:00-06:00', 'logged'],
])(
  'on %s, after 20:00 on %s, the dose of %s given at %s is %s',
  async (_, previousDate, date, instant, type) => {
    const store = await openStoreWithSchedule();
    await giveDose(store, `${previousDate} 20:00`);
    expect(await giveDose(store, `${date} 08:00`, { loggedAt: new Date(instant) })).toMatchObject({ type });
  },
);

test('08:00 in Chicago is too soon after 20:00 in Hangzhou', async () => {
  const store = await openStoreWithSchedule();
  setTimeZone('Asia/Shanghai');
  await giveDose(store, '2026-06-14 20:00');
  setTimeZone('America/Chicago');
  expect(await giveDose(store, '2026-06-14 08:00')).toMatchObject({
    type: 'tooSoon',
    log: { loggedAt: '2026-06-14T12:00:00.000Z' },
  });
});

describe('an hour after a given dose', () => {
  async function logEveningDoseEarly(fields) {
    const store = await openStoreWithSchedule();
    await giveDose(store, '2026-06-14 08:00');
    return giveDose(store, '2026-06-14 20:00', { loggedAt: new Date('2026-06-14T09:00'), ...fields });
  }

  test.each([
    ['a confirmed dose', { isConfirmed: true }, 'logged'],
    ['a skipped dose', { status: 'skipped' }, 'logged'],
    ['an extra dose', { isExtra: true }, 'tooSoon'],
  ])('%s has the expected outcome', async (_, fields, type) => {
    expect(await logEveningDoseEarly(fields)).toMatchObject({ type });
  });
});

test.each([
  ['20:00', '13:59', 'tooEarly'],
  ['20:00', '14:00', 'logged'],
  ['08:00', '00:30', 'logged'],
])('with no dose given, the dose of %s given at %s is %s', async (time, loggedTime, type) => {
  const store = await openStoreWithSchedule();
  const loggedAt = new Date(`2026-06-14T${loggedTime}`);
  expect(await giveDose(store, `2026-06-14 ${time}`, { loggedAt })).toMatchObject({ type });
});

test('a correction replaces the log and is not compared with itself', async () => {
  const store = await openStoreWithSchedule();
  const { log } = await giveDose(store, '2026-06-14 08:00');
  const loggedAt = new Date('2026-06-14T08:20');
  expect(await giveDose(store, '2026-06-14 08:00', { loggedAt, isCorrection: true })).toEqual({
    type: 'logged',
    log: { ...log, loggedAt: loggedAt.toISOString() },
  });
});

test('a dose after the end date is refused', async () => {
  const store = await openStoreWithSchedule({ endsOn: '2026-06-13' });
  expect(await giveDose(store, '2026-06-14 08:00')).toEqual({ type: 'notScheduled' });
});

test('a backfilled dose gets the dose text of its day', async () => {
  const earlierPeriods = [
    { from: '2026-01-01', to: '2026-06-13', dose: '1 unit', times: ['07:00'], intervalDays: 1 },
  ];
  const store = await openStoreWithSchedule({ earlierPeriods });
  expect(await giveDose(store, '2026-06-01 07:00')).toMatchObject({ log: { dose: '1 unit' } });
});

describe('an hour after a dose of another schedule', () => {
  async function logAfterOtherSchedule({ isOtherPet = false, ...fields }) {
    const store = await openTestStore();
    const pet = await addPet(store);
    await addSchedule(store, pet, { times: ['09:00'] });
    const other = { id: 'other', times: ['08:00'], ...fields };
    await addSchedule(store, isOtherPet ? await addPet(store, { name: 'Momo' }) : pet, other);
    const loggedAt = new Date('2026-06-14T08:00');
    await giveDose(store, `2026-06-14 ${other.times[0]}`, { scheduleId: 'other', loggedAt });
    return giveDose(store, '2026-06-14 09:00');
  }

  test.each([
    ['has the same name and has ended', { name: 'INSULIN', endsOn: '2026-06-14' }, 'tooSoon'],
    ['has the same name and time', { times: ['09:00'] }, 'tooSoon'],
    ['runs alongside at another time', {}, 'logged'],
    ['has another name', { name: 'Drops', times: ['09:00'] }, 'logged'],
    ['belongs to another pet', { isOtherPet: true, times: ['09:00'] }, 'logged'],
  ])('that %s (%j), the outcome is %s', async (_, fields, type) => {
    expect(await logAfterOtherSchedule(fields)).toMatchObject({ type });
  });
});
