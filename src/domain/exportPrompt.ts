import { type CalendarDate, countDaysBetween, toCalendarDate } from './dates';
import type { DeviceState, Pet } from './schemas';

const PROMPT_INTERVAL_DAYS = 30;

/** True once 30 days have passed since the first pet was added, the last export and the last dismissal. */
export function isExportPromptDue(
  pets: Pick<Pet, 'createdAt'>[],
  {
    lastExportedAt,
    exportPromptDismissedAt,
  }: Pick<DeviceState, 'lastExportedAt' | 'exportPromptDismissedAt'>,
  today: CalendarDate,
): boolean {
  function isOld(instant: string | null): boolean {
    return (
      instant === null || countDaysBetween(toCalendarDate(new Date(instant)), today) >= PROMPT_INTERVAL_DAYS
    );
  }
  return pets.some((pet) => isOld(pet.createdAt)) && isOld(lastExportedAt) && isOld(exportPromptDismissedAt);
}
