import type { MultiPolygon } from 'geojson';

import type { Language } from '../../../domain/schemas';
import type { MapStyle } from '../../../platform/map';
import { MAP_COLORS } from './mapColors';
import { createStreetLayers, STREETS_SOURCE_ID } from './streetLayers';

/** OpenFreeMap needs no key. It is the only host that the app contacts. */
const TILE_HOST = 'https://tiles.openfreemap.org';
/** From this zoom level on, the outlines are too coarse to lie under street tiles, which then draw all water. */
const STREET_ZOOM = 9.5;

export interface MapStyleOptions {
  colorScheme: 'light' | 'dark';
  language: Language;
  onlineTilesEnabled: boolean;
  /** Keeps the outlines at every zoom level, because only cached street tiles can load. */
  isOffline: boolean;
}

function createMapStyle(
  { colorScheme, language, onlineTilesEnabled, isOffline }: MapStyleOptions,
  land: MultiPolygon,
): MapStyle {
  const colors = MAP_COLORS[colorScheme];

  const outlineZoomRange = onlineTilesEnabled && !isOffline ? { maxzoom: STREET_ZOOM } : {};
  const outlineStyle: MapStyle = {
    version: 8,
    sources: {
      land: {
        type: 'geojson',
        maxzoom: 10,
        data: { type: 'Feature', properties: {}, geometry: land },
      },
    },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': colors.land } },
      { id: 'sea', type: 'background', ...outlineZoomRange, paint: { 'background-color': colors.water } },
      { id: 'land', type: 'fill', source: 'land', ...outlineZoomRange, paint: { 'fill-color': colors.land } },
      {
        id: 'coast',
        type: 'line',
        source: 'land',
        ...outlineZoomRange,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.coast, 'line-width': 0.8 },
      },
    ],
  };
  if (!onlineTilesEnabled) return outlineStyle;

  return {
    ...outlineStyle,
    glyphs: `${TILE_HOST}/fonts/{fontstack}/{range}.pbf`,
    sources: { ...outlineStyle.sources, [STREETS_SOURCE_ID]: { type: 'vector', url: `${TILE_HOST}/planet` } },
    layers: [...outlineStyle.layers, ...createStreetLayers(colors, language)],
  };
}

let latestStyle: { key: string; land: MultiPolygon; style: MapStyle } | undefined;

/**
 * Returns `land`, under street tiles when `onlineTilesEnabled` is set. Without it the style
 * contains no URL. Every map gets the same object while the arguments stay the same.
 */
export function getMapStyle(options: MapStyleOptions, land: MultiPolygon): MapStyle {
  const key = JSON.stringify(options);
  if (latestStyle?.key !== key || latestStyle.land !== land) {
    latestStyle = { key, land, style: createMapStyle(options, land) };
  }
  return latestStyle.style;
}
