import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLiveQuery } from '../../data/hooks';
import { expenseYearsQuery, monthlyTotalsQuery } from '../../data/repositories/expenses';
import { type CalendarMonth, getMonth, getYear, getYearRange } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterContext';
import { Button, RADII, Row, Sheet, Text, Touchable, useTheme } from '../../ui';
import { InlineQueryFallback, useCurrentPet, YearGrid } from '../common';
import { listMonthsOfYear } from './months';
import { formatShortTotal } from './spendingText';

interface MonthCellProps {
  month: CalendarMonth;
  totalCents: number | undefined;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

function MonthCell({ month, totalCents, isSelected, ...touchableProps }: MonthCellProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const formatter = useFormatter();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.cell,
        {
          width: isLargeText ? '100%' : '30%',
          backgroundColor: isSelected ? colors.primary : colors.surface,
        },
      ]}
      {...touchableProps}
    >
      <Text variant="label" strong color={isSelected ? 'onPrimary' : 'text'}>
        {formatter.formatMonth(month, 'month')}
      </Text>
      {totalCents !== undefined && (
        <Text variant="caption" color={isSelected ? 'onPrimary' : 'textMuted'}>
          {formatShortTotal(totalCents, formatter)}
        </Text>
      )}
    </Touchable>
  );
}

interface MonthPickerSheetProps {
  petId: string;
  month: CalendarMonth;
  lastMonth: CalendarMonth;
  onSelect(month: CalendarMonth): void;
  onClose(): void;
}

/** Reaches any month in two taps: a year that has expenses, then a month, shown with its total. */
export function MonthPickerSheet({
  petId,
  month: selectedMonth,
  lastMonth,
  onSelect,
  onClose,
}: MonthPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { species } = useCurrentPet();
  const currentMonth = getMonth(useFormatter().options.today);
  const [year, setYear] = useState(getYear(selectedMonth));
  const yearsQuery = useLiveQuery(expenseYearsQuery, petId);
  const totalsQuery = useLiveQuery(
    monthlyTotalsQuery,
    { petId, ...getYearRange(year) },
    { keepsPreviousResult: true },
  );
  const years = new Set([getYear(currentMonth), getYear(selectedMonth), ...(yearsQuery.data ?? [])]);
  const totals = yearsQuery.data && totalsQuery.data;

  return (
    <Sheet title={t('expenses.months.title')} onClose={onClose}>
      {!totals && (
        <InlineQueryFallback queries={[yearsQuery, totalsQuery]} heights={[44, 248]} species={species} />
      )}
      {totals && (
        <>
          <YearGrid
            label={t('expenses.months.year')}
            years={[...years].sort((first, second) => second - first)}
            selectedYear={year}
            onSelect={setYear}
          />
          <Row wrap gap={8} align="stretch" role="radiogroup" aria-label={t('expenses.months.title')}>
            {listMonthsOfYear(year).map((month) => (
              <MonthCell
                key={month}
                month={month}
                totalCents={totals[month]}
                isSelected={month === selectedMonth}
                disabled={month > lastMonth}
                onPress={() => onSelect(month)}
              />
            ))}
          </Row>
        </>
      )}
      {selectedMonth !== currentMonth && (
        <Button
          variant="secondary"
          label={t('expenses.months.current')}
          onPress={() => onSelect(currentMonth)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    borderRadius: RADII.tile,
  },
});
