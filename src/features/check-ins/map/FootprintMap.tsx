import { router } from 'expo-router';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CheckInPin } from '../../../data/repositories/checkIns';
import {
  type Bounds,
  fitCamera,
  getBounds,
  getMaxLongitudeSpan,
  selectWithinSpan,
  getVisibleBounds,
  type Padding,
  type Viewport,
} from '../../../domain/geography/camera';
import { type Cluster, ClusterIndex } from '../../../domain/geography/clusters';
import type { MapMarker } from '../../../platform/map';
import { usePlatform } from '../../../platform/PlatformContext';
import { IconButton, SCREEN_MARGIN } from '../../../ui';
import { getRecordHref } from '../../common';
import { openNewCheckIn } from '../routes';
import { getTimeZoneCamera } from './getTimeZoneCamera';
import { ClusterPin, PlacePin } from './pins';
import { StyledMap } from './StyledMap';
import { useFittedCamera } from './useFittedCamera';

/** Keeps a fitted pin clear of the edges, the chips and the Show all button. */
const PIN_CLEARANCE: Padding = { top: 36, bottom: 76, horizontal: 56 };
/** Markers this far outside the viewport are mounted too, so that a short pan reveals no gap. */
const MARKER_MARGIN = 100;
/** A single pin is shown with its surroundings, where the bundled coastline is still visible. */
const SINGLE_POSITION_ZOOM = 8;
const MAX_FIT_ZOOM = 14;
/** A cluster looks among this many of its pins for a photo to show. */
const COVER_CANDIDATE_COUNT = 8;

interface FootprintMapProps {
  pins: CheckInPin[];
  viewport: Viewport;
  /** The heights of the header and the panel that cover the map. */
  topInset: number;
  bottomInset: number;
  /** Called for a cluster that no zoom level splits, such as repeat visits to one place. */
  onSelectArea(area: Bounds): void;
}

export function FootprintMap({
  pins,
  viewport,
  topInset,
  bottomInset,
  onSelectArea,
}: FootprintMapProps): ReactElement {
  const { t } = useTranslation();
  const { clock, haptics } = usePlatform();
  const clusterIndex = useMemo(() => new ClusterIndex(pins), [pins]);
  // A phone cannot show the whole width of the world, so a fit prefers the part with the most pins.
  const maxSpan = getMaxLongitudeSpan(viewport, PIN_CLEARANCE);
  const pinBounds = useMemo(
    () => (pins.length > 0 ? getBounds(selectWithinSpan(pins, maxSpan)) : null),
    [pins, maxSpan],
  );
  const padding = {
    ...PIN_CLEARANCE,
    top: topInset + PIN_CLEARANCE.top,
    bottom: bottomInset + PIN_CLEARANCE.bottom,
  };
  const isSinglePosition = pinBounds?.west === pinBounds?.east && pinBounds?.south === pinBounds?.north;
  const fittedCamera = pinBounds
    ? fitCamera(pinBounds, viewport, padding, isSinglePosition ? SINGLE_POSITION_ZOOM : MAX_FIT_ZOOM)
    : getTimeZoneCamera(clock.getNow());
  const { targetCamera, visibleCamera, moveCamera, reportCamera } = useFittedCamera(fittedCamera);

  function openCluster(cluster: Cluster): void {
    const { bounds, expansionZoom } = clusterIndex.getExtent(cluster);
    if (expansionZoom === null) return onSelectArea(bounds);
    const { center, zoom } = fitCamera(bounds, viewport, padding, Math.max(expansionZoom, MAX_FIT_ZOOM));
    moveCamera({ center, zoom: Math.max(zoom, expansionZoom) });
  }

  function createPinMarker(pin: CheckInPin): MapMarker {
    return {
      id: `pin-${pin.id}`,
      coordinates: pin,
      label: t('checkIns.map.pin', { name: pin.placeName, type: t(`checkIns.placeTypes.${pin.placeType}`) }),
      content: <PlacePin placeType={pin.placeType} photoUri={pin.photoUri} />,
      onPress: () => router.push(getRecordHref('checkIns', pin.id)),
    };
  }

  function createClusterMarker(cluster: Cluster): MapMarker {
    const coverPin = clusterIndex
      .listPins(cluster, COVER_CANDIDATE_COUNT)
      .find((pin) => pin.photoUri !== null);
    return {
      id: `cluster-${cluster.id}-${cluster.pinCount}`,
      coordinates: cluster.coordinates,
      label: t('checkIns.map.cluster', { count: cluster.pinCount }),
      content: <ClusterPin pinCount={cluster.pinCount} photoUri={coverPin?.photoUri} />,
      onPress: () => openCluster(cluster),
    };
  }

  const markerViewport = {
    width: viewport.width + 2 * MARKER_MARGIN,
    height: viewport.height + 2 * MARKER_MARGIN,
  };
  const visible = clusterIndex.listVisible(
    getVisibleBounds(visibleCamera, markerViewport),
    visibleCamera.zoom,
  );

  return (
    <>
      <StyledMap
        isInteractive
        camera={targetCamera}
        markers={[...visible.clusters.map(createClusterMarker), ...visible.pins.map(createPinMarker)]}
        bottomInset={bottomInset}
        onCameraChange={reportCamera}
        onLongPress={(coordinates) => {
          haptics.playFeedback('selection');
          openNewCheckIn(coordinates);
        }}
      />
      {pinBounds && (
        <View style={{ position: 'absolute', right: SCREEN_MARGIN, bottom: bottomInset + 12 }}>
          <IconButton icon={Scan} label={t('checkIns.map.fit')} onPress={() => moveCamera(fittedCamera)} />
        </View>
      )}
    </>
  );
}
