import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { definePhotoUrisColumn } from './columns';
import { definePetIdColumn } from './pets';

/** One row per key of `Settings`; `value` is JSON text. */
export const settings = sqliteTable('settings', { key: text().primaryKey(), value: text().notNull() });

/** One row per key of `DeviceState`; `value` is JSON text. */
export const deviceState = sqliteTable('deviceState', { key: text().primaryKey(), value: text().notNull() });

/** Unsaved form input, restored after the process is killed. */
export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  petId: definePetIdColumn(),
  formValues: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
  photoUris: definePhotoUrisColumn(),
});
