import { readAssetText } from '../../../../test/assets';
import { parseLandOutlines } from '../../../domain/geography/land';
import { computeMapGeometry } from './mapGeometry';

const land = parseLandOutlines(readAssetText('land'));

function computePins(...positions) {
  return computeMapGeometry(
    land,
    positions.map(([lat, lng], index) => ({ name: `City ${index}`, coordinates: { lat, lng } })),
    312,
    240,
  ).pins;
}

test('a single city is near the centre and labelled', () => {
  expect(computePins([30.25, 120.16])).toEqual([
    expect.objectContaining({
      x: expect.closeTo(156, 0),
      y: expect.closeTo(120, -1),
      label: expect.any(Object),
    }),
  ]);
});

test.each([
  [
    'across the antimeridian',
    [
      [-18.1, 178.4],
      [-13.8, -171.8],
    ],
  ],
  [
    'around the world',
    [
      [41.9, -87.6],
      [51.5, -0.1],
      [30.2, 120.1],
      [-33.9, 151.2],
    ],
  ],
  ['at a pole', [[90, 0]]],
])('pins %s are inside the map', (_name, positions) => {
  expect(computePins(...positions).filter(({ x, y }) => !(x > 0 && x < 312 && y > 0 && y < 240))).toEqual([]);
});
