import { countDaysTogether, getAge } from './petAge';

test('days together are 1 when the arrival date is still ahead after a flight west', () => {
  expect(
    countDaysTogether({ arrivalDate: '2026-06-15', birthDate: null, archivedOn: null }, '2026-06-14'),
  ).toBe(1);
});

test.each([
  ['2026-06-10', { unit: 'day', count: 4 }],
  ['2026-04-14', { unit: 'week', count: 8 }],
  ['2024-06-15', { unit: 'month', count: 23 }],
  ['2024-06-14', { unit: 'year', count: 2 }],
])('a pet born on %s is %j on 2026-06-14', (birthDate, expected) => {
  expect(getAge({ birthDate, arrivalDate: null, archivedOn: null }, '2026-06-14')).toEqual(expected);
});
