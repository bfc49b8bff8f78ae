import { type QueryState, useLiveQuery } from '../../data/hooks';
import { currentMedicationsQuery } from '../../data/repositories/medications';
import type { Medication } from '../../domain/medications/doses';
import { useCurrentDate } from '../common';

/** Every caller shares one cached result, which stays on screen while the next day's loads. */
export function useCurrentMedications(): QueryState<Medication[]> {
  return useLiveQuery(currentMedicationsQuery, useCurrentDate(), { keepsPreviousResult: true });
}
