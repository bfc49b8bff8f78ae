import { type QueryState, useLiveQuery } from '../../data/hooks';
import { trackedDosesQuery } from '../../data/repositories/vaccines';
import type { TrackedDose } from '../../domain/vaccines';
import { useCurrentDate } from '../common';

/** Returns the vaccines of all pets that are overdue or due today, earliest due date first. */
export function useDueVaccines(): QueryState<TrackedDose[]> {
  const today = useCurrentDate();
  const query = useLiveQuery(trackedDosesQuery, null);
  return { ...query, data: query.data?.filter((dose) => dose.nextDueOn <= today) };
}
