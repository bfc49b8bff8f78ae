import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as GlMap, type MapOptions, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM } from '../../src/domain/geography/camera';
import type { MapMarker, MapStyle, MapViewProps } from '../../src/platform/map';

const LONG_PRESS_DURATION_MS = 500;

/** The two MapLibre packages declare the same style format from different versions of its specification. */
function toGlStyle(mapStyle: MapStyle): NonNullable<MapOptions['style']> {
  return mapStyle as NonNullable<MapOptions['style']>;
}

function GlMarker({ map, marker }: { map: GlMap; marker: MapMarker }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng } = marker.coordinates;

  useEffect(() => {
    const glMarker = new Marker({ element }).setLngLat([lng, lat]).addTo(map);
    // maplibre-gl makes the element a button labelled "Map marker"; the content has its own role and label.
    ['role', 'aria-label'].forEach((name) => element.removeAttribute(name));
    return () => void glMarker.remove();
  }, [map, element, lat, lng]);

  const { label, content, onPress } = marker;
  return createPortal(
    onPress ? (
      <Pressable role="button" aria-label={label} onPress={onPress}>
        {content}
      </Pressable>
    ) : (
      <View role="img" aria-label={label}>
        {content}
      </View>
    ),
    element,
  );
}

/** A browser has no long-press event, so a timer detects a press that neither moves the map nor ends. */
function subscribeToLongPress(map: GlMap, listener: NonNullable<MapViewProps['onLongPress']>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancelTimer = (): void => clearTimeout(timer);
  for (const type of ['mousedown', 'touchstart'] as const) {
    map.on(type, ({ lngLat: { lat, lng }, originalEvent }) => {
      cancelTimer();
      if (originalEvent.target === map.getCanvas())
        timer = setTimeout(listener, LONG_PRESS_DURATION_MS, { lat, lng });
    });
  }
  for (const type of ['mouseup', 'touchend', 'touchcancel', 'movestart'] as const) map.on(type, cancelTimer);
  return cancelTimer;
}

export default function MapLibreGlView(props: MapViewProps): ReactElement {
  const { mapStyle, camera, markers, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap | null>(null);

  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new GlMap({
        container,
        ...camera,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        interactive: isInteractive,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        validateStyle: false,
      }),
  );
  const reportCamera = useEffectEvent((glMap: GlMap) => {
    const { lat, lng } = glMap.getCenter();
    props.onCameraChange?.({ center: { lat, lng }, zoom: glMap.getZoom() });
  });
  const reportLongPress = useEffectEvent<NonNullable<MapViewProps['onLongPress']>>((coordinates) =>
    props.onLongPress?.(coordinates),
  );
  const moveCamera = useEffectEvent(() => map?.easeTo({ ...camera, duration: props.transitionDurationMs }));

  useEffect(() => {
    const container = containerRef.current!;
    const glMap = createMap(container);
    glMap.touchZoomRotate.disableRotation();
    // Without a listener, maplibre-gl logs each tile request that fails offline as a console error.
    glMap.on('error', ({ error }) => 'url' in error || console.error(error));
    glMap.on('moveend', () => reportCamera(glMap));
    // Lets a test wait until the map is drawn.
    glMap.on('render', () => container.setAttribute('aria-busy', 'true'));
    glMap.on('idle', () => container.setAttribute('aria-busy', 'false'));
    const cancelLongPress = subscribeToLongPress(glMap, (coordinates) => reportLongPress(coordinates));
    setMap(glMap);
    return () => {
      cancelLongPress();
      glMap.remove();
    };
  }, []);

  useEffect(() => void map?.setStyle(toGlStyle(mapStyle), { diff: false }), [map, mapStyle]);
  useEffect(() => void moveCamera(), [camera]);

  return (
    <div
      ref={containerRef}
      data-testid="map"
      aria-busy
      style={{ flex: 1, pointerEvents: isInteractive ? 'auto' : 'none' }}
    >
      {map && markers.map((marker) => <GlMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
