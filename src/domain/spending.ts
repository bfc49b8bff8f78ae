import {
  addMonths,
  type CalendarDate,
  type CalendarMonth,
  type DateRange,
  getMonth,
  getMonthRange,
  shiftMonth,
} from './dates';

/** From this ratio on, a change reads better as a multiple than as a percentage. */
const MIN_MULTIPLE = 10;
/** A larger ratio says only that last year's total was tiny, so it is not spelled out. */
const MAX_MULTIPLE = 100;

export type SpendingChange =
  | { type: 'above' | 'below'; percent: number }
  | { type: 'multiple' | 'overMultiple'; factor: number }
  | { type: 'same' };

/**
 * Rounds each amount's share to whole percentages that sum to 100, by largest remainder. Equal remainders favour
 * the earlier amount. Every share of a zero total is 0.
 */
export function computeShares(amounts: readonly number[]): number[] {
  const total = amounts.reduce((sum, amount) => sum + amount, 0);
  if (total === 0) return amounts.map(() => 0);

  const shares = amounts.map((amount) => Math.floor((amount * 100) / total));
  const missingPercent = 100 - shares.reduce((sum, share) => sum + share, 0);
  const roundedUpIndexes = amounts
    .map((amount, index) => ({ index, remainder: (amount * 100) % total }))
    .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
    .slice(0, missingPercent)
    .map(({ index }) => index);
  return shares.map((share, index) => (roundedUpIndexes.includes(index) ? share + 1 : share));
}

/** Returns the days of `month` and of the same month a year earlier. The current month ends at `today`. */
export function getComparisonRanges(
  month: CalendarMonth,
  today: CalendarDate,
): { current: DateRange; previous: DateRange } {
  const current = getMonthRange(month);
  const previous = getMonthRange(shiftMonth(month, -12));
  if (month !== getMonth(today)) return { current, previous };
  return { current: { ...current, to: today }, previous: { ...previous, to: addMonths(today, -12) } };
}

/** Returns null when either total is 0, which has no meaningful percentage. */
export function computeSpendingChange(currentCents: number, previousCents: number): SpendingChange | null {
  if (currentCents === 0 || previousCents === 0) return null;
  const ratio = currentCents / previousCents;
  if (ratio > MAX_MULTIPLE) return { type: 'overMultiple', factor: MAX_MULTIPLE };
  if (ratio >= MIN_MULTIPLE) return { type: 'multiple', factor: Math.round(ratio) };

  const percent = Math.round((Math.abs(currentCents - previousCents) * 100) / previousCents);
  if (percent === 0) return { type: 'same' };
  // "100% below" would say that nothing was spent.
  return ratio > 1 ? { type: 'above', percent } : { type: 'below', percent: Math.min(percent, 99) };
}
