import { toCalendarDate } from '../../domain/dates';
import type { ReminderInput } from '../../domain/reminders/planReminders';
import type { Query } from '../query';
import { currentMedicationsQuery } from './medications';
import { readSettings } from './settings';
import { trackedDosesQuery } from './vaccines';

/** Everything that `planReminders` needs at the given instant. */
export const reminderInputQuery: Query<Date, ReminderInput> = {
  name: 'reminderInput',
  tables: ['settings', ...trackedDosesQuery.tables, ...currentMedicationsQuery.tables],
  run: async (session, now) => ({
    now,
    leadDays: (await readSettings(session)).reminderLeadDays,
    doses: await trackedDosesQuery.run(session, null),
    medications: await currentMedicationsQuery.run(session, toCalendarDate(now)),
  }),
};
