import Cake from 'lucide-react-native/icons/cake';
import Heart from 'lucide-react-native/icons/heart';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type CalendarDate, getMonth } from '../../domain/dates';
import { clampToArchiveDate, getAge } from '../../domain/petAge';
import type { LifeEventKey, TimelineRow } from '../../domain/timeline';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, Icon, type IconComponent, Pill, Row, Text, useTheme } from '../../ui';
import { useCurrentPet } from '../common';

const LIFE_EVENT_ICONS: Record<LifeEventKey, IconComponent> = {
  born: Sparkles,
  joined: HouseHeart,
  birthday: Cake,
  passed_away: Heart,
  rehomed: Heart,
};

/** The month of `date`, and the pet's age on that date when it lies within the pet's life. */
export function MonthHeading({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pet = useCurrentPet();
  const hasAge = pet.birthDate !== null && date > pet.birthDate && clampToArchiveDate(pet, date) === date;
  const age = hasAge ? getAge(pet, date) : null;
  return (
    <Row wrap gap={8} justify="space-between" style={styles.heading}>
      <Text role="heading" variant="heading">
        {formatter.formatMonth(getMonth(date))}
      </Text>
      {age && <Pill tone="neutral" label={t('timeline.age', { age: formatter.formatAge(age) })} />}
    </Row>
  );
}

export function LifeEventRow({ row, eventKey }: { row: TimelineRow; eventKey: LifeEventKey }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, isLargeText } = useTheme();
  const pet = useCurrentPet();
  return (
    <Row gap={12} style={[styles.event, { backgroundColor: colors.brand }]}>
      {!isLargeText && (
        <Column align="center" style={styles.eventIcon}>
          <Icon icon={LIFE_EVENT_ICONS[eventKey]} color="brandAccent" size={26} />
        </Column>
      )}
      <Column fill>
        <Text variant="heading" color="onBrand">
          {t(`timeline.events.${eventKey}`, { name: pet.name, age: row.quantity })}
        </Text>
        <Text variant="caption" color="onBrand">
          {formatter.formatDate(row.date)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 18, paddingBottom: 10, paddingHorizontal: 4 },
  event: { padding: 14 },
  eventIcon: { width: 40 },
});
