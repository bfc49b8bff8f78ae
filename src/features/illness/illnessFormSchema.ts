import * as z from 'zod';

import type { CalendarDate } from '../../domain/dates';
import { definePastDateInput, defineTextInput } from '../../domain/formFields';
import {
  type IllnessCase,
  illnessCaseSchema,
  type IllnessEntry,
  illnessEntrySchema,
} from '../../domain/schemas';

export function createCaseFormSchema(today: CalendarDate, storedCase: IllnessCase | null) {
  const { shape } = illnessCaseSchema;
  return z.object({
    title: defineTextInput(shape.title),
    startedOn: definePastDateInput(today, storedCase?.startedOn),
    status: shape.status,
    notes: defineTextInput(shape.notes),
    photoUris: shape.photoUris,
  });
}

export function createEntryFormSchema(today: CalendarDate, storedEntry: IllnessEntry | null) {
  const { shape } = illnessEntrySchema;
  return z.object({
    type: shape.type,
    date: definePastDateInput(today, storedEntry?.date),
    text: defineTextInput(shape.text),
    photoUris: shape.photoUris,
    marksRecovered: z.boolean(),
  });
}
