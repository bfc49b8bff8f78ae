import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CheckInPin } from '../../../data/repositories/checkIns';
import { PlacePin } from './pins';
import { StyledMap } from './StyledMap';

/** Close enough to show the main roads, and far enough for the bundled coastline to remain visible. */
const PREVIEW_ZOOM = 8;

type PositionPreviewProps = Omit<CheckInPin, 'id' | 'placeName'> & { height: number };

/** A still map around one pin. */
export function PositionPreview({ lat, lng, height, ...pinProps }: PositionPreviewProps): ReactElement {
  const { t } = useTranslation();
  const camera = useMemo(() => ({ center: { lat, lng }, zoom: PREVIEW_ZOOM }), [lat, lng]);
  const marker = {
    id: 'position',
    coordinates: camera.center,
    label: t('checkIns.position.title'),
    content: <PlacePin {...pinProps} />,
  };
  return (
    <View style={{ height }}>
      <StyledMap camera={camera} markers={[marker]} isInteractive={false} />
    </View>
  );
}
