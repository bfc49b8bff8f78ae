import { setTimeZone } from '../../test/time';
import { addDays, addMonths, countDaysBetween, getMonthRange, shiftMonth } from './dates';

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

test('getMonthRange reaches the last four-digit date east of UTC', () => {
  setTimeZone('Asia/Shanghai');
  expect(getMonthRange('9999-12').to).toBe('9999-12-31');
});
