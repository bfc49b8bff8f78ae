import { OfflineManager } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';

import type { MapTileCache, MapViewProps } from '../map';
import { MapLibreView } from './MapLibreView';

/** With Metro's inline requires, this wrapper defers the evaluation of MapLibre until the first map is shown. */
export function MapView(props: MapViewProps): ReactElement {
  return <MapLibreView {...props} />;
}

export const mapTileCache: MapTileCache = { clearTiles: () => OfflineManager.clearAmbientCache() };
