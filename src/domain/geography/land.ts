import { decode } from '@googlemaps/polyline-codec';
import type { MultiPolygon } from 'geojson';

/** Decimal places of the stored degrees. */
export const LAND_PRECISION = 3;

/** `coarse` (about 5,000 points) suits a continent or the world; `fine` (about 85,000) suits a region. */
export type LandDetail = 'coarse' | 'fine';

/** Polygons as lists of rings. Each ring is an encoded polyline of longitude, latitude pairs. */
type EncodedOutlines = Record<LandDetail, string[][]>;

const decodedOutlines: Partial<Record<LandDetail, MultiPolygon>> = {};

function decodeOutlines(detail: LandDetail): MultiPolygon {
  // An import would load the data at start-up.
  const outlines = require('./land.generated.json') as EncodedOutlines;
  return {
    type: 'MultiPolygon',
    coordinates: outlines[detail].map((rings) => rings.map((ring) => decode(ring, LAND_PRECISION))),
  };
}

/**
 * Returns the world's land without borders, decoding it on first use.
 *
 * The result suits both d3-geo and MapLibre: exterior rings are clockwise, and a ring that crosses the
 * antimeridian continues beyond longitude 180 instead of jumping to -180.
 */
export function getLandOutlines(detail: LandDetail): MultiPolygon {
  return (decodedOutlines[detail] ??= decodeOutlines(detail));
}
