import { useEffect, useState } from 'react';

import { addDays, type CalendarDate, toCalendarDate, toLocalInstant } from '../../domain/dates';
import { usePlatform } from '../../platform/PlatformContext';

/** Android mishandles timers longer than a minute, and a short one also notices a change of the system time. */
const MAX_CHECK_INTERVAL_MS = 60_000;

/** Returns the clock's local date, updated at midnight and when the app becomes active. */
export function useClockDate(): CalendarDate {
  const { clock, device } = usePlatform();
  const [date, setDate] = useState(() => toCalendarDate(clock.getNow()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateDate(): void {
      const now = clock.getNow();
      const today = toCalendarDate(now);
      setDate(today);
      clearTimeout(timer);
      timer = setTimeout(
        updateDate,
        Math.min(toLocalInstant(addDays(today, 1)).getTime() - now.getTime(), MAX_CHECK_INTERVAL_MS),
      );
    }
    updateDate();
    const unsubscribe = device.subscribeToForeground(updateDate);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, device]);

  return date;
}
