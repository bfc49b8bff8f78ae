import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrackedDose } from '../../domain/vaccines';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, Text, Touchable, useTheme } from '../../ui';
import { PetAvatar, useCurrentDate, usePets } from '../common';
import { describeDueDate, getVaccineName } from './describeVaccine';
import { GivenTodayButton } from './GivenTodayButton';
import { useOpenVaccines } from './useOpenVaccines';

/** A row for a `RowGroup`: one due vaccine of any pet, which can be completed in place. */
export function DueVaccineRow({ dose }: { dose: TrackedDose }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const formatter = useFormatter();
  const today = useCurrentDate();
  const openVaccines = useOpenVaccines();
  const pet = usePets().find(({ id }) => id === dose.petId);
  return (
    <View style={[styles.container, !isLargeText && styles.sideBySide]}>
      <Touchable
        onPress={() => openVaccines(dose.petId)}
        style={[styles.summary, !isLargeText && { flex: 1 }]}
      >
        {pet && !isLargeText && <PetAvatar pet={pet} size={40} />}
        <Column fill gap={1}>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {dose.petName}
          </Text>
          <Text strong numberOfLines={isLargeText ? 4 : 2}>
            {getVaccineName(dose, t)}
          </Text>
          <Text variant="caption" color={dose.nextDueOn < today ? 'danger' : 'warning'}>
            {describeDueDate(dose.nextDueOn, formatter)}
          </Text>
        </Column>
      </Touchable>
      <GivenTodayButton compact variant="secondary" dose={dose} petName={dose.petName} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
