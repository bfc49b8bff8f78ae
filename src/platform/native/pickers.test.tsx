import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativeModules } from '../../../test/nativeModules';
import { DatePicker, TimePicker } from './pickers';

const { RNCDatePicker, RNCTimePicker } = nativeModules;
const props = {
  label: 'Given on',
  locale: 'en',
  colorScheme: 'light',
  accentColor: '#17594F',
  onChange: jest.fn(),
  onClose: jest.fn(),
};
let closeDialog;

beforeEach(() => {
  const openDialog = () => new Promise((resolve) => (closeDialog = resolve));
  RNCDatePicker.open.mockImplementation(openDialog);
  RNCTimePicker.open.mockImplementation(openDialog);
});

async function chooseInstant(localTime) {
  const nativeEvent = { timestamp: new Date(localTime).getTime(), utcOffset: 0 };
  if (Platform.OS === 'ios') await fireEvent(screen.getByLabelText('Given on'), 'change', { nativeEvent });
  else await act(async () => closeDialog({ action: 'dateSetAction', ...nativeEvent }));
}

it('reports the local calendar date', async () => {
  await render(<DatePicker {...props} value="2026-06-14" />);
  await chooseInstant('2026-06-01T23:30');
  expect(props.onChange.mock.calls).toEqual([['2026-06-01']]);
});

it('reports the local time of day', async () => {
  await render(<TimePicker {...props} value="09:00" />);
  await chooseInstant('2020-01-15T07:05');
  expect(props.onChange.mock.calls).toEqual([['07:05']]);
});

it('closes after a choice only when it is a dialog', async () => {
  await render(<DatePicker {...props} value="2026-06-14" />);
  await chooseInstant('2026-06-01T12:00');
  expect(props.onClose).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

if (Platform.OS === 'android') {
  it('closes without a change when the dialog is dismissed', async () => {
    await render(<DatePicker {...props} value="2026-06-14" />);
    await act(async () => closeDialog({ action: 'dismissedAction' }));
    expect([props.onChange.mock.calls.length, props.onClose.mock.calls.length]).toEqual([0, 1]);
  });

  it('does not reopen the dialog when its form renders again', async () => {
    await render(<DatePicker {...props} value="2026-06-14" />);
    await screen.rerender(<DatePicker {...props} value="2026-06-14" onChange={jest.fn()} />);
    expect(RNCDatePicker.open).toHaveBeenCalledTimes(1);
  });
}
