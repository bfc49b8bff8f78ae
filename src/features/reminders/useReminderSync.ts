import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';

import { useStore } from '../../data/hooks';
import { reminderInputQuery } from '../../data/repositories/reminders';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { useCurrentDate, useNotificationPermission } from '../common';
import { syncReminders } from './syncReminders';

/**
 * Keeps the pending notifications equal to the plan: at start-up, after a write or an import, after a change of
 * language, date or permission, and on each foreground, which is when a new time zone takes effect.
 */
export function useReminderSync(): void {
  const formatter = useFormatter();
  const store = useStore();
  const { notifications, device } = usePlatform();
  const today = useCurrentDate();
  const { status, requestPermission } = useNotificationPermission();
  const [mutex] = useState(() => new Mutex());
  const [scheduledIds] = useState(() => new Set<string>());

  useEffect(() => {
    function enqueueSync({ allowsPrompt }: { allowsPrompt: boolean }): void {
      const options = {
        store,
        notifications,
        formatter,
        scheduledIds,
        requestPermission: allowsPrompt ? requestPermission : null,
      };
      // The records are already saved, and the next sync repeats whatever this one failed to do.
      mutex.runExclusive(() => syncReminders(options)).catch(() => undefined);
    }

    enqueueSync({ allowsPrompt: false });
    const unsubscribeFromForeground = device.subscribeToForeground(() =>
      enqueueSync({ allowsPrompt: false }),
    );
    const unsubscribeFromStore = store.subscribe(({ tables }) => {
      const changedTables = tables.filter((table) => reminderInputQuery.tables.includes(table));
      if (changedTables.length > 0)
        enqueueSync({ allowsPrompt: changedTables.some((table) => table !== 'settings') });
    });
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromStore();
    };
  }, [store, notifications, device, mutex, scheduledIds, formatter, requestPermission, status, today]);
}
