import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n/FormatterContext';
import { Button } from '../../ui';
import { DueRow, getRecordHref, joinDetails } from '../common';
import { DOSE_APPEARANCES } from './doseAppearance';
import { DoseSheet } from './DoseSheet';
import { describeDoseTime, describeTimeSinceLastDose } from './doseText';
import { useDoseLogging } from './useDoseLogging';
import type { DueMedication } from './useDueMedications';
import { useNow } from './useNow';

/** Logs the dose with one tap. A missed dose is not to be given now, so its button asks what happened. */
function DoseButton({ item: { pet, dose, state } }: { item: DueMedication }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { logDosesNow } = useDoseLogging();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const parameters = { pet: pet.name, name: dose.name, time: describeDoseTime(dose, formatter) };

  if (state === 'missed') {
    return (
      <>
        <Button
          compact
          icon={Pencil}
          variant="secondary"
          label={t('medications.fillIn')}
          accessibilityLabel={t('medications.fillInForPet', parameters)}
          onPress={() => setIsSheetOpen(true)}
        />
        {isSheetOpen && <DoseSheet dose={dose} onClose={() => setIsSheetOpen(false)} />}
      </>
    );
  }
  return (
    <Button
      compact
      icon={Check}
      variant={state === 'upcoming' ? 'secondary' : 'primary'}
      label={t('medications.give')}
      accessibilityLabel={t('medications.markGivenForPet', parameters)}
      onPress={() => void logDosesNow([dose], 'given')}
    />
  );
}

export function DueMedicationRow({ item }: { item: DueMedication }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { pet, dose, lastGiven, state } = item;
  return (
    <DueRow
      pet={pet}
      title={joinDetails(dose.name, dose.dose)}
      status={joinDetails(describeDoseTime(dose, formatter), t(`medications.states.${state}`))}
      statusColor={state === 'upcoming' ? 'textMuted' : DOSE_APPEARANCES[state].tone}
      note={describeTimeSinceLastDose(lastGiven, now, formatter)}
      action={<DoseButton item={item} />}
      onPress={() => router.push(getRecordHref('medicationSchedules', dose.scheduleId))}
    />
  );
}
