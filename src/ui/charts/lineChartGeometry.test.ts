import * as fc from 'fast-check';

import { addDays } from '../../domain/dates';
import { computeLineChartGeometry, findNearestIndex } from './lineChartGeometry';

const plot = { left: 0, top: 0, right: 300, bottom: 100 };

function createPoints(values, intervalDays = 1) {
  return values.map((value, index) => ({ date: addDays('2011-06-15', index * intervalDays), value }));
}

function listVertexYs(path) {
  return path
    .split(/[MLC]/)
    .slice(1)
    .map((segment) => Number(segment.split(',').at(-1)));
}

const seriesArbitrary = fc
  .tuple(
    fc.array(fc.double({ min: 0.05, max: 330, noNaN: true }), { minLength: 1, maxLength: 40 }),
    fc.integer({ min: 0, max: 400 }),
  )
  .map(([values, intervalDays]) => createPoints(values, intervalDays));

test('an empty series has no path', () => {
  expect(computeLineChartGeometry([], plot).linePath).toBe('');
});

test('a single point is centred and labelled with its day', () => {
  const { positions, dateTicks } = computeLineChartGeometry(createPoints([4]), plot);
  expect(positions[0].x).toBe(150);
  expect(dateTicks).toEqual([{ date: '2011-06-15', x: 150, unit: 'day' }]);
});

test('every position is inside the plot', () => {
  fc.assert(
    fc.property(seriesArbitrary, (points) =>
      computeLineChartGeometry(points, plot).positions.every(
        ({ x, y }) => x >= 0 && x <= 300 && y >= -1e-6 && y <= 100 + 1e-6,
      ),
    ),
  );
});

test('the date axis has at least one tick and at most maxDateTickCount', () => {
  fc.assert(
    fc.property(seriesArbitrary, fc.integer({ min: 3, max: 6 }), (points, maxDateTickCount) => {
      const tickCount = computeLineChartGeometry(points, plot, maxDateTickCount).dateTicks.length;
      return tickCount >= 1 && tickCount <= maxDateTickCount;
    }),
  );
});

test('a three-year series has a tick for each new year', () => {
  const { dateTicks } = computeLineChartGeometry(createPoints([3, 7, 9, 9], 365), plot);
  expect(dateTicks.map(({ date, unit }) => [date, unit])).toEqual([
    ['2012-01-01', 'year'],
    ['2013-01-01', 'year'],
    ['2014-01-01', 'year'],
  ]);
});

test('the only tick of a one-year series is labelled with its year', () => {
  const { dateTicks } = computeLineChartGeometry(createPoints([3, 7], 365), plot, 2);
  expect(dateTicks).toMatchObject([{ date: '2012-01-01', unit: 'year' }]);
});

describe('a series of 5,000 points', () => {
  const values = Array.from({ length: 5_000 }, (_, index) => 9 + Math.sin(index) / 10);
  values[1_234] = 14;
  values[1_235] = 4;
  const { linePath, positions } = computeLineChartGeometry(createPoints(values), plot);

  test('is drawn with about one vertex for each unit of width', () => {
    expect(listVertexYs(linePath).length).toBeLessThanOrEqual(304);
  });

  test('keeps its one-day maximum and minimum', () => {
    expect(Math.min(...listVertexYs(linePath))).toBeCloseTo(positions[1_234].y, 2);
    expect(Math.max(...listVertexYs(linePath))).toBeCloseTo(positions[1_235].y, 2);
  });
});

test.each([
  [-20, 0],
  [140, 1],
  [400, 2],
])('the position nearest to x = %d has index %d', (x, expectedIndex) => {
  const { positions } = computeLineChartGeometry(createPoints([1, 2, 3]), plot);
  expect(findNearestIndex(positions, x)).toBe(expectedIndex);
});
