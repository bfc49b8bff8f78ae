import hashString from '@emotion/hash';
import type { TFunction } from 'i18next';

import { MULTIPLE_DOSES_CATEGORY, SINGLE_DOSE_CATEGORY } from '../../domain/reminders/medicationReminders';
import type { Message, Reminder } from '../../domain/reminders/reminder';
import { MEDICATION_LOG_STATUSES } from '../../domain/schemas';
import type { Formatter } from '../../i18n/formatter';
import type { NotificationConfiguration, NotificationRequest } from '../../platform/notifications';

export function createNotificationConfiguration(t: TFunction): NotificationConfiguration {
  return {
    channelNames: {
      vaccines: t('reminders.channels.vaccines'),
      medications: t('reminders.channels.medications'),
    },
    categories: ([SINGLE_DOSE_CATEGORY, MULTIPLE_DOSES_CATEGORY] as const).map((id) => ({
      id,
      actions: MEDICATION_LOG_STATUSES.map((status) => ({
        id: status,
        title: t(`medications.reminder.actions.${id}.${status}`),
      })),
    })),
  };
}

function translateMessage({ key, parameters = {}, date }: Message, formatter: Formatter): string {
  const entries = Object.entries(parameters).map(
    ([name, value]) =>
      [name, typeof value === 'object' ? translateMessage(value, formatter) : value] as const,
  );
  return formatter.options.t(key, {
    ...Object.fromEntries(entries),
    date: date && formatter.formatDate(date, 'longWithoutYear'),
  });
}

/** The id is derived from the content, so a pending notification with that id needs no update. */
export function createNotificationRequest(reminder: Reminder, formatter: Formatter): NotificationRequest {
  const { source, trigger, categoryId } = reminder;
  const content = {
    channel: source,
    title: translateMessage(reminder.title, formatter),
    body: reminder.lines.map((line) => translateMessage(line, formatter)).join('\n'),
    trigger,
    data: { ...reminder.data, source },
    categoryId,
  };
  const triggerKey = trigger.type === 'date' ? trigger.timestamp : trigger.time;
  return { id: `${source}-${triggerKey}-${hashString(JSON.stringify(content))}`, ...content };
}
