/** Expands a schedule into dose dates. All of it is calendar arithmetic, which no clock change affects. */
import { addDays, type CalendarDate, countDaysBetween, type DateRange, type TimeOfDay } from '../dates';
import { type DosingPeriod, MAX_DATE, type MedicationSchedule, MIN_DATE } from '../schemas';

/** The latest end of any period. It leaves room to add an interval within a four-digit year. */
const OPEN_END: CalendarDate = '9000-01-01';
export const ALL_DATES: DateRange = { from: MIN_DATE, to: MAX_DATE };

export interface ScheduledDose {
  date: CalendarDate;
  time: TimeOfDay;
  period: DosingPeriod;
}

export function getEarlierDate(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left < right ? left : right;
}

export function getLaterDate(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left > right ? left : right;
}

function getFirstDoseDate({ from, intervalDays }: DosingPeriod, earliestDate: CalendarDate): CalendarDate {
  if (earliestDate <= from) return from;
  return addDays(from, Math.ceil(countDaysBetween(from, earliestDate) / intervalDays) * intervalDays);
}

/** Returns the schedule's non-empty periods, oldest first, without overlaps and with sorted times. */
export function listPeriods(schedule: MedicationSchedule): DosingPeriod[] {
  const { dose, times, intervalDays, earlierPeriods } = schedule;
  const from = schedule.effectiveFrom ?? schedule.startsOn;
  const current = { from, to: schedule.endsOn ?? OPEN_END, dose, times, intervalDays };
  const lastPeriod = earlierPeriods.at(-1);
  if (lastPeriod)
    current.from = getFirstDoseDate(current, addDays(getEarlierDate(lastPeriod.to, OPEN_END), 1));
  return [...earlierPeriods, current]
    .map((period) => ({
      ...period,
      to: getEarlierDate(period.to, OPEN_END),
      times: [...period.times].sort(),
    }))
    .filter((period) => period.from <= period.to);
}

function countDoseDates(period: DosingPeriod, range: DateRange): number {
  const firstDate = getFirstDoseDate(period, range.from);
  const dayCount = countDaysBetween(firstDate, getEarlierDate(period.to, range.to));
  return dayCount < 0 ? 0 : Math.floor(dayCount / period.intervalDays) + 1;
}

export function countDoses(schedule: MedicationSchedule, range: DateRange): number {
  return listPeriods(schedule).reduce(
    (count, period) => count + countDoseDates(period, range) * period.times.length,
    0,
  );
}

/** Yields the doses on and after `from`, oldest first. An open-ended schedule yields them until `OPEN_END`. */
export function* iterateDoses(schedule: MedicationSchedule, from: CalendarDate): Generator<ScheduledDose> {
  for (const period of listPeriods(schedule)) {
    if (period.to < from) continue;
    const { to, times, intervalDays } = period;
    for (let date = getFirstDoseDate(period, from); date <= to; date = addDays(date, intervalDays)) {
      for (const time of times) yield { date, time, period };
    }
  }
}

export function listDoses(schedule: MedicationSchedule, range: DateRange): ScheduledDose[] {
  const doses: ScheduledDose[] = [];
  for (const dose of iterateDoses(schedule, range.from)) {
    if (dose.date > range.to) break;
    doses.push(dose);
  }
  return doses;
}

/** Returns the latest dose date that is not after `latestDate`. */
export function findLastDoseDate(
  schedule: MedicationSchedule,
  latestDate: CalendarDate,
): CalendarDate | null {
  const period = listPeriods(schedule)
    .filter(({ from }) => from <= latestDate)
    .at(-1);
  if (!period) return null;
  const dateCount = countDoseDates(period, { from: period.from, to: latestDate });
  return addDays(period.from, (dateCount - 1) * period.intervalDays);
}
