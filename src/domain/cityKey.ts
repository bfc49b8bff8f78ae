import { normalizeName } from './text';

/** Returns the key under which `city` is counted, or null for an empty name. */
export function getCityKey(city: string): string | null {
  return normalizeName(city).replace(/市$/, '') || null;
}
