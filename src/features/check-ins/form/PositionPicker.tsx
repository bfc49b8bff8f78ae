import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCityIndex } from '../../../data/geography';
import type { MapCamera } from '../../../domain/geography/camera';
import { findNearestCity } from '../../../domain/geography/cities';
import { type Coordinates, formatCoordinates } from '../../../domain/geography/coordinates';
import type { PlaceType } from '../../../domain/schemas';
import { Button, Text, useTheme } from '../../../ui';
import { joinDetails } from '../../common';
import { MapOverlay } from '../map/MapOverlay';
import { PlacePin } from '../map/pins';
import { StyledMap } from '../map/StyledMap';
import { useLanguage } from '../useLanguage';

interface PositionPickerProps {
  initialCamera: MapCamera;
  placeType: PlaceType;
  onPick(coordinates: Coordinates): void;
  onClose(): void;
}

/** A full-screen map that the owner moves under a fixed pin. */
export function PositionPicker({
  initialCamera,
  placeType,
  onPick,
  onClose,
}: PositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [center, setCenter] = useState(initialCamera.center);
  const nearestCity = findNearestCity(useCityIndex(), center, useLanguage());

  return (
    <MapOverlay
      title={t('checkIns.position.chooseOnMap')}
      subtitle={t('checkIns.position.pickerHint')}
      onClose={onClose}
      footer={
        <>
          <Text variant="label" color="textMuted" align="center" numberOfLines={1} maxScale={1.2}>
            {joinDetails(
              nearestCity && t('checkIns.position.near', { city: nearestCity.name }),
              formatCoordinates(center),
            )}
          </Text>
          <Button label={t('checkIns.position.confirm')} onPress={() => onPick(center)} />
        </>
      }
    >
      <StyledMap
        isInteractive
        camera={initialCamera}
        markers={[]}
        onCameraChange={(camera) => setCenter(camera.center)}
      />
      {/* The stem ends at the centre of the map. */}
      <View aria-hidden style={styles.upperHalf}>
        <PlacePin placeType={placeType} photoUri={null} />
        <View style={[styles.stem, { backgroundColor: colors.map }]} />
      </View>
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  upperHalf: { height: '50%', alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'none' },
  stem: { width: 3, height: 16, borderBottomLeftRadius: 2, borderBottomRightRadius: 2 },
});
