import type { ReminderInput } from '../../domain/reminders/planReminders';
import type { Query } from '../query';
import { readSettings } from './settings';
import { trackedDosesQuery } from './vaccines';

/** Everything that `planReminders` needs at the given instant. */
export const reminderInputQuery: Query<Date, ReminderInput> = {
  name: 'reminderInput',
  tables: ['settings', ...trackedDosesQuery.tables],
  run: async (session, now) => ({
    now,
    leadDays: (await readSettings(session)).reminderLeadDays,
    doses: await trackedDosesQuery.run(session, null),
  }),
};
