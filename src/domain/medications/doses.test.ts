import * as fc from 'fast-check';

import { createMedication, formatDoses } from '../../../test/medications';
import { addDays } from '../dates';
import { getAdherenceRatio } from './adherence';
import { getCurrentDoseState, getDoseState, getIntervalMinutes, listCurrentDoses } from './doses';
import { countDoses, listDoses } from './periods';

test.each([
  ['spring', '2026-03-07', '2026-03-08', '02:30'],
  ['autumn', '2026-10-31', '2026-11-01', '01:30'],
])('the %s clock change neither drops nor repeats a dose', (_, from, to, time) => {
  const { schedule } = createMedication({ startsOn: '2026-01-01', times: [time] });
  expect(formatDoses(listDoses(schedule, { from, to }))).toEqual([`${from} ${time}`, `${to} ${time}`]);
});

test('an interval is counted from the start, and the end date is included', () => {
  const { schedule } = createMedication({ times: ['09:00'], intervalDays: 3, endsOn: '2026-06-16' });
  expect(formatDoses(listDoses(schedule, { from: '2026-06-11', to: '2026-07-01' }))).toEqual([
    '2026-06-13 09:00',
    '2026-06-16 09:00',
  ]);
});

test('countDoses agrees with listDoses', () => {
  const date = fc.integer({ min: -20, max: 60 }).map((offset) => addDays('2026-06-10', offset));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9 }), date, date, date, (intervalDays, endsOn, from, to) => {
      const { schedule } = createMedication({ intervalDays, endsOn });
      expect(countDoses(schedule, { from, to })).toBe(listDoses(schedule, { from, to }).length);
    }),
  );
});

test.each([
  [['08:00', '20:00'], 1, '08:00', 12],
  [['08:00', '10:00'], 1, '10:00', 2],
  [['08:00', '10:00'], 1, '08:00', 22],
  [['08:00'], 3, '08:00', 72],
])('with times %j every %i days, the interval before %s is %i hours', (times, intervalDays, time, hours) => {
  expect(getIntervalMinutes({ times, intervalDays }, time)).toBe(hours * 60);
});

test.each([
  ['07:59', 'upcoming'],
  ['08:00', 'due'],
  ['08:30', 'overdue'],
])('at %s the 08:00 dose is %s', (time, state) => {
  expect(getDoseState({ date: '2026-06-14', time: '08:00', log: null }, new Date(`2026-06-14T${time}`))).toBe(
    state,
  );
});

describe('an unlogged dose of an earlier day', () => {
  const listDueDoses = (medication, now) => formatDoses(listCurrentDoses(medication, new Date(now)));

  test('stays due after midnight', () => {
    expect(listDueDoses(createMedication(), '2026-06-14T01:59')).toContain('2026-06-13 20:00');
  });

  test('is no longer due half-way to the next dose', () => {
    expect(listDueDoses(createMedication(), '2026-06-14T02:00')).not.toContain('2026-06-13 20:00');
  });

  test('stays due for days on a monthly schedule', () => {
    const medication = createMedication({ times: ['09:00'], intervalDays: 30 });
    expect(listDueDoses(medication, '2026-06-20T10:00')).toEqual(['2026-06-10 09:00']);
  });

  test('is not due when it predates the entry of the schedule', () => {
    const medication = createMedication({ times: ['09:00'], intervalDays: 30, trackedFrom: '2026-06-14' });
    expect(listDueDoses(medication, '2026-06-14T10:00')).toEqual([]);
  });
});

describe('today’s unlogged 08:00 dose of a twice-daily schedule', () => {
  function getMorningState(time) {
    const medication = createMedication();
    const now = new Date(`2026-06-14T${time}`);
    return getCurrentDoseState(medication, listCurrentDoses(medication, now)[0], now);
  }

  test.each([
    ['13:59', 'overdue'],
    ['14:00', 'missed'],
  ])('at %s is %s', (time, expected) => {
    expect(getMorningState(time)).toBe(expected);
  });

  test('is missed once a dose was given after its time', () => {
    const medication = createMedication({}, ['2026-06-13 20:00']);
    medication.lastGiven.loggedAt = new Date('2026-06-14T08:05').toISOString();
    const now = new Date('2026-06-14T09:00');
    expect(getCurrentDoseState(medication, listCurrentDoses(medication, now)[0], now)).toBe('missed');
  });
});

test('one missed dose in a thousand does not round to 100%', () => {
  expect(getAdherenceRatio({ givenCount: 999, skippedCount: 0, missedCount: 1, totalCount: 1000 })).toBe(
    0.99,
  );
});
