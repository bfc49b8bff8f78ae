import { geoGraticule, geoMercator, geoPath } from 'd3-geo';

import { getBounds } from '../../../domain/geography/camera';
import type { Coordinates } from '../../../domain/geography/coordinates';
import type { LandOutlines } from '../../../domain/geography/land';
import { estimateTextWidth } from '../../../domain/textLayout';

export const LABEL_FONT_SIZE = 10;
export const LABEL_HEIGHT = 16;

/** Closer than this, the bundled coast is too rough, and the image would show where in a city the owner lives. */
const MIN_SPAN_DEGREES = 3;
const COARSE_SPAN_DEGREES = 40;
const MAX_LATITUDE = 80;
const MARGIN = 34;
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

function clampLatitude(lat: number): number {
  return Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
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
      [-2, -2],
      [width + 2, height + 2],
    ]);
  const drawPath = geoPath(projection).digits(1);
  const visibleSpan = ((width / projection.scale()) * 180) / Math.PI;
  const gridStep = Math.ceil(visibleSpan / 7);

  const pins = places.map(({ name, coordinates }) => {
    const [x, y] = projection([coordinates.lng, clampLatitude(coordinates.lat)]) ?? [0, 0];
    return { name, x, y };
  });
  return {
    landPath: drawPath(visibleSpan > COARSE_SPAN_DEGREES ? land.coarse : land.fine) ?? '',
    gridPath: drawPath(geoGraticule().step([gridStep, gridStep]).precision(45)()) ?? '',
    pins: placeLabels(pins, width, height),
  };
}
