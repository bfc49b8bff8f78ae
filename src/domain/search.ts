import { foldForSearch } from './text';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns the distinct folded words of `input`. A record must contain all of them. */
export function parseSearchWords(input: string): string[] {
  return [...new Set(foldForSearch(input).split(/\s+/).filter(Boolean))];
}

/** Matches a built-in name only where no Latin letter precedes `word`, so that `cat` does not find Medication. */
export function matchesName(name: string, word: string): boolean {
  const foldedName = foldForSearch(name);
  return foldedName
    .split('')
    .some((_, index) => foldedName.startsWith(word, index) && !/[a-z]/.test(foldedName.charAt(index - 1)));
}

/** Maps an offset in the folded text to `text`, whose length differs where folding expands or drops characters. */
function findOriginalOffset(text: string, foldedOffset: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldForSearch(text.slice(0, middle)).length <= foldedOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the range in `text` of each word's first occurrence, in order. */
function findMatches(text: string, words: string[]): { start: number; end: number }[] {
  if (words.length === 0) return [];
  const foldedText = foldForSearch(text);
  return words
    .map((word) => ({ word, offset: foldedText.indexOf(word) }))
    .filter(({ offset }) => offset >= 0)
    .sort((left, right) => left.offset - right.offset)
    .map(({ word, offset }) => ({
      start: findOriginalOffset(text, offset),
      end: findOriginalOffset(text, offset + word.length),
    }));
}

/** Splits `text` into consecutive segments, with the first occurrence of each word in a matching one. */
export function splitByMatches(text: string, words: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of findMatches(text, words)) {
    const start = Math.max(match.start, offset);
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, match.end), isMatch: true },
    );
    offset = Math.max(offset, match.end);
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Few enough characters that a match after them fits on two lines of Chinese. */
const LEADING_LENGTH = 20;
const SNIPPET_LENGTH = 200;

/** Returns one line of `text` that starts shortly before the first match, or at the start when there is none. */
export function createSnippet(text: string, words: string[]): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const matchStart = findMatches(line, words)[0]?.start ?? 0;
  const precedingCharacters = Array.from(line.slice(0, matchStart));
  if (precedingCharacters.length <= LEADING_LENGTH) return line.slice(0, SNIPPET_LENGTH);
  const leadingText = precedingCharacters.slice(-LEADING_LENGTH).join('').replace(/^\S* /, '');
  return `…${leadingText}${line.slice(matchStart, matchStart + SNIPPET_LENGTH)}`;
}
