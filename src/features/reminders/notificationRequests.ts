import hashString from '@emotion/hash';
import type { TFunction } from 'i18next';

import type { Message, Reminder } from '../../domain/reminders/reminder';
import type { NotificationConfiguration, NotificationRequest } from '../../platform/notifications';

export function createNotificationConfiguration(t: TFunction): NotificationConfiguration {
  return {
    channelNames: {
      vaccines: t('reminders.channels.vaccines'),
      medications: t('reminders.channels.medications'),
    },
    categories: [],
  };
}

function translateMessage({ key, parameters = {} }: Message, t: TFunction): string {
  const entries = Object.entries(parameters).map(
    ([name, value]) => [name, typeof value === 'object' ? translateMessage(value, t) : value] as const,
  );
  return t(key, Object.fromEntries(entries));
}

/** The id is derived from the content, so a pending notification with that id needs no update. */
export function createNotificationRequest(reminder: Reminder, t: TFunction): NotificationRequest {
  const { source, trigger, categoryId } = reminder;
  const content = {
    channel: source,
    title: translateMessage(reminder.title, t),
    body: reminder.lines.map((line) => translateMessage(line, t)).join('\n'),
    trigger,
    data: { ...reminder.data, source },
    categoryId,
  };
  const triggerKey = trigger.type === 'date' ? trigger.timestamp : trigger.time;
  return { id: `${source}-${triggerKey}-${hashString(JSON.stringify(content))}`, ...content };
}
