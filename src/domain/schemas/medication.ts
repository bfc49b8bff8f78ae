import * as z from 'zod';

import { encodeIssue } from '../validation';
import {
  calendarDateSchema,
  defineOptional,
  defineRequiredText,
  defineText,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  timeOfDaySchema,
} from './fields';

export const MEDICATION_LOG_STATUSES = ['given', 'skipped'] as const;
export const MAX_DAILY_DOSE_COUNT = 24;

const MAX_INTERVAL_DAYS = 365;
const intervalIssue = encodeIssue('intervalOutOfRange', MAX_INTERVAL_DAYS);

const doseSchema = defineText(MAX_NAME_LENGTH);
const intervalDaysSchema = z.int(intervalIssue).min(1, intervalIssue).max(MAX_INTERVAL_DAYS, intervalIssue);
const timesSchema = z
  .array(timeOfDaySchema)
  .min(1, encodeIssue('required'))
  .refine((times) => new Set(times).size === times.length, encodeIssue('duplicateTime'));

/** Has a dose at each of `times` on `from` and on every `intervalDays`-th day after it, up to and including `to`. */
const dosingPeriodSchema = z.object({
  from: calendarDateSchema,
  to: calendarDateSchema,
  dose: doseSchema,
  times: timesSchema,
  intervalDays: intervalDaysSchema,
});

export type DosingPeriod = z.output<typeof dosingPeriodSchema>;

function arePeriodsOrdered(periods: DosingPeriod[]): boolean {
  return periods.every(({ from, to }, index) => from <= to && (periods[index - 1]?.to ?? '') < from);
}

export const medicationScheduleSchema = z.object({
  id: idSchema,
  petId: idSchema,
  caseId: defineOptional(idSchema),
  name: defineRequiredText(MAX_NAME_LENGTH),
  dose: doseSchema,
  times: timesSchema.max(MAX_DAILY_DOSE_COUNT),
  intervalDays: intervalDaysSchema,
  startsOn: calendarDateSchema,
  endsOn: defineOptional(calendarDateSchema),
  /** The current `dose` and `times` apply on this date and every `intervalDays` after it. Null means `startsOn`. */
  effectiveFrom: defineOptional(calendarDateSchema),
  /** Oldest first. They override the current values up to their last date, so an edit changes no past dose. */
  earlierPeriods: z
    .array(dosingPeriodSchema)
    .refine(arePeriodsOrdered, encodeIssue('invalidDate'))
    .nullish()
    .transform((periods) => periods ?? []),
  /** The date on which the schedule was entered. An unlogged dose before it is not missed. Null means `startsOn`. */
  trackedFrom: defineOptional(calendarDateSchema),
});

/** `scheduleId`, `date` and `time` identify the scheduled dose. `name` and `dose` are copies from that day. */
export const medicationLogSchema = z.object({
  id: idSchema,
  scheduleId: idSchema,
  date: calendarDateSchema,
  time: timeOfDaySchema,
  status: z.enum(MEDICATION_LOG_STATUSES),
  /** True for a dose given outside the schedule, as on a day that a flight has lengthened. */
  isExtra: z
    .boolean()
    .nullish()
    .transform((isExtra) => isExtra ?? false),
  /** When the dose was given or skipped. */
  loggedAt: instantSchema,
  name: defineRequiredText(MAX_NAME_LENGTH),
  dose: doseSchema,
});

export type MedicationSchedule = z.output<typeof medicationScheduleSchema>;
export type MedicationLog = z.output<typeof medicationLogSchema>;
