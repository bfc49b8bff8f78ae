/** Estimates how text wraps, so that fixed-size pages can be filled before they are rendered. Widths are in em. */

const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ .,:;'’!|ijlI]/, 0.32],
  [/[frt()-]/, 0.45],
  [/[mwMW@%—…]/, 1],
  [/[a-z\u00df-\u00ff]/, 0.6],
  [/[\u0020-\u052f]/, 0.76],
  [/[\u2e80-\ud7ff\uff00-\uffef]/, 1.02],
];
/** Emoji and other scripts. Like the widths above, it errs on the wide side. */
const DEFAULT_CHARACTER_WIDTH = 1.3;
/** A line break, one CJK character with its closing punctuation, or a word with its trailing spaces. */
const UNBREAKABLE_RUN = /\n|[\u2e80-\u9fff][，。！？、；：”）]*|[^\s\u2e80-\u9fff]+[^\S\n]*|[^\S\n]+/g;

export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce(
    (width, character) =>
      width + (CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH),
    0,
  );
}

/** Returns the lines of `text`. They keep their spaces and line breaks, so joining them restores it. */
export function wrapText(text: string, maxWidth: number): string[] {
  const runs = (text.match(UNBREAKABLE_RUN) ?? []).flatMap((run) =>
    estimateTextWidth(run) > maxWidth ? Array.from(run) : [run],
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const run of runs) {
    const runWidth = run === '\n' ? 0 : estimateTextWidth(run);
    if (line.endsWith('\n') || (line !== '' && lineWidth + runWidth > maxWidth)) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += run;
    lineWidth += runWidth;
  }
  return line === '' ? lines : [...lines, line];
}

/** Returns the largest font size up to `maxSize` at which `text` takes one line of `width`. */
export function fitFontSize(text: string, width: number, maxSize: number): number {
  return Math.min(maxSize, width / estimateTextWidth(text));
}

/** Splits `items` into consecutive groups whose sizes add up to at most `getCapacity(groupIndex)`. */
export function groupBySize<Item>(
  items: Item[],
  getSize: (item: Item) => number,
  getCapacity: (groupIndex: number) => number,
): Item[][] {
  const groups: Item[][] = [];
  let remainingSize = 0;
  for (const item of items) {
    const size = getSize(item);
    if (groups.length === 0 || size > remainingSize) {
      remainingSize = getCapacity(groups.length);
      groups.push([]);
    }
    groups.at(-1)?.push(item);
    remainingSize -= size;
  }
  return groups;
}
