import { createMedication } from '../../../test/medications';
import { calendarDateSchema } from '../schemas';
import { ALL_DATES, iterateDoses, listPeriods } from './periods';

test('a schedule that ends on the last four-digit date yields no dose after it', () => {
  const { schedule } = createMedication({ endsOn: '9999-12-31', times: ['08:00'] });
  const [, secondDose] = iterateDoses(schedule, '9999-12-31');
  expect(secondDose).toBeUndefined();
});

test('an earlier period that ends on the last four-digit date overrides the current values', () => {
  const earlierPeriod = {
    from: '2026-06-10',
    to: '9999-12-31',
    dose: '1 unit',
    times: ['09:00'],
    intervalDays: 1,
  };
  const { schedule } = createMedication({ earlierPeriods: [earlierPeriod] });
  expect(listPeriods(schedule).map(({ dose }) => dose)).toEqual(['1 unit']);
});

test('ALL_DATES reaches the last date that a record can have', () => {
  expect(ALL_DATES.to).toBe(calendarDateSchema.parse('9999-12-31'));
});
