/** Writes the bundled land outlines from Natural Earth (public domain), as packaged by world-atlas. */
import { readFileSync, writeFileSync } from 'node:fs';

import { encode } from '@googlemaps/polyline-codec';
import { geoArea } from 'd3-geo';
import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import { presimplify, quantile, simplify, sphericalTriangleArea } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { LAND_PRECISION } from '../src/domain/geography/land';

type LandTopology = Topology<{ land: GeometryCollection }>;

const OUTPUT_PATH = 'assets/geography/land.generated.txt';
/** The share of the 1:10m points that the fine outlines keep. */
const FINE_POINT_SHARE = 0.2;
/** Coasts beyond this latitude hold many points and few check-ins, so they keep less detail. */
const POLAR_LATITUDE = 64;
const POLAR_WEIGHT = 0.05;
const MIN_RING_LENGTH = 4;

function readTopology(path: string): LandTopology {
  return JSON.parse(readFileSync(path, 'utf8')) as LandTopology;
}

function simplifyTopology(topology: LandTopology): LandTopology {
  const weighted = presimplify(topology, (triangle) => {
    const isPolar = Math.abs(triangle[1][1]) > POLAR_LATITUDE;
    return sphericalTriangleArea(triangle) * (isPolar ? POLAR_WEIGHT : 1);
  });
  return simplify(weighted, quantile(weighted, FINE_POINT_SHARE));
}

/**
 * Removes each 360° jump at the antimeridian, which a planar renderer would draw as a line across the world.
 * A ring that then ends a full turn from its start encloses the South Pole, and is closed through it.
 */
function unwrapRing(ring: Position[]): Position[] {
  const startLng = ring[0]![0]!;
  let previousLng = startLng;
  const unwrapped = ring.map(([lng, lat]) => {
    previousLng = lng! + 360 * Math.round((previousLng - lng!) / 360);
    return [previousLng, lat!];
  });
  if (Math.abs(previousLng - startLng) > 180)
    return [...unwrapped, [previousLng, -90], [startLng, -90], ring[0]!];

  const overflowsWest = unwrapped.some(([lng]) => lng! < -180);
  return overflowsWest ? unwrapped.map(([lng, lat]) => [lng! + 360, lat!]) : unwrapped;
}

function roundRing(ring: Position[]): Position[] {
  return ring.map((position) => position.map((degrees) => Number(degrees.toFixed(LAND_PRECISION))));
}

/** Simplification can collapse an islet or reverse its winding, which on a sphere means all but the islet. */
function isDrawable([exteriorRing]: Position[][]): boolean {
  if (exteriorRing === undefined || exteriorRing.length < MIN_RING_LENGTH) return false;
  const area = geoArea({ type: 'Polygon', coordinates: [exteriorRing] });
  return area > 1e-9 && area < 2 * Math.PI;
}

function encodePolygons(topology: LandTopology): string[][] {
  const { features } = feature(topology, topology.objects.land) as FeatureCollection<MultiPolygon>;
  return features
    .flatMap((land) => land.geometry.coordinates)
    .map((polygon) => polygon.map(unwrapRing).map(roundRing))
    .filter(isDrawable)
    .map((polygon) => polygon.map((ring) => encode(ring as [number, number][], LAND_PRECISION)));
}

const outlines = {
  coarse: encodePolygons(readTopology(require.resolve('world-atlas/land-110m.json'))),
  fine: encodePolygons(simplifyTopology(readTopology(require.resolve('world-atlas/land-10m.json')))),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(outlines)}\n`);
