import type { Adherence } from '../domain/medications/adherence';
import type { DosingPeriod, MedicationSchedule } from '../domain/schemas';
import type { Formatter } from './formatter';

/** `Every day at 8:00, 20:00`, for a schedule or one of its regimens. */
export function describeFrequency(
  { times, intervalDays }: Pick<DosingPeriod, 'times' | 'intervalDays'>,
  formatter: Formatter,
): string {
  const { t } = formatter.options;
  const timeList = [...times]
    .sort()
    .map((time) => formatter.formatTime(time))
    .join(t('medications.listSeparator'));
  return intervalDays === 1
    ? t('medications.describe.daily', { times: timeList })
    : t('medications.describe.everyDays', { days: intervalDays, times: timeList });
}

/** `4 drops · Every day at 8:00, 20:00`, for a schedule or one of its regimens. */
export function describeSchedule(
  schedule: Pick<DosingPeriod, 'dose' | 'times' | 'intervalDays'>,
  formatter: Formatter,
): string {
  return [schedule.dose, describeFrequency(schedule, formatter)].filter(Boolean).join(' · ');
}

/** `From 3 May 2026`, or `3 May 2026 to 16 May 2026`. */
export function describeScheduleDates(
  { startsOn, endsOn }: Pick<MedicationSchedule, 'startsOn' | 'endsOn'>,
  formatter: Formatter,
): string {
  const { t } = formatter.options;
  const from = formatter.formatDate(startsOn, 'medium');
  if (endsOn === null) return t('medications.describe.from', { from });
  if (endsOn === startsOn) return from;
  return t('medications.describe.fromTo', { from, to: formatter.formatDate(endsOn, 'medium') });
}

/** `Tracked in the app since 7 June 2026`, or null when adherence is counted from the schedule's start. */
export function describeTrackingStart(
  { startsOn, trackedFrom }: MedicationSchedule,
  formatter: Formatter,
): string | null {
  if (trackedFrom === null || trackedFrom <= startsOn) return null;
  return formatter.options.t('medications.describe.trackedFrom', {
    date: formatter.formatDate(trackedFrom, 'medium'),
  });
}

/** `26 of 28 doses given · 1 skipped · 1 not logged`. */
export function describeAdherence(adherence: Adherence, formatter: Formatter): string {
  const { t } = formatter.options;
  const { givenCount, skippedCount, missedCount, totalCount } = adherence;
  if (totalCount === 0) return t('medications.describe.noDoses');
  return [
    t('medications.describe.given', { given: givenCount, count: totalCount }),
    skippedCount > 0 && t('medications.describe.skipped', { number: skippedCount }),
    missedCount > 0 && t('medications.describe.missed', { number: missedCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}
