import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ExpenseSummary } from '../../data/repositories/expenses';
import { type CalendarMonth, getMonth, getYear, shiftMonth } from '../../domain/dates';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import {
  Card,
  ComparisonBarChart,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Sheet,
  Text,
  Touchable,
  useTheme,
} from '../../ui';
import { Amount } from './Amount';
import { CATEGORY_STYLES } from './categoryStyles';
import { LegendItem } from './LegendItem';
import { getLastMonth, listMonthsOfYear, sumYear } from './months';
import { useSelectedMonth } from './selectedMonth';

const CURRENT_YEAR_COLOR = CATEGORY_STYLES.food.color;
const PREVIOUS_YEAR_COLORS = { light: '#CFC7B8', dark: '#626B65' };

/** The narrow Chinese name, such as `12月`, is wider than its bars, so only the number is kept. */
function formatAxisLabel(month: CalendarMonth, formatter: Formatter): string {
  return formatter.formatMonth(month, 'narrowMonth').replace('月', '');
}

/** The chart's figures as text. */
function YearTableSheet({ summary, onClose }: { summary: ExpenseSummary; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const { monthlyTotals } = summary;
  const year = getYear(summary.month);
  const lastMonth = getLastMonth(summary, getMonth(formatter.options.today));

  function describeTotal(totalYear: number, totalCents = 0): string {
    return t('expenses.comparison.yearTotal', { year: totalYear, total: formatter.formatMoney(totalCents) });
  }

  /** Large text stacks this amount below the previous year's, where it needs its own year label. */
  function renderCurrentTotal(totalCents = 0): ReactElement {
    if (!isLargeText) return <Amount amountCents={totalCents} />;
    return (
      <Text variant="caption" strong>
        {describeTotal(year, totalCents)}
      </Text>
    );
  }

  return (
    <Sheet title={t('expenses.comparison.tableTitle', { year, previousYear: year - 1 })} onClose={onClose}>
      <RowGroup>
        <ListRow
          title={t('expenses.total')}
          subtitle={describeTotal(year - 1, sumYear(monthlyTotals, year - 1))}
          trailing={renderCurrentTotal(sumYear(monthlyTotals, year))}
        />
      </RowGroup>
      <RowGroup>
        {listMonthsOfYear(year).map((month) => (
          <ListRow
            key={month}
            title={formatter.formatMonth(month, 'month')}
            subtitle={describeTotal(year - 1, monthlyTotals[shiftMonth(month, -12)])}
            trailing={month <= lastMonth && renderCurrentTotal(monthlyTotals[month])}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function YearComparisonCard({ summary }: { summary: ExpenseSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const previousYearColor = PREVIOUS_YEAR_COLORS[useTheme().colorScheme];
  const { selectMonth } = useSelectedMonth();
  const [isTableOpen, setIsTableOpen] = useState(false);
  const { monthlyTotals } = summary;
  const year = getYear(summary.month);
  const months = listMonthsOfYear(year);

  function selectMonthAt(index: number): void {
    const month = months[index];
    if (month && month <= getLastMonth(summary, getMonth(formatter.options.today))) selectMonth(month);
  }

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between" style={styles.header}>
        <Touchable onPress={() => setIsTableOpen(true)} style={styles.title}>
          <Text strong>{t('expenses.comparison.title')}</Text>
          <Icon icon={ChevronRight} color="textMuted" size={16} />
        </Touchable>
        <Row aria-hidden gap={12}>
          <LegendItem label={String(year - 1)} color={previousYearColor} />
          <LegendItem label={String(year)} color={CURRENT_YEAR_COLOR} />
        </Row>
      </Row>
      <ComparisonBarChart
        label={t('expenses.comparison.chart', {
          year,
          total: formatter.formatMoney(sumYear(monthlyTotals, year)),
          previousYear: year - 1,
          previousTotal: formatter.formatMoney(sumYear(monthlyTotals, year - 1)),
        })}
        groups={months.map((month) => ({
          label: formatAxisLabel(month, formatter),
          current: monthlyTotals[month] ?? 0,
          previous: monthlyTotals[shiftMonth(month, -12)] ?? 0,
        }))}
        currentColor={CURRENT_YEAR_COLOR}
        previousColor={previousYearColor}
        selectedIndex={months.indexOf(summary.month)}
        onSelectIndex={selectMonthAt}
      />
      {isTableOpen && <YearTableSheet summary={summary} onClose={() => setIsTableOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 4, paddingBottom: 12, paddingHorizontal: 12 },
  header: { columnGap: 12, paddingHorizontal: 4 },
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
});
