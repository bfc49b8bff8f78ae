/** Summarizes a schedule's periods for a reader, without the splits that editing and stopping leave in them. */
import { countDaysBetween } from '../dates';
import type { DosingPeriod, MedicationSchedule } from '../schemas';
import { listPeriods } from './periods';

/** The dose, times and interval that applied from `startsOn` to `endsOn`. */
export type Regimen = Pick<MedicationSchedule, 'dose' | 'times' | 'intervalDays' | 'startsOn' | 'endsOn'>;

/** The day of an edit or a stop is a one-day period whose times can be incomplete. */
function isSingleDay({ from, to }: DosingPeriod): boolean {
  return from === to;
}

function canMergePeriods(earlier: DosingPeriod, later: DosingPeriod): boolean {
  return (
    earlier.dose === later.dose &&
    earlier.intervalDays === later.intervalDays &&
    countDaysBetween(earlier.to, later.from) <= later.intervalDays &&
    (isSingleDay(earlier) || isSingleDay(later) || earlier.times.join() === later.times.join())
  );
}

/** Returns the schedule's regimens, newest first. A schedule that was stopped before any dose has its own values. */
export function listRegimens(schedule: MedicationSchedule): [Regimen, ...Regimen[]] {
  const mergedPeriods: DosingPeriod[] = [];
  for (const period of listPeriods(schedule).reverse()) {
    const later = mergedPeriods.at(-1);
    if (later && canMergePeriods(period, later)) {
      if (isSingleDay(later)) later.times = period.times;
      later.from = period.from;
    } else {
      mergedPeriods.push({ ...period });
    }
  }
  const [latest = schedule, ...earlier] = mergedPeriods.map(({ from, to, ...values }): Regimen => ({
    ...values,
    startsOn: from,
    endsOn: to,
  }));
  return [{ ...latest, endsOn: schedule.endsOn }, ...earlier];
}
