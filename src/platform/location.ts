import type { Coordinates } from '../domain/geography/coordinates';

export type { Coordinates };

export type LocationResult =
  { status: 'located'; coordinates: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService {
  /** Requests the foreground permission when it is undetermined. Always settles. */
  getCurrentLocation(): Promise<LocationResult>;
}
