import CircleStop from 'lucide-react-native/icons/circle-stop';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { medicationQuery } from '../../data/repositories/medications';
import { toCalendarDate, toTimeOfDay } from '../../domain/dates';
import type { Dose } from '../../domain/medications/doses';
import { stopSchedule } from '../../domain/medications/revisions';
import type { MedicationSchedule } from '../../domain/schemas';
import { usePlatform } from '../../platform/PlatformContext';
import { Button, Pair, useShowDialog, useToast } from '../../ui';
import { useWrite } from '../common';

interface ScheduleActionsProps {
  schedule: MedicationSchedule;
  onOpenDose(dose: Dose): void;
}

/** The actions of a running schedule. */
export function ScheduleActions({ schedule, onOpenDose }: ScheduleActionsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { showToast } = useToast();
  const showDialog = useShowDialog();
  const write = useWrite();
  const { id: scheduleId, name, dose } = schedule;

  function openExtraDose(): void {
    const now = clock.getNow();
    onOpenDose({
      scheduleId,
      date: toCalendarDate(now),
      time: toTimeOfDay(now),
      isExtra: true,
      name,
      dose,
      log: null,
    });
  }

  async function confirmStop(): Promise<void> {
    const choice = await showDialog({
      title: t('medications.stop.title', { name }),
      message: t('medications.stop.message'),
      choices: [{ value: 'stop', label: t('medications.stop.confirm'), variant: 'danger' }],
    });
    if (choice === null) return;
    const written = await write(async (writer) => {
      const now = clock.getNow();
      const medication = await medicationQuery.run(writer.session, {
        scheduleId,
        today: toCalendarDate(now),
      });
      if (medication) await writer.save('medicationSchedules', stopSchedule(medication, now));
    });
    if (written) showToast({ message: t('medications.stop.done', { name }) });
  }

  return (
    <Pair
      first={
        <Button
          compact
          variant="secondary"
          icon={Plus}
          label={t('medications.detail.extraDose')}
          onPress={openExtraDose}
        />
      }
      second={
        <Button
          compact
          variant="danger"
          icon={CircleStop}
          label={t('medications.stop.action')}
          onPress={confirmStop}
        />
      }
    />
  );
}
