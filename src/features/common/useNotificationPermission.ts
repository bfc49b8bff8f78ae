import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import type { PermissionStatus } from '../../platform/notifications';
import { usePlatform } from '../../platform/PlatformContext';

interface NotificationPermission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt. After a refusal, only the system settings can grant the permission. */
  requestPermission(): Promise<PermissionStatus>;
}

/** Returns the permission, shared by all callers and read again each time the app becomes active. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications, device } = usePlatform();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    meta: { tables: [] },
  });

  useEffect(() => device.subscribeToForeground(() => void refetch()), [device, refetch]);

  const requestPermission = useCallback(async () => {
    const answer = await notifications.requestPermission();
    await refetch();
    return answer;
  }, [notifications, refetch]);

  return { status, requestPermission };
}
