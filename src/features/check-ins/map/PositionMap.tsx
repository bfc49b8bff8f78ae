import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coordinates } from '../../../domain/geography/coordinates';
import type { PlaceType } from '../../../domain/schemas';
import { PlacePin } from './pins';
import { StyledMap } from './StyledMap';

/** At both levels the bundled outlines are drawn, so the map is not blank while street tiles load. */
const STILL_ZOOM = 6;
const INTERACTIVE_ZOOM = 9;

interface PositionMapProps {
  coordinates: Coordinates;
  placeType: PlaceType;
  /** With a height the map is still. Without one it fills its parent and can be moved. */
  height?: number;
}

/** A map around one pin. */
export function PositionMap({
  coordinates: { lat, lng },
  placeType,
  height,
}: PositionMapProps): ReactElement {
  const { t } = useTranslation();
  const isInteractive = height === undefined;
  const zoom = isInteractive ? INTERACTIVE_ZOOM : STILL_ZOOM;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);
  const marker = {
    id: 'position',
    coordinates: camera.center,
    label: t('checkIns.position.title'),
    content: <PlacePin placeType={placeType} photoUri={null} />,
  };
  return (
    <View style={isInteractive ? { flex: 1 } : { height }}>
      <StyledMap camera={camera} markers={[marker]} isInteractive={isInteractive} />
    </View>
  );
}
