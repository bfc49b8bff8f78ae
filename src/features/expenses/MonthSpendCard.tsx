import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { monthSpendQuery } from '../../data/repositories/expenses';
import { getMonth } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterContext';
import { StatCard, type StatCardContent } from '../../ui';
import { useCurrentDate, useCurrentPet } from '../common';
import { useSelectedMonth } from './selectedMonth';
import { describeChange, formatShortTotal } from './spendingText';

export function MonthSpendCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { selectMonth } = useSelectedMonth();
  const today = useCurrentDate();
  const month = getMonth(today);
  const pet = useCurrentPet();
  const spend = useLiveQuery(monthSpendQuery, { petId: pet.id, month, today });

  function getContent(): StatCardContent | undefined {
    if (!spend.data) return undefined;
    const showsPrompt = spend.data.totalCents === 0 && pet.archivedOn === null;
    const detail = showsPrompt ? t('expenses.card.nothingYet') : describeChange(spend.data, formatter);
    return {
      figure: formatShortTotal(spend.data.totalCents, formatter),
      lines: [formatter.formatMonth(month, 'month'), ...(detail === null ? [] : [detail])],
    };
  }

  function openExpenses(): void {
    selectMonth(month);
    router.navigate('/expenses');
  }

  return (
    <StatCard
      title={t('expenses.card.title')}
      icon={Wallet}
      tone="expenses"
      content={getContent()}
      queries={[spend]}
      onPress={openExpenses}
    />
  );
}
