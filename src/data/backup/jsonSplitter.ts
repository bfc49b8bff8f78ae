import { ElementScanner, isEscaped } from './elementScanner';
import { type BackupLocation, type BackupProblemCode, InvalidBackupError } from './errors';
import { MAX_ELEMENT_BYTES, MAX_ELEMENT_MEGABYTES, MAX_NESTING_DEPTH } from './limits';

/** The unparsed text of a root value, or of one item of a root list. */
export interface Element {
  text: string;
  /** The number of object members in `text`, repeated keys included. */
  memberCount: number;
}

export type Token =
  | { type: 'key'; key: string }
  | { type: 'value'; key: string; element: Element }
  | { type: 'listStart'; key: string }
  | { type: 'items'; key: string; startIndex: number; elements: Element[] };

type State =
  | 'beforeRoot'
  | 'beforeFirstKey'
  | 'beforeKey'
  | 'inKey'
  | 'afterKey'
  | 'beforeValue'
  | 'inValue'
  | 'beforeFirstItem'
  | 'beforeItem'
  | 'inItem'
  | 'afterItem'
  | 'afterValue'
  | 'afterRoot';

/** The grammar of the two outer levels. `element` applies to any other character, which it does not consume. */
const TRANSITIONS: Partial<Record<State, Record<string, State>>> = {
  beforeRoot: { '{': 'beforeFirstKey' },
  beforeFirstKey: { '}': 'afterRoot', element: 'inKey' },
  beforeKey: { element: 'inKey' },
  afterKey: { ':': 'beforeValue' },
  beforeValue: { '[': 'beforeFirstItem', element: 'inValue' },
  beforeFirstItem: { ']': 'afterValue', element: 'inItem' },
  beforeItem: { element: 'inItem' },
  afterItem: { ',': 'beforeItem', ']': 'afterValue' },
  afterValue: { ',': 'beforeKey', '}': 'afterRoot' },
  afterRoot: {},
};
const UNEXPECTED_CHARACTER_CODES: Partial<Record<State, BackupProblemCode>> = {
  beforeRoot: 'notJsonObject',
  afterRoot: 'trailingText',
};
const WHITESPACE = ' \n\r\t';
const MAX_BYTES_PER_CODE_UNIT = 3;

export function parseJson(text: string, location?: BackupLocation): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError({ code: 'invalidJson', location });
  }
}

/** Splits the chunks of one JSON object into its keys, its values and the items of its lists. */
export class JsonSplitter {
  private readonly scanner = new ElementScanner();
  private state: State = 'beforeRoot';
  private key: string | null = null;
  private itemIndex = 0;
  private elementText = '';
  private heldBackslash = '';
  private tokens: Token[] = [];

  /** Returns the tokens that `text` completes. */
  push(text: string): Token[] {
    const chunk = this.heldBackslash + text;
    this.heldBackslash = isEscaped(chunk, chunk.length) ? '\\' : '';
    this.tokens = [];
    this.consume(this.heldBackslash ? chunk.slice(0, -1) : chunk);
    return this.tokens;
  }

  /** Throws unless the text so far is one complete object. */
  finish(): void {
    this.consume(this.heldBackslash);
    if (this.state === 'beforeRoot') this.fail('empty');
    if (this.state !== 'afterRoot') this.fail('truncated');
  }

  private consume(chunk: string): void {
    let index = 0;
    while (index < chunk.length) {
      const transitions = TRANSITIONS[this.state];
      if (transitions === undefined) {
        index = this.consumeElement(chunk, index);
        continue;
      }
      const character = chunk.charAt(index);
      const nextState = transitions[character];
      if (nextState !== undefined) {
        this.enterState(nextState);
        index += 1;
      } else if (WHITESPACE.includes(character)) {
        index += 1;
      } else {
        this.state =
          transitions.element ?? this.fail(UNEXPECTED_CHARACTER_CODES[this.state] ?? 'invalidJson');
      }
    }
  }

  private enterState(state: State): void {
    this.state = state;
    if (state === 'beforeFirstItem') {
      this.itemIndex = 0;
      this.tokens.push({ type: 'listStart', key: this.key ?? '' });
    } else if (state === 'afterRoot') {
      this.key = null;
    }
  }

  /** Returns the index of the first character that is not part of the current element. */
  private consumeElement(chunk: string, startIndex: number): number {
    const endIndex = this.scanner.findEnd(chunk, startIndex);
    const isComplete = endIndex !== -1;
    this.elementText += chunk.slice(startIndex, isComplete ? endIndex : chunk.length);

    const outerDepth = this.state === 'inItem' ? 2 : 1;
    if (outerDepth + this.scanner.maxDepth > MAX_NESTING_DEPTH)
      this.fail('nestingTooDeep', MAX_NESTING_DEPTH);
    const { length } = this.elementText;
    const needsExactSize = isComplete && length * MAX_BYTES_PER_CODE_UNIT > MAX_ELEMENT_BYTES;
    const size = needsExactSize ? new TextEncoder().encode(this.elementText).length : length;
    if (size > MAX_ELEMENT_BYTES) this.fail('elementTooLarge', MAX_ELEMENT_MEGABYTES);

    if (!isComplete) return chunk.length;
    this.emitElement({ text: this.elementText, memberCount: this.scanner.memberCount });
    this.elementText = '';
    this.scanner.reset();
    return endIndex;
  }

  private emitElement(element: Element): void {
    const key = this.key ?? '';
    if (this.state === 'inItem') {
      const lastToken = this.tokens[this.tokens.length - 1];
      if (lastToken?.type === 'items') lastToken.elements.push(element);
      else this.tokens.push({ type: 'items', key, startIndex: this.itemIndex, elements: [element] });
      this.itemIndex += 1;
      this.state = 'afterItem';
    } else if (this.state === 'inValue') {
      this.tokens.push({ type: 'value', key, element });
      this.state = 'afterValue';
    } else {
      const nextKey = parseJson(element.text, this.getLocation());
      if (typeof nextKey !== 'string') this.fail('invalidJson');
      this.key = nextKey;
      this.tokens.push({ type: 'key', key: nextKey });
      this.state = 'afterKey';
    }
  }

  private getLocation(): BackupLocation | undefined {
    if (this.key === null) return undefined;
    return { key: this.key, index: this.state === 'inItem' ? this.itemIndex : undefined };
  }

  private fail(code: BackupProblemCode, limit?: number): never {
    throw new InvalidBackupError({ code, location: this.getLocation(), limit });
  }
}
