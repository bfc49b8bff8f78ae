import { type ReactElement, type ReactNode, useState } from 'react';

import { type CalendarMonth, getMonth } from '../../domain/dates';
import { createRequiredContext } from '../../platform/createRequiredContext';
import { useCurrentDate, useCurrentPet } from '../common';

type Selection = { petId: string; month: CalendarMonth } | null;

const [SelectionContext, useSelection] =
  createRequiredContext<[Selection, (selection: Selection) => void]>('ExpenseMonthContext');

/** Holds the month of the Expenses tab above the navigator, because the form and Home's card also set it. */
export function ExpenseMonthProvider({ children }: { children: ReactNode }): ReactElement {
  return <SelectionContext value={useState<Selection>(null)}>{children}</SelectionContext>;
}

/** The current month is not stored as a selection, so that the tab follows the calendar over midnight. */
export function useSelectedMonth(): { month: CalendarMonth; selectMonth(month: CalendarMonth): void } {
  const [selection, setSelection] = useSelection();
  const petId = useCurrentPet().id;
  const currentMonth = getMonth(useCurrentDate());
  return {
    month: selection?.petId === petId ? selection.month : currentMonth,
    selectMonth: (month) => setSelection(month === currentMonth ? null : { petId, month }),
  };
}
