/** Schemas report these codes as their issue messages; the `validation` catalog translates them. */
const VALIDATION_CODES = [
  'required',
  'invalidValue',
  'invalidCharacters',
  'invalidDate',
  'invalidNumber',
  'invalidPhoto',
  'invalidPhone',
  'tooLong',
  'tooManyPhotos',
  'futureDate',
  'pastDate',
  'arrivalBeforeBirth',
  'archivedBeforeStart',
  'afterArchiveDate',
  'dueBeforeGiven',
  'endBeforeStart',
  'recoveryBeforeOnset',
  'duplicateTime',
  'intervalOutOfRange',
  'weightOutOfRange',
  'amountOutOfRange',
  'tooManyDecimals',
  'otherCurrency',
  'latitudeOutOfRange',
  'longitudeOutOfRange',
  'incompleteCoordinates',
  'invalidCoordinates',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

export interface ValidationIssue {
  code: ValidationCode;
  /** The violated limit, formatted for display. */
  limit?: string;
}

/** Encodes an issue as the single string that zod and react-hook-form carry. */
export function encodeIssue(code: ValidationCode, limit?: string | number): string {
  return limit === undefined ? code : `${code}:${limit}`;
}

/** Decodes `message`. zod's built-in messages, such as a type mismatch, become `invalidValue`. */
export function decodeIssue(message: string): ValidationIssue {
  const [prefix, limit] = message.split(':');
  const code = VALIDATION_CODES.find((candidate) => candidate === prefix);
  return code ? { code, limit } : { code: 'invalidValue' };
}
