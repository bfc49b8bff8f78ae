const QUOTE = 0x22;
const COMMA = 0x2c;
const COLON = 0x3a;
const OPEN_BRACKET = 0x5b;
const BACKSLASH = 0x5c;
const CLOSE_BRACKET = 0x5d;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;

/** True when an odd number of backslashes precedes `index`. */
export function isEscaped(text: string, index: number): boolean {
  let runStart = index;
  while (text.charCodeAt(runStart - 1) === BACKSLASH) runStart -= 1;
  return (index - runStart) % 2 === 1;
}

/**
 * Finds the end of one JSON value that may span chunks; `JSON.parse` checks its syntax afterwards.
 * Strings are skipped with `indexOf`, because per-character JavaScript is slow without a JIT.
 */
export class ElementScanner {
  /** The number of object members at any depth, repeated keys included. */
  memberCount = 0;
  maxDepth = 0;
  private depth = 0;
  private isInString = false;

  reset(): void {
    this.memberCount = 0;
    this.maxDepth = 0;
  }

  /**
   * Returns the index of the delimiter that follows the value, or -1 when the value continues in the next chunk.
   * `chunk` must not end with a backslash that escapes the next chunk's first character.
   */
  findEnd(chunk: string, startIndex: number): number {
    const { length } = chunk;
    for (let index = startIndex; index < length; index += 1) {
      if (this.isInString) {
        index = chunk.indexOf('"', index);
        if (index === -1) break;
        this.isInString = chunk.charCodeAt(index - 1) === BACKSLASH && isEscaped(chunk, index);
        continue;
      }
      switch (chunk.charCodeAt(index)) {
        case QUOTE:
          this.isInString = true;
          break;
        case COLON:
          if (this.depth === 0) return index;
          this.memberCount += 1;
          break;
        case COMMA:
          if (this.depth === 0) return index;
          break;
        case OPEN_BRACE:
        case OPEN_BRACKET:
          this.depth += 1;
          if (this.depth > this.maxDepth) this.maxDepth = this.depth;
          break;
        case CLOSE_BRACE:
        case CLOSE_BRACKET:
          if (this.depth === 0) return index;
          this.depth -= 1;
      }
    }
    return -1;
  }
}
