import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps, TimePickerProps } from '../../src/platform/pickers';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  minHeight: 48,
  padding: '0 16px',
  border: '1px solid GrayText',
  borderRadius: 12,
  background: 'transparent',
  font: '17px system-ui',
};

function PickerInput(props: DatePickerProps & { type: 'date' | 'time' }): ReactElement {
  const { type, label, value, locale, colorScheme, accentColor, minimumDate, maximumDate, onChange } = props;
  return (
    <input
      type={type}
      aria-label={label}
      lang={locale}
      required
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={{ ...INPUT_STYLE, colorScheme, accentColor }}
      // A phone's picker cannot produce an empty or out-of-range value.
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return <PickerInput type="date" {...props} />;
}

export function TimePicker(props: TimePickerProps): ReactElement {
  return <PickerInput type="time" {...props} />;
}
