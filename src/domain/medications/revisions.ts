/** Edits a schedule without changing its past doses. */
import { addDays, type CalendarDate, type TimeOfDay, toCalendarDate, toTimeOfDay } from '../dates';
import type { DosingPeriod, MedicationSchedule } from '../schemas';
import { type Dose, isStopped, listDayDoses, type Medication, toMinuteOfDay } from './doses';
import { ALL_DATES, countDoses, getEarlierDate, getLaterDate, iterateDoses, listPeriods } from './periods';

export interface ScheduleChanges extends Pick<
  MedicationSchedule,
  'name' | 'dose' | 'times' | 'intervalDays' | 'startsOn' | 'endsOn' | 'caseId'
> {
  /** The date from which `intervalDays` is counted. Null means the result of `suggestNextDoseDate`. */
  nextDoseOn: CalendarDate | null;
}

/** Without a logged or missed dose or an earlier revision, an edit is a correction and replaces the schedule. */
export function hasHistory({ schedule, recentLogs }: Medication, today: CalendarDate): boolean {
  const trackedRange = { from: schedule.trackedFrom ?? ALL_DATES.from, to: addDays(today, -1) };
  return recentLogs.length > 0 || schedule.effectiveFrom !== null || countDoses(schedule, trackedRange) > 0;
}

/** After a flight west, the last log can have tomorrow's date. */
function getRevisionDate({ recentLogs }: Medication, today: CalendarDate): CalendarDate {
  return recentLogs.map((log) => log.date).reduce(getLaterDate, today);
}

function listScheduledDoses({ schedule, recentLogs }: Medication, date: CalendarDate): Dose[] {
  return listDayDoses(schedule, recentLogs, date).filter((dose) => !dose.isExtra);
}

/** Keeps the rhythm when `intervalDays` is unchanged, and otherwise counts it from the last given dose. */
export function suggestNextDoseDate(
  medication: Medication,
  intervalDays: number,
  today: CalendarDate,
): CalendarDate {
  const { schedule, lastGiven } = medication;
  const date = getRevisionDate(medication, today);
  if (intervalDays === 1) return date;
  const doses = listScheduledDoses(medication, date);
  const isUnchanged = intervalDays === schedule.intervalDays;
  const hasUnloggedDose = doses.some((dose) => !dose.log);
  if (hasUnloggedDose && (isUnchanged || doses.some((dose) => dose.log))) return date;
  const [nextDose] = iterateDoses(schedule, addDays(date, 1));
  if (nextDose && isUnchanged) return nextDose.date;
  if (!lastGiven) return date;
  const lastGivenOn = getLaterDate(lastGiven.date, toCalendarDate(new Date(lastGiven.loggedAt)));
  return getLaterDate(date, addDays(lastGivenOn, intervalDays));
}

/**
 * Returns the times of the day of an edit. `settledTimes` stay. Each one that the edit moves cancels the nearest
 * added time, which is the same dose, and no time is added before the last settled one.
 */
function mergeDayTimes(oldTimes: TimeOfDay[], settledTimes: TimeOfDay[], newTimes: TimeOfDay[]): TimeOfDay[] {
  const addedTimes = newTimes.filter((time) => !oldTimes.includes(time)).sort();
  for (const movedTime of settledTimes.filter((time) => !newTimes.includes(time))) {
    const distances = addedTimes.map((time) => Math.abs(toMinuteOfDay(time) - toMinuteOfDay(movedTime)));
    addedTimes.splice(distances.indexOf(Math.min(...distances)), 1);
  }
  return [
    ...oldTimes.filter((time) => settledTimes.includes(time) || newTimes.includes(time)),
    ...addedTimes.filter((time) => settledTimes.every((settledTime) => settledTime < time)),
  ].sort();
}

function closePeriods(schedule: MedicationSchedule, day: DosingPeriod): DosingPeriod[] {
  const lastDate = addDays(day.from, -1);
  const periods = listPeriods(schedule)
    .filter(({ from }) => from <= lastDate)
    .map((period) => ({ ...period, to: getEarlierDate(period.to, lastDate) }));
  return day.times.length > 0 ? [...periods, day] : periods;
}

function haveSameTimes(left: TimeOfDay[], right: TimeOfDay[]): boolean {
  return left.length === right.length && left.every((time) => right.includes(time));
}

/** True when `changes` can be applied to the current period without altering a dose up to `date`. */
function keepsPastDoses(schedule: MedicationSchedule, changes: ScheduleChanges, date: CalendarDate): boolean {
  const { endsOn } = schedule;
  if (changes.nextDoseOn !== null) return false;
  if (isStopped(schedule)) return changes.endsOn === endsOn;
  return (
    changes.dose === schedule.dose &&
    changes.intervalDays === schedule.intervalDays &&
    haveSameTimes(changes.times, schedule.times) &&
    (changes.endsOn === endsOn || endsOn === null || endsOn >= date)
  );
}

/** Applies `changes` from today. With a history, `startsOn` is ignored and a changed `endsOn` is at least today. */
export function reviseSchedule(
  medication: Medication,
  changes: ScheduleChanges,
  now: Date,
): MedicationSchedule {
  const { schedule } = medication;
  const { nextDoseOn, ...values } = changes;
  const today = toCalendarDate(now);
  if (!hasHistory(medication, today)) return { ...schedule, ...values, trackedFrom: today };

  const date = getRevisionDate(medication, today);
  const isEndKept = values.endsOn === null || values.endsOn === schedule.endsOn;
  const endsOn = isEndKept ? values.endsOn : getLaterDate(values.endsOn ?? date, date);
  const revised = { ...schedule, ...values, startsOn: schedule.startsOn, endsOn };
  if (keepsPastDoses(schedule, changes, date)) return revised;

  const { dose, times, intervalDays } = values;
  const effectiveFrom = getLaterDate(
    date,
    nextDoseOn ?? suggestNextDoseDate(medication, intervalDays, today),
  );
  const isDoseDay = effectiveFrom === date && (endsOn === null || endsOn >= date);
  const doses = listScheduledDoses(medication, date);
  // An unlogged dose whose time has passed may have been given, so it must not be offered at a second time.
  const isSettled = ({ log, time }: Dose): boolean =>
    log !== null || (isDoseDay && date === today && time <= toTimeOfDay(now));
  const dayTimes = mergeDayTimes(
    doses.map(({ time }) => time),
    doses.filter(isSettled).map(({ time }) => time),
    isDoseDay ? times : [],
  );
  // When the day has exactly the new times, the current period covers it.
  const closedTimes = isDoseDay && haveSameTimes(dayTimes, times) ? [] : dayTimes;
  const day = { from: date, to: date, dose, times: closedTimes, intervalDays };
  return { ...revised, effectiveFrom, earlierPeriods: closePeriods(schedule, day) };
}

/** Ends the schedule now. Today's logged doses stay, and its unlogged ones are no longer due. */
export function stopSchedule(medication: Medication, now: Date): MedicationSchedule {
  const { schedule } = medication;
  const date = getRevisionDate(medication, toCalendarDate(now));
  const times = listScheduledDoses(medication, date).flatMap(({ log, time }) => (log ? [time] : []));
  const day = { from: date, to: date, dose: schedule.dose, times, intervalDays: schedule.intervalDays };
  return {
    ...schedule,
    endsOn: date,
    effectiveFrom: addDays(date, 1),
    earlierPeriods: closePeriods(schedule, day),
  };
}
