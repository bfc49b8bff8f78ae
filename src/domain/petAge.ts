import { type CalendarDate, countDaysBetween, countFullMonthsBetween } from './dates';
import type { Pet } from './schemas';

type PetDates = Pick<Pet, 'arrivalDate' | 'birthDate' | 'archivedOn'>;

export interface Age {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

/** Returns day 1 of the time together, or null when the pet has neither date. */
export function getStartDate(pet: PetDates): CalendarDate | null {
  return pet.arrivalDate ?? pet.birthDate;
}

/** Returns `date`, or the archive date when that is earlier. */
export function clampToArchiveDate(pet: PetDates, date: CalendarDate): CalendarDate {
  return pet.archivedOn !== null && pet.archivedOn < date ? pet.archivedOn : date;
}

/** Counts the days together up to and including `date`. The result is at least 1. */
export function countDaysTogether(pet: PetDates, date: CalendarDate): number | null {
  const startDate = getStartDate(pet);
  if (startDate === null) return null;
  return Math.max(1, countDaysBetween(startDate, clampToArchiveDate(pet, date)) + 1);
}

/** Returns the age on `date` in the unit that vets use for that age, or null without a birth date. */
export function getAge(pet: PetDates, date: CalendarDate): Age | null {
  if (pet.birthDate === null) return null;
  const endDate = clampToArchiveDate(pet, date);
  const dayCount = Math.max(0, countDaysBetween(pet.birthDate, endDate));
  const monthCount = countFullMonthsBetween(pet.birthDate, endDate);
  if (monthCount >= 24) return { unit: 'year', count: Math.floor(monthCount / 12) };
  if (monthCount >= 4) return { unit: 'month', count: monthCount };
  if (dayCount >= 14) return { unit: 'week', count: Math.floor(dayCount / 7) };
  return { unit: 'day', count: dayCount };
}
