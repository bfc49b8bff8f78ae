import type { QueryState } from '../../data/hooks';
import {
  compareDoses,
  type Dose,
  getDoseId,
  getDoseState,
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
  isOverdue: boolean;
  /** True until the dose's time has come. */
  isUpcoming: boolean;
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
        isOverdue: getDoseState(dose, now) === 'overdue',
        isUpcoming: getDoseState(dose, now) === 'upcoming',
      }));
  });
  return { ...query, data: dueMedications?.sort((left, right) => compareDoses(left.dose, right.dose)) };
}
