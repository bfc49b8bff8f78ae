import * as z from 'zod';

import type { CalendarDate } from '../../domain/dates';
import type { Coordinates } from '../location';

type Exif = Record<string, unknown>;

/** EXIF stores the camera's local time as `YYYY:MM:DD HH:MM:SS`, and zeros or blanks when its clock was not set. */
export function parseExifDate({ DateTimeOriginal }: Exif): CalendarDate | null {
  const date = String(DateTimeOriginal).slice(0, 10).replaceAll(':', '-');
  return z.iso.date().safeParse(date).data ?? null;
}

/** Android's degrees are signed. On iOS only the `Ref` tags give the hemisphere. */
export function parseExifCoordinates(exif: Exif): Coordinates | null {
  const { GPSLatitude: latitude, GPSLongitude: longitude } = exif;
  if (typeof latitude !== 'number' || typeof longitude !== 'number') return null;
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  // Android's photo picker redacts a position to 0, 0.
  if (!isInRange || (latitude === 0 && longitude === 0)) return null;
  return {
    lat: exif.GPSLatitudeRef === 'S' ? -Math.abs(latitude) : latitude,
    lng: exif.GPSLongitudeRef === 'W' ? -Math.abs(longitude) : longitude,
  };
}
