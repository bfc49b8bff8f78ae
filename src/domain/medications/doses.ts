/** Joins scheduled doses with their logs, and decides what is due. */
import { addDays, type CalendarDate, type TimeOfDay, toCalendarDate, toLocalInstant } from '../dates';
import type { DosingPeriod, MedicationLog, MedicationSchedule } from '../schemas';
import { findLastDoseDate, iterateDoses, listDoses } from './periods';

export const MILLISECONDS_PER_MINUTE = 60_000;

const MINUTES_PER_DAY = 1_440;
const OVERDUE_AFTER_MINUTES = 30;

/** A schedule with the logs that decide what is due. */
export interface Medication {
  schedule: MedicationSchedule;
  petName: string;
  lastGiven: MedicationLog | null;
  /** At least every log from the last logged date before today onwards. */
  recentLogs: MedicationLog[];
}

/** Identifies a dose. At most one log has each key. */
export type DoseKey = Pick<MedicationLog, 'scheduleId' | 'date' | 'time' | 'isExtra'>;

export interface Dose extends DoseKey, Pick<MedicationLog, 'name' | 'dose'> {
  log: MedicationLog | null;
}

export interface DoseDay {
  date: CalendarDate;
  doses: Dose[];
}

type DoseState = MedicationLog['status'] | 'upcoming' | 'due' | 'overdue';
export type CurrentDoseState = DoseState | 'missed';

export function getDoseId({ scheduleId, date, time, isExtra }: DoseKey): string {
  return `${date} ${time} ${isExtra} ${scheduleId}`;
}

export function compareDoses(left: DoseKey, right: DoseKey): number {
  return Number(getDoseId(left) > getDoseId(right)) - Number(getDoseId(left) < getDoseId(right));
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns the scheduled minutes between the dose at `time` and the one before it. Any other time gets the mean. */
export function getIntervalMinutes(
  { times, intervalDays }: Pick<DosingPeriod, 'times' | 'intervalDays'>,
  time: TimeOfDay | null,
): number {
  const cycleMinutes = intervalDays * MINUTES_PER_DAY;
  if (time === null || !times.includes(time)) return cycleMinutes / times.length;
  const gaps = times.map((otherTime) => toMinuteOfDay(time) - toMinuteOfDay(otherTime));
  return Math.min(...gaps.map((gap) => (gap > 0 ? gap : gap + cycleMinutes)));
}

/** Returns the scheduled doses and the logs of `date`, earliest first. A logged dose has its log's text. */
export function listDayDoses(
  schedule: MedicationSchedule,
  logs: MedicationLog[],
  date: CalendarDate,
): Dose[] {
  const dayLogs = logs.filter((log) => log.date === date);
  const { id: scheduleId, name } = schedule;
  const unloggedDoses = listDoses(schedule, { from: date, to: date })
    .filter(({ time }) => !dayLogs.some((log) => log.time === time && !log.isExtra))
    .map(({ time, period }) => ({
      scheduleId,
      date,
      time,
      isExtra: false,
      name,
      dose: period.dose,
      log: null,
    }));
  return [...dayLogs.map((log) => ({ ...log, log })), ...unloggedDoses].sort(compareDoses);
}

/** Returns the newest `dayCount` days among the dates of `logs` and the dose dates up to `lastDate`. */
export function createHistoryDays(
  schedule: MedicationSchedule,
  logs: MedicationLog[],
  lastDate: CalendarDate,
  dayCount: number,
): DoseDay[] {
  const dates = new Set(logs.map((log) => log.date));
  let doseDate = findLastDoseDate(schedule, lastDate);
  for (let index = 0; index < dayCount && doseDate !== null; index += 1) {
    dates.add(doseDate);
    doseDate = findLastDoseDate(schedule, addDays(doseDate, -1));
  }
  return [...dates]
    .sort()
    .reverse()
    .slice(0, dayCount)
    .map((date) => ({
      date,
      doses: listDayDoses(schedule, logs, date).filter((dose) => dose.log || date <= lastDate),
    }));
}

export function getDoseState({ date, time, log }: Dose, now: Date): DoseState {
  if (log) return log.status;
  const lateMinutes = (now.getTime() - toLocalInstant(date, time).getTime()) / MILLISECONDS_PER_MINUTE;
  if (lateMinutes < 0) return 'upcoming';
  return lateMinutes < OVERDUE_AFTER_MINUTES ? 'due' : 'overdue';
}

/** True when the current values apply to no date, as after `stopSchedule`. */
export function isStopped({ endsOn, effectiveFrom }: MedicationSchedule): boolean {
  return endsOn !== null && effectiveFrom !== null && endsOn < effectiveFrom;
}

function findNextDoseTimestamp(schedule: MedicationSchedule, { date, time }: Dose): number | null {
  for (const dose of iterateDoses(schedule, date)) {
    if (dose.date > date || dose.time > time) return toLocalInstant(dose.date, dose.time).getTime();
  }
  return null;
}

/** True from half-way to the next dose, or once another was given after its time. Giving it then would double one. */
function hasExpired({ schedule, lastGiven }: Medication, dose: Dose, now: Date): boolean {
  const dueAt = toLocalInstant(dose.date, dose.time).getTime();
  if (lastGiven && Date.parse(lastGiven.loggedAt) >= dueAt) return true;
  const nextDueAt =
    findNextDoseTimestamp(schedule, dose) ??
    dueAt + getIntervalMinutes(schedule, null) * MILLISECONDS_PER_MINUTE;
  return now.getTime() >= (dueAt + nextDueAt) / 2;
}

/** Like `getDoseState`, but an unlogged dose that has expired is `missed`, and is no longer offered as due. */
export function getCurrentDoseState(medication: Medication, dose: Dose, now: Date): CurrentDoseState {
  return !dose.log && hasExpired(medication, dose, now) ? 'missed' : getDoseState(dose, now);
}

/** Returns the last dose before today while it is unlogged and has not expired. */
function findCarriedOverDose(medication: Medication, now: Date): Dose | null {
  const { schedule, recentLogs } = medication;
  if (isStopped(schedule)) return null;
  const date = findLastDoseDate(schedule, addDays(toCalendarDate(now), -1));
  if (date === null || date < (schedule.trackedFrom ?? date)) return null;
  const dose = listDayDoses(schedule, recentLogs, date).at(-1);
  return !dose || dose.log || hasExpired(medication, dose, now) ? null : dose;
}

/** Returns today's doses, logged or not, after any that is still due from an earlier day. */
export function listCurrentDoses(medication: Medication, now: Date): Dose[] {
  const todayDoses = listDayDoses(medication.schedule, medication.recentLogs, toCalendarDate(now));
  const carriedOverDose = findCarriedOverDose(medication, now);
  return carriedOverDose ? [carriedOverDose, ...todayDoses] : todayDoses;
}

/** Yields the date and time of each unlogged dose that is after `now`, earliest first. */
export function* iterateUpcomingDoses(
  { schedule, recentLogs }: Medication,
  now: Date,
): Generator<Pick<Dose, 'date' | 'time' | 'dose'>> {
  for (const { date, time, period } of iterateDoses(schedule, toCalendarDate(now))) {
    const isLogged = recentLogs.some((log) => log.date === date && log.time === time && !log.isExtra);
    if (!isLogged && toLocalInstant(date, time) > now) yield { date, time, dose: period.dose };
  }
}

export function hasEnded(schedule: MedicationSchedule, today: CalendarDate): boolean {
  return isStopped(schedule) || (schedule.endsOn !== null && schedule.endsOn < today);
}

export function getScheduleState(
  schedule: MedicationSchedule,
  today: CalendarDate,
): 'planned' | 'running' | 'ended' {
  if (hasEnded(schedule, today)) return 'ended';
  return schedule.startsOn > today ? 'planned' : 'running';
}
