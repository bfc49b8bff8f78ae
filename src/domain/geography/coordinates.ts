/** WGS-84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

/** Five decimal places locate a point to about a metre. */
const DECIMAL_PLACES = 5;

/** Brings a longitude from a map that was panned around the globe back to the range -180 to 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(DECIMAL_PLACES)),
    lng: Number(wrapLongitude(lng).toFixed(DECIMAL_PLACES)),
  };
}

/** Returns null unless both values are present. */
export function getCoordinates({ lat, lng }: { lat: number | null; lng: number | null }): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns `latitude, longitude`, which `parseCoordinates` reads back. */
export function formatCoordinates(coordinates: Coordinates): string {
  const { lat, lng } = roundCoordinates(coordinates);
  return `${lat}, ${lng}`;
}
