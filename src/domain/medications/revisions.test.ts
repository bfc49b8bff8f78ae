import * as fc from 'fast-check';

import { createMedication, editMedication, formatDoses, stopMedication } from '../../../test/medications';
import { addDays } from '../dates';
import { listCurrentDoses, listDayDoses } from './doses';
import { listDoses } from './periods';

const TODAY = '2026-06-14';

function listUnloggedTimes({ schedule, recentLogs }, date = TODAY) {
  return listDayDoses(schedule, recentLogs, date).flatMap(({ log, time }) => (log ? [] : [time]));
}

test.each([
  ['a given dose moved later', ['08:00'], '10:00', ['11:00', '20:00'], ['20:00']],
  ['a given dose moved earlier', ['08:00'], '10:00', ['07:00', '19:00'], ['19:00']],
  ['a dose given early and then moved', ['08:00', '20:00'], '19:30', ['08:00', '21:00'], []],
  ['a pending dose moved into the past', ['08:00'], '19:30', ['08:00', '19:00'], ['19:00']],
  ['an overdue dose moved later', [], '10:00', ['11:00', '20:00'], ['08:00', '20:00']],
  ['an added later time', ['08:00'], '10:00', ['08:00', '14:00', '20:00'], ['14:00', '20:00']],
  ['a time added before a given dose', ['08:00', '20:00'], '20:30', ['08:00', '14:00', '21:00'], []],
])('%s leaves the right doses to give today', (_, givenTimes, editTime, times, expected) => {
  const medication = createMedication(
    {},
    givenTimes.map((time) => `${TODAY} ${time}`),
  );
  const edited = editMedication(medication, { times }, `${TODAY}T${editTime}`);
  expect(listUnloggedTimes(edited)).toEqual(expected);
  expect(listUnloggedTimes(edited, '2026-06-15')).toEqual(times);
});

test('a new dose text applies to unlogged doses only', () => {
  const { schedule, recentLogs } = editMedication(createMedication({}, [`${TODAY} 08:00`]), {
    dose: '3 units',
  });
  expect(listDayDoses(schedule, recentLogs, TODAY).map(({ dose }) => dose)).toEqual(['2 units', '3 units']);
});

test('a new interval is counted from the last given dose', () => {
  const medication = createMedication({ times: ['09:00'], intervalDays: 30, startsOn: '2026-05-14' }, [
    '2026-06-13 09:00',
  ]);
  const { schedule } = editMedication(medication, { intervalDays: 31 });
  expect(formatDoses(listDoses(schedule, { from: TODAY, to: '2026-07-31' }))).toEqual(['2026-07-14 09:00']);
});

test('a new time keeps the days of an interval', () => {
  const { schedule } = editMedication(createMedication({ times: ['09:00'], intervalDays: 3 }), {
    times: ['18:00'],
  });
  expect(formatDoses(listDoses(schedule, { from: TODAY, to: '2026-06-19' }))).toEqual([
    '2026-06-16 18:00',
    '2026-06-19 18:00',
  ]);
});

test('after a flight west, a dose logged for tomorrow is not offered at its new time', () => {
  const edited = editMedication(createMedication({}, ['2026-06-15 08:00']), { times: ['09:00', '21:00'] });
  expect(listUnloggedTimes(edited, '2026-06-15')).toEqual(['21:00']);
});

test('a schedule without history is replaced', () => {
  const edited = editMedication(createMedication({ startsOn: TODAY }), { times: ['11:00'] });
  expect(listUnloggedTimes(edited)).toEqual(['11:00']);
});

test('restarting an ended course adds no doses to the gap', () => {
  const { schedule } = editMedication(createMedication({ times: ['20:00'], endsOn: '2026-06-10' }), {
    endsOn: null,
  });
  expect(formatDoses(listDoses(schedule, { from: '2026-06-01', to: TODAY }))).toEqual([
    '2026-06-10 20:00',
    `${TODAY} 20:00`,
  ]);
});

describe('a stopped schedule', () => {
  function createStoppedMedication(now, givenDoses) {
    return stopMedication(createMedication({}, givenDoses), now);
  }

  test('keeps only the logged doses of its last day', () => {
    const { schedule } = createStoppedMedication(`${TODAY}T10:00`, [`${TODAY} 08:00`]);
    expect(formatDoses(listDoses(schedule, { from: TODAY, to: '2026-07-01' }))).toEqual([`${TODAY} 08:00`]);
  });

  test('does not offer the previous evening’s dose', () => {
    const now = `${TODAY}T00:30`;
    expect(listCurrentDoses(createStoppedMedication(now, []), new Date(now))).toEqual([]);
  });

  test('stays stopped when its dose text is edited', () => {
    const edited = editMedication(createStoppedMedication(`${TODAY}T10:00`, [`${TODAY} 08:00`]), {
      dose: '1 unit',
    });
    expect(listUnloggedTimes(edited)).toEqual([]);
  });
});

test('no sequence of edits changes an earlier day or unschedules a logged dose', () => {
  const edit = fc.record({
    dayStep: fc.integer({ min: 0, max: 3 }),
    editTime: fc.constantFrom('00:10', '10:00', '23:00'),
    logCount: fc.integer({ min: 0, max: 2 }),
    isStop: fc.boolean(),
    dose: fc.constantFrom('1 unit', '2 units'),
    times: fc.subarray(['06:00', '08:00', '11:00', '20:00', '23:30'], { minLength: 1 }),
    intervalDays: fc.integer({ min: 1, max: 3 }),
    endOffset: fc.option(fc.integer({ min: 0, max: 3 })),
  });
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 6 }), (edits) => {
      let medication = createMedication();
      let today = TODAY;
      for (const { dayStep, editTime, logCount, isStop, endOffset, ...changes } of edits) {
        today = addDays(today, dayStep);
        const listToday = () => formatDoses(listDoses(medication.schedule, { from: today, to: today }));
        const listPast = () =>
          listDoses(medication.schedule, { from: '2026-01-01', to: addDays(today, -1) }).map(
            ({ date, time, period }) => [date, time, period.dose],
          );
        const givenDoses = [
          ...new Set([...formatDoses(medication.recentLogs), ...listToday().slice(0, logCount)]),
        ];
        medication = createMedication(medication.schedule, givenDoses);
        const expectedPast = listPast();
        const now = `${today}T${editTime}`;
        const endsOn = endOffset === null ? null : addDays(today, endOffset);

        medication = isStop
          ? stopMedication(medication, now)
          : editMedication(medication, { ...changes, endsOn }, now);

        expect(listPast()).toEqual(expectedPast);
        expect(listToday()).toEqual(
          expect.arrayContaining(givenDoses.filter((dose) => dose.startsWith(today))),
        );
      }
    }),
  );
});
