import { escape } from 'html-escaper';

/** Markup that is safe to insert into a document. Only `html` creates it. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };

type HtmlValue = Html | string | number | null | false | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value instanceof Html ? value.markup : escape(String(value)).replaceAll('\n', '<br>');
}

/** A template tag that escapes every value except the results of other `html` templates. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index] ?? null)).join(''));
}

/** Returns a CSS string literal for `text`. Every character is escaped, so none can end the string or the element. */
export function toCssString(text: string): string {
  return `"${Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `).join('')}"`;
}
