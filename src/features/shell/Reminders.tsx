import { useNotificationResponses, useReminderSync } from '../reminders';
import { useVaccineResponseHandler } from '../vaccines';

/** Schedules the reminders, and connects each source to the feature that handles its responses. */
export function Reminders(): null {
  useReminderSync();
  useNotificationResponses({ vaccines: useVaccineResponseHandler() });
  return null;
}
