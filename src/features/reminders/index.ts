export { NotificationPermissionBanner } from './NotificationPermissionBanner';
export { useNotificationPermission } from './useNotificationPermission';
export { useNotificationResponses } from './useNotificationResponses';
export { useReminderSync } from './useReminderSync';
