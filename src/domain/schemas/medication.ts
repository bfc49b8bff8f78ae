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

const MAX_INTERVAL_DAYS = 365;
const intervalIssue = encodeIssue('intervalOutOfRange', MAX_INTERVAL_DAYS);

export const medicationScheduleSchema = z.object({
  id: idSchema,
  petId: idSchema,
  caseId: defineOptional(idSchema),
  name: defineRequiredText(MAX_NAME_LENGTH),
  dose: defineText(MAX_NAME_LENGTH),
  times: z.array(timeOfDaySchema).min(1, encodeIssue('required')).max(24),
  intervalDays: z.int(intervalIssue).min(1, intervalIssue).max(MAX_INTERVAL_DAYS, intervalIssue),
  startsOn: calendarDateSchema,
  endsOn: defineOptional(calendarDateSchema),
});

/** `name` and `dose` are copied from the schedule, so that editing it leaves the history unchanged. */
export const medicationLogSchema = z.object({
  id: idSchema,
  scheduleId: idSchema,
  date: calendarDateSchema,
  time: timeOfDaySchema,
  status: z.enum(MEDICATION_LOG_STATUSES),
  loggedAt: instantSchema,
  name: defineRequiredText(MAX_NAME_LENGTH),
  dose: defineText(MAX_NAME_LENGTH),
});

export type MedicationSchedule = z.output<typeof medicationScheduleSchema>;
export type MedicationLog = z.output<typeof medicationLogSchema>;
