import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates, getCoordinates } from '../../domain/geography/coordinates';
import type { CheckIn } from '../../domain/schemas';
import { Banner, IconButton, Row, RowGroup, Text } from '../../ui';
import { MapOverlay } from './map/MapOverlay';
import { PositionMap } from './map/PositionMap';
import { openCheckInEdit } from './routes';

/** The map takes the place of the cover photo where there is none. */
const MAP_HEIGHT = { withPhoto: 160, withoutPhoto: 280 };

/** A check-in's position on a still map that opens full screen, or the way to add one. */
export function PositionCard({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const { id, placeName, placeType, photoUris } = checkIn;
  const coordinates = getCoordinates(checkIn);

  if (coordinates === null) {
    return (
      <Banner
        tone="map"
        icon={MapPinOff}
        title={t('checkIns.noPosition')}
        message={t('checkIns.detail.noPositionMessage')}
        actions={[{ label: t('checkIns.detail.addPosition'), onPress: () => openCheckInEdit(id) }]}
      />
    );
  }
  return (
    <>
      <RowGroup>
        <View>
          <PositionMap
            coordinates={coordinates}
            placeType={placeType}
            height={photoUris.length > 0 ? MAP_HEIGHT.withPhoto : MAP_HEIGHT.withoutPhoto}
          />
          <View style={styles.fullScreenButton}>
            <IconButton
              icon={Maximize2}
              label={t('checkIns.detail.openMap')}
              onPress={() => setIsFullScreen(true)}
            />
          </View>
        </View>
        <Row wrap justify="space-between" style={styles.coordinates}>
          <Text variant="label" color="textMuted">
            {t('checkIns.position.coordinates')}
          </Text>
          <Text variant="label" strong selectable>
            {formatCoordinates(coordinates)}
          </Text>
        </Row>
      </RowGroup>
      {isFullScreen && (
        <MapOverlay
          title={placeName}
          subtitle={formatCoordinates(coordinates)}
          onClose={() => setIsFullScreen(false)}
        >
          <PositionMap coordinates={coordinates} placeType={placeType} />
        </MapOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fullScreenButton: { position: 'absolute', top: 10, right: 10 },
  coordinates: { columnGap: 12, paddingHorizontal: 16, paddingVertical: 14 },
});
