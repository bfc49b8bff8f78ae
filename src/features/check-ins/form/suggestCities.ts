import type { VisitedCity } from '../../../data/repositories/checkIns';
import { getCityKey, normalizeCityName } from '../../../domain/cityKey';
import {
  type BundledCity,
  type CityIndex,
  findNearestCity,
  searchCities,
} from '../../../domain/geography/cities';
import { type Coordinates, getCoordinates } from '../../../domain/geography/coordinates';
import { foldCityName } from '../../../domain/geography/foldCityName';
import type { Language } from '../../../domain/schemas';

const MAX_SUGGESTION_COUNT = 6;

export type CitySuggestion = BundledCity | VisitedCity;

interface SuggestionInput {
  text: string;
  position: Coordinates | null;
  /** Most recent first. */
  visitedCities: VisitedCity[];
  language: Language;
}

/** Returns the owner's earlier cities that match `text`, then bundled ones. Empty text matches by `position`. */
export function suggestCities(
  cityIndex: CityIndex,
  { text, position, visitedCities, language }: SuggestionInput,
): CitySuggestion[] {
  const term = foldCityName(normalizeCityName(text));
  const nearestCity = term === '' && position ? findNearestCity(cityIndex, position, language) : null;
  const bundledCities = nearestCity
    ? [nearestCity]
    : searchCities(cityIndex, text, language, MAX_SUGGESTION_COUNT);
  const bundledKeys = bundledCities.map(({ name }) => getCityKey(name));

  const isBundledMatch = ({ cityKey }: VisitedCity): boolean => bundledKeys.includes(cityKey);
  const visitedMatches = visitedCities.filter(
    (city) => isBundledMatch(city) || (nearestCity === null && foldCityName(city.name).startsWith(term)),
  );
  // Namesakes share a key, and each stays listed, since only its region tells it from the visited city.
  const otherCities = bundledCities.filter((_, index) => {
    const cityKey = bundledKeys[index] ?? null;
    const hasNamesake = bundledKeys.indexOf(cityKey) !== bundledKeys.lastIndexOf(cityKey);
    return hasNamesake || !visitedMatches.some((city) => city.cityKey === cityKey);
  });
  return [...visitedMatches, ...otherCities].slice(0, MAX_SUGGESTION_COUNT);
}

/** A bundled city this close to the latest check-in is taken to be the visited one. About 100 km. */
const SAME_CITY_DEGREES = 1;

/** Returns the city's centre. A visited city that is not bundled gives the position of its latest check-in. */
export function locateCity(cityIndex: CityIndex, suggestion: CitySuggestion): Coordinates | null {
  if ('coordinates' in suggestion) return suggestion.coordinates;
  const latest = getCoordinates(suggestion);
  const centers = searchCities(cityIndex, suggestion.name, 'en', MAX_SUGGESTION_COUNT)
    .filter(({ name }) => getCityKey(name) === suggestion.cityKey)
    .map(({ coordinates }) => coordinates);
  if (latest === null) return centers.length === 1 ? centers[0]! : null;
  return (
    centers.find(({ lat, lng }) => Math.hypot(lat - latest.lat, lng - latest.lng) < SAME_CITY_DEGREES) ??
    latest
  );
}
