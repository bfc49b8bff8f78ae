import type { CalendarDate, TimeOfDay } from '../dates';
import type { VaccinePresetKey } from '../schemas';

/** The kind of record that a reminder is about. It is also the Android notification channel. */
export type ReminderSource = 'vaccines' | 'medications';

type MessageKey =
  | 'reminders.openApp'
  | `medications.reminder.${'title' | 'groupTitle' | 'petLine' | 'name' | 'dose' | 'given' | 'skipped'}`
  | `reminders.vaccines.${'title' | 'groupTitle' | 'petLine' | 'upcoming' | 'due' | 'overdue'}`
  | `vaccines.presets.${VaccinePresetKey}`;

/** Untranslated text. A parameter that is itself a message is translated first. */
export interface Message {
  key: MessageKey;
  parameters?: Record<string, string | number | Message>;
  /** Formatted for the owner's locale and passed as the parameter `date`. */
  date?: CalendarDate;
}

export interface Reminder {
  source: ReminderSource;
  trigger: { type: 'date'; timestamp: number } | { type: 'daily'; time: TimeOfDay };
  title: Message;
  /** The body, one message a line. */
  lines: Message[];
  /** Passed to the source's response handler when the owner responds. */
  data: Record<string, string>;
  /** Id of the notification category whose actions the reminder shows. */
  categoryId?: string;
}
