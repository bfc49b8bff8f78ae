import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toCalendarDate, toLocalInstant, toTimeOfDay } from '../../domain/dates';
import type { DatePickerProps, TimePickerProps } from '../pickers';

/** A day without a daylight saving change, so that every time of day exists on it. */
const TIME_PICKER_DATE = '2020-01-15';

interface SystemPickerProps extends Omit<TimePickerProps, 'value' | 'onChange'> {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
}

function InlinePicker(props: SystemPickerProps): ReactElement {
  const { mode, label, value, minimumDate, maximumDate, locale, colorScheme, accentColor, onChange } = props;
  return (
    <DateTimePicker
      {...{ mode, value, minimumDate, maximumDate, locale, accentColor }}
      accessibilityLabel={label}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      style={styles.inlinePicker}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Opens the dialog once. The library's component would reset the selection on each render with new callbacks. */
function DialogPicker({ mode, value, minimumDate, maximumDate, onChange, onClose }: SystemPickerProps): null {
  const finishDialog = useEffectEvent((date?: Date) => {
    if (date) onChange(date);
    onClose();
  });
  const getDates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      ...getDates(),
      onValueChange: (_event, date) => finishDialog(date),
      onDismiss: () => finishDialog(),
      onError: () => finishDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

const SystemPicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...props
}: DatePickerProps): ReactElement {
  return (
    <SystemPicker
      {...props}
      mode="date"
      value={toLocalInstant(value, '12:00')}
      minimumDate={minimumDate ? toLocalInstant(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalInstant(maximumDate, '23:59') : undefined}
      onChange={(date) => onChange(toCalendarDate(date))}
    />
  );
}

export function TimePicker({ value, onChange, ...props }: TimePickerProps): ReactElement {
  return (
    <SystemPicker
      {...props}
      mode="time"
      value={toLocalInstant(TIME_PICKER_DATE, value)}
      onChange={(date) => onChange(toTimeOfDay(date))}
    />
  );
}

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
