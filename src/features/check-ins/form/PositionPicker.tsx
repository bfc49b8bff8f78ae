import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapCamera } from '../../../domain/geography/camera';
import { type Coordinates, formatCoordinates } from '../../../domain/geography/coordinates';
import type { PlaceType } from '../../../domain/schemas';
import { Button, Column, IconButton, Overlay, Row, Screen, screenStyles, Text, useTheme } from '../../../ui';
import { PlacePin } from '../map/pins';
import { StyledMap } from '../map/StyledMap';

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
  const title = t('checkIns.position.chooseOnMap');

  return (
    <Overlay label={title} onClose={onClose}>
      <Screen
        scrolls={false}
        header={
          <Row gap={12} style={screenStyles.header}>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            <Column fill>
              <Text role="heading" variant="bodyLarge" strong maxScale={1.3}>
                {title}
              </Text>
              <Text variant="caption" color="textMuted" maxScale={1.3}>
                {t('checkIns.position.pickerHint')}
              </Text>
            </Column>
          </Row>
        }
        footer={
          <>
            <Text variant="label" color="textMuted" align="center" maxScale={1.5}>
              {formatCoordinates(center)}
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
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  upperHalf: { height: '50%', alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'none' },
  stem: { width: 3, height: 16, borderBottomLeftRadius: 2, borderBottomRightRadius: 2 },
});
