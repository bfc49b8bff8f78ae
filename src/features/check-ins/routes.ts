import { router } from 'expo-router';

import { type Coordinates, formatCoordinates } from '../../domain/geography/coordinates';

export function openNewCheckIn(coordinates?: Coordinates): void {
  router.push({
    pathname: '/check-ins/edit',
    params: coordinates ? { coordinates: formatCoordinates(coordinates) } : {},
  });
}

export function openCheckInEdit(id: string): void {
  router.push({ pathname: '/check-ins/edit', params: { id } });
}
