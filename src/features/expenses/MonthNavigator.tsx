import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ExpenseSummary } from '../../data/repositories/expenses';
import { getMonth, shiftMonth } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterContext';
import { Icon, IconButton, Row, Text, Touchable } from '../../ui';
import { useCurrentDate, useCurrentPet } from '../common';
import { MonthPickerSheet } from './MonthPickerSheet';
import { getLastMonth } from './months';
import { useSelectedMonth } from './selectedMonth';

export function MonthNavigator({ summary }: { summary: ExpenseSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const petId = useCurrentPet().id;
  const { month, selectMonth } = useSelectedMonth();
  const lastMonth = getLastMonth(summary, getMonth(useCurrentDate()));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthName = formatter.formatMonth(summary.month);

  return (
    <Row style={styles.row}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={t('expenses.months.previous')}
        disabled={summary.recordedMonths === null || month <= summary.recordedMonths.first}
        onPress={() => selectMonth(shiftMonth(month, -1))}
      />
      <Touchable
        aria-label={t('expenses.months.choose', { month: monthName })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.title}
      >
        <Text strong align="center" maxScale={1.4}>
          {monthName}
        </Text>
        <Icon icon={ChevronDown} color="textMuted" size={16} />
      </Touchable>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={t('expenses.months.next')}
        disabled={month >= lastMonth}
        onPress={() => selectMonth(shiftMonth(month, 1))}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          petId={petId}
          month={month}
          lastMonth={lastMonth}
          onSelect={(selectedMonth) => {
            selectMonth(selectedMonth);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -12 },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
});
