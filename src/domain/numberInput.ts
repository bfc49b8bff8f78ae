/** Western groups of three, or Indian groups of two before the last three. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;
/** `1,234` and `1.234` are a thousand in some locales and a fraction in others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Code points of the zero of each digit block that a phone's number pad can type: Arabic, Persian, Devanagari, full-width. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0xff10];
const ASCII_EQUIVALENTS = new Map([
  ...ZERO_CODE_POINTS.flatMap((zero) =>
    Array.from({ length: 10 }, (_, digit) => [String.fromCharCode(zero + digit), String(digit)] as const),
  ),
  ...Object.entries({ '。': '.', '．': '.', '٫': '.', '，': ',', '’': "'" }),
]);

/** Unlike NFKC, this leaves `5²` invalid instead of reading it as 52. */
function toAsciiNumber(input: string): string {
  return input
    .trim()
    .replace(/\s/g, ' ')
    .replace(/[^ -~]/g, (character) => ASCII_EQUIVALENTS.get(character) ?? character);
}

/** Returns the index of the decimal separator in `text`, or -1 when it is an integer. */
function findDecimalSeparator(text: string, localeSeparator: string): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[index];
  if (separator === undefined || text.indexOf(separator) !== index) return -1;
  const isLocaleSeparator = (separator === ',') === (localeSeparator === ',');
  return AMBIGUOUS_NUMBER.test(text) && !isLocaleSeparator ? -1 : index;
}

/**
 * Parses a non-negative number as people type it: full-width digits, either decimal separator, and digit
 * groups. `decimalSeparator` is the device locale's, and decides ambiguous input. Returns null for anything else.
 */
export function parseDecimal(input: string, decimalSeparator: string): number | null {
  const text = toAsciiNumber(input);
  if (!/^[\d.,' ]+$/.test(text) || !/\d/.test(text)) return null;

  const separatorIndex = findDecimalSeparator(text, decimalSeparator);
  const integerPart = separatorIndex === -1 ? text : text.slice(0, separatorIndex);
  const fractionPart = separatorIndex === -1 ? '' : text.slice(separatorIndex + 1);
  const groupedDigits = integerPart.replace(/\D/g, '_');
  if (groupedDigits.includes('_') && !GROUPED_DIGITS.test(groupedDigits)) return null;
  const groupSeparators = new Set(integerPart.match(/\D/g));
  if (groupSeparators.size > 1 || /\D/.test(fractionPart)) return null;
  return Number(`0${groupedDigits.replaceAll('_', '')}.${fractionPart}`);
}

/** Formats `value` as the text of a number field: no digit groups, and the device locale's `decimalSeparator`. */
export function formatDecimalInput(value: number, decimalSeparator: string, fractionDigits?: number): string {
  const text = fractionDigits === undefined ? String(value) : value.toFixed(fractionDigits);
  return text.replace('.', decimalSeparator === ',' ? ',' : '.');
}
