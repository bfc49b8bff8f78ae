import {
  type CalendarDate,
  type CalendarMonth,
  type DateRange,
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
} from '../../domain/dates';
import type { Expense, ExpenseCategory } from '../../domain/schemas';
import { getComparisonRanges } from '../../domain/spending';
import type { Session } from '../database';
import { PAGE_SIZE, type PagedQuery, type Query } from '../query';

/** A list row shows a few lines of the note, which may have 20,000 characters. */
const NOTE_PREVIEW_LENGTH = 120;
const IN_RANGE = 'FROM expenses WHERE petId = ? AND date BETWEEN ? AND ?';
const RANGE_TOTAL = `(SELECT coalesce(sum(amountCents), 0) ${IN_RANGE})`;

export type ExpenseListRow = Omit<Expense, 'petId'>;

/** A month without expenses is absent. */
export type MonthlyTotals = Partial<Record<CalendarMonth, number>>;

interface MonthParameters {
  petId: string;
  month: CalendarMonth;
  today: CalendarDate;
}

export interface MonthSpend {
  totalCents: number;
  /** The totals of the ranges from `getComparisonRanges`. */
  comparison: { currentCents: number; previousCents: number };
}

export interface ExpenseSummary extends MonthSpend {
  month: CalendarMonth;
  /** Largest first. A category without expenses is absent. */
  categoryTotals: { category: ExpenseCategory; totalCents: number }[];
  /** For the year of `month` and the year before. */
  monthlyTotals: MonthlyTotals;
  /** The months of the pet's oldest and newest expense, or null when it has none. */
  recordedMonths: { first: CalendarMonth; last: CalendarMonth } | null;
}

/** The expenses of one month, newest first. `note` is cut to `NOTE_PREVIEW_LENGTH` code points. */
export const monthExpensesQuery: PagedQuery<Omit<MonthParameters, 'today'>, ExpenseListRow> = {
  name: 'monthExpenses',
  tables: ['expenses'],
  async run(session, { petId, month }, cursor) {
    const { from, to } = getMonthRange(month);
    const rows = await session.connection.query(
      `SELECT id, date, category, amountCents, substr(note, 1, ${NOTE_PREVIEW_LENGTH}) ${IN_RANGE}
       ${cursor ? 'AND (date, id) < (?, ?)' : ''} ORDER BY date DESC, id DESC LIMIT ${PAGE_SIZE}`,
      cursor ? [petId, from, cursor.date, cursor.date, cursor.id] : [petId, from, to],
    );
    return (rows as [string, CalendarDate, ExpenseCategory, number, string | null][]).map(
      ([id, date, category, amountCents, note]) => ({ id, date, category, amountCents, note }),
    );
  },
  getCursor: ({ date, id }) => ({ date, id }),
};

export const monthSpendQuery: Query<MonthParameters, MonthSpend> = {
  name: 'monthSpend',
  tables: ['expenses'],
  async run(session, { petId, month, today }) {
    const { current, previous } = getComparisonRanges(month, today);
    const [row] = await session.connection.query(
      `SELECT ${RANGE_TOTAL}, ${RANGE_TOTAL}, ${RANGE_TOTAL}`,
      [getMonthRange(month), current, previous].flatMap(({ from, to }) => [petId, from, to]),
    );
    const [totalCents, currentCents, previousCents] = row as [number, number, number];
    return { totalCents, comparison: { currentCents, previousCents } };
  },
};

/** The total of `month` without the expense `excludedId`, which need not be stored. */
export const otherExpensesTotalQuery: Query<
  { petId: string; month: CalendarMonth; excludedId: string },
  number
> = {
  name: 'otherExpensesTotal',
  tables: ['expenses'],
  async run(session, { petId, month, excludedId }) {
    const { from, to } = getMonthRange(month);
    const [row] = await session.connection.query(
      `SELECT coalesce(sum(amountCents), 0) ${IN_RANGE} AND id <> ?`,
      [petId, from, to, excludedId],
    );
    return Number(row?.[0]);
  },
};

export const monthlyTotalsQuery: Query<{ petId: string } & DateRange, MonthlyTotals> = {
  name: 'monthlyExpenseTotals',
  tables: ['expenses'],
  async run(session, { petId, from, to }) {
    const rows = await session.connection.query(
      `SELECT substr(date, 1, 7) AS month, sum(amountCents) ${IN_RANGE} GROUP BY month`,
      [petId, from, to],
    );
    return Object.fromEntries(rows);
  },
};

/** The years that have an expense. It steps through the index from one year to the next. */
export const expenseYearsQuery: Query<string, number[]> = {
  name: 'expenseYears',
  tables: ['expenses'],
  async run(session, petId) {
    const rows = await session.connection.query(
      `WITH RECURSIVE firstOfYear (date) AS (
         SELECT min(date) FROM expenses WHERE petId = ?1
         UNION ALL
         SELECT (SELECT min(date) FROM expenses WHERE petId = ?1 AND date > substr(firstOfYear.date, 1, 4) || '-12-31')
         FROM firstOfYear WHERE date IS NOT NULL
       )
       SELECT date FROM firstOfYear WHERE date IS NOT NULL`,
      [petId],
    );
    return (rows as [CalendarDate][]).map(([date]) => getYear(date));
  },
};

async function readCategoryTotals(
  session: Session,
  petId: string,
  { from, to }: DateRange,
): Promise<ExpenseSummary['categoryTotals']> {
  const rows = await session.connection.query(
    `SELECT category, sum(amountCents) AS totalCents ${IN_RANGE} GROUP BY category ORDER BY totalCents DESC, category`,
    [petId, from, to],
  );
  return (rows as [ExpenseCategory, number][]).map(([category, totalCents]) => ({ category, totalCents }));
}

async function readRecordedMonths(
  session: Session,
  petId: string,
): Promise<ExpenseSummary['recordedMonths']> {
  // SQLite answers min() or max() from one index entry only when it is the sole aggregate of its SELECT.
  const [row] = await session.connection.query(
    'SELECT (SELECT min(date) FROM expenses WHERE petId = ?), (SELECT max(date) FROM expenses WHERE petId = ?)',
    [petId, petId],
  );
  const [firstDate, lastDate] = row as (CalendarDate | null)[];
  return firstDate && lastDate ? { first: getMonth(firstDate), last: getMonth(lastDate) } : null;
}

/** Every figure above the list of the Expenses tab. */
export const expenseSummaryQuery: Query<MonthParameters, ExpenseSummary> = {
  name: 'expenseSummary',
  tables: ['expenses'],
  async run(session, parameters) {
    const { petId, month } = parameters;
    const year = getYear(month);
    return {
      month,
      ...(await monthSpendQuery.run(session, parameters)),
      categoryTotals: await readCategoryTotals(session, petId, getMonthRange(month)),
      monthlyTotals: await monthlyTotalsQuery.run(session, {
        petId,
        from: getYearRange(year - 1).from,
        to: getYearRange(year).to,
      }),
      recordedMonths: await readRecordedMonths(session, petId),
    };
  },
};
