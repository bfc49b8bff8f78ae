/** A local calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;
/** A calendar month as `YYYY-MM`. */
export type CalendarMonth = string;
/** A local wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

export interface DateRange {
  from: CalendarDate;
  /** Inclusive. */
  to: CalendarDate;
}

export const MILLISECONDS_PER_DAY = 86_400_000;

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return `${padNumber(instant.getFullYear(), 4)}-${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`;
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toTimeOfDay(instant: Date): TimeOfDay {
  return `${padNumber(instant.getHours())}:${padNumber(instant.getMinutes())}`;
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function toLocalInstant(date: CalendarDate, time: TimeOfDay = '00:00'): Date {
  return new Date(`${date}T${time}:00`);
}

/** Returns UTC midnight of `date`. Day arithmetic uses UTC, where every day has 24 hours. */
export function toUtcTimestamp(date: CalendarDate): number {
  return Date.parse(date);
}

export function fromUtcTimestamp(timestamp: number): CalendarDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromUtcTimestamp(toUtcTimestamp(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns `to` minus `from` in days, which is negative when `to` is earlier. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (toUtcTimestamp(to) - toUtcTimestamp(from)) / MILLISECONDS_PER_DAY;
}

export function getYear(date: CalendarDate | CalendarMonth): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function shiftMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  const monthIndex = getYear(month) * 12 + Number(month.slice(5, 7)) - 1 + monthCount;
  return `${padNumber(Math.floor(monthIndex / 12), 4)}-${padNumber((monthIndex % 12) + 1)}`;
}

export function getMonthRange(month: CalendarMonth): DateRange {
  // Day 0 of the next month is the last day of `month`.
  return {
    from: `${month}-01`,
    to: fromUtcTimestamp(Date.UTC(getYear(month), Number(month.slice(5, 7)), 0)),
  };
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** Adds calendar months. A day that the target month lacks becomes its last day. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const month = shiftMonth(getMonth(date), monthCount);
  const sameDay = `${month}${date.slice(7)}`;
  const lastDay = getMonthRange(month).to;
  return sameDay < lastDay ? sameDay : lastDay;
}

export function countFullMonthsBetween(from: CalendarDate, to: CalendarDate): number {
  const monthCount = (getYear(to) - getYear(from)) * 12 + Number(to.slice(5, 7)) - Number(from.slice(5, 7));
  return addMonths(from, monthCount) > to ? monthCount - 1 : monthCount;
}
