import type { ExpenseSummary } from '../../data/repositories/expenses';
import type { ExpenseCategory } from '../../domain/schemas';
import { computeShares } from '../../domain/spending';
import type { Formatter } from '../../i18n/formatter';
import { CATEGORY_STYLES } from './categoryStyles';
import { formatPercent } from './spendingText';

type CategoryShare = (typeof CATEGORY_STYLES)[ExpenseCategory] & {
  name: string;
  totalCents: number;
  /** Such as `42%`. A share that rounds to zero reads `<1%`. */
  shareText: string;
};

/** Lists the month's categories for display, largest first. */
export function listCategoryShares(
  { categoryTotals }: ExpenseSummary,
  formatter: Formatter,
): CategoryShare[] {
  const shares = computeShares(categoryTotals.map(({ totalCents }) => totalCents));
  return categoryTotals.map(({ category, totalCents }, index) => {
    const share = shares[index];
    return {
      ...CATEGORY_STYLES[category],
      name: formatter.options.t(`expenses.categories.${category}`),
      totalCents,
      shareText: share ? formatPercent(share, formatter) : `<${formatPercent(1, formatter)}`,
    };
  });
}
