import * as fc from 'fast-check';

import { fitCamera, getBounds, getVisibleBounds, selectWithinSpan } from './camera';

const viewport = { width: 390, height: 760 };
const padding = { top: 160, bottom: 200, horizontal: 40 };

test('bounds around Auckland and Honolulu span the antimeridian instead of the rest of the world', () => {
  const bounds = getBounds([
    { lat: -37, lng: 175 },
    { lat: 21, lng: -158 },
  ]);

  expect(bounds).toEqual({ west: 175, east: 202, south: -37, north: 21 });
});

test.each([
  [
    [-87, 120, 121, 139],
    [120, 121, 139],
  ],
  [
    [0, 170, -170],
    [170, -170],
  ],
  [
    [10, 20],
    [10, 20],
  ],
])('of the longitudes %j, a span of 100° holds %j', (longitudes, expected) => {
  const positions = longitudes.map((lng) => ({ lat: 0, lng }));

  expect(selectWithinSpan(positions, 100).map(({ lng }) => lng)).toEqual(expected);
});

test('a single position is shown at the maximum zoom', () => {
  expect(fitCamera(getBounds([{ lat: 30, lng: 120 }]), viewport, padding, 12).zoom).toBe(12);
});

test('a fitted camera shows every position', () => {
  const generateDegrees = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const positions = fc.array(fc.record({ lat: generateDegrees(-40, 60), lng: generateDegrees(0, 130) }), {
    minLength: 1,
  });

  fc.assert(
    fc.property(positions, (points) => {
      const visible = getVisibleBounds(fitCamera(getBounds(points), viewport, padding, 12), viewport);

      return points.every(
        ({ lat, lng }) =>
          lat > visible.south && lat < visible.north && lng > visible.west && lng < visible.east,
      );
    }),
  );
});
