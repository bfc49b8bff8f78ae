const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** The iOS keyboard types these where Android's types `'`. */
const CURLY_APOSTROPHES = /[‘’]/g;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Upper-casing first expands characters such as ß; the final sigma has no case of its own. */
function foldCase(text: string): string {
  return text.toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}

/** Returns a key that is equal for names differing only in case, character width or whitespace. */
export function normalizeName(name: string): string {
  return foldCase(name.normalize('NFKC')).trim().replace(/\s+/g, ' ');
}

/** Folds case, character width, accents and apostrophes. Applied to stored text and to search terms alike. */
export function foldForSearch(text: string): string {
  // Normalization calls into the operating system on a phone, and it leaves ASCII unchanged.
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return foldCase(text.normalize('NFKD').replace(COMBINING_ACCENTS, '').normalize('NFC')).replace(
    CURLY_APOSTROPHES,
    "'",
  );
}
