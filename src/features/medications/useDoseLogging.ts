import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type DoseLogRequest, logDose } from '../../data/doseLogging';
import { findRow } from '../../data/repositories/records';
import type { Writer } from '../../data/writer';
import type { DoseKey } from '../../domain/medications/doses';
import type { MedicationLog } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { useShowDialog, useToast } from '../../ui';
import { usePets, useWrite } from '../common';
import { describeDateTime, describeGap, describeLogTime } from './doseText';

interface DoseLogging {
  /** Logs one dose, after asking when it is close to another or far ahead of its time. Resolves to null when nothing was logged. */
  submitLog(request: DoseLogRequest): Promise<MedicationLog | null>;
  /** Logs each dose as given or skipped now, and offers Undo. A call while another is running is ignored. */
  logDosesNow(doses: DoseKey[], status: MedicationLog['status']): Promise<void>;
}

/** Every screen and notification action logs through this, so each meets the same double-dose questions. */
export function useDoseLogging(): DoseLogging {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock, haptics } = usePlatform();
  const { showToast } = useToast();
  const showDialog = useShowDialog();
  const write = useWrite();
  const pets = usePets();
  const isLogging = useRef(false);

  async function submitLog(request: DoseLogRequest): Promise<MedicationLog | null> {
    const written = await write(async (writer) => ({
      outcome: await logDose(writer, request),
      schedule: await findRow(writer.session, 'medicationSchedules', request.scheduleId),
    }));
    if (!written) return null;
    const { outcome, schedule } = written.result;
    if (outcome.type === 'logged') return outcome.log;
    if (outcome.type === 'notScheduled') {
      showToast({ type: 'error', message: t('medications.guard.notScheduled') });
      return null;
    }

    haptics.playFeedback('warning');
    const pet = pets.find(({ id }) => id === schedule?.petId)?.name;
    if (outcome.type === 'tooEarly') {
      const when = describeDateTime(request.date, request.time, formatter);
      return confirmLog(request, {
        title: t('medications.guard.tooEarlyTitle'),
        message: t('medications.guard.tooEarly', { pet, name: schedule?.name, when }),
      });
    }
    const { log } = outcome;
    const parameters = {
      pet,
      name: log.name,
      when: describeLogTime(log, formatter),
      gap: describeGap(log, request.loggedAt, formatter),
    };
    if (outcome.type === 'alreadyLogged') {
      await showDialog({
        title: t('medications.guard.alreadyLoggedTitle'),
        message: t(`medications.guard.alreadyLogged.${log.status}`, parameters),
        choices: [],
        cancelLabel: t('common.done'),
      });
      return null;
    }
    return confirmLog(request, {
      title: t('medications.guard.tooSoonTitle'),
      message: t('medications.guard.tooSoon', parameters),
    });
  }

  async function confirmLog(
    request: DoseLogRequest,
    question: { title: string; message: string },
  ): Promise<MedicationLog | null> {
    const choice = await showDialog({
      ...question,
      choices: [{ value: 'log', label: t('medications.guard.logAnyway'), variant: 'danger' }],
      cancelLabel: t('medications.guard.doNotLog'),
    });
    return choice === 'log' ? submitLog({ ...request, isConfirmed: true }) : null;
  }

  function offerUndo(logs: MedicationLog[], status: MedicationLog['status']): void {
    async function removeLogs(writer: Writer): Promise<void> {
      for (const log of logs) await writer.remove('medicationLogs', log.id);
    }
    const name = logs.map((log) => log.name).join(t('medications.listSeparator'));
    showToast({
      message: t(`medications.logged.${status}`, { name }),
      action: { label: t('common.undo'), onPress: () => void write(removeLogs) },
    });
  }

  async function logDosesNow(doses: DoseKey[], status: MedicationLog['status']): Promise<void> {
    if (isLogging.current) return;
    isLogging.current = true;
    const logs: MedicationLog[] = [];
    for (const { scheduleId, date, time, isExtra } of doses) {
      const log = await submitLog({ scheduleId, date, time, isExtra, status, loggedAt: clock.getNow() });
      if (log) logs.push(log);
    }
    isLogging.current = false;
    // After a partial result, the toast would replace the message about the dose that failed.
    if (logs.length > 0 && logs.length === doses.length) offerUndo(logs, status);
  }

  return { submitLog, logDosesNow };
}
