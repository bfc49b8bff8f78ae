import { arc } from 'd3-shape';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { addDays, type CalendarDate, toCalendarDate } from '../../domain/dates';
import {
  compareDoses,
  type Dose,
  getDoseId,
  listDayDoses,
  type Medication,
} from '../../domain/medications/doses';
import { useFormatter } from '../../i18n/FormatterContext';
import { Card, Column, Icon, Row, Text, useTheme } from '../../ui';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];
const RING_RADIUS = 16;
const RING_WIDTH = 5;
const UNFILLED_OPACITY = 0.3;
const FULL_TURN = 2 * Math.PI;

function listTrackedDoses(medications: Medication[], date: CalendarDate): Dose[] {
  return medications
    .flatMap(({ schedule, recentLogs }) =>
      listDayDoses(schedule, recentLogs, date).filter(
        (dose) => dose.log || date >= (schedule.trackedFrom ?? date),
      ),
    )
    .sort(compareDoses);
}

function isGiven({ log }: Dose): boolean {
  return log?.status === 'given';
}

function countGivenDoses(doses: Dose[]): number {
  return doses.filter(isGiven).length;
}

/** One segment for each dose, filled once it is given. */
function DayRing({ doses }: { doses: Dose[] }): ReactElement {
  const { colors } = useTheme();
  const segmentAngle = FULL_TURN / doses.length;
  return (
    <Column align="center" justify="center" style={styles.ring}>
      <Svg width={RING_RADIUS * 2} height={RING_RADIUS * 2} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${RING_RADIUS} ${RING_RADIUS})`}>
          {doses.length === 0 && <Circle r={3} fill={colors.textMuted} opacity={UNFILLED_OPACITY} />}
          {doses.map((dose, index) => (
            <Path
              key={getDoseId(dose)}
              fill={isGiven(dose) ? colors.health : colors.textMuted}
              opacity={isGiven(dose) ? 1 : UNFILLED_OPACITY}
              d={
                arc().cornerRadius(2)({
                  innerRadius: RING_RADIUS - RING_WIDTH,
                  outerRadius: RING_RADIUS,
                  startAngle: index * segmentAngle,
                  endAngle: (index + 1) * segmentAngle,
                  padAngle: Math.min(0.12, segmentAngle / 4),
                }) ?? ''
              }
            />
          ))}
        </G>
      </Svg>
      {doses.length > 0 && countGivenDoses(doses) === doses.length && (
        <Icon icon={Check} color="health" size={14} />
      )}
    </Column>
  );
}

/** Today's count of given doses, above a ring for each of the last seven days. `medications` needs their logs. */
export function WeekCard({ medications, now }: { medications: Medication[]; now: Date }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = toCalendarDate(now);
  const todayDoses = listTrackedDoses(medications, today);
  const describeCount = (doses: Dose[]): string =>
    doses.length === 0
      ? t('medications.week.noDoses')
      : t('medications.describe.given', { given: countGivenDoses(doses), count: doses.length });

  return (
    <Card>
      {todayDoses.length === 0 ? (
        <Text variant="title">{t('medications.week.noneToday')}</Text>
      ) : (
        <Row wrap align="baseline" style={{ columnGap: 8 }}>
          <Text variant="largeTitle">
            {t('medications.week.count', { given: countGivenDoses(todayDoses), total: todayDoses.length })}
          </Text>
          <Text color="textMuted">{t('medications.week.givenToday')}</Text>
        </Row>
      )}
      <Row justify="space-between">
        {DAY_OFFSETS.map((dayOffset) => {
          const date = addDays(today, dayOffset);
          const doses = listTrackedDoses(medications, date);
          return (
            <Column
              key={date}
              gap={4}
              align="center"
              accessible
              role="img"
              aria-label={`${formatter.formatRelativeDate(date)}: ${describeCount(doses)}`}
            >
              <DayRing doses={doses} />
              <Text
                variant="caption"
                maxScale={1.1}
                strong={date === today}
                color={date === today ? 'text' : 'textMuted'}
              >
                {formatter.formatDate(date, 'weekday')}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ ring: { width: RING_RADIUS * 2, height: RING_RADIUS * 2 } });
