import { lazy, type ReactElement, Suspense } from 'react';

import type { MapTileCache, MapViewProps } from '../../src/platform/map';

const MapLibreGlView = lazy(() => import('./MapLibreGlView'));

export function MapView(props: MapViewProps): ReactElement {
  return (
    <Suspense>
      <MapLibreGlView {...props} />
    </Suspense>
  );
}

/** The browser keeps tiles in its own HTTP cache, which a page cannot clear. */
export const mapTileCache: MapTileCache = { clearTiles: async () => undefined };
