import type { ExpenseSummary, MonthlyTotals } from '../../data/repositories/expenses';
import { type CalendarMonth, shiftMonth } from '../../domain/dates';

export function listMonthsOfYear(year: number): CalendarMonth[] {
  return Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));
}

export function sumYear(monthlyTotals: MonthlyTotals, year: number): number {
  return listMonthsOfYear(year).reduce((sum, month) => sum + (monthlyTotals[month] ?? 0), 0);
}

/** Returns the last month that can be opened. An imported expense may be dated after `currentMonth`. */
export function getLastMonth({ recordedMonths }: ExpenseSummary, currentMonth: CalendarMonth): CalendarMonth {
  return recordedMonths && recordedMonths.last > currentMonth ? recordedMonths.last : currentMonth;
}
