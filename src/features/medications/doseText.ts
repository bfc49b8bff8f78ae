import {
  type CalendarDate,
  countDaysBetween,
  type TimeOfDay,
  toCalendarDate,
  toTimeOfDay,
} from '../../domain/dates';
import { type Dose, MILLISECONDS_PER_MINUTE } from '../../domain/medications/doses';
import type { MedicationLog } from '../../domain/schemas';
import type { Formatter } from '../../i18n/formatter';

const MAX_HOUR_COUNT = 48;
const NEARBY_DAY_NAMES: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** `yesterday at 20:00`, for use inside a sentence. */
export function describeDateTime(date: CalendarDate, time: TimeOfDay, formatter: Formatter): string {
  const { t, today } = formatter.options;
  return t(`medications.when.${NEARBY_DAY_NAMES[countDaysBetween(today, date)] ?? 'other'}`, {
    date: formatter.formatCompactDate(date, 'medium'),
    time: formatter.formatTime(time),
  });
}

/** When `log` was given or skipped, in the device's current time zone. */
export function describeLogTime(log: MedicationLog, formatter: Formatter): string {
  const instant = new Date(log.loggedAt);
  return describeDateTime(toCalendarDate(instant), toTimeOfDay(instant), formatter);
}

/** The time between `log` and `instant`, rounded down, so that it never overstates the gap between two doses. */
export function describeGap(log: MedicationLog, instant: Date, formatter: Formatter): string {
  const { t } = formatter.options;
  const minuteCount = Math.floor(
    Math.abs(instant.getTime() - Date.parse(log.loggedAt)) / MILLISECONDS_PER_MINUTE,
  );
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount === 0) return t('medications.duration.underMinute');
  if (hourCount === 0) return t('medications.duration.minute', { count: minuteCount });
  if (hourCount < MAX_HOUR_COUNT) return t('medications.duration.hour', { count: hourCount });
  return t('common.age.day', { count: Math.floor(hourCount / 24) });
}

export function describeLastGiven(lastGiven: MedicationLog | null, formatter: Formatter): string {
  const { t } = formatter.options;
  return lastGiven
    ? t('medications.lastGiven', { when: describeLogTime(lastGiven, formatter) })
    : t('medications.neverGiven');
}

export function describeTimeSinceLastDose(
  lastGiven: MedicationLog | null,
  now: Date,
  formatter: Formatter,
): string {
  const { t } = formatter.options;
  return lastGiven
    ? t('medications.sinceLastDose', { gap: describeGap(lastGiven, now, formatter) })
    : t('medications.neverGiven');
}

/** `8:00`, with the date when that is not today. */
export function describeDoseTime({ date, time }: Dose, formatter: Formatter): string {
  const timeText = formatter.formatTime(time);
  return date === formatter.options.today ? timeText : `${formatter.formatRelativeDate(date)} ${timeText}`;
}
