import { FakeNotifications } from '../../../test/services/fakeNotifications';
import { addPet, openTestStore } from '../../../test/store';
import { DEFAULT_TIME_ZONE, setTimeZone } from '../../../test/time';
import { addDose, addDoseDueOn } from '../../../test/vaccines';
import { deleteRecord, saveRecord, updateSettings } from '../../data/write';
import { addDays, toCalendarDate, toTimeOfDay } from '../../domain/dates';
import { createI18n } from '../../i18n/createI18n';
import { Formatter } from '../../i18n/formatter';
import { syncReminders } from './syncReminders';

let store;
let pet;
let notifications;
let scheduledIds;

beforeEach(async () => {
  store = await openTestStore();
  pet = await addPet(store);
  scheduledIds = new Set();
  notifications = new FakeNotifications();
  notifications.permission = 'granted';
});

afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));

async function runSync(language = 'en') {
  await syncReminders({
    store,
    notifications,
    formatter: new Formatter({ t: createI18n(language).t, languageTag: language }),
    scheduledIds,
    requestPermission: null,
  });
  return [...notifications.pending.values()];
}

function listLocalTimes(requests) {
  return requests
    .map(({ trigger }) => new Date(trigger.timestamp))
    .map((instant) => `${toCalendarDate(instant)} ${toTimeOfDay(instant)}`)
    .sort();
}

test('schedules the lead day, the due day and 7 days later', async () => {
  await addDoseDueOn(store, pet, '2026-07-01');
  expect(listLocalTimes(await runSync())).toEqual([
    '2026-06-28 09:00',
    '2026-07-01 09:00',
    '2026-07-08 09:00',
  ]);
});

test('names the pet, the vaccine and the due day', async () => {
  await addDoseDueOn(store, pet, '2026-07-01');
  expect(await runSync()).toMatchObject([
    { title: 'A reminder for Mochi', body: 'Rabies is due in 3 days.' },
    { body: 'Rabies is due today.' },
    { body: 'Rabies was due 7 days ago.' },
  ]);
});

test('keeps template syntax in a custom name as text', async () => {
  await addDoseDueOn(store, pet, '2026-07-01', {
    presetKey: null,
    customName: '$t(common.save) {{count}} $&',
  });
  expect((await runSync())[0].body).toBe('$t(common.save) {{count}} $& is due in 3 days.');
});

test('a dose due in 3 days with a lead time of 7 has no lead reminder', async () => {
  await updateSettings(store, { reminderLeadDays: 7 });
  await addDoseDueOn(store, pet, '2026-06-17');
  expect(listLocalTimes(await runSync())).toEqual(['2026-06-17 09:00', '2026-06-24 09:00']);
});

test('a lead time of 0 does not repeat the due day', async () => {
  await updateSettings(store, { reminderLeadDays: 0 });
  await addDoseDueOn(store, pet, '2026-07-01');
  expect(await runSync()).toMatchObject([
    { body: 'Rabies is due today.' },
    { body: 'Rabies was due 7 days ago.' },
  ]);
});

test('a dose due today has no reminder once 09:00 has passed', async () => {
  await addDoseDueOn(store, pet, '2026-06-14');
  expect(listLocalTimes(await runSync())).toEqual(['2026-06-21 09:00']);
});

test('reminders stay at 09:00 across the end of daylight saving time', async () => {
  await addDoseDueOn(store, pet, '2026-11-01');
  expect(listLocalTimes(await runSync())).toEqual([
    '2026-10-29 09:00',
    '2026-11-01 09:00',
    '2026-11-08 09:00',
  ]);
});

test('reminders scheduled in Hangzhou are rescheduled for 09:00 in Chicago', async () => {
  await addDoseDueOn(store, pet, '2026-07-01');
  setTimeZone('Asia/Shanghai');
  await runSync();
  setTimeZone('America/Chicago');
  expect(listLocalTimes(await runSync())).toEqual([
    '2026-06-28 09:00',
    '2026-07-01 09:00',
    '2026-07-08 09:00',
  ]);
});

test('one morning has one notification for all pets', async () => {
  await addDoseDueOn(store, pet, '2026-07-01');
  await addDoseDueOn(store, await addPet(store, { name: 'Tofu' }), '2026-06-28', {
    presetKey: 'feline_core',
  });
  expect((await runSync())[1]).toMatchObject({
    title: 'Reminders for 2 pets',
    body: 'Tofu: Feline core combo is due today.\nMochi: Rabies is due in 3 days.',
  });
});

describe('after a change, the pending reminders match the records', () => {
  let dose;

  beforeEach(async () => {
    dose = await addDoseDueOn(store, pet, '2026-07-01');
    await runSync();
  });

  test.each([
    [
      'lead time changed',
      () => updateSettings(store, { reminderLeadDays: 1 }),
      ['2026-06-30', '2026-07-01', '2026-07-08'],
    ],
    ['later dose added', () => addDose(store, pet, '2026-06-14'), ['2027-06-11', '2027-06-14', '2027-06-21']],
    ['dose deleted', () => deleteRecord(store, 'vaccineDoses', dose.id), []],
    ['pet deleted', () => deleteRecord(store, 'pets', pet.id), []],
    ['pet archived', () => saveRecord(store, 'pets', { ...pet, archivedOn: '2026-06-14' }), []],
  ])('%s', async (_name, changeRecords, expectedDates) => {
    await changeRecords();
    expect(listLocalTimes(await runSync())).toEqual(expectedDates.map((date) => `${date} 09:00`));
  });

  test('language changed', async () => {
    expect((await runSync('zh-Hans')).map(({ body }) => body)).toEqual([
      '狂犬疫苗还有 3 天到期。',
      '狂犬疫苗今天到期。',
      '狂犬疫苗已逾期 7 天。',
    ]);
  });

  test('an unchanged reminder is not scheduled again', async () => {
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');
    await updateSettings(store, { reminderLeadDays: 1 });
    await runSync();
    expect(scheduleSpy.mock.calls).toMatchObject([[{ body: 'Rabies is due tomorrow.' }]]);
  });
});

test('a new launch schedules the pending reminders again, because a force stop cancels their alarms', async () => {
  await addDoseDueOn(store, pet, '2026-07-01');
  const pendingRequests = await runSync();
  const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');
  scheduledIds = new Set();
  await runSync();
  expect(scheduleSpy.mock.calls.flat()).toEqual(pendingRequests);
});

test('one failed schedule call does not block the others', async () => {
  await addDoseDueOn(store, pet, '2026-07-01');
  jest
    .spyOn(notifications, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('The scheduler is unavailable.'));
  expect(await runSync()).toHaveLength(2);
});

describe('the pending limit', () => {
  async function addVaccinesOnDistinctDates(vaccineCount) {
    for (let index = 0; index < vaccineCount; index += 1) {
      const fields = { presetKey: null, customName: `Vaccine ${index}` };
      await addDoseDueOn(store, pet, addDays('2026-07-01', index * 11), fields);
    }
  }

  test('keeps the earliest 60 reminders, and the last asks to open the app', async () => {
    await addVaccinesOnDistinctDates(21);
    const requests = await runSync();
    expect(requests).toHaveLength(60);
    expect(requests.at(-1).body).toMatch(/^Vaccine 19 was due 7 days ago\.\nOpen Pet Life Record/);
  });

  test('does not ask to open the app when exactly 60 reminders fit', async () => {
    await addVaccinesOnDistinctDates(20);
    expect((await runSync()).at(-1).body).toBe('Vaccine 19 was due 7 days ago.');
  });
});
