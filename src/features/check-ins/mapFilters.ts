import type { CheckInFilter, VisitedCity } from '../../data/repositories/checkIns';

/** The Map tab's filters. An undefined one is off. */
export interface MapFilters extends Pick<CheckInFilter, 'placeType' | 'favoritesOnly' | 'area'> {
  city?: Pick<VisitedCity, 'cityKey' | 'name'>;
}

export function hasActiveFilter(filters: MapFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export function toListFilter(petId: string, { city, ...filters }: MapFilters): CheckInFilter {
  return { petId, cityKey: city?.cityKey, ...filters };
}

/** The area narrows only the list, so that opening a cluster leaves the map as it is. */
export function toPinFilter(petId: string, filters: MapFilters): CheckInFilter {
  return { ...toListFilter(petId, filters), area: undefined };
}
