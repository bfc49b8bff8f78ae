import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrencySymbol } from '../../domain/amountInput';
import { getMonth } from '../../domain/dates';
import { formatDecimalInput } from '../../domain/numberInput';
import { type Expense, EXPENSE_CATEGORIES } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { ChoiceField, DateField, NumberField, RowGroup, TextField } from '../../ui';
import { RecordForm, RecordFormLoader, useCurrentPet, useDeleteWithUndo, useRecordForm } from '../common';
import { CATEGORY_STYLES } from './categoryStyles';
import { createExpenseFormSchema } from './expenseFormSchema';
import { useSelectedMonth } from './selectedMonth';

function formatAmountInput(amountCents: number, decimalSeparator: string): string {
  return formatDecimalInput(amountCents / 100, decimalSeparator, amountCents % 100 === 0 ? 0 : 2);
}

function ExpenseForm({ expense }: { expense: Expense | null }): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const deleteWithUndo = useDeleteWithUndo();
  const { selectMonth } = useSelectedMonth();
  const { today, currency, languageTag } = useFormatter().options;
  const { decimalSeparator } = usePlatform().device.getLocale();
  const locale = { currency, languageTag, decimalSeparator };
  const form = useRecordForm(createExpenseFormSchema(today, locale, expense), {
    amountCents: expense ? formatAmountInput(expense.amountCents, decimalSeparator) : '',
    category: expense?.category ?? 'food',
    date: expense?.date ?? today,
    note: expense?.note ?? '',
  });

  return (
    <RecordForm
      form={form}
      title={t(expense ? 'expenses.form.editTitle' : 'expenses.add')}
      pet={pet}
      save={(writer, values) => writer.save('expenses', { id: expense?.id, petId: pet.id, ...values })}
      onSaved={(savedExpense) => selectMonth(getMonth(savedExpense.date))}
      onDelete={expense ? () => deleteWithUndo('expenses', expense.id) : undefined}
    >
      <NumberField
        name="amountCents"
        label={t('expenses.form.amount')}
        prefix={getCurrencySymbol(locale)}
        autoFocus={expense === null}
      />
      <ChoiceField
        name="category"
        label={t('expenses.form.category')}
        options={EXPENSE_CATEGORIES.map((value) => ({
          value,
          label: t(`expenses.categories.${value}`),
          icon: CATEGORY_STYLES[value].icon,
        }))}
      />
      <RowGroup>
        <DateField name="date" label={t('expenses.form.date')} />
        <TextField
          name="note"
          label={t('expenses.form.note')}
          placeholder={t('expenses.form.notePlaceholder')}
          multiline
        />
      </RowGroup>
    </RecordForm>
  );
}

export function ExpenseEditScreen(): ReactElement {
  return (
    <RecordFormLoader kind="expenses">{(expense) => <ExpenseForm expense={expense} />}</RecordFormLoader>
  );
}
