import { addDays, type CalendarDate, countDaysBetween, toLocalInstant } from '../dates';
import type { TrackedDose } from '../vaccines';
import type { Message, Reminder } from './reminder';

export const VACCINE_REMINDER_TIME = '09:00';

const FOLLOW_UP_DAYS = 7;

export interface VaccineReminderInput {
  now: Date;
  leadDays: number;
  /** Earliest due date first. */
  doses: TrackedDose[];
}

/** Returns those of the lead day, the due day and the follow-up day whose reminder time is after `now`. */
export function listReminderDates(nextDueOn: CalendarDate, leadDays: number, now: Date): CalendarDate[] {
  return [...new Set([-leadDays, 0, FOLLOW_UP_DAYS])]
    .map((dayOffset) => addDays(nextDueOn, dayOffset))
    .filter((date) => toLocalInstant(date, VACCINE_REMINDER_TIME) > now);
}

function describeDose(dose: TrackedDose, date: CalendarDate): Message {
  const vaccine: Message | string = dose.presetKey
    ? { key: `vaccines.presets.${dose.presetKey}` }
    : (dose.customName ?? '');
  const dayCount = countDaysBetween(date, dose.nextDueOn);
  if (dayCount === 0) return { key: 'reminders.vaccines.due', parameters: { vaccine } };
  return {
    key: dayCount > 0 ? 'reminders.vaccines.upcoming' : 'reminders.vaccines.overdue',
    parameters: { vaccine, count: Math.abs(dayCount) },
  };
}

/** A reminder for several pets names the pet on each line, and opens the pet whose dose is due first. */
function createReminder(date: CalendarDate, doses: [TrackedDose, ...TrackedDose[]]): Reminder {
  const [{ petId, petName }] = doses;
  const petCount = new Set(doses.map((dose) => dose.petId)).size;
  const delivery = {
    source: 'vaccines',
    trigger: { type: 'date', timestamp: toLocalInstant(date, VACCINE_REMINDER_TIME).getTime() },
    data: { petId },
  } as const;

  if (petCount === 1) {
    return {
      ...delivery,
      title: { key: 'reminders.vaccines.title', parameters: { pet: petName } },
      lines: doses.map((dose) => describeDose(dose, date)),
    };
  }
  return {
    ...delivery,
    title: { key: 'reminders.vaccines.groupTitle', parameters: { count: petCount } },
    lines: doses.map((dose) => ({
      key: 'reminders.vaccines.petLine',
      parameters: { pet: dose.petName, line: describeDose(dose, date) },
    })),
  };
}

/** Returns one reminder for each morning that has any, earliest first. */
export function planVaccineReminders({ now, leadDays, doses }: VaccineReminderInput): Reminder[] {
  const dosesByDate = new Map<CalendarDate, [TrackedDose, ...TrackedDose[]]>();
  for (const dose of doses) {
    for (const date of listReminderDates(dose.nextDueOn, leadDays, now)) {
      const group = dosesByDate.get(date);
      if (group) group.push(dose);
      else dosesByDate.set(date, [dose]);
    }
  }
  return [...dosesByDate]
    .sort(([firstDate], [secondDate]) => countDaysBetween(secondDate, firstDate))
    .map(([date, group]) => createReminder(date, group));
}
