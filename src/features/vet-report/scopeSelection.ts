import type { ReportScope } from '../../data/repositories/vetReport';
import { addMonths, type CalendarDate, type DateRange } from '../../domain/dates';

export const SCOPE_CHOICES = ['all', 'year', 'quarter', 'dates', 'case'] as const;

/** The controls' values. `range` and `caseId` are kept while another choice is selected. */
export interface ScopeSelection {
  choice: (typeof SCOPE_CHOICES)[number];
  range: DateRange;
  caseId: string | null;
}

export function getLastMonths(monthCount: number, today: CalendarDate): DateRange {
  return { from: addMonths(today, -monthCount), to: today };
}

/** Returns null when `case` is chosen and no case is selected. */
export function toReportScope(
  { choice, range, caseId }: ScopeSelection,
  today: CalendarDate,
): ReportScope | null {
  switch (choice) {
    case 'all':
      return { kind: 'all' };
    case 'year':
      return { kind: 'range', range: getLastMonths(12, today) };
    case 'quarter':
      return { kind: 'range', range: getLastMonths(3, today) };
    case 'dates':
      return { kind: 'range', range };
    case 'case':
      return caseId === null ? null : { kind: 'case', caseId };
  }
}
