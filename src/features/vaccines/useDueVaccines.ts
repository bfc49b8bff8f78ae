import { type QueryState, useLiveQuery } from '../../data/hooks';
import { allCurrentDosesQuery } from '../../data/repositories/vaccines';
import type { TrackedDose } from '../../domain/vaccines';
import { useCurrentDate } from '../common';

/** Returns the vaccines of all pets that are overdue or due today, earliest due date first. */
export function useDueVaccines(): QueryState<TrackedDose[]> {
  const today = useCurrentDate();
  const query = useLiveQuery(allCurrentDosesQuery, null);
  return { ...query, data: query.data?.filter((dose) => dose.isTracked && dose.nextDueOn <= today) };
}
