import { addDays, type CalendarDate, type TimeOfDay, toCalendarDate, toLocalInstant } from '../dates';
import { type DoseKey, iterateUpcomingDoses, listDayDoses, type Medication } from '../medications/doses';
import type { Message, Reminder } from './reminder';

export const SINGLE_DOSE_CATEGORY = 'singleDose';
export const MULTIPLE_DOSES_CATEGORY = 'multipleDoses';

/** More than can be pending, so the limit on pending notifications always decides. */
const MAX_DATE_TRIGGER_COUNT = 61;
/** A daily trigger delivered further than this from its time cannot be matched to a date. */
const MAX_DELIVERY_OFFSET_MS = 6 * 3_600_000;

export interface MedicationReminderInput {
  now: Date;
  medications: Medication[];
}

interface ReminderItem {
  medication: Medication;
  /** Null for a daily trigger. */
  date: CalendarDate | null;
  time: TimeOfDay;
  line: Message;
}

function describeDose(name: string, dose: string): Message {
  return {
    key: dose ? 'medications.reminder.dose' : 'medications.reminder.name',
    parameters: { name, dose },
  };
}

/**
 * A daily trigger has no start, end or skip. So a time gets one only when its next delivery and all later ones are
 * scheduled doses. When the next one is logged already, the text says so with its date, which stays true.
 */
function listDailyItems(medication: Medication, now: Date): ReminderItem[] {
  const { schedule, recentLogs } = medication;
  if (schedule.endsOn !== null || schedule.intervalDays !== 1) return [];
  const today = toCalendarDate(now);
  return schedule.times.flatMap((time) => {
    const date = toLocalInstant(today, time) > now ? today : addDays(today, 1);
    const nextDose = listDayDoses(schedule, recentLogs, date).find(
      (dose) => dose.time === time && !dose.isExtra,
    );
    if (!nextDose) return [];
    const dose = describeDose(schedule.name, schedule.dose);
    const line: Message = nextDose.log
      ? { key: `medications.reminder.${nextDose.log.status}`, parameters: { dose }, date }
      : dose;
    return [{ medication, date: null, time, line }];
  });
}

function listItems(medication: Medication, now: Date): ReminderItem[] {
  const { name, times } = medication.schedule;
  const dailyItems = listDailyItems(medication, now);
  // The day of an edit can keep an old time, so even a fully daily schedule is read up to tomorrow.
  const lastDate = dailyItems.length === times.length ? addDays(toCalendarDate(now), 1) : null;
  const dateItems: ReminderItem[] = [];
  for (const { date, time, dose } of iterateUpcomingDoses(medication, now)) {
    if (dateItems.length === MAX_DATE_TRIGGER_COUNT || (lastDate !== null && date > lastDate)) break;
    if (!dailyItems.some((item) => item.time === time))
      dateItems.push({ medication, date, time, line: describeDose(name, dose) });
  }
  return [...dailyItems, ...dateItems];
}

function createReminder(items: [ReminderItem, ...ReminderItem[]], now: Date): Reminder {
  const [{ date, time, medication }] = items;
  const petCount = new Set(items.map((item) => item.medication.schedule.petId)).size;
  return {
    source: 'medications',
    trigger: date
      ? { type: 'date', timestamp: toLocalInstant(date, time).getTime() }
      : { type: 'daily', time },
    title: {
      key: petCount === 1 ? 'medications.reminder.title' : 'medications.reminder.groupTitle',
      parameters: { pet: medication.petName, count: petCount },
    },
    lines: items.map(({ line, medication: { petName } }) =>
      petCount === 1 ? line : { key: 'medications.reminder.petLine', parameters: { pet: petName, line } },
    ),
    categoryId: items.length === 1 ? SINGLE_DOSE_CATEGORY : MULTIPLE_DOSES_CATEGORY,
    data: {
      ...(petCount === 1 && { petId: medication.schedule.petId }),
      scheduleIds: JSON.stringify(items.map((item) => item.medication.schedule.id)),
      time,
      ...(date && { date }),
      // Android fixes a daily trigger's next instant when it is set. A new offset makes the sync replace it.
      utcOffset: String(now.getTimezoneOffset()),
    },
  };
}

/** Returns one reminder for each distinct trigger: the daily ones first, then the dated ones, nearest first. */
export function planMedicationReminders({ now, medications }: MedicationReminderInput): Reminder[] {
  const itemsByTrigger = new Map<string, [ReminderItem, ...ReminderItem[]]>();
  for (const item of medications.flatMap((medication) => listItems(medication, now))) {
    const key = `${item.date ?? ''} ${item.time}`;
    itemsByTrigger.set(key, [...(itemsByTrigger.get(key) ?? []), item]);
  }
  return [...itemsByTrigger]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, items]) => createReminder(items, now));
}

function findDoseDate(time: TimeOfDay, deliveredAt: Date): CalendarDate | undefined {
  return [-1, 0, 1]
    .map((dayOffset) => addDays(toCalendarDate(deliveredAt), dayOffset))
    .find(
      (date) =>
        Math.abs(toLocalInstant(date, time).getTime() - deliveredAt.getTime()) <= MAX_DELIVERY_OFFSET_MS,
    );
}

/** Returns the doses that a reminder stood for, or none when its delivery time does not identify their date. */
export function listReminderDoses(data: Reminder['data'], deliveredAt: Date): DoseKey[] {
  const { time, scheduleIds } = data;
  if (time === undefined || scheduleIds === undefined) return [];
  const date = data.date ?? findDoseDate(time, deliveredAt);
  if (date === undefined) return [];
  return (JSON.parse(scheduleIds) as string[]).map((scheduleId) => ({
    scheduleId,
    date,
    time,
    isExtra: false,
  }));
}
