import * as fc from 'fast-check';

import { fitPendingLimit } from './planReminders';

function fitReminders(vaccineCount, medicationCount) {
  const createReminders = (source, length) => Array.from({ length }, () => ({ source, lines: [] }));
  return fitPendingLimit(
    createReminders('vaccines', vaccineCount),
    createReminders('medications', medicationCount),
  );
}

test('at most 60 reminders are pending', () => {
  fc.assert(
    fc.property(fc.nat(100), fc.nat(100), (vaccineCount, medicationCount) => {
      expect(fitReminders(vaccineCount, medicationCount).length).toBeLessThanOrEqual(60);
    }),
  );
});

test('20 slots stay reserved for vaccines', () => {
  fc.assert(
    fc.property(fc.nat(100), fc.nat(100), (vaccineCount, medicationCount) => {
      const vaccineReminders = fitReminders(vaccineCount, medicationCount).filter(
        ({ source }) => source === 'vaccines',
      );
      expect(vaccineReminders.length).toBeGreaterThanOrEqual(Math.min(vaccineCount, 20));
    }),
  );
});
