/** WGS-84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationResult =
  { status: 'located'; coordinates: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService {
  /** Requests the foreground permission when it is undetermined. Always settles. */
  getCurrentLocation(): Promise<LocationResult>;
}
