import type { EntityKind, RecordOf } from '../../src/data/entities';
import { addDays, type CalendarDate, getYear } from '../../src/domain/dates';
import { createRandom } from './random';
import { createIllnessEntries, createMedicationLogs, RECORD_FACTORIES } from './recordFactories';
import type { DatasetShape, RecordCounts } from './shapes';
import { CLINICS, DIARY_SENTENCES, PET_NAMES } from './texts';

export type Dataset = { [Kind in EntityKind]: RecordOf<Kind>[] };

interface DatasetOptions {
  today: CalendarDate;
  seed?: string;
  /** The photos that records refer to. The default URIs have no files. */
  photoUris?: string[];
}

export const FIRST_PET_ID = 'pet-0';

const DEFAULT_PHOTO_URIS = Array.from({ length: 12 }, (_, index) => `photos/synthetic-${index}.jpg`);

function createPet(index: number, arrivalDate: CalendarDate): RecordOf<'pets'> {
  return {
    id: `pet-${index}`,
    name: PET_NAMES[index] ?? `Foster ${index}`,
    species: 'dog',
    breed: 'Shiba Inu',
    sex: index % 2 === 0 ? 'female' : 'male',
    birthDate: addDays(arrivalDate, -74),
    arrivalDate,
    avatarUri: null,
    createdAt: `${arrivalDate}T12:00:00.000Z`,
    microchipNumber: null,
    neutered: true,
    allergies: null,
    vetName: CLINICS[index] ?? null,
    vetPhone: null,
    archivedOn: null,
    archiveReason: null,
  };
}

/**
 * Returns valid records of every kind, newest first for each pet. Shapes with the same density share their most
 * recent records, so a comparison between them measures only the length of the history.
 */
export function generateDataset(
  { petCount, dayCount, counts }: DatasetShape,
  { today, seed = 'default', photoUris = DEFAULT_PHOTO_URIS }: DatasetOptions,
): Dataset {
  const pets = Array.from({ length: petCount }, (_, index) =>
    createPet(index, addDays(today, -dayCount - 14)),
  );

  function generateRecords<Kind extends keyof RecordCounts>(kind: Kind): RecordOf<Kind>[] {
    return pets.flatMap(({ id: petId }) => {
      const random = createRandom(`${seed}/${petId}/${kind}`);
      return Array.from({ length: counts[kind] }, (_, index) => {
        const date = addDays(today, -Math.floor((index * dayCount) / counts[kind]));
        return RECORD_FACTORIES[kind]({
          id: `${petId}-${kind}-${index}`,
          petId,
          date,
          index,
          random,
          photoUris,
        });
      });
    });
  }

  const illnessCases = generateRecords('illnessCases');
  const medicationSchedules = generateRecords('medicationSchedules');
  const memoirYears = Array.from({ length: Math.ceil(dayCount / 365) }, (_, index) => getYear(today) - index);

  return {
    pets,
    vaccineDoses: generateRecords('vaccineDoses'),
    illnessCases,
    illnessEntries: illnessCases.flatMap((illnessCase) =>
      createIllnessEntries(illnessCase, createRandom(`${seed}/${illnessCase.id}`)),
    ),
    medicationSchedules,
    medicationLogs: medicationSchedules.flatMap((schedule) =>
      createMedicationLogs(schedule, createRandom(`${seed}/${schedule.id}`)),
    ),
    weightEntries: generateRecords('weightEntries'),
    expenses: generateRecords('expenses'),
    checkIns: generateRecords('checkIns'),
    diaryEntries: generateRecords('diaryEntries'),
    badgeUnlocks: pets.map((pet) => ({
      id: `${pet.id}-badge`,
      petId: pet.id,
      badgeKey: 'pet_created',
      unlockedAt: pet.createdAt,
    })),
    memoirs: pets.flatMap((pet) =>
      memoirYears.map((year) => ({
        id: `${pet.id}-memoir-${year}`,
        petId: pet.id,
        year,
        featuredPhotoUris: photoUris.slice(0, 6),
        closingNote: DIARY_SENTENCES.slice(0, 3).join(' '),
        exportedAt: null,
      })),
    ),
  };
}
