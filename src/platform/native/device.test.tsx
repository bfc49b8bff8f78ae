import { DeviceEventEmitter, Dimensions, Linking, Platform } from 'react-native';

import {
  describeBackButtonContract,
  describeDeviceContract,
  describeForegroundContract,
} from '../../../test/contracts/device';
import { nativeModules } from '../../../test/nativeModules';
import { leaveAndReturn } from '../../../test/nativeModules/appState';
import { device } from './device';

const { Appearance, ExpoLocalization, ExpoKeepAwake, ExpoNetwork } = nativeModules;

describeDeviceContract(({ locale, fontScale = 1, isOnline = true }) => {
  ExpoLocalization.getLocales.mockReturnValue([{ ...locale, currencyCode: locale?.currency }]);
  ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ isInternetReachable: isOnline });
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  Linking.openSettings.mockResolvedValue(undefined);
  Linking.openURL.mockResolvedValue(undefined);
  return {
    device,
    setOnline(isInternetReachable) {
      const [, listener] = ExpoNetwork.addListener.mock.lastCall;
      listener({ isInternetReachable });
    },
    getSystemColorScheme: () => Appearance.setColorScheme.mock.lastCall[0].replace('auto', 'system'),
  };
});

describeForegroundContract(() => ({ device, leaveAndReturn }));

if (Platform.OS === 'android') {
  describeBackButtonContract(() => ({
    device,
    pressBackButton: () => DeviceEventEmitter.emit('hardwareBackPress'),
  }));
}

it('falls back to USD for a locale without a region', () => {
  ExpoLocalization.getLocales.mockReturnValue([
    { languageTag: 'de', currencyCode: null, decimalSeparator: ',' },
  ]);
  expect(device.getLocale()).toEqual({ languageTag: 'de', currency: 'USD', decimalSeparator: ',' });
});

it.each([
  ['(312) 555-0142', 'tel:3125550142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['０５７１－８８８８ ００００', 'tel:057188880000'],
  ['312-555-0142 ext. 7', 'tel:3125550142'],
  ['Clinic 555-0142 / 555-0199', 'tel:5550142'],
])('dials %s as %s', async (phoneNumber, expected) => {
  await device.dialPhoneNumber(phoneNumber);
  expect(Linking.openURL).toHaveBeenCalledWith(expected);
});

it('lets the screen sleep again after a failed task', async () => {
  await expect(device.keepAwakeDuring(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
  const [[tag]] = ExpoKeepAwake.activate.mock.calls;
  expect(ExpoKeepAwake.deactivate).toHaveBeenCalledWith(tag);
});

it('returns the result of a task when the screen cannot be kept on', async () => {
  ExpoKeepAwake.activate.mockRejectedValueOnce(new Error('No activity'));
  ExpoKeepAwake.deactivate.mockRejectedValueOnce(new Error('No activity'));
  expect(await device.keepAwakeDuring(async () => 'exported')).toBe('exported');
});
