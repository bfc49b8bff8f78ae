import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCoordinates } from '../../../domain/geography/coordinates';
import type { CheckIn } from '../../../domain/schemas';
import { useFormatter } from '../../../i18n/FormatterContext';
import { Column, Icon, IconTile, RADII, Text, Touchable, useTheme } from '../../../ui';
import { getRecordHref, joinDetails, StoredPhoto, useDetailsLayout } from '../../common';
import { PLACE_TYPE_ICONS } from '../placeTypes';

const PICTURE_SIZE = 72;
const NO_BREAK_SPACE = '\u00a0';

function CheckInPicture({
  checkIn: {
    placeType,
    photoUris: [photoUri],
  },
}: {
  checkIn: CheckIn;
}): ReactElement {
  if (photoUri === undefined)
    return <IconTile icon={PLACE_TYPE_ICONS[placeType]} tone="map" size={PICTURE_SIZE} />;
  return <StoredPhoto photoUri={photoUri} style={styles.photo} />;
}

export function CheckInRow({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const layOutDetails = useDetailsLayout();
  const { isLargeText } = useTheme();
  const { placeName, placeType, description, favorite } = checkIn;
  const details = layOutDetails(
    joinDetails(
      t(`checkIns.placeTypes.${placeType}`),
      checkIn.city.trim(),
      formatter.formatCompactDate(checkIn.date, 'medium').replaceAll(' ', NO_BREAK_SPACE),
      getCoordinates(checkIn) === null && t('checkIns.noPosition'),
    ),
  );

  return (
    <Touchable
      testID="check-in-row"
      onPress={() => router.push(getRecordHref('checkIns', checkIn.id))}
      style={[styles.row, isLargeText && styles.largeTextRow]}
    >
      {!isLargeText && <CheckInPicture checkIn={checkIn} />}
      <Column fill gap={1}>
        <Text strong numberOfLines={isLargeText ? 3 : 1}>
          {placeName}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={isLargeText ? undefined : 2}>
          {details}
        </Text>
        {description !== '' && !isLargeText && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {description}
          </Text>
        )}
      </Column>
      {favorite && (
        <View accessible role="img" aria-label={t('checkIns.favorite')}>
          <Icon icon={Heart} color="diary" filled />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: 12 },
  largeTextRow: { paddingBottom: 24 },
  photo: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADII.tile },
});
