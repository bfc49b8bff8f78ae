import * as fc from 'fast-check';

import { formatCoordinates, roundCoordinates } from './coordinates';
import { parseCoordinates } from './parseCoordinates';

test.each([
  '30.25, 120.5',
  '30.25,120.5',
  ' 30.25   120.5 ',
  '(30.25, 120.5)',
  '+30.25; +120.5',
  '30,25 120,5',
  '30,25, 120,5',
  '３０．２５，１２０．５',
  '30。25，120。5',
  '30.25° N, 120.5° E',
  '30.25n 120.5e',
  'N 30.25 E 120.5',
  '120.5° E, 30.25° N',
  `30°15'00.0"N 120°30'00.0"E`,
  '30° 15′ 0″ N, 120° 30′ 0″ E',
  'N 30° 15.000’ E 120° 30.000’',
  '北纬30.25°，东经120.5°',
  '东经120度30分 北纬30度15分',
  'geo:30.25,120.5?z=14',
  'https://www.google.com/maps/place/West+Lake/@30.25,120.5,15z/data=!3m1',
  'https://maps.apple.com/?ll=30.25,120.5&q=West%20Lake',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ coordinates: { lat: 30.25, lng: 120.5 } });
});

test.each(['-33.5, -70.75', '−33.5 −70.75', `33°30'S 70°45'W`, '-33,5; -70,75', '南纬33.5 西经70.75'])(
  'reads %s as south and west',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ coordinates: { lat: -33.5, lng: -70.75 } });
  },
);

test('reads blank text as no position', () => {
  expect(parseCoordinates('  ')).toEqual({ coordinates: null });
});

test.each([
  ['30.25', 'incompleteCoordinates'],
  ['30,25', 'incompleteCoordinates'],
  ['120.5, 30.25', 'latitudeOutOfRange'],
  ['30.25, 190', 'longitudeOutOfRange'],
  ['West Lake', 'invalidCoordinates'],
  ['30.25, 120.5, 12', 'invalidCoordinates'],
  ['30 N, 40 S', 'invalidCoordinates'],
  ['-30 S, 40 E', 'invalidCoordinates'],
  [`30°75'N 120°E`, 'invalidCoordinates'],
  ['30,25,120,5', 'invalidCoordinates'],
])('refuses %s as %s', (text, error) => {
  expect(parseCoordinates(text)).toEqual({ error });
});

test('reads back any formatted position', () => {
  const generateDegrees = (limit: number) =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);

  fc.assert(
    fc.property(fc.record({ lat: generateDegrees(90), lng: generateDegrees(180) }), (position) => {
      expect(parseCoordinates(formatCoordinates(position))).toEqual({
        coordinates: roundCoordinates(position),
      });
    }),
  );
});
