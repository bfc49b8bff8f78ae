import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationConfiguration,
  NotificationData,
  NotificationRequest,
  NotificationResponse,
  NotificationService,
  PermissionStatus,
} from '../notifications';

/** Android 13 and later report "denied, can ask again" both before the first prompt and after one refusal. */
function getPromptMarker(): File {
  return new File(Paths.document, 'notification-prompt-shown');
}

async function getPermission(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain && !getPromptMarker().exists ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  if (Platform.OS === 'android') await getPromptMarker().write('');
  return status === 'granted' ? 'granted' : 'denied';
}

async function applyConfiguration({ channelNames, categories }: NotificationConfiguration): Promise<void> {
  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    for (const [id, name] of Object.entries(channelNames)) {
      await Notifications.setNotificationChannelAsync(id, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  }
  for (const category of categories) {
    const actions = category.actions.map(({ id, title }) => ({
      identifier: id,
      buttonTitle: title,
      options: { opensAppToForeground: true },
    }));
    await Notifications.setNotificationCategoryAsync(category.id, actions);
  }
}

function toTriggerInput({ trigger, channel }: NotificationRequest): Notifications.NotificationTriggerInput {
  const { DATE, DAILY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'date') return { type: DATE, date: trigger.timestamp, channelId: channel };
  const [hour, minute] = trigger.time.split(':');
  return { type: DAILY, hour: Number(hour), minute: Number(minute), channelId: channel };
}

async function scheduleNotification(request: NotificationRequest): Promise<void> {
  const { id, title, body, data, categoryId } = request;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true, ...(categoryId && { categoryIdentifier: categoryId }) },
    trigger: toTriggerInput(request),
  });
}

function toResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationResponse {
  return {
    actionId: actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? null : actionIdentifier,
    deliveredAt: new Date(notification.date),
    data: (notification.request.content.data ?? {}) as NotificationData,
  };
}

export function createNotificationService(): NotificationService {
  /** The response that launched the app can arrive both as the last response and as an event. */
  const deliveredKeys = new Set<string>();

  function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
    function deliverOnce(response: Notifications.NotificationResponse): void {
      const { date, request } = response.notification;
      const key = `${request.identifier} ${date} ${response.actionIdentifier}`;
      Notifications.clearLastNotificationResponse();
      if (deliveredKeys.has(key)) return;
      deliveredKeys.add(key);
      // Android leaves a notification in the tray after one of its actions.
      Notifications.dismissNotificationAsync(request.identifier).catch(() => undefined);
      listener(toResponse(response));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(deliverOnce);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) deliverOnce(launchResponse);
    return () => subscription.remove();
  }

  return {
    applyConfiguration,
    getPermission,
    requestPermission,
    canScheduleExactAlarms: async () => (await Notifications.getExactAlarmPermissionsAsync()).granted,
    requestExactAlarms: async () => void (await Notifications.requestExactAlarmPermissionsAsync()),
    async listPendingIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    },
    scheduleNotification,
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    subscribeToResponses,
  };
}
