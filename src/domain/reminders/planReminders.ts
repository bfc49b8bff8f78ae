import { type MedicationReminderInput, planMedicationReminders } from './medicationReminders';
import type { Reminder } from './reminder';
import { planVaccineReminders, type VaccineReminderInput } from './vaccineReminders';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_PENDING_COUNT = 60;
const RESERVED_VACCINE_COUNT = 20;

export type ReminderInput = VaccineReminderInput & MedicationReminderInput;

/** Keeps the first `maxCount` reminders. When any is dropped, the last one asks the owner to open the app. */
function limitReminders(reminders: Reminder[], maxCount: number): Reminder[] {
  if (reminders.length <= maxCount) return reminders;
  return reminders
    .slice(0, maxCount)
    .map((reminder, index) =>
      index === maxCount - 1
        ? { ...reminder, lines: [...reminder.lines, { key: 'reminders.openApp' }] }
        : reminder,
    );
}

/** Each list is in order of priority. Vaccines get their reserved slots and those that the others leave. */
export function fitPendingLimit(vaccineReminders: Reminder[], otherReminders: Reminder[]): Reminder[] {
  const keptOthers = limitReminders(otherReminders, MAX_PENDING_COUNT - RESERVED_VACCINE_COUNT);
  return [...keptOthers, ...limitReminders(vaccineReminders, MAX_PENDING_COUNT - keptOthers.length)];
}

/** Returns every notification that should be pending at `input.now`, in the device's time zone. */
export function planReminders(input: ReminderInput): Reminder[] {
  return fitPendingLimit(planVaccineReminders(input), planMedicationReminders(input));
}
