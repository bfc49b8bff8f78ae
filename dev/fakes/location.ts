import type { LocationService } from '../../src/platform/location';
import type { PreviewOptions } from '../previewOptions';

const LOCATION_TIMEOUT_MS = 10_000;

/** Uses the browser's geolocation, which Playwright sets with its `geolocation` and `permissions` options. */
export function createLocationService({ deny }: Pick<PreviewOptions, 'deny'>): LocationService {
  return {
    async getCurrentLocation() {
      if (deny.includes('location')) return { status: 'denied' };
      return new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({ status: 'located', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
          (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
          { timeout: LOCATION_TIMEOUT_MS },
        ),
      );
    },
  };
}
