import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countDaysTogether, getStartDate } from '../../domain/petAge';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, RADII, SceneIllustration, Text, Touchable, useTheme } from '../../ui';
import { StoredPhoto, useCurrentDate, useCurrentPet } from '../common';

/** `photoUri` is undefined while it loads, and null when the pet has no photo. */
export function DaysTogetherCard({ photoUri }: { photoUri: string | null | undefined }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, isLargeText } = useTheme();
  const pet = useCurrentPet();
  const dayCount = countDaysTogether(pet, useCurrentDate());
  const startDate = getStartDate(pet);
  const illustration = (
    <SceneIllustration scene={pet.species === 'dog' ? 'beach' : 'park'} species={pet.species} />
  );

  return (
    <Touchable
      onPress={() =>
        router.push({ pathname: startDate === null ? '/pets/edit' : '/pets/profile', params: { id: pet.id } })
      }
      style={[styles.card, { backgroundColor: colors.brand, flexDirection: isLargeText ? 'column' : 'row' }]}
    >
      <Column fill={!isLargeText} justify="center">
        {dayCount === null || startDate === null ? (
          <Column gap={4} style={styles.texts}>
            <Text variant="title" color="brandAccent">
              {t('home.addArrivalDate')}
            </Text>
            <Text variant="label" color="onBrand">
              {t('home.addArrivalDateHint')}
            </Text>
          </Column>
        ) : (
          <Column style={styles.texts}>
            <Text variant="figure" color="brandAccent" numberOfLines={1} adjustsFontSizeToFit>
              {formatter.formatNumber(dayCount)}
            </Text>
            <Text strong color="onBrand">
              {t('home.daysTogether', { count: dayCount })}
            </Text>
            <Text variant="caption" color="onBrand" style={styles.dates}>
              {pet.archivedOn === null
                ? t('home.since', { date: formatter.formatDate(startDate) })
                : t('home.period', {
                    from: formatter.formatDate(startDate),
                    to: formatter.formatDate(pet.archivedOn),
                  })}
            </Text>
          </Column>
        )}
      </Column>
      <View
        aria-hidden
        style={[styles.picture, { backgroundColor: colors.neutralTint }, !isLargeText && { flex: 1 }]}
      >
        {photoUri && (
          <StoredPhoto photoUri={photoUri} fallback={illustration} style={StyleSheet.absoluteFill} />
        )}
        {photoUri === null && illustration}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  texts: { paddingVertical: 16, paddingLeft: 18, paddingRight: 8 },
  dates: { marginTop: 4 },
  picture: { minHeight: 188 },
});
