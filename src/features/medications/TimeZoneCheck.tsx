import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStore } from '../../data/hooks';
import { updateDeviceState } from '../../data/write';
import { toLocalInstant } from '../../domain/dates';
import {
  hasEnded,
  iterateUpcomingDoses,
  listCurrentDoses,
  type Medication,
} from '../../domain/medications/doses';
import { describeFrequency } from '../../i18n/describeMedication';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { Button, Card, Column, Sheet, Text } from '../../ui';
import { useCurrentDate, useDeviceState, useWrite } from '../common';
import { describeDateTime, describeGap, describeTimeSinceLastDose } from './doseText';
import { useCurrentMedications } from './useCurrentMedications';
import { useNow } from './useNow';

function MedicationGaps({ medication, onEdit }: { medication: Medication; onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { schedule, petName, lastGiven } = medication;
  const [nextDose] = iterateUpcomingDoses(medication, now);
  const dueDose = listCurrentDoses(medication, now).find(
    ({ log, date, time }) => !log && toLocalInstant(date, time) <= now,
  );
  const title = `${petName} · ${schedule.name}`;
  return (
    <Card>
      <Column gap={2}>
        <Text strong>{title}</Text>
        <Text variant="heading">{describeTimeSinceLastDose(lastGiven, now, formatter)}</Text>
        {dueDose && (
          <Text variant="label">
            {t('medications.timeZone.unloggedDose', {
              when: describeDateTime(dueDose.date, dueDose.time, formatter),
            })}
          </Text>
        )}
        {nextDose && lastGiven && (
          <Text variant="label">
            {t('medications.timeZone.nextDose', {
              when: describeDateTime(nextDose.date, nextDose.time, formatter),
              gap: describeGap(lastGiven, toLocalInstant(nextDose.date, nextDose.time), formatter),
            })}
          </Text>
        )}
        <Text variant="label" color="textMuted">
          {describeFrequency(schedule, formatter)}
        </Text>
      </Column>
      <Button
        compact
        variant="secondary"
        label={t('medications.timeZone.change')}
        accessibilityLabel={`${t('medications.timeZone.change')}: ${title}`}
        onPress={onEdit}
      />
    </Card>
  );
}

/** Asks the owner to confirm the dose times in a new time zone. Until then, it returns on each foreground. */
export function TimeZoneCheck(): ReactElement | null {
  const { t } = useTranslation();
  const { clock, device } = usePlatform();
  const store = useStore();
  const write = useWrite();
  const today = useCurrentDate();
  const { confirmedTimeZone } = useDeviceState();
  const medications = useCurrentMedications().data?.filter(({ schedule }) => !hasEnded(schedule, today));
  const hasSchedules = medications && medications.length > 0;
  const [timeZone, setTimeZone] = useState(() => clock.getTimeZone());
  const [isDismissed, setIsDismissed] = useState(false);

  useEffect(
    () =>
      device.subscribeToForeground(() => {
        setTimeZone(clock.getTimeZone());
        setIsDismissed(false);
      }),
    [clock, device],
  );

  // The first schedule is entered for the zone that the phone is in, so a zone is stored only while one is running.
  useEffect(() => {
    if (hasSchedules === undefined || hasSchedules === (confirmedTimeZone !== null)) return;
    const changes = { confirmedTimeZone: hasSchedules ? clock.getTimeZone() : null };
    // The next start repeats a write that failed.
    updateDeviceState(store, changes).catch(() => undefined);
  }, [store, clock, hasSchedules, confirmedTimeZone]);

  if (!hasSchedules || isDismissed || confirmedTimeZone === null || confirmedTimeZone === timeZone)
    return null;
  return (
    <Sheet title={t('medications.timeZone.title')} onClose={() => setIsDismissed(true)}>
      <Text color="textMuted">{t('medications.timeZone.message')}</Text>
      {medications.map((medication) => (
        <MedicationGaps
          key={medication.schedule.id}
          medication={medication}
          onEdit={() => {
            setIsDismissed(true);
            router.push({ pathname: '/medications/edit', params: { id: medication.schedule.id } });
          }}
        />
      ))}
      <Button
        label={t('medications.timeZone.confirm')}
        onPress={() => void write((writer) => writer.updateDeviceState({ confirmedTimeZone: timeZone }))}
      />
    </Sheet>
  );
}
