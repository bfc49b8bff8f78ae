import { useEffect, useEffectEvent } from 'react';

import type { ReminderSource } from '../../domain/reminders/reminder';
import type { NotificationResponse } from '../../platform/notifications';
import { usePlatform } from '../../platform/PlatformContext';

type ResponseHandlers = Partial<Record<ReminderSource, (response: NotificationResponse) => unknown>>;

/** Passes each tap or action to the handler of its reminder's source. Mount it once: a response is delivered once. */
export function useNotificationResponses(handlers: ResponseHandlers): void {
  const { notifications } = usePlatform();
  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    handlers[response.data.source as ReminderSource]?.(response);
  });
  useEffect(
    () => notifications.subscribeToResponses((response) => handleResponse(response)),
    [notifications],
  );
}
