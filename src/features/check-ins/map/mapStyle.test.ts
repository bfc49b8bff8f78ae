import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { getMapStyle } from './mapStyle';

const options = { colorScheme: 'light', language: 'en', onlineTilesEnabled: true } as const;

function listHosts(style) {
  return [...new Set(JSON.stringify(style).match(/(?<=\/\/)[^/"]+/g))];
}

test.each([
  options,
  { ...options, colorScheme: 'dark', language: 'zh-Hans' },
  { ...options, onlineTilesEnabled: false },
] as const)('the style for %j follows the MapLibre specification', (styleOptions) => {
  expect(validateStyleMin(getMapStyle(styleOptions))).toEqual([]);
});

test('online tiles come from one host', () => {
  expect(listHosts(getMapStyle(options))).toEqual(['tiles.openfreemap.org']);
});

test('with online tiles off, the style names no host', () => {
  expect(listHosts(getMapStyle({ ...options, onlineTilesEnabled: false }))).toEqual([]);
});
