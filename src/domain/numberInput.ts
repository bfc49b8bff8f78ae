/** Western groups of three, or Indian groups of two before the last three. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;
/** `1,234` and `1.234` are a thousand in some locales and a fraction in others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns the index of the decimal separator in `text`, or -1 when it is an integer. */
function findDecimalSeparator(text: string, localeSeparator: string): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[index];
  if (separator === undefined || text.indexOf(separator) !== index) return -1;
  return AMBIGUOUS_NUMBER.test(text) && separator !== localeSeparator ? -1 : index;
}

/**
 * Parses a non-negative number as people type it: full-width digits, either decimal separator, and digit
 * groups. `decimalSeparator` is the device locale's, and decides ambiguous input. Returns null for anything else.
 */
export function parseDecimal(input: string, decimalSeparator: string): number | null {
  const text = input.normalize('NFKC').replaceAll('。', '.').trim();
  if (!/^[\d.,'’\s]+$/.test(text) || !/\d/.test(text)) return null;

  const separatorIndex = findDecimalSeparator(text, decimalSeparator);
  const integerPart = separatorIndex === -1 ? text : text.slice(0, separatorIndex);
  const fractionPart = separatorIndex === -1 ? '' : text.slice(separatorIndex + 1);
  const groupedDigits = integerPart.replace(/\D/g, '_');
  if (groupedDigits.includes('_') && !GROUPED_DIGITS.test(groupedDigits)) return null;
  if (/\D/.test(fractionPart)) return null;
  return Number(`0${groupedDigits.replaceAll('_', '')}.${fractionPart}`);
}
