import { foldCityName } from './geography/foldCityName';
import { normalizeName } from './text';

/** The keys of bundled cities by folded name. It omits ambiguous names, and names that equal their key. */
let keysByFoldedName: Map<string, string> | undefined;

function loadAliases(): Map<string, string> {
  // An import would load the data at start-up.
  const aliasJson = require('./geography/cityAliases.generated.json') as string;
  return new Map(JSON.parse(aliasJson) as [string, string][]);
}

export function normalizeCityName(city: string): string {
  return normalizeName(city).replace(/ ?市$/, '');
}

/**
 * Returns the key under which `city` is counted, or null for an empty name. A name that matches exactly one
 * bundled city takes that city's key, which is its Chinese name where it has one.
 */
export function getCityKey(city: string): string | null {
  const name = normalizeCityName(city);
  if (name === '') return null;
  keysByFoldedName ??= loadAliases();
  return keysByFoldedName.get(foldCityName(name)) ?? name;
}
