import * as z from 'zod';

import { encodeIssue } from '../validation';
import { calendarDateSchema, defineOptional, defineText, idSchema, MAX_LONG_TEXT_LENGTH } from './fields';

export const EXPENSE_CATEGORIES = ['food', 'medical', 'grooming', 'supplies', 'services', 'other'] as const;
export const MAX_AMOUNT_CENTS = 100_000_000;

const amountIssue = encodeIssue('amountOutOfRange');

export const expenseSchema = z.object({
  id: idSchema,
  petId: idSchema,
  amountCents: z.int(amountIssue).min(1, amountIssue).max(MAX_AMOUNT_CENTS, amountIssue),
  category: z.enum(EXPENSE_CATEGORIES),
  date: calendarDateSchema,
  note: defineOptional(defineText(MAX_LONG_TEXT_LENGTH)),
});

export type Expense = z.output<typeof expenseSchema>;
export type ExpenseCategory = Expense['category'];
