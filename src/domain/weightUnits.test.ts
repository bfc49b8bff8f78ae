import { computeWeightChange, roundWeight } from './weightUnits';

test.each([
  [5, 'jin', 10, 1],
  [5, 'lb', 11, 1],
  [0.05, 'kg', 0.05, 2],
  [0.999, 'kg', 1, 1],
  [4.35, 'kg', 4.4, 1],
])('%d kg in %s is displayed as %d with %d decimals', (kg, unit, value, digitCount) => {
  expect(roundWeight(kg, unit)).toEqual({ value, digitCount });
});

test('a change is the difference of the displayed weights', () => {
  expect(computeWeightChange(4.26, 4.24, 'kg')).toEqual({ value: 0.1, digitCount: 1 });
});
