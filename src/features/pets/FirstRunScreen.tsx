import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { Button, Column, PetArtwork, RADII, Screen, Text, useTheme } from '../../ui';

export function FirstRunScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const size = Math.min(280, useWindowDimensions().height / 3);
  const restoreButton = (
    <Button
      variant="plain"
      label={t('backup.firstRun.restore')}
      onPress={() => router.navigate('/backup/import')}
    />
  );
  return (
    <Screen
      footer={
        <>
          <Button label={t('pets.firstRun.addFirstPet')} onPress={() => router.push('/pets/edit')} />
          {!isLargeText && restoreButton}
        </>
      }
    >
      <Column align="center" justify="center" gap={12} style={{ flexGrow: 1 }}>
        <View
          aria-hidden
          style={{
            marginVertical: 28,
            borderRadius: RADII.round,
            overflow: 'hidden',
            backgroundColor: colors.expensesTint,
          }}
        >
          <Svg width={size} height={size} viewBox="0 0 280 280">
            <PetArtwork species="cat" transform="translate(110 112) scale(0.85)" />
            <PetArtwork species="dog" transform="translate(-4 76)" />
          </Svg>
        </View>
        <Text role="heading" variant="largeTitle" align="center">
          {t('pets.firstRun.title')}
        </Text>
        <Text variant="bodyLarge" color="textMuted" align="center" style={{ paddingHorizontal: 12 }}>
          {t('pets.firstRun.message')}
        </Text>
      </Column>
      <Text variant="caption" color="textMuted" align="center" style={{ paddingHorizontal: 20 }}>
        {t('backup.firstRun.advice')}
      </Text>
      {isLargeText && restoreButton}
    </Screen>
  );
}
