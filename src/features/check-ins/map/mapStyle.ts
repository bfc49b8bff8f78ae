import { getLandOutlines } from '../../../domain/geography/land';
import type { Language } from '../../../domain/schemas';
import type { MapStyle } from '../../../platform/map';
import { MAP_COLORS } from './mapColors';
import { createStreetLayers, STREETS_SOURCE_ID } from './streetLayers';

/** OpenFreeMap needs no key. It is the only host that the app contacts. */
const TILE_HOST = 'https://tiles.openfreemap.org';
/** Between these zoom levels the outlines become too coarse to lie under street tiles, and fade out. */
const OUTLINE_FADE_START = 8;
const OUTLINE_FADE_END = 9.5;

export interface MapStyleOptions {
  colorScheme: 'light' | 'dark';
  language: Language;
  onlineTilesEnabled: boolean;
}

function createMapStyle({ colorScheme, language, onlineTilesEnabled }: MapStyleOptions): MapStyle {
  const colors = MAP_COLORS[colorScheme];

  function fadeToLand(
    color: string,
  ): string | ['interpolate', ['linear'], ['zoom'], number, string, number, string] {
    if (!onlineTilesEnabled) return color;
    return ['interpolate', ['linear'], ['zoom'], OUTLINE_FADE_START, color, OUTLINE_FADE_END, colors.land];
  }

  const outlineStyle: MapStyle = {
    version: 8,
    sources: {
      land: {
        type: 'geojson',
        maxzoom: 10,
        data: { type: 'Feature', properties: {}, geometry: getLandOutlines('fine') },
      },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': fadeToLand(colors.water) } },
      {
        id: 'land',
        type: 'fill',
        source: 'land',
        paint: { 'fill-color': colors.land, 'fill-outline-color': fadeToLand(colors.coast) },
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

let latestStyle: { key: string; style: MapStyle } | undefined;

/**
 * Returns the bundled land outlines, under street tiles when `onlineTilesEnabled` is set. Without it the style
 * contains no URL. Every map gets the same object while the options stay the same.
 */
export function getMapStyle(options: MapStyleOptions): MapStyle {
  const key = JSON.stringify(options);
  if (latestStyle?.key !== key) latestStyle = { key, style: createMapStyle(options) };
  return latestStyle.style;
}
