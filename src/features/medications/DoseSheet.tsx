import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate, toLocalInstant, toTimeOfDay } from '../../domain/dates';
import { type Dose, getDoseId, listCurrentDoses, type Medication } from '../../domain/medications/doses';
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
import { joinDetails, useDeleteWithUndo, useDetailsLayout } from '../common';
import { describeDateTime } from './doseText';
import { useCurrentMedications } from './useCurrentMedications';
import { useDoseLogging } from './useDoseLogging';

/** A dose of today, or one that is still due, starts at `now`: an earlier time would overstate the gap to the next. */
function getInitialInstant(dose: Dose, medication: Medication | undefined, now: Date): Date {
  const { log, date, time } = dose;
  if (log?.status === 'given') return new Date(log.loggedAt);
  const currentDoseIds = medication ? listCurrentDoses(medication, now).map(getDoseId) : [];
  const isCurrent = date >= toCalendarDate(now) || currentDoseIds.includes(getDoseId(dose));
  return isCurrent ? now : toLocalInstant(date, time);
}

/** Logs a dose at a chosen time, corrects its log, or removes it. */
export function DoseSheet({ dose, onClose }: { dose: Dose; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const layOutDetails = useDetailsLayout();
  const { clock } = usePlatform();
  const { showToast, dismissToast } = useToast();
  const { submitLog } = useDoseLogging();
  const deleteWithUndo = useDeleteWithUndo();
  const { log, scheduleId, isExtra } = dose;
  const medication = useCurrentMedications().data?.find(({ schedule }) => schedule.id === scheduleId);
  const [status, setStatus] = useState<MedicationLog['status']>(log?.status ?? 'given');
  const [loggedAt, setLoggedAt] = useState(() => getInitialInstant(dose, medication, clock.getNow()));
  const [isSaving, setIsSaving] = useState(false);
  const date = toCalendarDate(loggedAt);
  const time = toTimeOfDay(loggedAt);
  const isInFuture = status === 'given' && loggedAt > clock.getNow();

  // A toast would cover the Save button.
  useEffect(() => dismissToast(), [dismissToast]);

  async function saveLog(): Promise<void> {
    const isUnchanged =
      log?.status === status && (status === 'skipped' || Date.parse(log.loggedAt) === loggedAt.getTime());
    if (isUnchanged) return onClose();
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
        {layOutDetails(
          joinDetails(
            medication?.petName,
            dose.dose,
            isExtra
              ? t('medications.sheet.extra')
              : t('medications.sheet.scheduled', { when: describeDateTime(dose.date, dose.time, formatter) }),
          ),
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
