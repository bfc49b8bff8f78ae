import { addMonths, type CalendarDate, countFullMonthsBetween, toCalendarDate } from './dates';
import { clampToArchiveDate } from './petAge';
import { ARCHIVE_REASONS, type Pet } from './schemas';

/** Within one day, a kind is listed above the kinds that precede it here. */
export const TIMELINE_KINDS = [
  'pets',
  'memoirs',
  'badgeUnlocks',
  'expenses',
  'weightEntries',
  'medicationSchedules',
  'vaccineDoses',
  'illnessCases',
  'illnessEntries',
  'checkIns',
  'diaryEntries',
] as const;

export type TimelineKind = (typeof TIMELINE_KINDS)[number];

export const LIFE_EVENT_KEYS = ['born', 'joined', 'birthday', ...ARCHIVE_REASONS] as const;

export type LifeEventKey = (typeof LIFE_EVENT_KEYS)[number];

/** A record of any kind, or a life event, reduced to what the timeline shows. */
export interface TimelineRow {
  kind: TimelineKind;
  id: string;
  date: CalendarDate;
  /** Unique among rows, and their order within a day. */
  sortKey: string;
  /** The preset, category, place type, milestone, status, entry type, badge or life event. */
  labelKey: string | null;
  title: string | null;
  /** A city, a clinic or a dose. */
  detail: string | null;
  text: string | null;
  /** Hundredths for an expense, kg for a weight, the year of a memoir and the age on a birthday. */
  quantity: number | null;
  photoUri: string | null;
}

export function getSortKeyPrefix(kind: TimelineKind): string {
  return String(TIMELINE_KINDS.indexOf(kind)).padStart(2, '0');
}

export function createTimelineRow(
  kind: TimelineKind,
  id: string,
  date: CalendarDate,
  fields: Partial<TimelineRow> = {},
): TimelineRow {
  const sortKey = getSortKeyPrefix(kind) + id;
  return {
    kind,
    id,
    date,
    sortKey,
    labelKey: id,
    title: null,
    detail: null,
    text: null,
    quantity: null,
    photoUri: null,
    ...fields,
  };
}

/** Returns the pet's birth, arrival, birthdays up to `today`, and the date on which it was archived. */
export function listLifeEvents(pet: Pet, today: CalendarDate): TimelineRow[] {
  const { birthDate, arrivalDate, archivedOn, archiveReason } = pet;
  const events: TimelineRow[] = [];
  if (arrivalDate) events.push(createTimelineRow('pets', 'joined', arrivalDate));
  if (archivedOn) events.push(createTimelineRow('pets', archiveReason ?? 'passed_away', archivedOn));
  if (birthDate === null) return events;

  events.push(createTimelineRow('pets', 'born', birthDate));
  const monthCount = countFullMonthsBetween(birthDate, clampToArchiveDate(pet, today));
  for (let age = 1; age * 12 <= monthCount; age += 1)
    events.push(
      createTimelineRow('pets', `birthday${age}`, addMonths(birthDate, age * 12), {
        labelKey: 'birthday',
        quantity: age,
      }),
    );
  return events;
}

/** Returns the row through which a search finds the text of the pet's profile. */
export function createProfileRow(pet: Pet): TimelineRow {
  const texts = [pet.name, pet.breed, pet.microchipNumber, pet.vetName, pet.vetPhone, pet.allergies];
  return createTimelineRow('pets', 'profile', toCalendarDate(new Date(pet.createdAt)), {
    text: texts.filter(Boolean).join(' · '),
  });
}
