import * as z from 'zod';

import { countCodePoints } from '../text';
import { encodeIssue } from '../validation';

export const MAX_NAME_LENGTH = 100;
export const MAX_LONG_TEXT_LENGTH = 20_000;
export const MAX_PHOTO_COUNT = 9;
export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '9999-12-31';

/** iOS truncates bound text at U+0000, and SQLite replaces a lone surrogate with U+FFFD. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;
const OFFSET_WITHOUT_COLON = /([+-]\d\d)(\d\d)$/;
const PHOTO_URI = /^photos\/[A-Za-z0-9_-]{1,200}\.jpg$/;

/** Text that may be empty. `maxLength` counts Unicode code points. */
export function defineText(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= maxLength || countCodePoints(text) <= maxLength,
      encodeIssue('tooLong', maxLength),
    )
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), encodeIssue('invalidCharacters'));
}

export function defineRequiredText(maxLength: number): z.ZodString {
  return defineText(maxLength).regex(/\S/, encodeIssue('required'));
}

/** An optional field may be absent or null, and is null once parsed. */
export function defineOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const idSchema = defineText(200).min(1, encodeIssue('required'));
export const calendarDateSchema = z.iso
  .date(encodeIssue('invalidDate'))
  .refine((date) => date >= MIN_DATE, encodeIssue('invalidDate'));
/** Accepts any UTC offset, a space for `T` and an offset without a colon. The result is in UTC, so it sorts as text. */
export const instantSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T').replace(OFFSET_WITHOUT_COLON, '$1:$2'))
  .check(z.iso.datetime({ offset: true, error: encodeIssue('invalidDate') }))
  .transform((instant) => (instant.endsWith('Z') ? instant : new Date(instant).toISOString()))
  .refine((instant) => instant >= MIN_DATE, encodeIssue('invalidDate'));
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const photoUriSchema = z.string().regex(PHOTO_URI, encodeIssue('invalidPhoto'));
export const photoUrisSchema = z
  .array(photoUriSchema)
  .max(MAX_PHOTO_COUNT, encodeIssue('tooManyPhotos', MAX_PHOTO_COUNT));
