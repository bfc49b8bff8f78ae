import { addDays } from './dates';
import {
  findYoungAnimalInterval,
  getStandardIntervalDays,
  getVaccineState,
  listPresetKeys,
  planRepeatDose,
} from './vaccines';

const birthDate = '2026-01-01';

test.each([
  [
    'dog',
    [
      'rabies',
      'canine_core',
      'leptospirosis',
      'kennel_cough',
      'canine_influenza',
      'internal_deworming',
      'external_parasite',
    ],
  ],
  ['cat', ['rabies', 'feline_core', 'feline_leukemia', 'internal_deworming', 'external_parasite']],
  ['other', ['rabies', 'internal_deworming', 'external_parasite']],
])('lists the presets of species %s', (species, expected) => {
  expect(listPresetKeys(species)).toEqual(expected);
});

test.each([
  ['rabies', '2023-03-01', '2024-02-29'],
  ['rabies', '2024-03-01', '2025-03-01'],
  ['internal_deworming', '2026-01-01', '2026-04-01'],
  ['external_parasite', '2026-01-01', '2026-01-31'],
])('%s given on %s is due on %s', (presetKey, givenOn, expected) => {
  expect(addDays(givenOn, getStandardIntervalDays(presetKey))).toBe(expected);
});

test.each([
  ['2026-06-13', 'overdue'],
  ['2026-06-14', 'dueSoon'],
  ['2026-07-14', 'dueSoon'],
  ['2026-07-15', 'ok'],
])('on 2026-06-14 the state of a dose due on %s is %s', (nextDueOn, expected) => {
  expect(getVaccineState(nextDueOn, '2026-06-14')).toBe(expected);
});

describe('findYoungAnimalInterval', () => {
  test.each([
    ['canine_core', 111, false, 21],
    ['canine_core', 112, true, undefined],
    ['feline_core', 56, true, 21],
    ['leptospirosis', 364, true, 21],
    ['leptospirosis', 365, true, undefined],
    ['leptospirosis', 100, false, undefined],
    ['canine_influenza', 100, true, 21],
    ['feline_leukemia', 100, true, 21],
    ['internal_deworming', 69, false, 14],
    ['internal_deworming', 70, false, 30],
    ['internal_deworming', 188, false, 30],
    ['internal_deworming', 189, false, undefined],
    ['rabies', 84, true, undefined],
    ['canine_core', -1, true, undefined],
  ])(
    '%s at %i days of age, isFirstDose %s, has the interval %s',
    (presetKey, ageInDays, isFirstDose, expected) => {
      const givenOn = addDays(birthDate, ageInDays);
      expect(findYoungAnimalInterval({ presetKey, givenOn, birthDate, isFirstDose })?.intervalDays).toBe(
        expected,
      );
    },
  );

  test('returns null without a birth date', () => {
    expect(
      findYoungAnimalInterval({
        presetKey: 'canine_core',
        givenOn: birthDate,
        birthDate: null,
        isFirstDose: true,
      }),
    ).toBeNull();
  });
});

describe('planRepeatDose', () => {
  function createDose(presetKey, givenOn, intervalDays, dueDateEdited) {
    return { presetKey, givenOn, nextDueOn: addDays(givenOn, intervalDays), dueDateEdited };
  }

  test.each([
    [
      'the young-animal interval before a manual one',
      createDose('canine_core', '2026-02-26', 28, true),
      '2026-03-26',
      21,
      false,
    ],
    [
      'the standard interval once the series is complete',
      createDose('canine_core', '2026-04-09', 21, false),
      '2026-04-30',
      365,
      false,
    ],
    [
      'the standard interval for the second dose of a first course',
      createDose('leptospirosis', '2026-03-01', 21, false),
      '2026-03-22',
      365,
      false,
    ],
    ['a manual interval', createDose('rabies', '2027-01-01', 1095, true), '2030-01-05', 1095, true],
    [
      'the previous interval of a custom vaccine',
      createDose(null, '2026-05-01', 45, null),
      '2026-06-14',
      45,
      true,
    ],
    [
      'an imported interval that no rule produces',
      createDose('rabies', '2027-01-01', 1095, null),
      '2030-01-05',
      1095,
      true,
    ],
    [
      'the standard interval after an imported young-animal one',
      createDose('canine_core', '2026-04-09', 21, null),
      '2026-04-30',
      365,
      false,
    ],
    [
      'one day for an imported due date before its dose',
      createDose(null, '2026-05-01', -5, null),
      '2026-06-14',
      1,
      true,
    ],
  ])('uses %s', (_name, previousDose, givenOn, intervalDays, dueDateEdited) => {
    expect(planRepeatDose(previousDose, birthDate, givenOn)).toEqual(
      createDose(previousDose.presetKey, givenOn, intervalDays, dueDateEdited),
    );
  });

  test('keeps the due date within four-digit years', () => {
    const previousDose = {
      presetKey: null,
      givenOn: '2026-01-01',
      nextDueOn: '9999-12-31',
      dueDateEdited: true,
    };
    expect(planRepeatDose(previousDose, null, '2026-06-14').nextDueOn).toBe('9999-12-31');
  });
});
