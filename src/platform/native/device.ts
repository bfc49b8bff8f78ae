import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { useNetworkState } from 'expo-network';
import { Appearance, AppState, BackHandler, Linking, useWindowDimensions } from 'react-native';

import type { DeviceService } from '../device';
import { deferReload } from './timeZoneReload';

/** Returns the first number in free text, without an extension, a second number or a `(0)` trunk prefix. */
function extractDialableNumber(text: string): string {
  const [firstNumber = ''] =
    /\+?\d[\d\s().\u2010-\u2015-]*/.exec(text.normalize('NFKC').replace(/(\d\s*)\(0\)/, '$1')) ?? [];
  return firstNumber.replace(/[^\d+]/g, '');
}

let keepAwakeCount = 0;

export const device: DeviceService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLocale() {
    const [{ languageTag, currencyCode, decimalSeparator }] = getLocales();
    return { languageTag, currency: currencyCode ?? 'USD', decimalSeparator: decimalSeparator ?? '.' };
  },
  useFontScale() {
    return useWindowDimensions().fontScale;
  },
  useIsOffline() {
    return useNetworkState().isInternetReachable === false;
  },
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
  dialPhoneNumber: (phoneNumber) => Linking.openURL(`tel:${extractDialableNumber(phoneNumber)}`),
  deferReload,
  async keepAwakeDuring(task) {
    // Overlapping tasks need a tag each. Android rejects both calls without an activity, which must not fail the task.
    const tag = `task-${++keepAwakeCount}`;
    await activateKeepAwakeAsync(tag).catch(() => undefined);
    try {
      return await task();
    } finally {
      await deactivateKeepAwake(tag).catch(() => undefined);
    }
  },
};
