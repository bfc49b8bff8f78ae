import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery, usePagedQuery } from '../../data/hooks';
import { expenseSummaryQuery, monthExpensesQuery } from '../../data/repositories/expenses';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, List, RowGroupItem, Screen, SectionTitle } from '../../ui';
import { EmptyState, QueryFallback, TabHeader, useCurrentDate, useCurrentPet } from '../common';
import { ExpenseRow } from './ExpenseRow';
import { MonthSummaryCard } from './MonthSummaryCard';
import { useSelectedMonth } from './selectedMonth';
import { YearComparisonCard } from './YearComparisonCard';

const QUERY_OPTIONS = { keepsPreviousResult: true };

function openNewExpense(): void {
  router.push('/expense/edit');
}

function MonthExpenses(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id: petId, name } = useCurrentPet();
  const { month } = useSelectedMonth();
  const summary = useLiveQuery(expenseSummaryQuery, { petId, month, today: useCurrentDate() }, QUERY_OPTIONS);
  const expenses = usePagedQuery(monthExpensesQuery, { petId, month }, QUERY_OPTIONS);

  if (!summary.data || !expenses.data || summary.isError || expenses.isError)
    return <QueryFallback queries={[summary, expenses]} heights={[268, 172, 132]} />;

  const rows = expenses.data;
  return (
    <List
      data={rows}
      keyExtractor={(expense) => expense.id}
      onEndReached={expenses.loadMore}
      ListHeaderComponent={
        <Column gap={12}>
          <MonthSummaryCard summary={summary.data} />
          {summary.data.recordedMonths ? (
            <YearComparisonCard summary={summary.data} />
          ) : (
            <EmptyState
              tone="expenses"
              icon={Wallet}
              title={t('expenses.empty.title')}
              message={t('expenses.empty.message', { name })}
              action={{ label: t('expenses.empty.action'), onPress: openNewExpense }}
            />
          )}
        </Column>
      }
      renderItem={({ item, index }) => {
        const isFirstOfDay = rows[index - 1]?.date !== item.date;
        return (
          <Column gap={8} style={isFirstOfDay && { paddingTop: 16 }}>
            {isFirstOfDay && <SectionTitle>{formatter.formatRelativeDate(item.date)}</SectionTitle>}
            <RowGroupItem isFirst={isFirstOfDay} isLast={rows[index + 1]?.date !== item.date}>
              <ExpenseRow expense={item} />
            </RowGroupItem>
          </Column>
        );
      }}
    />
  );
}

export function ExpensesScreen(): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  return (
    <Screen
      isTab
      scrolls={false}
      header={
        <TabHeader
          title={t('common.tabs.expenses')}
          addAction={{ label: t('expenses.add'), onPress: openNewExpense }}
        />
      }
    >
      <MonthExpenses key={pet.id} />
    </Screen>
  );
}
