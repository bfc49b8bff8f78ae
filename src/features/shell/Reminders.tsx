import type { ReactElement } from 'react';

import { TimeZoneCheck, useExactAlarmPrompt, useMedicationResponseHandler } from '../medications';
import { useNotificationResponses, useReminderSync } from '../reminders';
import { useOpenVaccines } from '../vaccines';

/** Schedules the reminders, and connects each source to the feature that handles its responses. */
export function Reminders(): ReactElement {
  const openVaccines = useOpenVaccines();
  useReminderSync();
  useNotificationResponses({
    vaccines: ({ data }) => openVaccines(data.petId),
    medications: useMedicationResponseHandler(),
  });
  useExactAlarmPrompt();
  return <TimeZoneCheck />;
}
