import * as fc from 'fast-check';

import { formatDecimalInput, parseDecimal } from './numberInput';

const separatorArbitrary = fc.constantFrom('.', ',');

describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
  test.each([
    ['4.5', 4.5],
    ['4,5', 4.5],
    ['4。5', 4.5],
    ['４．５', 4.5],
    ['４，５', 4.5],
    ['٤٫٥', 4.5],
    [' 4.5 ', 4.5],
    ['.5', 0.5],
    ['5.', 5],
    ['0,125', 0.125],
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
    ['1\u202f234,50', 1234.5],
    ['1’234.50', 1234.5],
    ['1,23,456.5', 123456.5],
    ['1.000.000', 1_000_000],
  ])('%j parses to %d', (input, expected) => {
    expect(parseDecimal(input, decimalSeparator)).toBe(expected);
  });

  test.each(['', '.', 'abc', '-4', '1e3', '0x10', '4.5.6', '4 5', '12,34.5', '1.234,567.890', '5²', '4½'])(
    '%j is rejected',
    (input) => {
      expect(parseDecimal(input, decimalSeparator)).toBeNull();
    },
  );
});

test.each([
  ['1,234', '.', 1234],
  ['1,234', ',', 1.234],
  ['1.234', '.', 1.234],
  ['1.234', ',', 1234],
  ['١٫٢٣٤', '٫', 1.234],
])('the ambiguous %j with the decimal separator "%s" parses to %d', (input, decimalSeparator, expected) => {
  expect(parseDecimal(input, decimalSeparator)).toBe(expected);
});

test('parseDecimal inverts formatDecimalInput', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), separatorArbitrary, (thousandths, decimalSeparator) => {
      const value = thousandths / 1000;
      expect(parseDecimal(formatDecimalInput(value, decimalSeparator), decimalSeparator)).toBe(value);
    }),
  );
});

test('any text parses to null or to a non-negative number', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0159., -e。５') });
  fc.assert(
    fc.property(textArbitrary, separatorArbitrary, (text, decimalSeparator) => {
      expect(parseDecimal(text, decimalSeparator) ?? 0).toBeGreaterThanOrEqual(0);
    }),
  );
});
