import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate, toLocalInstant, toTimeOfDay } from '../../domain/dates';
import type { Dose } from '../../domain/medications/doses';
import { MEDICATION_LOG_STATUSES, type MedicationLog } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import {
  Button,
  DateRow,
  FieldError,
  RowGroup,
  SegmentedControl,
  Sheet,
  Text,
  TimeRow,
  useToast,
} from '../../ui';
import { useDeleteWithUndo } from '../common';
import { describeDateTime, joinDetails } from './doseText';
import { useDoseLogging } from './useDoseLogging';

/** Today's unlogged dose starts at `now`: an earlier time would overstate the gap before the next dose. */
function getInitialInstant({ log, date, time }: Dose, now: Date): Date {
  if (log) return new Date(log.loggedAt);
  return date < toCalendarDate(now) ? toLocalInstant(date, time) : now;
}

/** Logs a dose at a chosen time, corrects its log, or removes it. */
export function DoseSheet({ dose, onClose }: { dose: Dose; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = usePlatform();
  const { showToast, dismissToast } = useToast();
  const { submitLog } = useDoseLogging();
  const deleteWithUndo = useDeleteWithUndo();
  const { log, scheduleId, isExtra } = dose;
  const [status, setStatus] = useState<MedicationLog['status']>(log?.status ?? 'given');
  const [loggedAt, setLoggedAt] = useState(() => getInitialInstant(dose, clock.getNow()));
  const [isSaving, setIsSaving] = useState(false);
  const date = toCalendarDate(loggedAt);
  const time = toTimeOfDay(loggedAt);
  const isInFuture = status === 'given' && loggedAt > clock.getNow();

  // A toast would cover the Save button.
  useEffect(() => dismissToast(), [dismissToast]);

  async function saveLog(): Promise<void> {
    if (log?.status === status && Date.parse(log.loggedAt) === loggedAt.getTime()) return onClose();
    setIsSaving(true);
    // A new extra dose has no scheduled time, so it is filed under the time at which it was given.
    const key = isExtra && !log ? { date, time } : { date: dose.date, time: dose.time };
    const savedLog = await submitLog({
      ...key,
      scheduleId,
      isExtra,
      status,
      loggedAt,
      isCorrection: log !== null,
    });
    setIsSaving(false);
    if (!savedLog) return;
    showToast({ message: t('common.saved') });
    onClose();
  }

  async function removeLog(id: string): Promise<void> {
    if (await deleteWithUndo('medicationLogs', id)) onClose();
  }

  return (
    <Sheet title={dose.name} onClose={onClose}>
      <Text color="textMuted">
        {joinDetails(
          dose.dose,
          isExtra
            ? t('medications.sheet.extra')
            : t('medications.sheet.scheduled', { when: describeDateTime(dose.date, dose.time, formatter) }),
        )}
      </Text>
      {!isExtra && (
        <SegmentedControl
          label={t('medications.sheet.status')}
          options={MEDICATION_LOG_STATUSES.map((value) => ({
            value,
            label: t(`medications.states.${value}`),
          }))}
          value={status}
          onChange={(value) => setStatus(value)}
        />
      )}
      {status === 'given' && (
        <RowGroup>
          <DateRow
            label={t('medications.sheet.date')}
            value={date}
            onChange={(newDate) => setLoggedAt(toLocalInstant(newDate, time))}
          />
          <TimeRow
            label={t('medications.sheet.time')}
            value={time}
            onChange={(newTime) => setLoggedAt(toLocalInstant(date, newTime))}
          />
        </RowGroup>
      )}
      {isInFuture && <FieldError message={t('medications.sheet.futureTime')} />}
      <Button label={t('common.save')} busy={isSaving} disabled={isInFuture} onPress={saveLog} />
      {log && (
        <Button
          variant="plainDanger"
          label={t('medications.sheet.remove')}
          onPress={() => removeLog(log.id)}
        />
      )}
    </Sheet>
  );
}
