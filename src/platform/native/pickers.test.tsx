import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { describePickerContracts, PICKER_PROPS } from '../../../test/contracts/pickers';
import { mountProbe } from '../../../test/contracts/reactNativeSubjects';
import { nativeModules } from '../../../test/nativeModules';
import { toCalendarDate, toTimeOfDay } from '../../domain/dates';
import { DatePicker, TimePicker } from './pickers';

const { RNCDatePicker, RNCTimePicker } = nativeModules;
const props = { ...PICKER_PROPS, onChange: jest.fn(), onClose: jest.fn() };
let dialog;

beforeEach(() => {
  const openDialog = (options) => new Promise((close) => (dialog = { options, close }));
  RNCDatePicker.open.mockImplementation(openDialog);
  RNCTimePicker.open.mockImplementation(openDialog);
});

/** Returns the timestamps that the native view or dialog has received. */
function getNativeSelection() {
  if (Platform.OS === 'android') return dialog.options;
  const { date, minimumDate, maximumDate } = screen.getByLabelText(props.label).props;
  return { value: date, minimumDate, maximumDate };
}

async function chooseInstant(localTime) {
  const nativeEvent = { timestamp: new Date(localTime).getTime(), utcOffset: 0 };
  if (Platform.OS === 'ios') await fireEvent(screen.getByLabelText(props.label), 'change', { nativeEvent });
  else await act(async () => dialog.close({ action: 'dateSetAction', ...nativeEvent }));
}

describePickerContracts(async (name) => {
  const isDatePicker = name === 'DatePicker';
  const format = (timestamp) =>
    timestamp && (isDatePicker ? toCalendarDate : toTimeOfDay)(new Date(timestamp));
  return {
    ...(await mountProbe({ DatePicker, TimePicker }[name])),
    async getSelection() {
      const { value, minimumDate, maximumDate } = getNativeSelection();
      return { value: format(value), minimumDate: format(minimumDate), maximumDate: format(maximumDate) };
    },
    // Late in the evening, the UTC date is already the next one.
    chooseValue: (value) => chooseInstant(isDatePicker ? `${value}T23:30` : `2020-01-15T${value}`),
  };
});

it('keeps a value on the minimum and maximum date within the limits', async () => {
  await render(
    <DatePicker {...props} value="2026-06-14" minimumDate="2026-06-14" maximumDate="2026-06-14" />,
  );
  const { minimumDate, value, maximumDate } = getNativeSelection();
  expect(minimumDate <= value && value <= maximumDate).toBe(true);
});

it('closes after a choice only when it is a dialog', async () => {
  await render(<DatePicker {...props} value="2026-06-14" />);
  await chooseInstant('2026-06-01T12:00');
  expect(props.onClose).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

if (Platform.OS === 'android') {
  it('closes without a change when the dialog is dismissed', async () => {
    await render(<DatePicker {...props} value="2026-06-14" />);
    await act(async () => dialog.close({ action: 'dismissedAction' }));
    expect([props.onChange.mock.calls.length, props.onClose.mock.calls.length]).toEqual([0, 1]);
  });

  it('does not reopen the dialog when its form renders again', async () => {
    await render(<DatePicker {...props} value="2026-06-14" />);
    await screen.rerender(<DatePicker {...props} value="2026-06-14" onChange={jest.fn()} />);
    expect(RNCDatePicker.open).toHaveBeenCalledTimes(1);
  });
}
