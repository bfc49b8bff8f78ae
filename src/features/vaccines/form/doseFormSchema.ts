import * as z from 'zod';

import type { CalendarDate } from '../../../domain/dates';
import { defineOptionalTextInput, definePastDateInput } from '../../../domain/formFields';
import { calendarDateSchema, type VaccineDose, vaccineDoseSchema } from '../../../domain/schemas';
import { encodeIssue } from '../../../domain/validation';

const INTERVAL_RULES = ['young', 'standard', 'previous'] as const;

export function createDoseFormSchema(today: CalendarDate, storedDose: VaccineDose | null) {
  const { shape } = vaccineDoseSchema;
  return z
    .object({
      presetKey: shape.presetKey.unwrap(),
      customName: defineOptionalTextInput(shape.customName),
      givenOn: definePastDateInput(today, storedDose?.givenOn),
      nextDueOn: calendarDateSchema.nullable(),
      /** How the owner chose `nextDueOn`. While it is null, the date follows the first interval on offer. */
      dueRule: z.enum([...INTERVAL_RULES, 'manual']).nullable(),
      clinic: defineOptionalTextInput(shape.clinic),
      note: defineOptionalTextInput(shape.note),
      photoUris: shape.photoUris,
    })
    .refine(({ presetKey, customName }) => presetKey !== null || customName !== null, {
      path: ['customName'],
      error: encodeIssue('required'),
    })
    .refine(({ nextDueOn }) => nextDueOn !== null, { path: ['nextDueOn'], error: encodeIssue('required') })
    .refine(
      ({ givenOn, nextDueOn }) => {
        const areUnchanged = givenOn === storedDose?.givenOn && nextDueOn === storedDose.nextDueOn;
        return areUnchanged || nextDueOn === null || nextDueOn > givenOn;
      },
      { path: ['nextDueOn'], error: encodeIssue('dueBeforeGiven') },
    )
    .transform(({ dueRule, nextDueOn, ...values }) => ({
      ...values,
      nextDueOn: calendarDateSchema.parse(nextDueOn),
      dueDateEdited: values.presetKey === null || dueRule === 'manual' || dueRule === 'previous',
    }));
}

export type IntervalRule = (typeof INTERVAL_RULES)[number];
export type DoseFormValues = z.input<ReturnType<typeof createDoseFormSchema>>;
