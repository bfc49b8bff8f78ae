import * as fc from 'fast-check';

import { parseAmount } from './amountInput';

const LOCALES = {
  USD: { currency: 'USD', languageTag: 'en-US', decimalSeparator: '.' },
  CAD: { currency: 'CAD', languageTag: 'en-CA', decimalSeparator: '.' },
  EUR: { currency: 'EUR', languageTag: 'de-DE', decimalSeparator: ',' },
  CNY: { currency: 'CNY', languageTag: 'zh-Hans-CN', decimalSeparator: '.' },
  DKK: { currency: 'DKK', languageTag: 'da-DK', decimalSeparator: ',' },
  INR: { currency: 'INR', languageTag: 'en-IN', decimalSeparator: '.' },
  CHF: { currency: 'CHF', languageTag: 'de-CH', decimalSeparator: '.' },
};

test.each([
  ['19.99', 'USD', 1999],
  ['1,234.50', 'USD', 123450],
  ['1.234,50', 'USD', 123450],
  ['1,234', 'USD', 123400],
  ['1.234', 'EUR', 123400],
  ['$19.99', 'USD', 1999],
  ['US$ 19.99', 'USD', 1999],
  ['19.99 usd', 'USD', 1999],
  ['CA$5', 'CAD', 500],
  ['19,99 €', 'EUR', 1999],
  ['￥４．５', 'CNY', 450],
  ['¥88元', 'CNY', 8800],
  ['12,50 kr.', 'DKK', 1250],
])('%j in %s is %d hundredths', (input, currency, amountCents) => {
  expect(parseAmount(input, LOCALES[currency])).toEqual({ amountCents });
});

test.each([
  [' ', 'USD', 'required'],
  ['€12', 'USD', 'otherCurrency'],
  ['12 EUR', 'USD', 'otherCurrency'],
  ['HK$12', 'USD', 'otherCurrency'],
  ['12元', 'USD', 'otherCurrency'],
  ['US$12', 'CAD', 'otherCurrency'],
  ['$12', 'CNY', 'otherCurrency'],
  ['1.005', 'USD', 'tooManyDecimals'],
  ['1,234', 'EUR', 'tooManyDecimals'],
  ['-$5', 'USD', 'invalidNumber'],
  ['$', 'USD', 'invalidNumber'],
  ['1$2', 'USD', 'invalidNumber'],
  ['twelve', 'USD', 'invalidNumber'],
])('%j in %s fails with %s', (input, currency, errorCode) => {
  expect(parseAmount(input, LOCALES[currency])).toEqual({ errorCode });
});

test('every amount formatted by Intl parses to its exact hundredths', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100_000_000 }),
      fc.constantFrom(...Object.values(LOCALES)),
      (amountCents, locale) => {
        const { languageTag, currency } = locale;
        const text = (amountCents / 100).toLocaleString(languageTag, { style: 'currency', currency });
        expect(parseAmount(text, locale)).toEqual({ amountCents });
      },
    ),
  );
});
