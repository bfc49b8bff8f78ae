import * as z from 'zod';

import type { CalendarDate } from '../../domain/dates';
import { definePastDateInput, defineTextInput } from '../../domain/formFields';
import {
  calendarDateSchema,
  type IllnessCase,
  illnessCaseSchema,
  type IllnessEntry,
  illnessEntrySchema,
} from '../../domain/schemas';
import { encodeIssue } from '../../domain/validation';

export function createCaseFormSchema(today: CalendarDate, storedCase: IllnessCase | null) {
  const { shape } = illnessCaseSchema;
  const recoveredOnInput = definePastDateInput(today, storedCase?.recoveredOn);
  return (
    z
      .object({
        title: defineTextInput(shape.title),
        startedOn: definePastDateInput(today, storedCase?.startedOn),
        status: shape.status,
        recoveredOn: calendarDateSchema.nullable(),
        notes: defineTextInput(shape.notes),
        photoUris: shape.photoUris,
      })
      // The field is hidden for another status, where an error could not be corrected.
      .transform((values) => (values.status === 'recovered' ? values : { ...values, recoveredOn: null }))
      .refine(({ recoveredOn }) => recoveredOn === null || recoveredOnInput.safeParse(recoveredOn).success, {
        path: ['recoveredOn'],
        error: encodeIssue('futureDate'),
      })
      .refine(({ startedOn, recoveredOn }) => recoveredOn === null || recoveredOn >= startedOn, {
        path: ['recoveredOn'],
        error: encodeIssue('recoveryBeforeOnset'),
      })
  );
}

export function createEntryFormSchema(
  today: CalendarDate,
  illnessCase: IllnessCase,
  storedEntry: IllnessEntry | null,
) {
  const { shape } = illnessEntrySchema;
  return z
    .object({
      type: shape.type,
      date: definePastDateInput(today, storedEntry?.date),
      text: defineTextInput(shape.text),
      photoUris: shape.photoUris,
      marksRecovered: z.boolean(),
    })
    .transform((values) => ({
      ...values,
      marksRecovered: values.marksRecovered && canMarkRecovered(illnessCase, values.type),
    }))
    .refine(({ date, marksRecovered }) => !marksRecovered || date >= illnessCase.startedOn, {
      path: ['date'],
      error: encodeIssue('recoveryBeforeOnset'),
    });
}

export function canMarkRecovered({ status }: IllnessCase, entryType: IllnessEntry['type']): boolean {
  return entryType === 'recovery' && status !== 'recovered';
}
