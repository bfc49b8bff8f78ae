import {
  Camera,
  type CameraRef,
  type LngLat,
  Map as MapLibreMap,
  Marker,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '../../domain/geography/camera';
import type { Coordinates } from '../../domain/geography/coordinates';
import type { MapMarker, MapStyle, MapViewProps } from '../map';

const serializedStyles = new WeakMap<MapStyle, string>();

/** Given an object, MapLibre serializes it on every render, and this one holds the land outlines. */
function serializeStyle(mapStyle: MapStyle): string {
  const json = serializedStyles.get(mapStyle) ?? JSON.stringify(mapStyle);
  serializedStyles.set(mapStyle, json);
  return json;
}

function toLngLat({ lat, lng }: Coordinates): LngLat {
  return [lng, lat];
}

function toCoordinates([lng, lat]: LngLat): Coordinates {
  return { lat, lng };
}

function renderMarker({ id, coordinates, label, content, onPress }: MapMarker): ReactElement {
  return (
    <Marker key={id} id={id} lngLat={toLngLat(coordinates)} onPress={onPress}>
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        accessibilityActions={onPress && [{ name: 'activate' }]}
        onAccessibilityAction={onPress}
      >
        {content}
      </View>
    </Marker>
  );
}

export function MapLibreView(props: MapViewProps): ReactElement {
  const { mapStyle, camera, transitionDurationMs, isInteractive, markers, onCameraChange, onLongPress } =
    props;
  const cameraRef = useRef<CameraRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  const moveCamera = useEffectEvent(({ center, zoom }: MapCamera) =>
    cameraRef.current?.easeTo({ center: toLngLat(center), zoom, duration: transitionDurationMs }),
  );

  // Until the native map is ready, the camera's ref throws and `initialViewState` applies instead.
  useEffect(() => {
    if (isLoaded) moveCamera(camera);
  }, [camera, isLoaded]);

  return (
    <View style={{ flex: 1, pointerEvents: isInteractive ? 'auto' : 'none' }}>
      <MapLibreMap
        mapStyle={serializeStyle(mapStyle)}
        // A SurfaceView ignores rounded corners and screen transitions.
        androidView="texture"
        attribution={false}
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        onDidFinishLoadingStyle={() => setIsLoaded(true)}
        onRegionDidChange={({ nativeEvent: { center, zoom } }) => {
          if (isLoaded) onCameraChange?.({ center: toCoordinates(center), zoom });
        }}
        onLongPress={({ nativeEvent }) => onLongPress?.(toCoordinates(nativeEvent.lngLat))}
      >
        <Camera
          ref={cameraRef}
          initialViewState={{ center: toLngLat(camera.center), zoom: camera.zoom }}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
        />
        {markers.map(renderMarker)}
      </MapLibreMap>
    </View>
  );
}
