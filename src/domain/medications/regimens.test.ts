import { createMedication, editMedication, stopMedication } from '../../../test/medications';
import { listRegimens } from './regimens';

const NOW = '2026-06-14T10:00';

function createDosedMedication(fields = {}) {
  return createMedication(fields, ['2026-06-14 08:00']);
}

function formatRegimens({ schedule }) {
  return listRegimens(schedule).map(
    ({ dose, times, startsOn, endsOn }) => `${dose} at ${times} from ${startsOn} to ${endsOn}`,
  );
}

test('an unedited schedule has one regimen', () => {
  expect(formatRegimens(createMedication())).toEqual(['2 units at 08:00,20:00 from 2026-06-10 to null']);
});

test('a stop between two doses adds no regimen', () => {
  expect(formatRegimens(stopMedication(createDosedMedication(), NOW))).toEqual([
    '2 units at 08:00,20:00 from 2026-06-10 to 2026-06-14',
  ]);
});

test('a schedule that was stopped before its first dose has its own values', () => {
  expect(formatRegimens(stopMedication(createMedication({ startsOn: '2026-06-14' }), NOW))).toEqual([
    '2 units at 08:00,20:00 from 2026-06-14 to 2026-06-14',
  ]);
});

test('the day on which the times change belongs to the new regimen', () => {
  expect(formatRegimens(editMedication(createDosedMedication(), { times: ['11:00', '23:00'] }, NOW))).toEqual(
    [
      '2 units at 11:00,23:00 from 2026-06-14 to null',
      '2 units at 08:00,20:00 from 2026-06-10 to 2026-06-13',
    ],
  );
});

test('a changed dose keeps its own dates after a stop', () => {
  const edited = editMedication(createDosedMedication(), { dose: '3 units' }, NOW);
  expect(formatRegimens(stopMedication(edited, '2026-06-20T10:00'))).toEqual([
    '3 units at 08:00,20:00 from 2026-06-14 to 2026-06-20',
    '2 units at 08:00,20:00 from 2026-06-10 to 2026-06-13',
  ]);
});

test('a restarted course keeps the gap', () => {
  const restarted = editMedication(createMedication({ endsOn: '2026-06-11' }), { endsOn: null }, NOW);
  expect(formatRegimens(restarted)).toEqual([
    '2 units at 08:00,20:00 from 2026-06-14 to null',
    '2 units at 08:00,20:00 from 2026-06-10 to 2026-06-11',
  ]);
});
