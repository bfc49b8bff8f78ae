import { addDays, addMonths, countDaysBetween, getMonthRange, shiftMonth } from './dates';
import { definePastDateInput } from './formFields';
import { countDaysTogether, getAge } from './petAge';

test('addDays crosses a leap day', () => {
  expect(addDays('2023-03-01', 365)).toBe('2024-02-29');
});

test('countDaysBetween ignores a daylight-saving change', () => {
  expect(countDaysBetween('2026-03-01', '2026-03-10')).toBe(9);
});

test('shiftMonth crosses a year boundary', () => {
  expect(shiftMonth('2026-01', -1)).toBe('2025-12');
});

test('addMonths ends on the last day of a shorter month', () => {
  expect(addMonths('2026-01-31', 1)).toBe('2026-02-28');
});

test('getMonthRange includes a leap day', () => {
  expect(getMonthRange('2024-02')).toEqual({ from: '2024-02-01', to: '2024-02-29' });
});

test('days together are 1 when the arrival date is still ahead after a flight west', () => {
  expect(
    countDaysTogether({ arrivalDate: '2026-06-15', birthDate: null, archivedOn: null }, '2026-06-14'),
  ).toBe(1);
});

test('an unchanged future date is accepted', () => {
  expect(definePastDateInput('2026-06-14', '2026-06-15').safeParse('2026-06-15').success).toBe(true);
});

test.each([
  ['2026-06-10', { unit: 'day', count: 4 }],
  ['2026-04-14', { unit: 'week', count: 8 }],
  ['2024-06-15', { unit: 'month', count: 23 }],
  ['2024-06-14', { unit: 'year', count: 2 }],
])('a pet born on %s is %j on 2026-06-14', (birthDate, expected) => {
  expect(getAge({ birthDate, arrivalDate: null, archivedOn: null }, '2026-06-14')).toEqual(expected);
});
