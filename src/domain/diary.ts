import { addDays, addMonths, type CalendarDate, getYear } from './dates';
import { clampToArchiveDate, countDaysTogether, getStartDate } from './petAge';
import type { MilestoneKey, Pet } from './schemas';

const MAX_YEARS_AGO = 50;

/** Returns which day together `date` was, or null when it lies outside the time together. */
export function getDayNumber(pet: Pet, date: CalendarDate): number | null {
  const startDate = getStartDate(pet);
  if (startDate === null || date < startDate || clampToArchiveDate(pet, date) !== date) return null;
  return countDaysTogether(pet, date);
}

/** Returns the milestone's date where the pet's profile implies one that is not after `today`. */
export function inferMilestoneDate(
  pet: Pet,
  milestoneKey: MilestoneKey | null,
  today: CalendarDate,
): CalendarDate | null {
  const dates: Partial<Record<MilestoneKey, CalendarDate | null>> = {
    came_home: pet.arrivalDate,
    first_birthday: pet.birthDate && addMonths(pet.birthDate, 12),
  };
  const date = milestoneKey && dates[milestoneKey];
  return date && date <= today ? date : null;
}

/**
 * Returns `today`'s month and day in each earlier year, as keys to look up; some may not exist in the calendar.
 * In a year without a 29 February, 28 February stands for it too.
 */
export function listAnniversaryDates(today: CalendarDate): string[] {
  const monthDay = today.slice(5);
  const coversLeapDay = monthDay === '02-28' && addDays(today, 1).endsWith('03-01');
  const monthDays = coversLeapDay ? [monthDay, '02-29'] : [monthDay];
  const years = Array.from({ length: MAX_YEARS_AGO }, (_, index) => getYear(today) - 1 - index);
  return years.flatMap((year) => monthDays.map((suffix) => `${year}-${suffix}`));
}
