import { decode } from '@googlemaps/polyline-codec';
import type { MultiPolygon } from 'geojson';

/** Decimal places of the stored degrees. */
export const LAND_PRECISION = 3;

/** `coarse` (about 5,000 points) suits a continent or the world; `fine` (about 85,000) suits a region. */
type LandDetail = 'coarse' | 'fine';

/** Polygons as lists of rings. Each ring is an encoded polyline of longitude, latitude pairs. */
type EncodedOutlines = Record<LandDetail, string[][]>;

export type LandOutlines = Record<LandDetail, MultiPolygon>;

function decodePolygons(polygons: string[][]): MultiPolygon {
  return {
    type: 'MultiPolygon',
    coordinates: polygons.map((rings) => rings.map((ring) => decode(ring, LAND_PRECISION))),
  };
}

/**
 * Decodes the `land` asset: the world's land without borders.
 *
 * The result suits both d3-geo and MapLibre: exterior rings are clockwise, and a ring that crosses the
 * antimeridian continues beyond longitude 180 instead of jumping to -180.
 */
export function parseLandOutlines(json: string): LandOutlines {
  const { coarse, fine } = JSON.parse(json) as EncodedOutlines;
  return { coarse: decodePolygons(coarse), fine: decodePolygons(fine) };
}
