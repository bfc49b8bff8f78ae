import { Location } from 'expo-location/next';

import type { LocationResult, LocationService } from '../location';

const TIMEOUT_SECONDS = 15;
const MAX_CACHED_AGE_SECONDS = 60;
/** After a timeout the library returns its cached position at any age, which may be from another city. */
const MAX_POSITION_AGE_MS = 5 * 60_000;

async function requestLocation(): Promise<LocationResult> {
  const { granted } = await Location.requestForegroundPermissions();
  if (!granted) return { status: 'denied' };
  const position = await Location.getPosition({
    timeout: TIMEOUT_SECONDS,
    maxCachedAge: MAX_CACHED_AGE_SECONDS,
  });
  if (!position || Date.now() - position.timestamp > MAX_POSITION_AGE_MS) return { status: 'unavailable' };
  const { latitude, longitude } = position.coordinates;
  return { status: 'located', coordinates: { lat: latitude, lng: longitude } };
}

/** Uses the `next` API, which also works on Android phones without Google Play services. */
export const locationService: LocationService = {
  getCurrentLocation: () => requestLocation().catch(() => ({ status: 'unavailable' })),
};
