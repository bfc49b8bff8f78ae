import type { MultiPolygon, Position } from 'geojson';

import type { Bounds } from '../../../domain/geography/camera';

/** The outlines' longitudes exceed ±180 where a ring crosses the antimeridian, but never this. */
const MAX_LAND_LONGITUDE = 200;
const LONGITUDE_OFFSETS = [-360, 0, 360];
const INSIDE_OUTCODE = 0;

/** Returns the Cohen–Sutherland outcode: one bit for each edge of `bounds` that `position` is beyond. */
function getOutcode(position: Position, bounds: Bounds): number {
  // Array destructuring would allocate an iterator for each position.
  const lng = position[0]!;
  const lat = position[1]!;
  return (
    (lng < bounds.west ? 1 : 0) |
    (lng > bounds.east ? 2 : 0) |
    (lat < bounds.south ? 4 : 0) |
    (lat > bounds.north ? 8 : 0)
  );
}

/** Reduces each run of positions with the same outcode to its ends, which changes nothing inside `bounds`. */
function cropRing(ring: Position[], bounds: Bounds): Position[] {
  const outcodes = ring.map((position) => getOutcode(position, bounds));
  return ring.filter((_, index) => {
    const outcode = outcodes[index];
    return outcode === INSIDE_OUTCODE || outcode !== outcodes[index - 1] || outcode !== outcodes[index + 1];
  });
}

/**
 * Returns planar rings that match `land` inside `bounds` and have few positions outside it.
 * Where `bounds` extends beyond longitude ±180, so do the rings.
 */
export function cropLand(land: MultiPolygon, bounds: Bounds): Position[][] {
  return LONGITUDE_OFFSETS.flatMap((offset) => {
    const offsetBounds = { ...bounds, west: bounds.west - offset, east: bounds.east - offset };
    if (offsetBounds.west > MAX_LAND_LONGITUDE || offsetBounds.east < -MAX_LAND_LONGITUDE) return [];
    return land.coordinates
      .flat()
      .map((ring) => cropRing(ring, offsetBounds))
      .filter((ring) => ring.length > 2)
      .map((ring) => ring.map(([lng, lat]) => [lng! + offset, lat!]));
  });
}
