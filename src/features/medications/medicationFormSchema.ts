import * as z from 'zod';

import type { CalendarDate } from '../../domain/dates';
import { defineDecimalInput, defineTextInput } from '../../domain/formFields';
import { calendarDateSchema, type MedicationSchedule, medicationScheduleSchema } from '../../domain/schemas';
import { encodeIssue } from '../../domain/validation';

interface FormContext {
  today: CalendarDate;
  decimalSeparator: string;
  /** The stored schedule when it has a history, which an earlier end date would change. */
  scheduleWithHistory: MedicationSchedule | null;
}

export function createIntervalInput(decimalSeparator: string) {
  return defineDecimalInput(decimalSeparator).pipe(medicationScheduleSchema.shape.intervalDays);
}

export function createMedicationFormSchema({ today, decimalSeparator, scheduleWithHistory }: FormContext) {
  const { shape } = medicationScheduleSchema;
  return z
    .object({
      name: defineTextInput(shape.name),
      dose: defineTextInput(shape.dose),
      times: shape.times.transform((times) => [...times].sort()),
      frequency: z.enum(['daily', 'interval']),
      intervalDays: createIntervalInput(decimalSeparator),
      startsOn: calendarDateSchema,
      nextDoseOn: calendarDateSchema.nullable(),
      endsOn: calendarDateSchema
        .refine(
          (date) => !scheduleWithHistory || date === scheduleWithHistory.endsOn || date >= today,
          encodeIssue('pastDate'),
        )
        .nullable(),
      caseId: shape.caseId.unwrap(),
    })
    .refine(({ startsOn, nextDoseOn, endsOn }) => endsOn === null || endsOn >= (nextDoseOn ?? startsOn), {
      path: ['endsOn'],
      error: encodeIssue('endBeforeStart'),
    })
    .transform(({ frequency: _frequency, ...changes }) => changes);
}

export type MedicationFormValues = z.input<ReturnType<typeof createMedicationFormSchema>>;
