import { readAssetText } from '../../../../test/assets';
import { getCityKey } from '../../../domain/cityKey';
import { parseCityIndex } from '../../../domain/geography/cities';
import { locateCity, suggestCities } from './suggestCities';

const cityIndex = parseCityIndex(readAssetText('cities'));

function createVisitedCity(name, lat = null, lng = null) {
  return { name, cityKey: getCityKey(name), lat, lng, checkInCount: 1, lastVisitedOn: '2026-06-01' };
}

function suggestNames(text, visitedNames = [], position = null) {
  const visitedCities = visitedNames.map((name) => createVisitedCity(name));
  return suggestCities(cityIndex, { text, position, visitedCities, language: 'en' }).map(({ name }) => name);
}

test('earlier cities come before bundled ones', () => {
  expect(suggestNames('han', ['Ningbo', 'Hanmer Springs']).slice(0, 2)).toEqual([
    'Hanmer Springs',
    'Hangzhou',
  ]);
});

test("a visited city is suggested once, in the owner's spelling", () => {
  expect(suggestNames('hangzhou', ['杭州市'])).toEqual(['杭州市']);
});

test('empty text suggests the earlier cities', () => {
  expect(suggestNames('', ['Ningbo', 'Suzhou'])).toEqual(['Ningbo', 'Suzhou']);
});

test('empty text with a position suggests the city around it', () => {
  expect(suggestNames('', ['Ningbo'], { lat: 30.25, lng: 120.14 })).toEqual(['Hangzhou']);
});

test('a visited city is located at its centre, not at the earlier place', () => {
  expect(locateCity(cityIndex, createVisitedCity('杭州', 30.2, 120.1))).toEqual({ lat: 30.29, lng: 120.16 });
});

test('a visited namesake is located at the one that was visited', () => {
  expect(locateCity(cityIndex, createVisitedCity('London', 43, -81.2))).toEqual({ lat: 42.98, lng: -81.23 });
});

test('a visited village is located at its latest check-in', () => {
  expect(locateCity(cityIndex, createVisitedCity('Little Snoring', 52.85, 0.9))).toEqual({
    lat: 52.85,
    lng: 0.9,
  });
});
