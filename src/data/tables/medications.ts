import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { type DosingPeriod, MEDICATION_LOG_STATUSES } from '../../domain/schemas';
import { defineSearchTextColumn } from './columns';
import { illnessCases } from './health';
import { definePetIdColumn } from './pets';

export const medicationSchedules = sqliteTable(
  'medicationSchedules',
  {
    id: text().primaryKey(),
    petId: definePetIdColumn(),
    caseId: text().references(() => illnessCases.id, { onDelete: 'set null' }),
    name: text().notNull(),
    dose: text().notNull(),
    times: text({ mode: 'json' }).$type<string[]>().notNull(),
    intervalDays: integer().notNull(),
    startsOn: text().notNull(),
    endsOn: text(),
    effectiveFrom: text(),
    earlierPeriods: text({ mode: 'json' }).$type<DosingPeriod[]>().notNull(),
    trackedFrom: text(),
    searchText: defineSearchTextColumn(),
  },
  (table) => [
    index('medicationSchedulesByDate').on(table.petId, table.startsOn, table.id),
    index('medicationSchedulesByEnd').on(table.petId, table.endsOn, table.id),
    index('medicationSchedulesByCase').on(table.caseId),
  ],
);

export const medicationLogs = sqliteTable(
  'medicationLogs',
  {
    id: text().primaryKey(),
    scheduleId: text()
      .notNull()
      .references(() => medicationSchedules.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    time: text().notNull(),
    status: text({ enum: MEDICATION_LOG_STATUSES }).notNull(),
    isExtra: integer({ mode: 'boolean' }).notNull(),
    loggedAt: text().notNull(),
    name: text().notNull(),
    dose: text().notNull(),
    petId: definePetIdColumn(),
  },
  (table) => [
    uniqueIndex('medicationLogsByDose').on(table.scheduleId, table.date, table.time, table.isExtra),
    index('medicationLogsByInstant').on(table.scheduleId, table.status, table.loggedAt),
    index('medicationLogsByDate').on(table.petId, table.date, table.id),
  ],
);
