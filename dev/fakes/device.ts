import { useSyncExternalStore } from 'react';

import { version } from '../../package.json';
import type { Clock, DeviceLocale, DeviceService, Haptics } from '../../src/platform/device';
import type { PreviewOptions } from '../previewOptions';

/** A browser does not expose the currency of a region. */
const REGION_CURRENCIES: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  CN: 'CNY',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  HK: 'HKD',
  IT: 'EUR',
  JP: 'JPY',
  SG: 'SGD',
  TW: 'TWD',
};

function getLocale(): DeviceLocale {
  // A POSIX environment makes Chromium report tags such as `en-US@posix`.
  const languageTag = navigator.language.replace(/@.*/, '');
  const { region = '' } = new Intl.Locale(languageTag).maximize();
  return {
    languageTag,
    currency: REGION_CURRENCIES[region] ?? 'USD',
    decimalSeparator: (1.5).toLocaleString(languageTag).charAt(1),
  };
}

function subscribeToConnectivity(listener: () => void): () => void {
  const eventTypes = ['online', 'offline'];
  eventTypes.forEach((type) => window.addEventListener(type, listener));
  return () => eventTypes.forEach((type) => window.removeEventListener(type, listener));
}

function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => !navigator.onLine);
}

export function createDeviceService({ fontScale }: Pick<PreviewOptions, 'fontScale'>): DeviceService {
  let backButtonListeners: (() => void)[] = [];
  // The Escape key stands in for the back button.
  document.addEventListener('keydown', ({ key }) => key === 'Escape' && backButtonListeners.at(-1)?.());

  return {
    appVersion: version,
    getLocale,
    useFontScale: () => fontScale,
    useIsOffline,
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
    },
    subscribeToForeground(listener) {
      const notifyIfVisible = (): void => void (document.visibilityState === 'visible' && listener());
      document.addEventListener('visibilitychange', notifyIfVisible);
      return () => document.removeEventListener('visibilitychange', notifyIfVisible);
    },
    interceptBackButton(listener) {
      backButtonListeners.push(listener);
      return () => {
        backButtonListeners = backButtonListeners.filter((candidate) => candidate !== listener);
      };
    },
    openSystemSettings: async () => console.info('A phone opens the system settings here.'),
    dialPhoneNumber: async (phoneNumber) => console.info(`A phone dials ${phoneNumber} here.`),
    /** A browser follows a time zone change without a reload. */
    deferReload: () => () => undefined,
    keepAwakeDuring: (task) => task(),
  };
}

export const clock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export const haptics: Haptics = { playFeedback: () => undefined };
