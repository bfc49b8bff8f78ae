import type { TimeOfDay } from '../domain/dates';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

type NotificationChannel = 'vaccines' | 'medications';
type NotificationTrigger = { type: 'date'; timestamp: number } | { type: 'daily'; time: TimeOfDay };
export type NotificationData = Record<string, string>;

export interface NotificationRequest {
  /** Scheduling an id that is pending replaces that notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  trigger: NotificationTrigger;
  data: NotificationData;
  /** Id of a configured category, whose actions the notification shows. */
  categoryId?: string;
}

export interface NotificationConfiguration {
  /** The names that Android shows in the system settings. */
  channelNames: Record<NotificationChannel, string>;
  /** Every action opens the app. */
  categories: { id: string; actions: { id: string; title: string }[] }[];
}

export interface NotificationResponse {
  /** Null when the notification itself was tapped. */
  actionId: string | null;
  deliveredAt: Date;
  data: NotificationData;
}

export interface NotificationService {
  /** Must be called before `requestPermission` and `scheduleNotification`, and again after a language change. */
  applyConfiguration(configuration: NotificationConfiguration): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Always true on iOS. */
  canScheduleExactAlarms(): Promise<boolean>;
  requestExactAlarms(): Promise<void>;
  /** After a force stop, Android still lists the notifications whose alarms it has cancelled. */
  listPendingIds(): Promise<string[]>;
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Delivers each response once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
