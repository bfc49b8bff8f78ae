import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { scheduleAdherenceQuery } from '../../data/repositories/medications';
import { listRegimens } from '../../domain/medications/regimens';
import type { MedicationSchedule } from '../../domain/schemas';
import {
  describeAdherence,
  describeSchedule,
  describeScheduleDates,
  describeTrackingStart,
} from '../../i18n/describeMedication';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, Text } from '../../ui';
import { useCurrentDate, useDetailsLayout } from '../common';
import { describeEarlierRegimen } from './descriptions';

/** A schedule's dose, dates and adherence, and the doses that it had before each edit. */
export function ScheduleDetails({ schedule }: { schedule: MedicationSchedule }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const layOutDetails = useDetailsLayout();
  const today = useCurrentDate();
  const query = useLiveQuery(scheduleAdherenceQuery, {
    petId: schedule.petId,
    scheduleId: schedule.id,
    today,
  });
  const adherence = query.data?.[0]?.adherence;
  const [latestRegimen, ...earlierRegimens] = listRegimens(schedule);
  const trackingStart = describeTrackingStart(schedule, formatter);
  const pendingText = t(query.isError ? 'common.errors.loadTitle' : 'common.loading');

  return (
    <Column gap={2}>
      <Text>{layOutDetails(describeSchedule(latestRegimen, formatter))}</Text>
      <Text variant="label" color="textMuted">
        {describeScheduleDates(latestRegimen, formatter)}
      </Text>
      {earlierRegimens.map((regimen) => (
        <Text key={regimen.startsOn} variant="label" color="textMuted">
          {describeEarlierRegimen(regimen, formatter)}
        </Text>
      ))}
      <Text variant="label" strong color={adherence ? 'badges' : 'textMuted'}>
        {adherence ? layOutDetails(describeAdherence(adherence, formatter)) : pendingText}
      </Text>
      {trackingStart !== null && (
        <Text variant="label" color="textMuted">
          {trackingStart}
        </Text>
      )}
    </Column>
  );
}
