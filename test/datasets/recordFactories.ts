import type { RecordOf } from '../../src/data/entities';
import { addDays, type CalendarDate } from '../../src/domain/dates';
import {
  EXPENSE_CATEGORIES,
  ILLNESS_ENTRY_TYPES,
  MILESTONE_KEYS,
  PLACE_TYPES,
  type VaccinePresetKey,
} from '../../src/domain/schemas';
import { CITIES } from './cities';
import type { Random } from './random';
import type { RecordCounts } from './shapes';
import * as texts from './texts';

export interface RecordContext {
  id: string;
  petId: string;
  date: CalendarDate;
  /** 0 for the pet's newest record of this kind. */
  index: number;
  random: Random;
  /** The photos that records may refer to. */
  photoUris: string[];
}

const ENTRIES_PER_CASE = 5;
const COURSE_DAY_COUNT = 14;
const DOSE_TIMES = ['08:00', '20:00'];
const VACCINE_INTERVALS: [VaccinePresetKey, number][] = [
  ['external_parasite', 30],
  ['internal_deworming', 90],
  ['rabies', 365],
  ['external_parasite', 30],
  ['canine_core', 365],
  ['kennel_cough', 365],
];

function createParagraph(random: Random, sentences: string[], maxSentenceCount: number): string {
  return Array.from({ length: random.getInteger(1, maxSentenceCount) }, () =>
    random.pickItem(sentences),
  ).join(' ');
}

/** A slow wave with 0.1 kg of noise, as a real weight series has. */
function createWeightKg({ index, random }: RecordContext): number {
  return (Math.round(95 + 8 * Math.sin(index / 60)) + random.getInteger(0, 1)) / 10;
}

function pickPhotos({ random, photoUris }: RecordContext): string[] {
  const start = random.getInteger(0, photoUris.length - 1);
  return photoUris.slice(start, start + random.getInteger(0, 3));
}

export const RECORD_FACTORIES: { [Kind in keyof RecordCounts]: (context: RecordContext) => RecordOf<Kind> } =
  {
    vaccineDoses({ id, petId, date, random }) {
      const [presetKey, intervalDays] = random.pickItem(VACCINE_INTERVALS);
      return {
        id,
        petId,
        presetKey,
        customName: null,
        givenOn: date,
        nextDueOn: addDays(date, intervalDays),
        clinic: random.pickItem(texts.CLINICS),
        note: `Batch ${random.getInteger(10_000, 99_999)}`,
        dueDateEdited: null,
        trackingStopped: null,
        photoUris: [],
      };
    },
    illnessCases(context) {
      const { id, petId, date, index, random } = context;
      return {
        id,
        petId,
        title: random.pickItem(texts.ILLNESS_TITLES),
        startedOn: addDays(date, 1 - ENTRIES_PER_CASE),
        status: index === 0 ? 'active' : 'recovered',
        recoveredOn: index === 0 ? null : date,
        notes: createParagraph(random, texts.MEDICAL_SENTENCES, 3),
        photoUris: pickPhotos(context),
      };
    },
    medicationSchedules: ({ id, petId, date, index, random }) => ({
      id,
      petId,
      caseId: null,
      name: random.pickItem(texts.MEDICATION_NAMES),
      dose: `${random.getInteger(1, 5)} ml`,
      times: DOSE_TIMES,
      intervalDays: 1,
      startsOn: addDays(date, -COURSE_DAY_COUNT),
      endsOn: index === 0 ? null : addDays(date, -1),
      effectiveFrom: null,
      earlierPeriods: [],
      trackedFrom: null,
    }),
    weightEntries: (context) => ({
      id: context.id,
      petId: context.petId,
      date: context.date,
      kg: createWeightKg(context),
    }),
    expenses({ id, petId, date, random }) {
      const category = random.pickItem(EXPENSE_CATEGORIES);
      return {
        id,
        petId,
        amountCents: random.getInteger(200, 9_000),
        category,
        date,
        note: random.pickItem(texts.EXPENSE_NOTES[category]),
      };
    },
    checkIns(context) {
      const { id, petId, date, random } = context;
      const { city, lat, lng } = random.getFraction() < 0.6 ? CITIES[0] : random.pickItem(CITIES);
      return {
        id,
        petId,
        placeName: random.pickItem(texts.PLACE_NAMES),
        placeType: random.pickItem(PLACE_TYPES),
        city,
        lat: lat + random.getInteger(-800, 800) / 10_000,
        lng: lng + random.getInteger(-800, 800) / 10_000,
        date,
        description: createParagraph(random, texts.DIARY_SENTENCES, 3),
        favorite: random.getFraction() < 0.2,
        photoUris: pickPhotos(context),
      };
    },
    diaryEntries(context) {
      const { id, petId, date, index, random } = context;
      return {
        id,
        petId,
        milestoneKey: MILESTONE_KEYS[index / 10] ?? null,
        title: random.pickItem(texts.DIARY_TITLES),
        date,
        text: createParagraph(random, texts.DIARY_SENTENCES, 8),
        photoUris: pickPhotos(context),
      };
    },
  };

export function createIllnessEntries(
  illnessCase: RecordOf<'illnessCases'>,
  random: Random,
): RecordOf<'illnessEntries'>[] {
  return Array.from({ length: ENTRIES_PER_CASE }, (_, dayIndex) => ({
    id: `${illnessCase.id}-${dayIndex}`,
    caseId: illnessCase.id,
    date: addDays(illnessCase.startedOn, dayIndex),
    type: random.pickItem(ILLNESS_ENTRY_TYPES),
    text: createParagraph(random, texts.MEDICAL_SENTENCES, 3),
    photoUris: [],
  }));
}

export function createMedicationLogs(
  schedule: RecordOf<'medicationSchedules'>,
  random: Random,
): RecordOf<'medicationLogs'>[] {
  const dates = Array.from({ length: COURSE_DAY_COUNT }, (_, dayIndex) =>
    addDays(schedule.startsOn, dayIndex),
  );
  return dates.flatMap((date) =>
    schedule.times.map((time) => ({
      id: `${schedule.id}-${date}-${time}`,
      scheduleId: schedule.id,
      date,
      time,
      status: random.getFraction() < 0.05 ? 'skipped' : 'given',
      isExtra: false,
      loggedAt: `${date}T${time}:00.000Z`,
      name: schedule.name,
      dose: schedule.dose,
    })),
  );
}
