import type { MapCamera } from '../../../domain/geography/camera';
import { wrapLongitude } from '../../../domain/geography/coordinates';

const MINUTES_PER_DEGREE = 4;

/** Shows the owner's part of the world without asking for a location: the longitude follows the time zone. */
export function getTimeZoneCamera(now: Date): MapCamera {
  return { center: { lat: 5, lng: wrapLongitude(-now.getTimezoneOffset() / MINUTES_PER_DEGREE) }, zoom: 1.5 };
}
