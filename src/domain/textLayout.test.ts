import * as fc from 'fast-check';

import { estimateTextWidth, groupBySize, wrapText } from './textLayout';

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'W', 'word', ' ', '\n', '猫', '。', '🐾'),
  maxLength: 200,
});

test('wrapping loses no character', () => {
  fc.assert(fc.property(textArbitrary, (text) => wrapText(text, 12).join('') === text));
});

test('no wrapped line is wider than the limit', () => {
  fc.assert(
    fc.property(textArbitrary, (text) =>
      wrapText(text, 12).every((line) => estimateTextWidth(line.replace('\n', '')) <= 12.001),
    ),
  );
});

test('a line breaks between words', () => {
  expect(wrapText('salmon kibble', 5)).toEqual(['salmon ', 'kibble']);
});

test('groupBySize starts a group when the next item does not fit', () => {
  expect(
    groupBySize(
      [2, 2, 2, 2, 2],
      (size) => size,
      (groupIndex) => (groupIndex === 0 ? 3 : 8),
    ),
  ).toEqual([[2], [2, 2, 2, 2]]);
});
