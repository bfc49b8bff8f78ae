import * as z from 'zod';

import { type AmountLocale, parseAmount } from '../../domain/amountInput';
import type { CalendarDate } from '../../domain/dates';
import { defineOptionalTextInput, definePastDateInput } from '../../domain/formFields';
import { type Expense, expenseSchema } from '../../domain/schemas';
import { encodeIssue } from '../../domain/validation';

/** The `amountCents` field holds the typed amount, and parses to hundredths. */
export function createExpenseFormSchema(
  today: CalendarDate,
  locale: AmountLocale,
  storedExpense: Expense | null,
) {
  const { shape } = expenseSchema;
  return z.object({
    amountCents: z
      .string()
      .transform((text, context) => {
        const result = parseAmount(text, locale);
        if ('amountCents' in result) return result.amountCents;
        context.addIssue(encodeIssue(result.errorCode, locale.currency));
        return z.NEVER;
      })
      .pipe(shape.amountCents),
    category: shape.category,
    date: definePastDateInput(today, storedExpense?.date),
    note: defineOptionalTextInput(shape.note),
  });
}
