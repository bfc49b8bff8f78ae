import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { scheduleAdherenceQuery } from '../../data/repositories/medications';
import type { MedicationSchedule } from '../../domain/schemas';
import { describeAdherence, describeSchedule } from '../../i18n/describeMedication';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, Text } from '../../ui';
import { useCurrentDate } from '../common';
import { describeCurrentPeriodDates, describeEarlierPeriod } from './descriptions';

/** A schedule's dose, dates and adherence, and the doses that it had before each edit. */
export function ScheduleDetails({ schedule }: { schedule: MedicationSchedule }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useCurrentDate();
  const query = useLiveQuery(scheduleAdherenceQuery, {
    petId: schedule.petId,
    scheduleId: schedule.id,
    today,
  });
  const adherence = query.data?.[0]?.adherence;
  const pendingText = t(query.isError ? 'common.errors.loadTitle' : 'common.loading');

  return (
    <Column gap={2}>
      <Text>{describeSchedule(schedule, formatter)}</Text>
      <Text variant="label" color="textMuted">
        {describeCurrentPeriodDates(schedule, formatter)}
      </Text>
      {[...schedule.earlierPeriods].reverse().map((period) => (
        <Text key={period.from} variant="label" color="textMuted">
          {describeEarlierPeriod(period, formatter)}
        </Text>
      ))}
      <Text variant="label" strong color={adherence ? 'badges' : 'textMuted'}>
        {adherence ? describeAdherence(adherence, formatter) : pendingText}
      </Text>
    </Column>
  );
}
