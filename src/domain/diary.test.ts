import { getDayNumber, inferMilestoneDate } from './diary';

const pet = { birthDate: '2024-02-29', arrivalDate: '2024-06-01', archivedOn: '2026-01-01' };

test.each([
  ['2024-05-31', null],
  ['2024-06-01', 1],
  ['2024-06-10', 10],
  ['2026-01-01', 580],
  ['2026-01-02', null],
])('the day number of %s is %s', (date, expected) => {
  expect(getDayNumber(pet, date)).toBe(expected);
});

test('a pet without dates has no day numbers', () => {
  expect(getDayNumber({ birthDate: null, arrivalDate: null, archivedOn: null }, '2026-01-01')).toBeNull();
});

test.each([
  ['came_home', '2026-06-14', '2024-06-01'],
  ['first_birthday', '2026-06-14', '2025-02-28'],
  ['first_birthday', '2025-02-27', null],
  ['first_bath', '2026-06-14', null],
])('the inferred date of %s on %s is %s', (milestoneKey, today, expected) => {
  expect(inferMilestoneDate(pet, milestoneKey, today)).toBe(expected);
});
