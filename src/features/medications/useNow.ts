import { useEffect, useState } from 'react';

import { MILLISECONDS_PER_MINUTE } from '../../domain/medications/doses';
import { usePlatform } from '../../platform/PlatformContext';

/** Returns the clock's time, updated at the start of each minute and when the app becomes active. */
export function useNow(): Date {
  const { clock, device } = usePlatform();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const timer = setTimeout(updateNow, MILLISECONDS_PER_MINUTE - (now.getTime() % MILLISECONDS_PER_MINUTE));
    const unsubscribe = device.subscribeToForeground(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, device, now]);

  return now;
}
