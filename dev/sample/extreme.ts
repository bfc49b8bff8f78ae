import { addDays, addMonths } from '../../src/domain/dates';
import {
  EXPENSE_CATEGORIES,
  MAX_AMOUNT_CENTS,
  MAX_DESCRIPTION_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_WEIGHT_KG,
  MILESTONE_KEYS,
  MIN_WEIGHT_KG,
  PLACE_TYPES,
} from '../../src/domain/schemas';
import { CITIES } from '../../test/datasets/cities';
import { defineSave, REFERENCE_DATE, type SaveEvent } from './history';
import type { SamplePhotos } from './photos';
import { defineDoses, defineIllnessCase, definePet } from './records';

const petId = 'extreme';

function createText(length: number): string {
  return ''.padEnd(
    length,
    'An extraordinarily long and winding account of one remarkable afternoon, 一个特别漫长的下午. ',
  );
}

/** A pet with every field at its limit, 40 cities and all badges. The newest record of a kind is `extreme-<kind>-0`. */
export function listExtremeHistory(photos: SamplePhotos): SaveEvent[] {
  const name = createText(MAX_NAME_LENGTH);
  const text = createText(MAX_LONG_TEXT_LENGTH);
  const photoUris = Object.values(photos).slice(0, MAX_PHOTO_COUNT);
  const date = REFERENCE_DATE;

  return [
    ...definePet({
      id: petId,
      name: 'Wolfgang Maximiliano',
      species: 'dog',
      breed: name,
      sex: 'male',
      birthDate: '2006-02-28',
      arrivalDate: '2006-09-30',
      avatarUri: photos.dogSnow,
      microchipNumber: '9'.repeat(MAX_NAME_LENGTH),
      neutered: true,
      allergies: text,
      vetName: name,
      vetPhone: '+86 571 5550 0142 ext. 123456',
    }),
    ...defineDoses({ petId, presetKey: 'rabies', clinic: name }, 365, [
      '2016-09-30',
      '2015-09-30',
      '2014-09-30',
      '2013-09-30',
    ]),
    defineSave(date, 'vaccineDoses', {
      id: 'extreme-dose-0',
      petId,
      customName: name,
      givenOn: date,
      nextDueOn: addDays(date, 30),
      clinic: name,
      note: text,
      photoUris,
    }),
    ...defineIllnessCase(
      {
        id: 'extreme-case-0',
        petId,
        title: name,
        startedOn: '2016-09-30',
        status: 'recovered',
        notes: text,
        photoUris,
      },
      [{ date, type: 'check', text, photoUris }],
    ),
    defineSave(date, 'medicationSchedules', {
      id: 'extreme-schedule-0',
      petId,
      caseId: 'extreme-case-0',
      name,
      dose: name,
      times: ['00:00', '04:00', '08:00', '12:00', '16:00', '20:00'],
      intervalDays: 1,
      startsOn: date,
    }),
    ...[MAX_WEIGHT_KG, 149.9, 140, 120, 95, 70, 45, 20, 5, MIN_WEIGHT_KG].map((kg, index) =>
      defineSave(date, 'weightEntries', {
        id: `extreme-weight-${index}`,
        petId,
        date: addMonths(date, -24 * index),
        kg,
      }),
    ),
    ...EXPENSE_CATEGORIES.map((category, index) =>
      defineSave(date, 'expenses', {
        id: `extreme-expense-${index}`,
        petId,
        date: addDays(date, -index),
        category,
        amountCents: MAX_AMOUNT_CENTS,
        note: text,
      }),
    ),
    ...[1, 12].map((monthCount) =>
      defineSave(date, 'expenses', {
        petId,
        date: addMonths(date, -monthCount),
        category: 'other',
        amountCents: 1,
      }),
    ),
    ...[...CITIES].reverse().map((location, index) =>
      defineSave(date, 'checkIns', {
        ...location,
        id: `extreme-check-in-${index}`,
        petId,
        placeName: name,
        placeType: PLACE_TYPES[index] ?? 'other',
        date: addDays(date, -index),
        description: createText(MAX_DESCRIPTION_LENGTH),
        favorite: true,
        photoUris,
      }),
    ),
    ...MILESTONE_KEYS.map((milestoneKey, index) =>
      defineSave(date, 'diaryEntries', {
        id: `extreme-diary-${index}`,
        petId,
        milestoneKey,
        title: name,
        date: addDays(date, -index),
        text,
        photoUris,
      }),
    ),
  ];
}
