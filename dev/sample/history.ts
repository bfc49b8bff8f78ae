import { ENTITY_KINDS, type EntityKind } from '../../src/data/entities';
import type { Store } from '../../src/data/store';
import { commitWrite } from '../../src/data/write';
import type { SaveInput } from '../../src/data/writer';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
  toLocalInstant,
} from '../../src/domain/dates';

/** The date that sample records treat as today. Seeding shifts every date by its distance from the clock's date. */
export const REFERENCE_DATE = '2026-06-14';

/** One save that the owner made on `savedOn`. */
export interface SaveEvent {
  savedOn: CalendarDate;
  kind: EntityKind;
  input: SaveInput<EntityKind>;
}

const DATE_PREFIX = /^\d{4}-\d{2}-\d{2}/;

export function defineSave<Kind extends EntityKind>(
  savedOn: CalendarDate,
  kind: Kind,
  input: SaveInput<Kind>,
): SaveEvent {
  return { savedOn, kind, input: input as SaveInput<EntityKind> };
}

function shiftDates(input: SaveEvent['input'], dayCount: number): SaveEvent['input'] {
  const entries = Object.entries(input).map(([field, value]) => [
    field,
    typeof value === 'string' ? value.replace(DATE_PREFIX, (date) => addDays(date, dayCount)) : value,
  ]);
  return Object.fromEntries(entries);
}

function compareEvents(left: SaveEvent, right: SaveEvent): number {
  return (
    left.savedOn.localeCompare(right.savedOn) ||
    ENTITY_KINDS.indexOf(left.kind) - ENTITY_KINDS.indexOf(right.kind)
  );
}

/** Saves `events` in date order with the clock at each one's date, so that badges unlock when they were earned. */
export async function replayHistory(store: Store, events: SaveEvent[]): Promise<void> {
  let now = store.services.clock.getNow();
  const shiftDayCount = countDaysBetween(REFERENCE_DATE, toCalendarDate(now));
  const clock = { ...store.services.clock, getNow: (): Date => now };
  await commitWrite({ ...store, services: { ...store.services, clock } }, async (writer) => {
    for (const { savedOn, kind, input } of [...events].sort(compareEvents)) {
      now = toLocalInstant(addDays(savedOn, shiftDayCount));
      await writer.save(kind, shiftDates(input, shiftDayCount));
    }
  });
}
