import * as fc from 'fast-check';

import { formatDecimalInput } from '../../domain/numberInput';
import { WEIGHT_UNITS } from '../../domain/schemas';
import { createI18n } from '../../i18n/createI18n';
import { Formatter } from '../../i18n/formatter';
import { createWeightFormSchema, toEditableWeight } from './weightFormSchema';

const date = '2026-06-14';
const { t } = createI18n('en');

function parseWeight(text, weightUnit, storedEntry = null) {
  const formatter = new Formatter({ t, languageTag: 'en-GB', today: date, currency: 'USD', weightUnit });
  return createWeightFormSchema(formatter, '.', storedEntry).safeParse({ date, kg: text });
}

describe.each([
  ['kg', '0.05', '150', '0.04', '150.01'],
  ['jin', '0.1', '300', '0.09', '300.01'],
  ['lb', '0.12', '330.69', '0.11', '330.7'],
])('the range in %s', (unit, minimum, maximum, belowMinimum, aboveMaximum) => {
  test.each([minimum, maximum])('includes %s', (text) => {
    expect(parseWeight(text, unit).success).toBe(true);
  });

  test.each([belowMinimum, aboveMaximum])('is named in the message for %s', (text) => {
    expect(parseWeight(text, unit).error.issues).toMatchObject([
      { message: `weightOutOfRange:${minimum}–${maximum} ${unit}` },
    ]);
  });
});

test('an unchanged value keeps the stored kilograms in every unit', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0.05, max: 150, noNaN: true }),
      fc.constantFrom(...WEIGHT_UNITS),
      (kg, unit) => {
        const text = formatDecimalInput(toEditableWeight(kg, unit), '.');
        expect(parseWeight(text, unit, { date, kg }).data.kg).toBe(kg);
      },
    ),
  );
});

test('a typed value is shown unchanged when edited in the same unit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 120, max: 150_000 }),
      fc.constantFrom(...WEIGHT_UNITS),
      (thousandths, unit) => {
        const value = thousandths / 1000;
        expect(toEditableWeight(parseWeight(String(value), unit).data.kg, unit)).toBe(value);
      },
    ),
  );
});
