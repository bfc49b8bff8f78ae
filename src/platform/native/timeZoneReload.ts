/**
 * Hermes caches the UTC offset for the life of a runtime, so after a flight `Date` would keep the previous zone's days
 * and reminder times. Remove this module once React Native calls `IHermes::resetTimezoneCache`, which 0.88 only declares.
 */
import { reloadAppAsync } from 'expo';

import type { DeviceService } from '../device';
import { clock } from './clock';

/** Lets a form that has just closed finish its writes. */
const DEFERRED_RELOAD_DELAY_MS = 1_000;

let isReloadDue = false;
let deferralCount = 0;

function reloadIfDue(): void {
  if (isReloadDue && deferralCount === 0) void reloadAppAsync('The time zone changed.');
}

export function deferReload(): () => void {
  deferralCount += 1;
  return () => {
    deferralCount -= 1;
    if (isReloadDue) setTimeout(reloadIfDue, DEFERRED_RELOAD_DELAY_MS);
  };
}

export function reloadOnTimeZoneChange(device: DeviceService): void {
  const launchTimeZone = clock.getTimeZone();
  device.subscribeToForeground(() => {
    isReloadDue = clock.getTimeZone() !== launchTimeZone;
    reloadIfDue();
  });
}
