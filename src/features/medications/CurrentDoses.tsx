import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  compareDoses,
  type Dose,
  type CurrentDoseState,
  getDoseId,
  getCurrentDoseState,
  listCurrentDoses,
  type Medication,
} from '../../domain/medications/doses';
import type { MedicationLog } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { Button, Column, Hint, LayoutShiftGuard, ListRow, Pair, Pill, RowGroup, Section } from '../../ui';
import { joinDetails } from '../common';
import { DOSE_APPEARANCES } from './doseAppearance';
import { DoseSheet } from './DoseSheet';
import { describeDoseTime, describeLastGiven, describeLogTime } from './doseText';
import { useDoseLogging } from './useDoseLogging';

interface DoseRowProps {
  dose: Dose;
  state: CurrentDoseState;
  lastGiven: MedicationLog | null;
  onOpen(): void;
}

function DoseRow({ dose, state, lastGiven, onOpen }: DoseRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { logDosesNow } = useDoseLogging();
  const { icon, tone } = DOSE_APPEARANCES[state];
  const { name, log } = dose;
  const time = describeDoseTime(dose, formatter);
  const history =
    log?.status === 'given'
      ? t('medications.givenAt', { when: describeLogTime(log, formatter) })
      : describeLastGiven(lastGiven, formatter);

  return (
    <Column>
      <ListRow
        tile={{ icon, tone }}
        title={name}
        subtitle={joinDetails(time, dose.dose)}
        trailing={<Pill tone={tone} label={t(`medications.states.${dose.isExtra ? 'extra' : state}`)} />}
        onPress={onOpen}
      />
      <Column gap={10} style={styles.footer}>
        <Hint icon={History}>{history}</Hint>
        {state === 'missed' && (
          <Button
            compact
            icon={Pencil}
            variant="secondary"
            label={t('medications.fillIn')}
            accessibilityLabel={t('medications.fillInDose', { name, time })}
            onPress={onOpen}
          />
        )}
        {!log && state !== 'missed' && (
          <Pair
            gap={8}
            first={
              <Button
                compact
                icon={Check}
                variant={state === 'upcoming' ? 'secondary' : 'primary'}
                label={t('medications.give')}
                accessibilityLabel={t('medications.markGiven', { name, time })}
                onPress={() => void logDosesNow([dose], 'given')}
              />
            }
            second={
              <Button
                compact
                variant="plain"
                label={t('medications.skip')}
                accessibilityLabel={t('medications.markSkipped', { name, time })}
                onPress={() => void logDosesNow([dose], 'skipped')}
              />
            }
          />
        )}
      </Column>
    </Column>
  );
}

/** Today's doses in time order. A logged dose keeps its position, so that no other dose moves under the finger. */
export function CurrentDoses({
  medications,
  now,
}: {
  medications: Medication[];
  now: Date;
}): ReactElement | null {
  const { t } = useTranslation();
  const [openDose, setOpenDose] = useState<Dose | null>(null);
  const rows = medications
    .flatMap((medication) => listCurrentDoses(medication, now).map((dose) => ({ dose, medication })))
    .sort((left, right) => compareDoses(left.dose, right.dose));
  if (rows.length === 0) return null;

  return (
    <Section title={t('common.today')}>
      <LayoutShiftGuard itemCount={rows.length}>
        <RowGroup>
          {rows.map(({ dose, medication }) => (
            <DoseRow
              key={getDoseId(dose)}
              dose={dose}
              state={getCurrentDoseState(medication, dose, now)}
              lastGiven={medication.lastGiven}
              onOpen={() => setOpenDose(dose)}
            />
          ))}
        </RowGroup>
      </LayoutShiftGuard>
      {openDose && <DoseSheet dose={openDose} onClose={() => setOpenDose(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: 16, paddingBottom: 14 } });
