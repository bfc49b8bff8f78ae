import type { SaveInput } from '../../src/data/writer';
import { addDays, type CalendarDate } from '../../src/domain/dates';
import type { VaccinePresetKey } from '../../src/domain/schemas';
import { defineSave, type SaveEvent } from './history';

/** The second save, on day 365, unlocks the anniversary badge on its date. */
export function definePet(
  pet: Omit<SaveInput<'pets'>, 'createdAt'> & { arrivalDate: CalendarDate },
): SaveEvent[] {
  const input = { ...pet, createdAt: `${pet.arrivalDate}T10:00:00.000Z` };
  return [pet.arrivalDate, addDays(pet.arrivalDate, 364)].map((date) => defineSave(date, 'pets', input));
}

/** Doses get the ids `<petId>-<presetKey>-0` and upwards, newest first. */
export function defineDoses(
  vaccine: { petId: string; presetKey: VaccinePresetKey; clinic?: string },
  intervalDays: number,
  datesNewestFirst: CalendarDate[],
): SaveEvent[] {
  return datesNewestFirst.map((givenOn, index) =>
    defineSave(givenOn, 'vaccineDoses', {
      ...vaccine,
      id: `${vaccine.petId}-${vaccine.presetKey}-${index}`,
      givenOn,
      nextDueOn: addDays(givenOn, intervalDays),
    }),
  );
}

/** Entries get the ids `<petId>-weight-0` and upwards, newest first. */
export function defineWeights(petId: string, kgByDate: Record<CalendarDate, number>): SaveEvent[] {
  return Object.entries(kgByDate)
    .reverse()
    .map(([date, kg], index) =>
      defineSave(date, 'weightEntries', { id: `${petId}-weight-${index}`, petId, date, kg }),
    );
}

/** Entries get the ids `<caseId>-entry-0` and upwards. A recovered case is marked so at its last entry. */
export function defineIllnessCase(
  illnessCase: SaveInput<'illnessCases'> & { id: string },
  entries: (Omit<SaveInput<'illnessEntries'>, 'caseId' | 'photoUris'> & { photoUris?: string[] })[],
): SaveEvent[] {
  const { id: caseId, startedOn } = illnessCase;
  const lastDate = entries.at(-1)?.date ?? startedOn;
  const recoveredOn = illnessCase.status === 'recovered' ? lastDate : null;
  return [
    defineSave(startedOn, 'illnessCases', { ...illnessCase, status: 'active' }),
    ...entries.map((entry, index) =>
      defineSave(entry.date, 'illnessEntries', {
        id: `${caseId}-entry-${index}`,
        caseId,
        photoUris: [],
        ...entry,
      }),
    ),
    defineSave(lastDate, 'illnessCases', { ...illnessCase, recoveredOn }),
  ];
}
