import { router } from 'expo-router';

import { getYearRange } from '../../domain/dates';

/** Opens the diary form dated within `year`, so that the entry counts towards that year's memoir. */
export function openNewDiaryEntry(year: number): void {
  router.push({ pathname: '/diary-entries/edit', params: { date: getYearRange(year).to } });
}
