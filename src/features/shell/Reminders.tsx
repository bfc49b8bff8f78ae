import { useNotificationResponses, useReminderSync } from '../reminders';
import { useOpenVaccines } from '../vaccines';

/** Schedules the reminders, and connects each source to the feature that handles its responses. */
export function Reminders(): null {
  const openVaccines = useOpenVaccines();
  useReminderSync();
  useNotificationResponses({ vaccines: ({ data }) => openVaccines(data.petId) });
  return null;
}
