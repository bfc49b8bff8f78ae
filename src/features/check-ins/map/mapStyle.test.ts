import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { readAssetText } from '../../../../test/assets';
import { parseLandOutlines } from '../../../domain/geography/land';
import { getMapStyle } from './mapStyle';

const land = parseLandOutlines(readAssetText('land')).fine;
const options = { colorScheme: 'light', language: 'en', onlineTilesEnabled: true, isOffline: false } as const;

function listHosts(style) {
  return [...new Set(JSON.stringify(style).match(/(?<=\/\/)[^/"]+/g))];
}

test.each([
  options,
  { ...options, colorScheme: 'dark', language: 'zh-Hans' },
  { ...options, onlineTilesEnabled: false },
] as const)('the style for %j follows the MapLibre specification', (styleOptions) => {
  expect(validateStyleMin(getMapStyle(styleOptions, land))).toEqual([]);
});

test('online tiles come from one host', () => {
  expect(listHosts(getMapStyle(options, land))).toEqual(['tiles.openfreemap.org']);
});

test('with online tiles off, the style names no host', () => {
  expect(listHosts(getMapStyle({ ...options, onlineTilesEnabled: false }, land))).toEqual([]);
});

test('online, street tiles replace the outlines at street level', () => {
  expect(getMapStyle(options, land).layers.find(({ id }) => id === 'land').maxzoom).toBe(9.5);
});
