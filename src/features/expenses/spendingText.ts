import type { MonthSpend } from '../../data/repositories/expenses';
import { computeSpendingChange } from '../../domain/spending';
import type { Formatter } from '../../i18n/formatter';

/** Totals from this size on lose their hundredths where space is short. */
const MIN_ROUNDED_CENTS = 10_000_000;

export function formatPercent(percent: number, formatter: Formatter): string {
  return formatter.formatNumber(percent / 100, { style: 'percent' });
}

/** Formats a total for a narrow space: `$248.60`, but `$600,000,000`. */
export function formatShortTotal(totalCents: number, formatter: Formatter): string {
  if (totalCents < MIN_ROUNDED_CENTS) return formatter.formatMoney(totalCents);
  return formatter.formatNumber(totalCents / 100, {
    style: 'currency',
    currency: formatter.options.currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
}

/** Returns a phrase such as `12% below last year`, or null when there is nothing to compare. */
export function describeChange({ comparison }: MonthSpend, formatter: Formatter): string | null {
  const { t } = formatter.options;
  const change = computeSpendingChange(comparison.currentCents, comparison.previousCents);
  if (change === null) return null;
  if (change.type === 'same') return t('expenses.change.same');
  if ('factor' in change)
    return t(`expenses.change.${change.type}`, { factor: formatter.formatNumber(change.factor) });
  return t(`expenses.change.${change.type}`, { percent: formatPercent(change.percent, formatter) });
}
