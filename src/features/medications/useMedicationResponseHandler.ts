import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listReminderDoses } from '../../domain/reminders/medicationReminders';
import { MEDICATION_LOG_STATUSES } from '../../domain/schemas';
import type { NotificationResponse } from '../../platform/notifications';
import { useToast } from '../../ui';
import { useOpenHealthTab } from '../common';
import { useDoseLogging } from './useDoseLogging';

/**
 * Returns the handler that opens a reminder's medications and, for an action, logs its doses. An action's id is the
 * status to log. A reminder for several pets opens Home, which lists what is due for all of them.
 */
export function useMedicationResponseHandler(): (response: NotificationResponse) => Promise<void> {
  const { t } = useTranslation();
  const openMedications = useOpenHealthTab('medications');
  const { showToast } = useToast();
  const { logDosesNow } = useDoseLogging();
  // A second action can arrive while the first waits for an answer.
  const [mutex] = useState(() => new Mutex());

  return async ({ actionId, data, deliveredAt }) => {
    await openMedications(data.petId);

    const status = MEDICATION_LOG_STATUSES.find((candidate) => candidate === actionId);
    if (status === undefined) return;
    const doses = listReminderDoses(data, deliveredAt);
    if (doses.length === 0) showToast({ type: 'error', message: t('medications.guard.unknownDose') });
    else await mutex.runExclusive(() => logDosesNow(doses, status));
  };
}
