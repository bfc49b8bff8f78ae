import { type CalendarDate, shiftMonth } from '../../src/domain/dates';
import type { ExpenseCategory } from '../../src/domain/schemas';
import { defineSave, type SaveEvent } from './history';

type ExpenseRow = [date: CalendarDate, category: ExpenseCategory, amountCents: number, note: string];

const ONE_OFF_EXPENSES: Record<string, ExpenseRow> = {
  kibble: ['2026-06-14', 'food', 6490, 'Salmon kibble, 6 kg'],
  grooming: ['2026-06-14', 'grooming', 3500, 'Summer trim'],
  'check-up': ['2026-06-14', 'medical', 6460, 'Check-up'],
  treats: ['2026-06-09', 'food', 3950, 'Freeze-dried chicken'],
  'day-care': ['2026-06-08', 'services', 1240, 'Half a day at day care'],
  towel: ['2026-06-05', 'supplies', 2480, 'Beach towel and a floating ball'],
  prints: ['2026-06-02', 'other', 740, 'Photo prints'],
  ear: ['2026-05-03', 'medical', 24800, 'Ear swabs and drops'],
  cake: ['2026-04-02', 'other', 2800, 'Birthday cake'],
  harness: ['2026-03-21', 'supplies', 9200, 'Hiking harness'],
  leptospirosis: ['2026-03-03', 'medical', 13500, 'Leptospirosis booster and dental clean'],
  coat: ['2026-01-17', 'supplies', 5800, 'Winter coat'],
  'winter-sitter': ['2025-12-24', 'services', 12000, 'Sitter, three nights'],
  booster: ['2025-11-02', 'medical', 18600, 'Annual boosters'],
  bed: ['2025-10-11', 'supplies', 6900, 'A bigger bed'],
  licence: ['2025-08-04', 'other', 4000, 'Dog licence'],
  rabies: ['2025-06-20', 'medical', 4500, 'Rabies booster'],
  'summer-sitter': ['2025-06-06', 'services', 16400, 'Sitter, four nights'],
  allergy: ['2025-03-22', 'medical', 15200, 'Allergy tests'],
  training: ['2024-09-07', 'services', 9000, 'Recall class'],
};

const MONTH_COUNT = 24;

function listMonthlyExpenses(): [string, ExpenseRow][] {
  return Array.from({ length: MONTH_COUNT }, (_, index): [string, ExpenseRow][] => {
    const month = shiftMonth('2026-05', -index);
    const extra: ExpenseRow =
      index % 2 === 0
        ? [`${month}-21`, 'grooming', 3200 + (index % 3) * 900, 'Bath and brush']
        : [`${month}-12`, 'supplies', 1450 + (index % 5) * 800, 'Chews and waste bags'];
    return [
      [`food-${index}`, [`${month}-04`, 'food', 8900 + ((index * 7) % 5) * 650, 'Kibble and treats']],
      [`extra-${index}`, extra],
    ];
  }).flat();
}

export function listMochiExpenses(): SaveEvent[] {
  return [...Object.entries(ONE_OFF_EXPENSES), ...listMonthlyExpenses()].map(
    ([name, [date, category, amountCents, note]]) =>
      defineSave(date, 'expenses', {
        id: `expense-${name}`,
        petId: 'mochi',
        date,
        category,
        amountCents,
        note,
      }),
  );
}
