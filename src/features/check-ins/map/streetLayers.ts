import type { Language } from '../../../domain/schemas';
import type { MapStyle } from '../../../platform/map';
import type { MapColors } from './mapColors';

type Layer = MapStyle['layers'][number];
type LayerOf<Type> = Extract<Layer, { type: Type }>;
type Filter = NonNullable<LayerOf<'fill'>['filter']>;

export const STREETS_SOURCE_ID = 'streets';

function matchClasses(...classes: string[]): Filter {
  return ['match', ['get', 'class'], classes, true, false];
}

function createFill(id: string, sourceLayer: string, color: string, filter?: Filter): Layer {
  return {
    id,
    type: 'fill',
    source: STREETS_SOURCE_ID,
    'source-layer': sourceLayer,
    ...(filter && { filter }),
    paint: { 'fill-color': color },
  };
}

/** The line appears at `minZoom` and widens to `maxWidth` points at street level. */
function createLine(
  id: string,
  sourceLayer: string,
  color: string,
  filter: Filter,
  { minZoom, maxWidth }: { minZoom: number; maxWidth: number },
): Layer {
  return {
    id,
    type: 'line',
    source: STREETS_SOURCE_ID,
    'source-layer': sourceLayer,
    minzoom: minZoom,
    filter,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.4], ['zoom'], minZoom, 0.5, 17, maxWidth],
    },
  };
}

/** Layers for the OpenMapTiles schema. They draw no borders and name no countries or provinces. */
export function createStreetLayers(colors: MapColors, language: Language): Layer[] {
  function createLabel(
    id: string,
    sourceLayer: string,
    minZoom: number,
    filter: Filter,
    layout: LayerOf<'symbol'>['layout'],
  ): Layer {
    return {
      id,
      type: 'symbol',
      source: STREETS_SOURCE_ID,
      'source-layer': sourceLayer,
      minzoom: minZoom,
      filter,
      layout: {
        'text-field': [
          'coalesce',
          ['get', `name:${language}`],
          ['get', language === 'en' ? 'name:latin' : 'name:zh'],
          ['get', 'name'],
        ],
        'text-font': ['Noto Sans Regular'],
        ...layout,
      },
      paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
    };
  }
  const minorRoads = ['tertiary', 'minor', 'service'];
  const majorRoads = ['motorway', 'trunk', 'primary', 'secondary'];

  return [
    createFill('greenery', 'landcover', colors.park, matchClasses('wood', 'grass')),
    createFill('sand', 'landcover', colors.sand, matchClasses('sand')),
    createLine('rivers', 'waterway', colors.water, matchClasses('river', 'canal', 'stream'), {
      minZoom: 9,
      maxWidth: 5,
    }),
    createFill('water', 'water', colors.water),
    createFill('buildings', 'building', colors.building),
    createLine('paths', 'transportation', colors.minorRoad, matchClasses('path', 'track'), {
      minZoom: 14,
      maxWidth: 2.5,
    }),
    createLine('minorRoads', 'transportation', colors.minorRoad, matchClasses(...minorRoads), {
      minZoom: 12,
      maxWidth: 9,
    }),
    createLine('majorRoads', 'transportation', colors.majorRoad, matchClasses(...majorRoads), {
      minZoom: 7,
      maxWidth: 14,
    }),
    createLabel('roadNames', 'transportation_name', 14, matchClasses(...minorRoads, ...majorRoads), {
      'text-size': 11,
      'symbol-placement': 'line',
    }),
    createLabel('placeNames', 'poi', 14, matchClasses('park', 'dog_park', 'veterinary', 'attraction'), {
      'text-size': 11,
    }),
    createLabel('townNames', 'place', 8, matchClasses('town', 'village', 'suburb'), { 'text-size': 12 }),
    createLabel('cityNames', 'place', 3, matchClasses('city'), { 'text-size': 14 }),
  ];
}
