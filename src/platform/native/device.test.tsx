import { AppState, Linking } from 'react-native';

import { nativeModules, reloadApp } from '../../../test/nativeModules';
import { device } from './device';
import { haptics } from './haptics';
import { reloadOnTimeZoneChange } from './timeZoneReload';

const { ExpoLocalization, ExpoKeepAwake, ExpoHaptics } = nativeModules;

function emitAppState(state) {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
}

it('falls back to USD for a locale without a region', () => {
  ExpoLocalization.getLocales.mockReturnValue([
    { languageTag: 'de', currencyCode: null, decimalSeparator: ',' },
  ]);
  expect(device.getLocale()).toEqual({ languageTag: 'de', currency: 'USD', decimalSeparator: ',' });
});

it('reports only the change to the foreground', () => {
  const listener = jest.fn();
  device.subscribeToForeground(listener);
  ['inactive', 'background', 'active'].forEach(emitAppState);
  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['Asia/Shanghai', 0],
  ['America/Chicago', 1],
])('launched in Shanghai and resumed in %s, reloads %i times', (timeZone, reloadCount) => {
  ExpoLocalization.getCalendars.mockReturnValue([{ timeZone: 'Asia/Shanghai' }]);
  reloadOnTimeZoneChange(device);
  ExpoLocalization.getCalendars.mockReturnValue([{ timeZone }]);
  emitAppState('active');
  expect(reloadApp).toHaveBeenCalledTimes(reloadCount);
});

describe('resumed in another time zone during a deferral', () => {
  let endDeferral;

  beforeEach(() => {
    jest.useFakeTimers();
    ExpoLocalization.getCalendars.mockReturnValue([{ timeZone: 'Asia/Shanghai' }]);
    reloadOnTimeZoneChange(device);
    endDeferral = device.deferReload();
    ExpoLocalization.getCalendars.mockReturnValue([{ timeZone: 'America/Chicago' }]);
    emitAppState('active');
  });

  it('does not reload', () => {
    jest.runOnlyPendingTimers();
    expect(reloadApp).not.toHaveBeenCalled();
    endDeferral();
    jest.clearAllTimers();
  });

  it('reloads after the deferral ends', () => {
    endDeferral();
    jest.runOnlyPendingTimers();
    expect(reloadApp).toHaveBeenCalledTimes(1);
  });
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

it('plays feedback without throwing on a device that has no haptics', () => {
  ExpoHaptics.notificationAsync.mockRejectedValueOnce(new Error('No vibrator'));
  haptics.playFeedback('success');
  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith('success');
});
