import { describeHapticsContract } from '../../../test/contracts/haptics';
import { nativeModules } from '../../../test/nativeModules';
import { haptics } from './haptics';

const { notificationAsync, selectionAsync } = nativeModules.ExpoHaptics;

afterEach(() => [notificationAsync, selectionAsync].forEach((method) => method.mockReset()));

describeHapticsContract(() => {
  [notificationAsync, selectionAsync].forEach((method) => method.mockRejectedValue(new Error('No vibrator')));
  return haptics;
});

it.each(['success', 'warning', 'error'])('plays %s as a notification', (type) => {
  haptics.playFeedback(type);
  expect(notificationAsync.mock.calls).toEqual([[type]]);
});

it('plays a selection', () => {
  haptics.playFeedback('selection');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
