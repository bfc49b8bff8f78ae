import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { hasEnded } from '../../domain/medications/doses';
import { usePlatform } from '../../platform/PlatformContext';
import { useShowDialog } from '../../ui';
import { useCurrentDate } from '../common';
import { useCurrentMedications } from './useCurrentMedications';

/** Returns whether Android may delay reminders. It is read again each time the app becomes active. */
export function useExactAlarms(): { isDenied: boolean; requestExactAlarms(): Promise<void> } {
  const { notifications, device } = usePlatform();
  const { data: isAllowed, refetch } = useQuery({
    queryKey: ['exactAlarms'],
    queryFn: () => notifications.canScheduleExactAlarms(),
    meta: { tables: [] },
  });
  useEffect(() => device.subscribeToForeground(() => void refetch()), [device, refetch]);

  return {
    isDenied: isAllowed === false,
    async requestExactAlarms() {
      await notifications.requestExactAlarms();
      await refetch();
    },
  };
}

/** Explains and requests exact alarms when a save or an import produces the first running schedule. Mount it once. */
export function useExactAlarmPrompt(): void {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  const today = useCurrentDate();
  const { isDenied, requestExactAlarms } = useExactAlarms();
  const hasSchedules = useCurrentMedications().data?.some(({ schedule }) => !hasEnded(schedule, today));
  const hadSchedules = useRef(hasSchedules);

  const promptForExactAlarms = useEffectEvent(async () => {
    if (!isDenied) return;
    const choice = await showDialog({
      title: t('medications.exactAlarms.title'),
      message: t('medications.exactAlarms.message'),
      choices: [{ value: 'allow', label: t('medications.exactAlarms.allow') }],
      cancelLabel: t('medications.exactAlarms.notNow'),
    });
    if (choice === 'allow') await requestExactAlarms();
  });

  useEffect(() => {
    if (hadSchedules.current === false && hasSchedules) void promptForExactAlarms();
    hadSchedules.current = hasSchedules ?? hadSchedules.current;
  }, [hasSchedules]);
}
