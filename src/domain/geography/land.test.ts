import { geoArea, geoContains } from 'd3-geo';

import { readAssetText } from '../../../test/assets';
import { parseLandOutlines } from './land';

describe.each(['coarse', 'fine'] as const)('%s land outlines', (detail) => {
  const land = parseLandOutlines(readAssetText('land'))[detail];

  test('cover 29% of the globe', () => {
    expect(geoArea(land) / (4 * Math.PI)).toBeCloseTo(0.29, 2);
  });

  test.each([
    ['Hangzhou', 120.16, 30.29, true],
    ['Chukotka, east of the antimeridian', -176, 66.8, true],
    ['Antarctica', 0, -80, true],
    ['the Caspian Sea', 51, 42, false],
    ['the Pacific', -150, 0, false],
  ])('classify %s', (_name, lng, lat, isLand) => {
    expect(geoContains(land, [lng, lat])).toBe(isLand);
  });

  test('have no edge that jumps across the antimeridian', () => {
    const jumps = land.coordinates
      .flat()
      .flatMap((ring) =>
        ring.filter(([lng], index) => index > 0 && Math.abs(lng - ring[index - 1][0]) > 180),
      );

    expect(jumps.filter(([, lat]) => lat !== -90)).toEqual([]);
  });
});
