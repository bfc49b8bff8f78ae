/** Builders that adapt a record's field schema to the value that a form holds for it. */
import * as z from 'zod';

import type { CalendarDate } from './dates';
import { parseDecimal } from './numberInput';
import { calendarDateSchema } from './schemas';
import { encodeIssue } from './validation';

export function defineTextInput(field: z.ZodType<string, string>): z.ZodType<string, string> {
  return z.string().trim().pipe(field);
}

/** An empty input is stored as null. */
export function defineOptionalTextInput(
  field: z.ZodType<string | null, string | null | undefined>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text): string | null | undefined => text.trim() || null)
    .pipe(field);
}

/** Rejects a future date, except `storedDate`: the owner may have flown west since saving it. */
export function definePastDateInput(
  today: CalendarDate,
  storedDate?: CalendarDate | null,
): z.ZodType<CalendarDate, CalendarDate> {
  return calendarDateSchema.refine((date) => date <= today || date === storedDate, encodeIssue('futureDate'));
}

export function defineDecimalInput(decimalSeparator: string): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const value = parseDecimal(text, decimalSeparator);
    if (value !== null) return value;
    context.addIssue(encodeIssue(text.trim() === '' ? 'required' : 'invalidNumber'));
    return z.NEVER;
  });
}
