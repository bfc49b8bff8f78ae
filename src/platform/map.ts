import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';

import type { MapCamera } from '../domain/geography/camera';
import type { Coordinates } from '../domain/geography/coordinates';

export type MapStyle = StyleSpecification;

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Accessibility label. */
  label: string;
  /** Drawn centred on `coordinates`. It has a fixed size and handles no touches itself. */
  content: ReactElement;
  onPress?(): void;
}

/** A north-up map that fills its parent. It draws no attribution or other controls. */
export interface MapViewProps {
  /** Compared by identity. */
  mapStyle: MapStyle;
  /** The map moves here whenever the object's identity changes. In between, gestures move it freely. */
  camera: MapCamera;
  /** 0 moves to a new `camera` without animation. */
  transitionDurationMs: number;
  /** False leaves every gesture to the parent views. */
  isInteractive: boolean;
  /** Each marker is a native view, so pass only those in or near the viewport. */
  markers: MapMarker[];
  /** Called when a gesture or a transition has ended. */
  onCameraChange?(camera: MapCamera): void;
  onLongPress?(coordinates: Coordinates): void;
}

export interface MapTileCache {
  /** Erases the downloaded tiles, which reveal the places that were viewed. */
  clearTiles(): Promise<void>;
}
