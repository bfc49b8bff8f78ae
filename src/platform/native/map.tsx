import { lazy, type ReactElement, Suspense } from 'react';

import type { MapTileCache, MapViewProps } from '../map';

/** MapLibre is evaluated when the first map is shown, not at start-up. */
const MapLibreView = lazy(() => import('./MapLibreView'));

export function MapView(props: MapViewProps): ReactElement {
  return (
    <Suspense>
      <MapLibreView {...props} />
    </Suspense>
  );
}

export const mapTileCache: MapTileCache = {
  async clearTiles() {
    const { OfflineManager } = await import('@maplibre/maplibre-react-native');
    await OfflineManager.clearAmbientCache();
  },
};
