import { getCalendars } from 'expo-localization';

import type { Clock } from '../device';

export const clock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
