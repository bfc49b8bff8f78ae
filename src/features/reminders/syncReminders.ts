import { reminderInputQuery } from '../../data/repositories/reminders';
import type { Store } from '../../data/store';
import { planReminders } from '../../domain/reminders/planReminders';
import type { Formatter } from '../../i18n/formatter';
import type { NotificationService, PermissionStatus } from '../../platform/notifications';
import { createNotificationConfiguration, createNotificationRequest } from './notificationRequests';

interface SyncOptions {
  store: Store;
  notifications: NotificationService;
  formatter: Formatter;
  /** The ids scheduled since launch, which this function adds to. An earlier launch's alarms may have been lost. */
  scheduledIds: Set<string>;
  /** Called when there are reminders and the owner has not been asked. Null when a prompt would be unexpected. */
  requestPermission: (() => Promise<PermissionStatus>) | null;
}

/** Makes the pending notifications match the records. Calls must not overlap. */
export async function syncReminders({
  store,
  notifications,
  formatter,
  scheduledIds,
  requestPermission,
}: SyncOptions): Promise<void> {
  const input = await store.database.read((session) =>
    reminderInputQuery.run(session, store.services.clock.getNow()),
  );
  // Android decides whether an alarm is exact when it is set, so a change of that permission changes every id.
  const isExact = String(await notifications.canScheduleExactAlarms());
  const requests = planReminders(input).map((reminder) =>
    createNotificationRequest({ ...reminder, data: { ...reminder.data, isExact } }, formatter),
  );
  const pendingIds = await notifications.listPendingIds();

  // Cancelling first keeps the count under the pending limit. One failed call must not block the others.
  const obsoleteIds = pendingIds.filter((id) => !requests.some((request) => request.id === id));
  await Promise.allSettled(obsoleteIds.map((id) => notifications.cancelNotification(id)));

  await notifications.applyConfiguration(createNotificationConfiguration(formatter.options.t));
  let permission = await notifications.getPermission();
  if (permission === 'undetermined' && requests.length > 0 && requestPermission)
    permission = await requestPermission();
  if (permission !== 'granted') return;

  const missingRequests = requests.filter(({ id }) => !pendingIds.includes(id) || !scheduledIds.has(id));
  await Promise.allSettled(
    missingRequests.map(async (request) => {
      await notifications.scheduleNotification(request);
      scheduledIds.add(request.id);
    }),
  );
}
