import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n/FormatterContext';
import { Button, Column, Row, Text, useTheme } from '../../ui';
import { PetAvatar } from '../common';
import { describeDoseTime, describeLastGiven, joinDetails } from './doseText';
import { useDoseLogging } from './useDoseLogging';
import type { DueMedication } from './useDueMedications';

/** A row for a `RowGroup` that names the pet and logs the dose with one tap. */
export function DueMedicationRow({ item }: { item: DueMedication }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const { logDosesNow } = useDoseLogging();
  const { pet, dose, lastGiven, isOverdue, isUpcoming } = item;
  const time = describeDoseTime(dose, formatter);
  const button = (
    <Button
      compact
      icon={Check}
      variant={isUpcoming ? 'secondary' : 'primary'}
      label={t('medications.states.given')}
      accessibilityLabel={t('medications.markGivenForPet', { pet: pet.name, name: dose.name, time })}
      onPress={() => void logDosesNow([dose], 'given')}
    />
  );

  return (
    <Column gap={12} style={{ paddingHorizontal: 16, paddingVertical: 13 }}>
      <Row gap={12}>
        <PetAvatar pet={pet} size={40} />
        <Column fill gap={1}>
          <Text strong>{joinDetails(dose.name, dose.dose)}</Text>
          <Text variant="caption" strong={isOverdue} color={isOverdue ? 'danger' : 'textMuted'}>
            {joinDetails(pet.name, time, isOverdue ? t('medications.states.overdue') : '')}
          </Text>
          {lastGiven && (
            <Text variant="caption" color="textMuted">
              {describeLastGiven(lastGiven, formatter)}
            </Text>
          )}
        </Column>
        {!isLargeText && button}
      </Row>
      {isLargeText && button}
    </Column>
  );
}
