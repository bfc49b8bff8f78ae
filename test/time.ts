import { runInThisContext } from 'node:vm';

export const DEFAULT_TIME_ZONE = 'America/Chicago';

/** Jest gives each test file a copy of `process.env`; only the real one changes the time zone. */
export function setTimeZone(timeZone: string): void {
  runInThisContext('process').env.TZ = timeZone;
}

/** A clock that stands still at `localDateTime`, such as `2026-06-14T10:00`, until it is set. */
export function createTestClock(localDateTime = '2026-06-14T10:00') {
  let now = new Date(localDateTime);
  return {
    getNow: () => new Date(now),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    setNow(nextLocalDateTime: string) {
      now = new Date(nextLocalDateTime);
    },
  };
}
