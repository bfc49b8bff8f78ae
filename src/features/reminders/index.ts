export { NotificationPermissionBanner } from './NotificationPermissionBanner';
export { useNotificationResponses } from './useNotificationResponses';
export { useReminderSync } from './useReminderSync';
