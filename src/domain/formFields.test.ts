import { definePastDateInput } from './formFields';

test('an unchanged future date is accepted', () => {
  expect(definePastDateInput('2026-06-14', '2026-06-15').safeParse('2026-06-15').success).toBe(true);
});

test('a changed future date is rejected', () => {
  expect(() => definePastDateInput('2026-06-14', '2026-06-15').parse('2026-06-16')).toThrow('futureDate');
});
