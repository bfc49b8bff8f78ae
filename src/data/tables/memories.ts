import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { BADGE_KEYS, MILESTONE_KEYS, PLACE_TYPES } from '../../domain/schemas';
import { definePhotoUrisColumn, defineSearchTextColumn } from './columns';
import { definePetIdColumn } from './pets';

export const checkIns = sqliteTable(
  'checkIns',
  {
    id: text().primaryKey(),
    petId: definePetIdColumn(),
    placeName: text().notNull(),
    placeType: text({ enum: PLACE_TYPES }).notNull(),
    city: text().notNull(),
    lat: real(),
    lng: real(),
    date: text().notNull(),
    description: text().notNull(),
    favorite: integer({ mode: 'boolean' }).notNull(),
    photoUris: definePhotoUrisColumn(),
    cityKey: text(),
    searchText: defineSearchTextColumn(),
  },
  (table) => [
    index('checkInsByDate').on(table.petId, table.date, table.id),
    index('checkInsByCity').on(table.petId, table.cityKey, table.date),
    index('checkInsByPlaceType').on(table.petId, table.placeType, table.date, table.id),
    index('checkInsByFavorite').on(table.petId, table.favorite, table.date, table.id),
  ],
);

export const diaryEntries = sqliteTable(
  'diaryEntries',
  {
    id: text().primaryKey(),
    petId: definePetIdColumn(),
    milestoneKey: text({ enum: MILESTONE_KEYS }),
    title: text().notNull(),
    date: text().notNull(),
    text: text().notNull(),
    photoUris: definePhotoUrisColumn(),
    searchText: defineSearchTextColumn(),
  },
  (table) => [
    index('diaryEntriesByDate').on(table.petId, table.date, table.id),
    index('diaryEntriesByMilestone').on(table.petId, table.milestoneKey),
  ],
);

export const badgeUnlocks = sqliteTable(
  'badgeUnlocks',
  {
    id: text().primaryKey(),
    petId: definePetIdColumn(),
    badgeKey: text({ enum: BADGE_KEYS }).notNull(),
    unlockedAt: text().notNull(),
  },
  (table) => [uniqueIndex('badgeUnlocksByBadge').on(table.petId, table.badgeKey)],
);

export const memoirs = sqliteTable(
  'memoirs',
  {
    id: text().primaryKey(),
    petId: definePetIdColumn(),
    year: integer().notNull(),
    featuredPhotoUris: definePhotoUrisColumn(),
    closingNote: text().notNull(),
    exportedAt: text(),
    searchText: defineSearchTextColumn(),
  },
  (table) => [uniqueIndex('memoirsByYear').on(table.petId, table.year)],
);
