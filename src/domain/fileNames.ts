/** 40 code points take at most 160 bytes, which leaves room for a suffix in the 255 bytes of a file name. */
const MAX_PART_LENGTH = 40;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/u;

function createSlug(text: string): string {
  const shortText = Array.from(text.normalize('NFC')).slice(0, MAX_PART_LENGTH).join('');
  return shortText.split(UNSAFE_CHARACTERS).filter(Boolean).join('-');
}

/**
 * Joins `parts` into a file name that is valid on every platform: `Mochi-Vet-report-2026-06-14.pdf`. Only the letters
 * and digits of each part remain, so at least one part must be the app's own text.
 */
export function createFileName(parts: string[], extension: string): string {
  return `${parts.map(createSlug).filter(Boolean).join('-')}.${extension}`;
}
