import * as z from 'zod';

import type { CalendarDate } from '../../domain/dates';
import { definePastDateInput, defineTextInput } from '../../domain/formFields';
import { type DiaryEntry, diaryEntrySchema } from '../../domain/schemas';

export function createDiaryFormSchema(today: CalendarDate, storedEntry: DiaryEntry | null) {
  const { shape } = diaryEntrySchema;
  return z.object({
    milestoneKey: shape.milestoneKey,
    title: defineTextInput(shape.title),
    date: definePastDateInput(today, storedEntry?.date),
    text: defineTextInput(shape.text),
    photoUris: shape.photoUris,
  });
}
