import { type Coordinates, wrapLongitude } from './coordinates';

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 17;
/** MapLibre's world is this many points wide at zoom 0. */
const WORLD_SIZE = 512;
/** Web Mercator ends at this latitude. */
const MAX_LATITUDE = 85.051;

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** Degrees. `east` exceeds 180, or `west` is below -180, where the area crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A size in points. */
export interface Viewport {
  width: number;
  height: number;
}

/** The points along each edge of a viewport that are covered or must stay clear. */
export interface Padding {
  top: number;
  bottom: number;
  horizontal: number;
}

/** Returns the Web Mercator y of `lat`, from 0 in the north to 1 in the south. */
function projectLatitude(lat: number): number {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

/** Returns the narrowest bounds around `positions`, which must not be empty. They may span the antimeridian. */
export function getBounds(positions: Coordinates[]): Bounds {
  const latitudes = Float64Array.from(positions, ({ lat }) => lat).sort();
  const longitudes = Float64Array.from(positions, ({ lng }) => lng).sort();
  // The bounds leave out the widest gap between neighbouring longitudes.
  let west = longitudes[0]!;
  let east = longitudes[longitudes.length - 1]!;
  for (let index = 1; index < longitudes.length; index++) {
    const [gapStart, gapEnd] = [longitudes[index - 1]!, longitudes[index]!];
    if (gapStart + 360 - gapEnd < east - west) [west, east] = [gapEnd, gapStart + 360];
  }
  return { west, east, south: latitudes[0]!, north: latitudes[latitudes.length - 1]! };
}

/** MapLibre does not zoom out beyond the level at which the world fills the viewport's height. */
function getMinWorldSize(viewport: Viewport): number {
  return Math.max(viewport.height, WORLD_SIZE);
}

/** Returns the degrees of longitude that the unpadded part of `viewport` shows at the lowest zoom. */
export function getMaxLongitudeSpan(viewport: Viewport, padding: Padding): number {
  return (Math.max(0, viewport.width - 2 * padding.horizontal) / getMinWorldSize(viewport)) * 360;
}

/** Returns the largest subset of `positions` that lies within `maxSpan` degrees of longitude. */
export function selectWithinSpan(positions: Coordinates[], maxSpan: number): Coordinates[] {
  const longitudes = Float64Array.from(positions, ({ lng }) => lng).sort();
  const { length } = longitudes;
  const getLongitude = (index: number): number =>
    index < length ? longitudes[index]! : longitudes[index - length]! + 360;
  let best = { west: 0, positionCount: 0 };
  let end = 0;
  for (let start = 0; start < length; start++) {
    while (end < start + length && getLongitude(end) - getLongitude(start) <= maxSpan) end++;
    if (end - start > best.positionCount) best = { west: getLongitude(start), positionCount: end - start };
  }
  return positions.filter(({ lng }) => (lng < best.west ? lng + 360 : lng) - best.west <= maxSpan);
}

/** Returns the closest camera, up to `maxZoom`, that centres `bounds` in the unpadded part of `viewport`. */
export function fitCamera(bounds: Bounds, viewport: Viewport, padding: Padding, maxZoom: number): MapCamera {
  const [top, bottom] = [projectLatitude(bounds.north), projectLatitude(bounds.south)];
  const clearWidth = Math.max(1, viewport.width - 2 * padding.horizontal);
  const clearHeight = Math.max(1, viewport.height - padding.top - padding.bottom);
  const fittingWorldSize = Math.min(
    (clearWidth * 360) / (bounds.east - bounds.west),
    clearHeight / (bottom - top),
  );
  const worldSize = Math.max(
    Math.min(fittingWorldSize, WORLD_SIZE * 2 ** maxZoom),
    getMinWorldSize(viewport),
  );
  const centerY = (top + bottom) / 2 + (padding.bottom - padding.top) / 2 / worldSize;
  return {
    center: { lat: unprojectLatitude(centerY), lng: wrapLongitude((bounds.west + bounds.east) / 2) },
    zoom: Math.log2(worldSize / WORLD_SIZE),
  };
}

export function getVisibleBounds({ center, zoom }: MapCamera, viewport: Viewport): Bounds {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const halfWidth = (viewport.width / 2 / worldSize) * 360;
  const halfHeight = viewport.height / 2 / worldSize;
  const centerY = projectLatitude(center.lat);
  return {
    west: center.lng - halfWidth,
    east: center.lng + halfWidth,
    north: unprojectLatitude(centerY - halfHeight),
    south: unprojectLatitude(centerY + halfHeight),
  };
}
