import { geoContains } from 'd3-geo';

import { readAssetText } from '../../../../test/assets';
import { parseLandOutlines } from '../../../domain/geography/land';
import { cropLand } from './cropLand';

const { coarse, fine } = parseLandOutlines(readAssetText('land'));
const HANGZHOU_BAY = { west: 118, east: 123, south: 28, north: 32 };

/** Applies the even-odd rule in the plane. */
function containsPosition(rings, [lng, lat]) {
  const crossedEdges = rings.flatMap((ring) =>
    ring.filter(([endLng, endLat], index) => {
      const [startLng, startLat] = ring.at(index - 1);
      const crossingLng = startLng + ((lat - startLat) / (endLat - startLat)) * (endLng - startLng);
      return startLat > lat !== endLat > lat && crossingLng > lng;
    }),
  );
  return crossedEdges.length % 2 === 1;
}

function listGridPositions({ west, east, south, north }) {
  const fractions = [0.03, 0.35, 0.65, 0.97];
  return fractions.flatMap((x) =>
    fractions.map((y) => [west + x * (east - west), south + y * (north - south)]),
  );
}

test.each([
  ['on a coast', HANGZHOU_BAY],
  ['inland', { west: 100, east: 104, south: 29, north: 32 }],
  ['around an inland sea', { west: 46, east: 56, south: 36, north: 47 }],
  ['east of the antimeridian', { west: -179, east: -160, south: 62, north: 70 }],
  ['across the antimeridian', { west: 170, east: 205, south: 60, north: 71 }],
])('cropping %s keeps the land and sea inside the bounds', (_name, bounds) => {
  const rings = cropLand(coarse, bounds);
  const positions = listGridPositions(bounds);

  expect(positions.map((position) => containsPosition(rings, position))).toEqual(
    positions.map((position) => geoContains(coarse, position)),
  );
});

test('a region keeps less than 2% of the positions', () => {
  expect(cropLand(fine, HANGZHOU_BAY).flat().length).toBeLessThan(0.02 * fine.coordinates.flat(2).length);
});
