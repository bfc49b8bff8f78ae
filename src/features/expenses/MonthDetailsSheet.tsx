import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExpenseSummary } from '../../data/repositories/expenses';
import { getMonth, getMonthRange } from '../../domain/dates';
import { getComparisonRanges } from '../../domain/spending';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import { Hint, ListRow, RowGroup, Sheet } from '../../ui';
import { Amount } from './Amount';
import { listCategoryShares } from './categoryShares';

/** Names the total and the days that the percentage change is measured against. */
function describeBaseline({ month, comparison }: ExpenseSummary, formatter: Formatter): string {
  const { t, today } = formatter.options;
  const { to } = getComparisonRanges(month, today).previous;
  const amount = formatter.formatMoney(comparison.previousCents);
  return to === getMonthRange(getMonth(to)).to
    ? t('expenses.change.wholeMonth', { amount, month: formatter.formatMonth(getMonth(to)) })
    : t('expenses.change.sameDays', { amount, date: formatter.formatDate(to, 'longWithoutYear') });
}

export function MonthDetailsSheet({
  summary,
  onClose,
}: {
  summary: ExpenseSummary;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Sheet title={formatter.formatMonth(summary.month)} onClose={onClose}>
      <RowGroup>
        {listCategoryShares(summary, formatter).map(({ name, icon, tone, totalCents, shareText }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={shareText}
            tile={{ icon, tone }}
            trailing={<Amount amountCents={totalCents} />}
          />
        ))}
        <ListRow title={t('expenses.total')} trailing={<Amount amountCents={summary.totalCents} />} />
      </RowGroup>
      {summary.comparison.previousCents > 0 && <Hint>{describeBaseline(summary, formatter)}</Hint>}
    </Sheet>
  );
}
