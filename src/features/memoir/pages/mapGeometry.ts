import { geoGraticule, geoMercator, geoPath, type GeoProjection } from 'd3-geo';
import type { MultiPolygon } from 'geojson';

import { getBounds } from '../../../domain/geography/camera';
import type { Coordinates } from '../../../domain/geography/coordinates';
import type { LandOutlines } from '../../../domain/geography/land';
import { estimateTextWidth } from '../../../domain/textLayout';
import { cropLand } from './cropLand';

export const LABEL_FONT_SIZE = 10;
export const LABEL_HEIGHT = 16;

/** Closer than this, the bundled coast is too rough, and the image would show where in a city the owner lives. */
const MIN_SPAN_DEGREES = 3;
const COARSE_SPAN_DEGREES = 40;
const MAX_LATITUDE = 80;
/** Mercator projects the poles to infinity. */
const MAX_LAND_LATITUDE = 89.9;
const MARGIN = 34;
/** Paths extend this far beyond the map, so that their cut edges are hidden. */
const BLEED = 2;
const PIN_RADIUS = 6;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface MapPin {
  name: string;
  x: number;
  y: number;
  /** Undefined where no position is free. The list below the map names every city. */
  label?: Box;
}

interface MapGeometry {
  landPath: string;
  gridPath: string;
  pins: MapPin[];
}

function areOverlapping(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function placeLabels(pins: MapPin[], mapWidth: number, mapHeight: number): MapPin[] {
  const occupiedBoxes = pins.map(({ x, y }) => ({
    x: x - PIN_RADIUS,
    y: y - PIN_RADIUS,
    width: 2 * PIN_RADIUS,
    height: 2 * PIN_RADIUS,
  }));
  const offset = PIN_RADIUS + 2;
  return pins.map((pin) => {
    const [width, height] = [estimateTextWidth(pin.name) * LABEL_FONT_SIZE + 10, LABEL_HEIGHT];
    const label = [
      { x: pin.x + offset, y: pin.y - height / 2 },
      { x: pin.x - offset - width, y: pin.y - height / 2 },
      { x: pin.x - width / 2, y: pin.y - offset - height },
      { x: pin.x - width / 2, y: pin.y + offset },
    ]
      .map((position) => ({ ...position, width, height }))
      .filter(({ x, y }) => x >= 4 && y >= 4 && x + width <= mapWidth - 4 && y + height <= mapHeight - 4)
      .find((box) => !occupiedBoxes.some((occupiedBox) => areOverlapping(box, occupiedBox)));
    if (label) occupiedBoxes.push(label);
    return { ...pin, label };
  });
}

function clampLatitude(lat: number, limit = MAX_LATITUDE): number {
  return Math.max(-limit, Math.min(limit, lat));
}

/** Projects only the visible positions of `land`. `geoPath` would project all of them, which is slow on Hermes. */
function createLandPath(
  land: MultiPolygon,
  projection: GeoProjection,
  width: number,
  height: number,
): string {
  const centerLng = -projection.rotate()[0];
  const unitsPerDegree = (projection.scale() * Math.PI) / 180;
  const halfSpan = (width / 2 + BLEED) / unitsPerDegree;
  const getLatitude = (y: number): number => projection.invert?.([width / 2, y])?.[1] ?? 0;
  const rings = cropLand(land, {
    west: centerLng - halfSpan,
    east: centerLng + halfSpan,
    south: getLatitude(height + BLEED),
    north: getLatitude(-BLEED),
  });

  function formatPoint([lng = 0, lat = 0]: number[]): string {
    // `projection` would wrap a longitude beyond the antimeridian to the other side of the map.
    const x = width / 2 + (lng - centerLng) * unitsPerDegree;
    const y = projection([centerLng, clampLatitude(lat, MAX_LAND_LATITUDE)])?.[1] ?? 0;
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  }
  return rings.map((ring) => `M${ring.map(formatPoint).join('L')}Z`).join('');
}

/** Fits `land` to `places`, of which there is at least one. */
export function computeMapGeometry(
  land: LandOutlines,
  places: { name: string; coordinates: Coordinates }[],
  width: number,
  height: number,
): MapGeometry {
  const { west, south, east, north } = getBounds(places.map((place) => place.coordinates));
  const [centerLng, centerLat] = [(west + east) / 2, clampLatitude((south + north) / 2)];
  const lngSpan = Math.max(east - west, MIN_SPAN_DEGREES);
  const latSpan = Math.max(north - south, MIN_SPAN_DEGREES / 2);
  const corners = [-0.5, 0.5].map((side) => [
    centerLng + side * lngSpan,
    clampLatitude(centerLat + side * latSpan),
  ]);
  const projection = geoMercator()
    .rotate([-centerLng, 0])
    .precision(0)
    .fitExtent(
      [
        [MARGIN, MARGIN],
        [width - MARGIN, height - MARGIN],
      ],
      { type: 'MultiPoint', coordinates: corners },
    )
    .clipExtent([
      [-BLEED, -BLEED],
      [width + BLEED, height + BLEED],
    ]);
  const drawPath = geoPath(projection).digits(1);
  const visibleSpan = ((width / projection.scale()) * 180) / Math.PI;
  const gridStep = Math.ceil(visibleSpan / 7);

  const pins = places.map(({ name, coordinates }) => {
    const [x, y] = projection([coordinates.lng, clampLatitude(coordinates.lat)]) ?? [0, 0];
    return { name, x, y };
  });
  return {
    landPath: createLandPath(
      visibleSpan > COARSE_SPAN_DEGREES ? land.coarse : land.fine,
      projection,
      width,
      height,
    ),
    gridPath: drawPath(geoGraticule().step([gridStep, gridStep]).precision(45)()) ?? '',
    pins: placeLabels(pins, width, height),
  };
}
