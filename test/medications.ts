import { logDose } from '../src/data/doseLogging';
import { commitWrite, saveRecord } from '../src/data/write';
import { toLocalInstant } from '../src/domain/dates';
import { reviseSchedule, stopSchedule } from '../src/domain/medications/revisions';
import { medicationScheduleSchema } from '../src/domain/schemas';

const INSULIN = {
  name: 'Insulin',
  dose: '2 units',
  times: ['08:00', '20:00'],
  intervalDays: 1,
  startsOn: '2026-06-10',
};

/** Twice-daily insulin since 10 June 2026. `givenDoses` are local times such as `2026-06-14 08:00`, oldest first. */
export function createMedication(fields = {}, givenDoses = [], petName = 'Mochi') {
  const schedule = medicationScheduleSchema.parse({ id: 'insulin', petId: 'mochi', ...INSULIN, ...fields });
  const recentLogs = givenDoses.map((dateTime) => {
    const [date, time] = dateTime.split(' ');
    const { id: scheduleId, name, dose } = schedule;
    const loggedAt = toLocalInstant(date, time).toISOString();
    return { id: dateTime, scheduleId, date, time, status: 'given', isExtra: false, loggedAt, name, dose };
  });
  return { schedule, petName, recentLogs, lastGiven: recentLogs.at(-1) ?? null };
}

/** Applies `changes` as the form does, at the local time `now`. */
export function editMedication(medication, changes, now = '2026-06-14T10:00') {
  const { name, dose, times, intervalDays, startsOn, endsOn, caseId } = medication.schedule;
  const values = { name, dose, times, intervalDays, startsOn, endsOn, caseId, nextDoseOn: null, ...changes };
  return {
    ...medication,
    schedule: medicationScheduleSchema.parse(reviseSchedule(medication, values, new Date(now))),
  };
}

export function stopMedication(medication, now) {
  return { ...medication, schedule: stopSchedule(medication, new Date(now)) };
}

export function addSchedule(store, pet, fields = {}) {
  return saveRecord(store, 'medicationSchedules', { id: 'insulin', petId: pet.id, ...INSULIN, ...fields });
}

/** Logs the dose at `dateTime`, such as `2026-06-14 08:00`, as given on time. Returns the outcome. */
export function giveDose(store, dateTime, fields = {}) {
  const [date, time] = dateTime.split(' ');
  const request = {
    scheduleId: 'insulin',
    date,
    time,
    isExtra: false,
    status: 'given',
    loggedAt: toLocalInstant(date, time),
  };
  return commitWrite(store, (writer) => logDose(writer, { ...request, ...fields }));
}

export function formatDoses(doses) {
  return doses.map(({ date, time }) => `${date} ${time}`);
}
