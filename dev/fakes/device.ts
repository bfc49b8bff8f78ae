import { useSyncExternalStore } from 'react';

import { version } from '../../package.json';
import type { DeviceLocale, DeviceService } from '../../src/platform/device';
import type { LocationService } from '../../src/platform/location';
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

const LOCATION_TIMEOUT_MS = 10_000;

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
    /** The Escape key stands in for the back button. */
    interceptBackButton(listener) {
      const notifyOnEscape = ({ key }: KeyboardEvent): void => void (key === 'Escape' && listener());
      document.addEventListener('keydown', notifyOnEscape);
      return () => document.removeEventListener('keydown', notifyOnEscape);
    },
    openSystemSettings: async () => console.info('A phone opens the system settings here.'),
    dialPhoneNumber: async (phoneNumber) => console.info(`A phone dials ${phoneNumber} here.`),
    /** A browser follows a time zone change without a reload. */
    deferReload: () => () => undefined,
    keepAwakeDuring: (task) => task(),
  };
}

/** Uses the browser's geolocation, which Playwright sets with its `geolocation` and `permissions` options. */
export function createLocationService({ deny }: Pick<PreviewOptions, 'deny'>): LocationService {
  return {
    async getCurrentLocation() {
      if (deny.includes('location')) return { status: 'denied' };
      return new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({ status: 'located', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
          (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
          { timeout: LOCATION_TIMEOUT_MS },
        ),
      );
    },
  };
}
