import { getTableConfig, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { ENTITIES, type EntityKind, getTable, listRecordFields } from '../entities';

interface Reference {
  field: string;
  parentTable: string;
}

/** What the backup needs to know about a table. All of it comes from the table and schema definitions. */
export interface Collection {
  /** The columns that are fields of the record in a backup. */
  fieldColumns: SQLiteColumn[];
  /** The field columns and the columns that `deriveColumns` computes. */
  stagedColumns: SQLiteColumn[];
  /** The record whose `petId` the row copies, where the record has no `petId` of its own. */
  petIdSource: { kind: EntityKind; field: string } | null;
  /** The field sets, besides `id`, that no two records may share. */
  uniqueKeys: string[][];
  references: Reference[];
}

export function describeCollection(kind: EntityKind): Collection {
  const { columns, indexes, foreignKeys } = getTableConfig(getTable(kind));
  const fields = listRecordFields(kind);
  const { parent } = ENTITIES[kind];
  const petIdSource = parent && !fields.includes('petId') ? parent : null;

  return {
    fieldColumns: columns.filter((column) => fields.includes(column.name)),
    stagedColumns: columns.filter((column) => petIdSource === null || column.name !== 'petId'),
    petIdSource,
    uniqueKeys: indexes
      .filter(({ config }) => config.unique)
      .map(({ config }) => config.columns.flatMap((column) => ('name' in column ? column.name : []))),
    references: foreignKeys
      .map((foreignKey) => foreignKey.reference())
      .flatMap(({ columns: childColumns, foreignTable }) =>
        childColumns.map(({ name }) => ({ field: name, parentTable: getTableConfig(foreignTable).name })),
      )
      .filter(({ field }) => fields.includes(field)),
  };
}
