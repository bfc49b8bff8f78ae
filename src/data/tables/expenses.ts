import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EXPENSE_CATEGORIES } from '../../domain/schemas';
import { defineSearchTextColumn } from './columns';
import { definePetIdColumn } from './pets';

export const expenses = sqliteTable(
  'expenses',
  {
    id: text().primaryKey(),
    petId: definePetIdColumn(),
    amountCents: integer().notNull(),
    category: text({ enum: EXPENSE_CATEGORIES }).notNull(),
    date: text().notNull(),
    note: text(),
    searchText: defineSearchTextColumn(),
  },
  (table) => [
    index('expensesByDate').on(table.petId, table.date, table.id, table.category, table.amountCents),
  ],
);
