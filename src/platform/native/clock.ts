import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { Clock, DeviceService } from '../device';

export const clock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

/**
 * Hermes caches the UTC offset for the life of a runtime, so after a flight `Date` would keep the previous zone's days
 * and reminder times. Remove this once React Native calls `IHermes::resetTimezoneCache` itself.
 */
export function reloadOnTimeZoneChange(device: DeviceService): void {
  const launchTimeZone = clock.getTimeZone();
  device.subscribeToForeground(() => {
    if (clock.getTimeZone() !== launchTimeZone) void reloadAppAsync('The time zone changed.');
  });
}
