import * as fc from 'fast-check';

import { createSnippet, matchesName, parseSearchWords, splitByMatches } from './search';

test.each([
  ['  Café  AU café ', ['cafe', 'au']],
  ['西湖　公园', ['西湖', '公园']],
  ['   ', []],
])('the words of %j are %j', (input, expected) => {
  expect(parseSearchWords(input)).toEqual(expected);
});

test.each([
  ['At the Café today', 'cafe', ['Café']],
  ['Cafe\u0301 and cake', 'cake cafe', ['Cafe\u0301', 'cake']],
  ['Große Straße 5', 'strasse', ['Straße']],
  ['🐕🐕 dog', 'dog', ['dog']],
  ['今天去了西湖', '湖', ['湖']],
])('in %j, a search for %j highlights %j', (text, input, expected) => {
  const matches = splitByMatches(text, parseSearchWords(input)).filter((segment) => segment.isMatch);
  expect(matches.map((segment) => segment.text)).toEqual(expected);
});

test.each([
  ['Medication', 'med', true],
  ['Medication', 'cat', false],
  ['Food', 'o', false],
  ['Pet-friendly restaurant', 'friendly', true],
  ['体内驱虫', '驱虫', true],
])('matching the name %j with %j gives %s', (name, word, expected) => {
  expect(matchesName(name, word)).toBe(expected);
});

test('the segments always join to the original text', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'É', 's', 'ß', '\u0301', ' ', '湖', '🐕', 'ﬁ'),
  });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, input) => {
      const segments = splitByMatches(text, parseSearchWords(input));
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
  );
});

test('a snippet starts at a word shortly before a late match', () => {
  expect(createSnippet(`${'We walked. '.repeat(500)}Then I saw a heron.`, ['heron'])).toBe(
    '…Then I saw a heron.',
  );
});

test('a snippet without a match is the start of the text, on one line', () => {
  expect(createSnippet('First.\n\nSecond.', ['heron'])).toBe('First. Second.');
});
