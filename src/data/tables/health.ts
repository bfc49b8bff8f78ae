import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ILLNESS_ENTRY_TYPES, ILLNESS_STATUSES, VACCINE_PRESET_KEYS } from '../../domain/schemas';
import { definePhotoUrisColumn, defineSearchTextColumn } from './columns';
import { definePetIdColumn } from './pets';

export const vaccineDoses = sqliteTable(
  'vaccineDoses',
  {
    id: text().primaryKey(),
    petId: definePetIdColumn(),
    presetKey: text({ enum: VACCINE_PRESET_KEYS }),
    customName: text(),
    givenOn: text().notNull(),
    nextDueOn: text().notNull(),
    clinic: text(),
    note: text(),
    dueDateEdited: integer({ mode: 'boolean' }),
    trackingStopped: integer({ mode: 'boolean' }),
    photoUris: definePhotoUrisColumn(),
    vaccineKey: text().notNull(),
    searchText: defineSearchTextColumn(),
  },
  (table) => [
    index('vaccineDosesByDate').on(table.petId, table.givenOn, table.id),
    index('vaccineDosesByVaccine').on(table.petId, table.vaccineKey, table.givenOn, table.id),
  ],
);

export const illnessCases = sqliteTable(
  'illnessCases',
  {
    id: text().primaryKey(),
    petId: definePetIdColumn(),
    title: text().notNull(),
    startedOn: text().notNull(),
    status: text({ enum: ILLNESS_STATUSES }).notNull(),
    recoveredOn: text(),
    notes: text().notNull(),
    photoUris: definePhotoUrisColumn(),
    searchText: defineSearchTextColumn(),
  },
  (table) => [
    index('illnessCasesByDate').on(table.petId, table.startedOn, table.id),
    index('illnessCasesByStatus').on(table.petId, table.status, table.startedOn, table.id),
  ],
);

export const illnessEntries = sqliteTable(
  'illnessEntries',
  {
    id: text().primaryKey(),
    caseId: text()
      .notNull()
      .references(() => illnessCases.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    type: text({ enum: ILLNESS_ENTRY_TYPES }).notNull(),
    text: text().notNull(),
    photoUris: definePhotoUrisColumn(),
    petId: definePetIdColumn(),
    searchText: defineSearchTextColumn(),
  },
  (table) => [
    index('illnessEntriesByDate').on(table.petId, table.date, table.id),
    index('illnessEntriesByCase').on(table.caseId, table.date, table.id),
  ],
);

export const weightEntries = sqliteTable(
  'weightEntries',
  {
    id: text().primaryKey(),
    petId: definePetIdColumn(),
    date: text().notNull(),
    kg: real().notNull(),
  },
  (table) => [index('weightEntriesByDate').on(table.petId, table.date, table.id, table.kg)],
);
