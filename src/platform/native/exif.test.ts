import { parseExifCoordinates, parseExifDate } from './exif';

it.each([
  ['2026:06:14 23:59:59', '2026-06-14'],
  ['2026-06-14T08:00:00', '2026-06-14'],
  ['0000:00:00 00:00:00', null],
  ['2026:02:30 10:00:00', null],
  ['    :  :     :  :  ', null],
  [undefined, null],
])('parses the date %s as %s', (DateTimeOriginal, expected) => {
  expect(parseExifDate({ DateTimeOriginal })).toBe(expected);
});

it.each([
  ['unsigned degrees, as on iOS', 33.45, 70.67],
  ['signed degrees, as on Android', -33.45, -70.67],
])('locates Santiago from %s', (_name, GPSLatitude, GPSLongitude) => {
  const exif = { GPSLatitude, GPSLongitude, GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };
  expect(parseExifCoordinates(exif)).toEqual({ lat: -33.45, lng: -70.67 });
});

it.each([
  [0, 0],
  [91, 10],
  [NaN, 10],
  [30, undefined],
])('ignores the position %s, %s', (GPSLatitude, GPSLongitude) => {
  expect(parseExifCoordinates({ GPSLatitude, GPSLongitude })).toBeNull();
});
