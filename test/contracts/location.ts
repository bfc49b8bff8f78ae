import type { LocationService } from '../../src/platform/location';

interface Scenario {
  isRefused?: boolean;
  /** Omitted when the device cannot find its position. */
  position?: { latitude: number; longitude: number };
}

export const WEST_LAKE = { latitude: 30.25, longitude: 120.14 };

export function describeLocationContract(createService: (scenario: Scenario) => LocationService) {
  describe('LocationService contract', () => {
    it('returns the position', async () => {
      const result = await createService({ position: WEST_LAKE }).getCurrentLocation();
      expect(result).toEqual({ status: 'located', coordinates: { lat: 30.25, lng: 120.14 } });
    });

    it('reports a refused permission', async () => {
      const result = await createService({ isRefused: true, position: WEST_LAKE }).getCurrentLocation();
      expect(result).toEqual({ status: 'denied' });
    });

    it('reports that no position is available', async () => {
      expect(await createService({}).getCurrentLocation()).toEqual({ status: 'unavailable' });
    });
  });
}
