import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toCalendarDate } from '../../domain/dates';
import {
  type Dose,
  type DoseDay,
  getCurrentDoseState,
  getDoseId,
  type Medication,
} from '../../domain/medications/doses';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, Icon, RADII, Row, Text, Touchable, useTheme } from '../../ui';
import { DOSE_APPEARANCES } from './doseAppearance';

interface HistoryDayRowProps {
  medication: Medication;
  day: DoseDay;
  now: Date;
  onOpenDose(dose: Dose): void;
}

/** One day of the history, with a button for each dose. */
export function HistoryDayRow({ medication, day, now, onOpenDose }: HistoryDayRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  // Before the schedule was entered, an unlogged dose does not count as missed.
  const isTracked = day.date >= (medication.schedule.trackedFrom ?? day.date);
  const dateText = formatter.formatRelativeDate(day.date);
  const doseText = [...new Set(day.doses.map(({ dose }) => dose))]
    .filter(Boolean)
    .join(t('medications.listSeparator'));

  return (
    <Row wrap gap={8} justify="space-between" style={styles.row}>
      <Column style={styles.texts}>
        <Text strong>{dateText}</Text>
        {doseText !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {doseText}
          </Text>
        )}
      </Column>
      <Row wrap gap={6} style={styles.texts}>
        {day.doses.map((dose) => {
          const state =
            !dose.log && day.date < toCalendarDate(now)
              ? 'missed'
              : getCurrentDoseState(medication, dose, now);
          const { icon, tone } = DOSE_APPEARANCES[state === 'missed' && !isTracked ? 'untracked' : state];
          const time = formatter.formatTime(dose.time);
          const stateText = t(`medications.states.${dose.isExtra ? 'extra' : state}`);
          return (
            <Touchable
              key={getDoseId(dose)}
              aria-label={`${time} ${stateText}, ${dateText}`}
              onPress={() => onOpenDose(dose)}
              style={[styles.dose, { backgroundColor: colors[`${tone}Tint`] }]}
            >
              <Row gap={4}>
                <Icon icon={icon} color={tone} size={14} />
                <Text variant="label" strong color={tone}>
                  {time}
                </Text>
              </Row>
              <Text variant="caption" color={tone}>
                {stateText}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 10 },
  texts: { maxWidth: '100%' },
  dose: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.tile,
  },
});
