import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { otherExpensesTotalQuery } from '../../data/repositories/expenses';
import { getCurrencySymbol } from '../../domain/amountInput';
import { getMonth, getYear } from '../../domain/dates';
import { formatDecimalInput } from '../../domain/numberInput';
import { type Expense, EXPENSE_CATEGORIES } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { ChoiceField, DateField, NumberField, RowGroup, Section, TextField } from '../../ui';
import {
  PetAvatar,
  RecordForm,
  RecordFormLoader,
  useCurrentPet,
  useDeleteWithUndo,
  useRecordForm,
  useRecordId,
} from '../common';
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
  const formatter = useFormatter();
  const { today, currency, languageTag } = formatter.options;
  const { decimalSeparator } = usePlatform().device.getLocale();
  const locale = { currency, languageTag, decimalSeparator };
  const id = useRecordId(expense);
  const schema = createExpenseFormSchema(today, locale, expense);
  const form = useRecordForm(schema, {
    amountCents: expense ? formatAmountInput(expense.amountCents, decimalSeparator) : '',
    category: expense?.category ?? 'food',
    date: expense?.date ?? today,
    note: expense?.note ?? '',
  });
  const [amountText, date] = useWatch({ control: form.control, name: ['amountCents', 'date'] });
  const month = getMonth(date);
  const otherCents = useLiveQuery(otherExpensesTotalQuery, { petId: pet.id, month, excludedId: id }).data;

  function getCaption(): string {
    if (otherCents === undefined) return '';
    const typedCents = schema.shape.amountCents.safeParse(amountText).data;
    return t(typedCents === undefined ? 'expenses.form.monthTotal' : 'expenses.form.newMonthTotal', {
      month: formatter.formatMonth(month, getYear(date) === getYear(today) ? 'month' : 'monthAndYear'),
      total: formatter.formatMoney(otherCents + (typedCents ?? 0)),
    });
  }

  return (
    <RecordForm
      form={form}
      title={t(expense ? 'expenses.form.editTitle' : 'expenses.add')}
      pet={pet}
      save={(writer, values) => writer.save('expenses', { id, petId: pet.id, ...values })}
      onSaved={(savedExpense) => selectMonth(getMonth(savedExpense.date))}
      onDelete={expense ? () => deleteWithUndo('expenses', id) : undefined}
    >
      <NumberField
        name="amountCents"
        label={t('expenses.form.amount')}
        tone="expenses"
        icon={Wallet}
        prefix={getCurrencySymbol(locale)}
        picture={<PetAvatar pet={pet} size={72} />}
        caption={getCaption()}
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
      <Section title={t('expenses.form.details')}>
        <RowGroup>
          <DateField name="date" label={t('expenses.form.date')} />
          <TextField
            name="note"
            label={t('expenses.form.note')}
            placeholder={t('expenses.form.notePlaceholder')}
            multiline
          />
        </RowGroup>
      </Section>
    </RecordForm>
  );
}

export function ExpenseEditScreen(): ReactElement {
  return (
    <RecordFormLoader kind="expenses">{(expense) => <ExpenseForm expense={expense} />}</RecordFormLoader>
  );
}
