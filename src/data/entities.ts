import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type * as z from 'zod';

import { getCityKey } from '../domain/cityKey';
import * as schemas from '../domain/schemas';
import { foldForSearch } from '../domain/text';
import { getVaccineKey } from '../domain/vaccineKey';
import * as tables from './tables';

const RECORD_SCHEMAS = {
  pets: schemas.petSchema,
  vaccineDoses: schemas.vaccineDoseSchema,
  illnessCases: schemas.illnessCaseSchema,
  illnessEntries: schemas.illnessEntrySchema,
  medicationSchedules: schemas.medicationScheduleSchema,
  medicationLogs: schemas.medicationLogSchema,
  weightEntries: schemas.weightEntrySchema,
  expenses: schemas.expenseSchema,
  checkIns: schemas.checkInSchema,
  diaryEntries: schemas.diaryEntrySchema,
  badgeUnlocks: schemas.badgeUnlockSchema,
  memoirs: schemas.memoirSchema,
};

export type TableName = keyof typeof tables;
/** Names a record type. It is also the name of its table and of its collection in a backup. */
export type EntityKind = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Kind extends EntityKind> = z.output<(typeof RECORD_SCHEMAS)[Kind]>;
export type RecordInput<Kind extends EntityKind> = z.input<(typeof RECORD_SCHEMAS)[Kind]>;
/** A record with its derived columns. */
export type RowOf<Kind extends EntityKind> = (typeof tables)[Kind]['$inferSelect'];

interface Entity<Kind extends EntityKind> {
  /** The record that owns this one. Where it is not a pet, the row's `petId` is copied from it. */
  parent?: { kind: EntityKind; field: string };
  /** The field that holds one photo URI or a list of them. */
  photoField?: string;
  /** Computes the columns that exist only for indexing and search. */
  deriveColumns?(record: RecordOf<Kind>): Partial<RowOf<Kind>>;
}

const PET_PARENT = { kind: 'pets', field: 'petId' } as const;

function createSearchText(...texts: (string | null)[]): string {
  return foldForSearch(texts.join('\n'));
}

export const ENTITIES: { [Kind in EntityKind]: Entity<Kind> } = {
  pets: { photoField: 'avatarUri' },
  vaccineDoses: {
    parent: PET_PARENT,
    photoField: 'photoUris',
    deriveColumns: (dose) => ({
      vaccineKey: getVaccineKey(dose),
      searchText: createSearchText(dose.customName, dose.clinic, dose.note),
    }),
  },
  illnessCases: {
    parent: PET_PARENT,
    photoField: 'photoUris',
    deriveColumns: (illnessCase) => ({ searchText: createSearchText(illnessCase.title, illnessCase.notes) }),
  },
  illnessEntries: {
    parent: { kind: 'illnessCases', field: 'caseId' },
    photoField: 'photoUris',
    deriveColumns: (entry) => ({ searchText: createSearchText(entry.text) }),
  },
  medicationSchedules: {
    parent: PET_PARENT,
    deriveColumns: (schedule) => ({ searchText: createSearchText(schedule.name, schedule.dose) }),
  },
  medicationLogs: { parent: { kind: 'medicationSchedules', field: 'scheduleId' } },
  weightEntries: { parent: PET_PARENT },
  expenses: {
    parent: PET_PARENT,
    deriveColumns: (expense) => ({ searchText: createSearchText(expense.note) }),
  },
  checkIns: {
    parent: PET_PARENT,
    photoField: 'photoUris',
    deriveColumns: (checkIn) => ({
      cityKey: getCityKey(checkIn.city),
      searchText: createSearchText(checkIn.placeName, checkIn.city, checkIn.description),
    }),
  },
  diaryEntries: {
    parent: PET_PARENT,
    photoField: 'photoUris',
    deriveColumns: (entry) => ({ searchText: createSearchText(entry.title, entry.text) }),
  },
  badgeUnlocks: { parent: PET_PARENT },
  memoirs: {
    parent: PET_PARENT,
    photoField: 'featuredPhotoUris',
    deriveColumns: (memoir) => ({ searchText: createSearchText(memoir.closingNote) }),
  },
};

/** Every kind, parents before their children. */
export const ENTITY_KINDS = Object.keys(ENTITIES) as EntityKind[];

export const TABLE_NAMES = Object.keys(tables) as TableName[];

export function getSchema<Kind extends EntityKind>(kind: Kind): z.ZodType<RecordOf<Kind>> {
  return RECORD_SCHEMAS[kind] as z.ZodType as z.ZodType<RecordOf<Kind>>;
}

export function listRecordFields(kind: EntityKind): string[] {
  return Object.keys(RECORD_SCHEMAS[kind].shape);
}

export function getTable(kind: EntityKind): SQLiteTable & { id: AnySQLiteColumn } {
  return tables[kind];
}

export function listPhotoUris(kind: EntityKind, record: Record<string, unknown>): string[] {
  const { photoField } = ENTITIES[kind];
  const value = photoField === undefined ? null : (record[photoField] as string | string[] | null);
  return typeof value === 'string' ? [value] : (value ?? []);
}
