import { addCase } from '../../../test/illness';
import { addSchedule, giveDose } from '../../../test/medications';
import { addPet, openTestStore } from '../../../test/store';
import {
  currentMedicationsQuery,
  medicationHistoryQuery,
  medicationWeekQuery,
  runningSchedulesQuery,
  scheduleAdherenceQuery,
} from './medications';

const today = '2026-06-14';

/** Of the eight doses before today, two are given and one is skipped. One of today's is given. */
async function createHistory(scheduleFields = {}, petFields = {}) {
  const store = await openTestStore();
  const pet = await addPet(store, petFields);
  const schedule = await addSchedule(store, pet, scheduleFields);
  for (const dateTime of ['2026-06-10 08:00', '2026-06-13 08:00', '2026-06-14 08:00'])
    await giveDose(store, dateTime);
  await giveDose(store, '2026-06-13 20:00', { status: 'skipped' });
  const runQuery = (query, ...parameters) =>
    store.database.read((session) => query.run(session, ...parameters));
  const readAdherence = async (filter = {}) =>
    (await runQuery(scheduleAdherenceQuery, { petId: pet.id, today, ...filter })).map(
      ({ adherence }) => adherence,
    );
  return { store, pet, schedule, runQuery, readAdherence };
}

const ARCHIVED = { archivedOn: '2026-06-12', archiveReason: 'rehomed' };

describe('adherence', () => {
  test('counts unlogged doses as missed only before today', async () => {
    const { readAdherence } = await createHistory();
    expect(await readAdherence()).toEqual([
      { givenCount: 3, skippedCount: 1, missedCount: 5, totalCount: 9 },
    ]);
  });

  test('counts only the doses in a range', async () => {
    const { readAdherence } = await createHistory();
    expect(await readAdherence({ range: { from: '2026-06-12', to: '2026-06-13' } })).toEqual([
      { givenCount: 1, skippedCount: 1, missedCount: 2, totalCount: 4 },
    ]);
  });

  test('misses nothing from before the schedule was entered', async () => {
    const { readAdherence } = await createHistory({ trackedFrom: '2026-06-13' });
    expect(await readAdherence()).toMatchObject([{ givenCount: 3, missedCount: 0 }]);
  });

  test('misses nothing once the pet is archived', async () => {
    const { readAdherence } = await createHistory({}, ARCHIVED);
    expect(await readAdherence()).toMatchObject([{ missedCount: 3 }]);
  });

  test('does not let an extra dose hide a missed one', async () => {
    const { store, readAdherence } = await createHistory();
    await giveDose(store, '2026-06-11 14:00', { isExtra: true });
    expect(await readAdherence()).toMatchObject([{ givenCount: 4, missedCount: 5 }]);
  });

  test('selects the schedules of one case', async () => {
    const { store, pet, readAdherence } = await createHistory();
    const { id: caseId } = await addCase(store, pet);
    await addSchedule(store, pet, { id: 'drops', caseId, startsOn: today });
    expect(await readAdherence({ caseId })).toMatchObject([{ totalCount: 0 }]);
  });
});

describe('current medications', () => {
  test('have the whole schedule and the last given dose', async () => {
    const { schedule, runQuery } = await createHistory();
    const [medication] = await runQuery(currentMedicationsQuery, today);
    expect(medication.schedule).toEqual(schedule);
    expect(medication.lastGiven).toMatchObject({ date: today, time: '08:00', isExtra: false });
  });

  test('include the log of a monthly dose from weeks ago', async () => {
    const { runQuery } = await createHistory({ intervalDays: 30 });
    expect(await runQuery(currentMedicationsQuery, '2026-06-22')).toMatchObject([
      { recentLogs: [{ date: '2026-06-10' }] },
    ]);
  });

  test('include the logs of a daily schedule from yesterday onwards', async () => {
    const { runQuery } = await createHistory();
    const [{ recentLogs }] = await runQuery(currentMedicationsQuery, today);
    expect(recentLogs.map(({ date }) => date)).toEqual(['2026-06-13', '2026-06-13', today]);
  });

  test("include the previous dose's log when a later day has one too", async () => {
    const store = await openTestStore();
    await addSchedule(store, await addPet(store), { intervalDays: 5 });
    await giveDose(store, '2026-06-10 08:00');
    await giveDose(store, '2026-06-12 14:00', { isExtra: true });
    const [{ recentLogs }] = await store.database.read((session) =>
      currentMedicationsQuery.run(session, today),
    );
    expect(recentLogs.map(({ date }) => date)).toEqual(['2026-06-10', '2026-06-12']);
  });

  test('of the week include older logs', async () => {
    const { runQuery } = await createHistory();
    const [{ recentLogs }] = await runQuery(medicationWeekQuery, today);
    expect(recentLogs.map(({ date }) => date)).toEqual(['2026-06-10', '2026-06-13', '2026-06-13', today]);
  });

  test('exclude an archived pet', async () => {
    const { runQuery } = await createHistory({}, ARCHIVED);
    expect(await runQuery(currentMedicationsQuery, today)).toEqual([]);
  });
});

describe('running schedules', () => {
  async function countRunningSchedules(date, scheduleFields, petFields = {}) {
    const store = await openTestStore();
    const pet = await addPet(store, petFields);
    await addSchedule(store, pet, scheduleFields);
    const parameters = { petId: pet.id, today: date };
    return (await store.database.read((session) => runningSchedulesQuery.run(session, parameters))).length;
  }

  test.each([
    ['2026-05-02', 0],
    ['2026-05-03', 1],
    ['2026-05-04', 1],
    ['2026-05-05', 0],
  ])('with a course from 3 to 4 May, the count on %s is %i', async (date, expected) => {
    expect(await countRunningSchedules(date, { startsOn: '2026-05-03', endsOn: '2026-05-04' })).toBe(
      expected,
    );
  });

  test('exclude an archived pet', async () => {
    expect(await countRunningSchedules(today, {}, ARCHIVED)).toBe(0);
  });

  test('exclude a schedule that was stopped today', async () => {
    expect(await countRunningSchedules(today, { endsOn: today, effectiveFrom: '2026-06-15' })).toBe(0);
  });
});

test('history pages list each day once, newest first', async () => {
  const { runQuery } = await createHistory({ startsOn: '2026-05-01' });
  const parameters = { scheduleId: 'insulin', lastDate: today };
  const firstPage = await runQuery(medicationHistoryQuery, parameters, null);
  const secondPage = await runQuery(
    medicationHistoryQuery,
    parameters,
    medicationHistoryQuery.getCursor(firstPage.at(-1)),
  );
  const dates = [...firstPage, ...secondPage].map(({ date }) => date);
  expect(dates).toEqual([...new Set(dates)].sort().reverse());
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([45, today, '2026-05-01']);
});
