import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setTrackingStopped } from '../../data/repositories/vaccineWrites';
import { countDaysBetween } from '../../domain/dates';
import { countIntervalDays, type CurrentDose, getVaccineState } from '../../domain/vaccines';
import { useFormatter } from '../../i18n/FormatterContext';
import { Button, Card, Column, Pill, ProgressBar, Row, Text, useToast } from '../../ui';
import { useCurrentDate, useCurrentPet, useWrite } from '../common';
import { describeState, STATE_TONES } from './describeVaccine';
import { GivenTodayButton } from './GivenTodayButton';

/** A vaccine's due date and the actions on it. */
export function VaccineStatusCard({ dose }: { dose: CurrentDose }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useCurrentDate();
  const pet = useCurrentPet();
  const write = useWrite();
  const { showToast } = useToast();

  async function changeTracking(isStopped: boolean): Promise<void> {
    if (await write((writer) => setTrackingStopped(writer, dose, isStopped)))
      showToast({
        message: t(isStopped ? 'vaccines.history.stoppedToast' : 'vaccines.history.resumedToast'),
      });
  }

  if (dose.trackingStopped) {
    return (
      <Card>
        <Column gap={4}>
          <Text variant="heading">{t('vaccines.history.stoppedTitle')}</Text>
          <Text variant="label" color="textMuted">
            {t('vaccines.history.stoppedMessage')}
          </Text>
        </Column>
        <Button
          variant="secondary"
          icon={Bell}
          label={t('vaccines.history.resume')}
          onPress={() => changeTracking(false)}
        />
      </Card>
    );
  }

  const state = getVaccineState(dose.nextDueOn, today);
  const tone = STATE_TONES[state];
  const elapsedFraction = countDaysBetween(dose.givenOn, today) / countIntervalDays(dose);
  return (
    <Card style={{ paddingBottom: 8 }}>
      <Column gap={2}>
        <Row wrap gap={8} justify="space-between">
          <Text variant="caption" color="textMuted">
            {t(state === 'overdue' ? 'vaccines.history.wasDue' : 'vaccines.history.nextDue')}
          </Text>
          <Pill tone={tone} label={describeState(dose.nextDueOn, formatter)} />
        </Row>
        <Text variant="title">{formatter.formatDate(dose.nextDueOn)}</Text>
      </Column>
      <ProgressBar
        label={t('vaccines.history.progress')}
        fraction={Math.min(1, Math.max(0, elapsedFraction))}
        color={tone}
      />
      <Column gap={4} style={{ paddingTop: 4 }}>
        <GivenTodayButton dose={dose} petName={pet.name} variant={state === 'ok' ? 'secondary' : 'primary'} />
        <Button
          compact
          variant="plain"
          icon={BellOff}
          label={t('vaccines.history.stop')}
          onPress={() => changeTracking(true)}
        />
      </Column>
    </Card>
  );
}
