import type { ReactElement } from 'react';

import { useOpenHealthTab } from '../common';
import { TimeZoneCheck, useExactAlarmPrompt, useMedicationResponseHandler } from '../medications';
import { useNotificationResponses, useReminderSync } from '../reminders';

/** Schedules the reminders, and connects each source to the feature that handles its responses. */
export function Reminders(): ReactElement {
  const openVaccines = useOpenHealthTab('vaccines');
  useReminderSync();
  useNotificationResponses({
    vaccines: ({ data }) => openVaccines(data.petId),
    medications: useMedicationResponseHandler(),
  });
  useExactAlarmPrompt();
  return <TimeZoneCheck />;
}
