import * as fc from 'fast-check';

import { computeShares, computeSpendingChange, getComparisonRanges } from './spending';

const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 100_000_000_000 }), {
  minLength: 1,
  maxLength: 6,
});

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

test.each([
  [
    [60, 40],
    [60, 40],
  ],
  [
    [5, 5, 5],
    [34, 33, 33],
  ],
  [
    [0, 0],
    [0, 0],
  ],
])('the shares of %j are %j', (amounts, expected) => {
  expect(computeShares(amounts)).toEqual(expected);
});

test('shares sum to 100', () => {
  fc.assert(fc.property(amountsArbitrary, (amounts) => sumValues(computeShares(amounts)) === 100));
});

test('each share is within one point of its exact value', () => {
  fc.assert(
    fc.property(amountsArbitrary, (amounts) =>
      computeShares(amounts).every(
        (share, index) => Math.abs(share - (amounts[index] * 100) / sumValues(amounts)) < 1,
      ),
    ),
  );
});

test('a larger amount never has a smaller share', () => {
  fc.assert(
    fc.property(amountsArbitrary, (amounts) => {
      const shares = computeShares([...amounts].sort((first, second) => second - first));
      expect(shares).toEqual([...shares].sort((first, second) => second - first));
    }),
  );
});

test.each([
  ['2026-06', '2026-06-14', { from: '2025-06-01', to: '2025-06-14' }],
  ['2026-05', '2026-06-14', { from: '2025-05-01', to: '2025-05-31' }],
  ['2028-02', '2028-02-29', { from: '2027-02-01', to: '2027-02-28' }],
  ['2025-02', '2025-03-01', { from: '2024-02-01', to: '2024-02-29' }],
])('%s seen on %s is compared with %j', (month, today, expected) => {
  expect(getComparisonRanges(month, today).previous).toEqual(expected);
});

test.each([
  [88, 100, { type: 'below', percent: 12 }],
  [250, 100, { type: 'above', percent: 150 }],
  [1_001, 1_000, { type: 'same' }],
  [1_200, 100, { type: 'multiple', factor: 12 }],
  [10_000, 100, { type: 'multiple', factor: 100 }],
  [600_000_000, 1, { type: 'overMultiple', factor: 100 }],
  [1, 100_000, { type: 'below', percent: 99 }],
  [100, 0, null],
  [0, 100, null],
])('%d against %d is %j', (currentCents, previousCents, expected) => {
  expect(computeSpendingChange(currentCents, previousCents)).toEqual(expected);
});
