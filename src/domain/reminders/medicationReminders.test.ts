import { createMedication } from '../../../test/medications';
import { setTimeZone } from '../../../test/time';
import { addDays, toCalendarDate, toTimeOfDay } from '../dates';
import { VACCINE_PRESET_KEYS } from '../schemas';
import { listReminderDoses, planMedicationReminders } from './medicationReminders';
import { planReminders } from './planReminders';

const NOW = '2026-06-14T10:00';

function planAt(now, ...medications) {
  return planMedicationReminders({ now: new Date(now), medications });
}

function formatTriggers(reminders) {
  return reminders.map(({ trigger }) => {
    if (trigger.type === 'daily') return `daily ${trigger.time}`;
    const instant = new Date(trigger.timestamp);
    return `${toCalendarDate(instant)} ${toTimeOfDay(instant)}`;
  });
}

test('open-ended daily schedules share one repeating trigger for each distinct time', () => {
  const otherMedication = createMedication({ id: 'drops', petId: 'momo', times: ['08:00'] }, [], 'Momo');
  const reminders = planAt(NOW, createMedication(), otherMedication);
  expect(formatTriggers(reminders)).toEqual(['daily 08:00', 'daily 20:00']);
  expect(reminders[0].lines.map((line) => line.parameters.pet)).toEqual(['Mochi', 'Momo']);
});

test('a course has date triggers for its unlogged doses, nearest first', () => {
  const medication = createMedication({ endsOn: '2026-06-15' }, ['2026-06-14 20:00']);
  expect(formatTriggers(planAt(NOW, medication))).toEqual(['2026-06-15 08:00', '2026-06-15 20:00']);
});

test('nothing fires before a schedule starts', () => {
  const reminders = planAt(NOW, createMedication({ startsOn: '2026-06-20' }));
  expect(formatTriggers(reminders).slice(0, 2)).toEqual(['2026-06-20 08:00', '2026-06-20 20:00']);
});

describe('an open-ended twice-daily schedule that is entered before its first day', () => {
  const medications = [createMedication({ startsOn: '2026-06-20' })];
  const planWithLimit = (now) => planReminders({ now: new Date(now), leadDays: 3, doses: [], medications });

  test('asks the owner to open the app in its last reminder', () => {
    const reminders = planWithLimit(NOW);
    expect(formatTriggers(reminders).at(-1)).toBe('2026-07-09 20:00');
    expect(reminders.at(-1).lines.at(-1)).toEqual({ key: 'reminders.openApp' });
  });

  test('repeats without end once the app is opened for its first dose', () => {
    expect(formatTriggers(planWithLimit('2026-06-20T08:00'))).toEqual(['daily 08:00', 'daily 20:00']);
  });
});

test('a time that replaces a given dose does not fire on the day of the edit', () => {
  const earlierPeriods = [
    { from: '2026-06-10', to: '2026-06-14', dose: '', times: ['08:00', '20:00'], intervalDays: 1 },
  ];
  const medication = createMedication({ times: ['11:00', '20:00'], earlierPeriods }, ['2026-06-14 08:00']);
  expect(formatTriggers(planAt(NOW, medication)).slice(0, 2)).toEqual(['daily 20:00', '2026-06-15 11:00']);
});

test('a repeating trigger says that its next dose was given early', () => {
  const [, eveningReminder] = planAt('2026-06-14T19:45', createMedication({}, ['2026-06-14 20:00']));
  expect(eveningReminder).toMatchObject({
    trigger: { type: 'daily' },
    lines: [{ key: 'medications.reminder.given' }],
  });
});

test.each([
  ['spring', '2026-03-07', ['2026-03-07T14:00:00.000Z', '2026-03-08T13:00:00.000Z']],
  ['autumn', '2026-10-31', ['2026-10-31T13:00:00.000Z', '2026-11-01T14:00:00.000Z']],
])('a course stays at 08:00 across the %s clock change', (_, startsOn, expected) => {
  const medication = createMedication({ times: ['08:00'], startsOn, endsOn: addDays(startsOn, 1) });
  const instants = planAt(`${startsOn}T07:00`, medication).map(({ trigger }) =>
    new Date(trigger.timestamp).toISOString(),
  );
  expect(instants).toEqual(expected);
});

describe('5 pets with 6 twice-daily medications each and all vaccines', () => {
  function planHousehold(scheduleFields) {
    const petIds = ['a', 'b', 'c', 'd', 'e'];
    const medications = petIds.flatMap((petId) =>
      [0, 1, 2, 3, 4, 5].map((index) =>
        createMedication({
          id: `${petId}${index}`,
          petId,
          times: [`08:${index}0`, `20:${index}0`],
          ...scheduleFields,
        }),
      ),
    );
    const doses = petIds
      .flatMap((petId) => VACCINE_PRESET_KEYS.map((presetKey) => ({ petId, petName: petId, presetKey })))
      .map((dose, index) => ({ ...dose, nextDueOn: addDays('2026-06-20', index * 5) }));
    const reminders = planReminders({ now: new Date(NOW), leadDays: 3, doses, medications });
    const filterSource = (source) => reminders.filter((reminder) => reminder.source === source);
    return { medicationReminders: filterSource('medications'), vaccineReminders: filterSource('vaccines') };
  }

  test('open-ended schedules all repeat, within 60 notifications', () => {
    const { medicationReminders, vaccineReminders } = planHousehold({});
    expect(medicationReminders.map(({ trigger }) => trigger.type)).toEqual(Array(12).fill('daily'));
    expect(medicationReminders.flatMap(({ lines }) => lines)).toHaveLength(60);
    expect(vaccineReminders).toHaveLength(48);
  });

  test('long courses leave 20 notifications for vaccines', () => {
    const { medicationReminders, vaccineReminders } = planHousehold({ endsOn: '2026-12-31' });
    expect([medicationReminders.length, vaccineReminders.length]).toEqual([40, 20]);
    expect(medicationReminders.at(-1).lines.at(-1)).toEqual({ key: 'reminders.openApp' });
  });
});

describe('the dose date of a repeating reminder', () => {
  const data = { time: '23:50', scheduleIds: '["insulin"]' };

  test.each([
    ['on time', '2026-06-13T23:50'],
    ['late, after midnight', '2026-06-14T00:20'],
  ])('is that of its scheduled time when delivered %s', (_, deliveredAt) => {
    expect(listReminderDoses(data, new Date(deliveredAt))).toMatchObject([
      { date: '2026-06-13', time: '23:50' },
    ]);
  });

  test('is not guessed for a reminder that was delivered in Hangzhou and answered in Chicago', () => {
    setTimeZone('Asia/Shanghai');
    const deliveredAt = new Date('2026-06-13T23:50');
    setTimeZone('America/Chicago');
    expect(listReminderDoses(data, deliveredAt)).toEqual([]);
  });
});
