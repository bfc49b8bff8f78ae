/** The first run of digits and separators, so that a label, an extension or a second number is left out. */
const PHONE_NUMBER = /\(?\+?\d[\d\s().\u2010-\u2015-]*/;

/** Returns the digits to dial for a number as the owner typed it, or null when it holds none. */
export function toDialableNumber(text: string): string | null {
  const [match = ''] = PHONE_NUMBER.exec(text.normalize('NFKC')) ?? [];
  // In `+44 (0)20`, the bracketed trunk prefix is not dialled.
  const number = (match.includes('+') ? match.replace('(0)', '') : match).replace(/[^\d+]/g, '');
  return /^\+?\d{3,15}$/.test(number) ? number : null;
}
