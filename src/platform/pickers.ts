import type { CalendarDate, TimeOfDay } from '../domain/dates';

/** A picker is mounted below its field while it is open. It is inline on iOS and a dialog on Android. */
interface PickerProps<Value> {
  /** Accessibility label. */
  label: string;
  value: Value;
  /** BCP 47 tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(value: Value): void;
  /** Called when a dialog closes, after `onChange` if a value was chosen. An inline picker never calls it. */
  onClose(): void;
}

export interface DatePickerProps extends PickerProps<CalendarDate> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export type TimePickerProps = PickerProps<TimeOfDay>;
