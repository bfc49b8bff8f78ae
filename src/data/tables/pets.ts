import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ARCHIVE_REASONS, SEXES, SPECIES } from '../../domain/schemas';

export const pets = sqliteTable('pets', {
  id: text().primaryKey(),
  name: text().notNull(),
  species: text({ enum: SPECIES }).notNull(),
  breed: text(),
  sex: text({ enum: SEXES }).notNull(),
  birthDate: text(),
  arrivalDate: text(),
  avatarUri: text(),
  createdAt: text().notNull(),
  microchipNumber: text(),
  neutered: integer({ mode: 'boolean' }),
  allergies: text(),
  vetName: text(),
  vetPhone: text(),
  archivedOn: text(),
  archiveReason: text({ enum: ARCHIVE_REASONS }),
});

export function definePetIdColumn() {
  return text()
    .notNull()
    .references(() => pets.id, { onDelete: 'cascade' });
}
