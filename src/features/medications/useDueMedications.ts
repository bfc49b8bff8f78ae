import type { QueryState } from '../../data/hooks';
import {
  compareDoses,
  type CurrentDoseState,
  type Dose,
  getCurrentDoseState,
  getDoseId,
  listCurrentDoses,
} from '../../domain/medications/doses';
import type { MedicationLog, Pet } from '../../domain/schemas';
import { usePets } from '../common';
import { useCurrentMedications } from './useCurrentMedications';
import { useNow } from './useNow';

export interface DueMedication {
  /** Unique among doses. */
  id: string;
  pet: Pet;
  dose: Dose;
  lastGiven: MedicationLog | null;
  state: CurrentDoseState;
}

/** Lists the unlogged doses that are due today or overdue, of all pets that are not archived, earliest first. */
export function useDueMedications(): QueryState<DueMedication[]> {
  const pets = usePets();
  const now = useNow();
  const query = useCurrentMedications();
  const dueMedications = query.data?.flatMap((medication) => {
    const pet = pets.find(({ id }) => id === medication.schedule.petId);
    if (!pet) return [];
    return listCurrentDoses(medication, now)
      .filter((dose) => !dose.log)
      .map((dose) => ({
        id: getDoseId(dose),
        pet,
        dose,
        lastGiven: medication.lastGiven,
        state: getCurrentDoseState(medication, dose, now),
      }));
  });
  return { ...query, data: dueMedications?.sort((left, right) => compareDoses(left.dose, right.dose)) };
}
