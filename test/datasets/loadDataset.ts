import { getTableColumns } from 'drizzle-orm';

import type { Session } from '../../src/data/database';
import { ENTITIES, ENTITY_KINDS, type EntityKind, getTable, type RecordOf } from '../../src/data/entities';
import type { Store } from '../../src/data/store';
import { checkAllBadges } from '../../src/data/write';
import type { SqlValue } from '../../src/platform/database';
import type { Dataset } from './generateDataset';

type Row = Record<string, unknown>;

/** Keeps a multi-row insert below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

async function insertRows(session: Session, kind: EntityKind, rows: Row[]): Promise<void> {
  const columns = Object.values(getTableColumns(getTable(kind)));
  const names = columns.map((column) => `"${column.name}"`).join(', ');
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = rows.slice(start, start + BATCH_SIZE);
    const values = batch.flatMap((row) =>
      columns.map((column) => (row[column.name] === null ? null : column.mapToDriverValue(row[column.name]))),
    );
    await session.connection.query(
      `INSERT INTO ${kind} (${names}) VALUES ${batch.map(() => placeholders).join(', ')}`,
      values as SqlValue[],
    );
  }
}

function createRows<Kind extends EntityKind>(dataset: Dataset, kind: Kind): Row[] {
  const { parent, deriveColumns } = ENTITIES[kind];
  const parentRecords: Row[] = parent ? dataset[parent.kind] : [];
  const petIdsByParentId = new Map(parentRecords.map((record) => [record.id, record.petId ?? record.id]));
  return dataset[kind].map((record: RecordOf<Kind> & Row) => ({
    ...record,
    ...deriveColumns?.(record),
    petId: parent && petIdsByParentId.get(record[parent.field]),
  }));
}

/** Inserts `dataset` in one transaction, without validation, and unlocks the badges that it earns. */
export async function loadDataset(store: Store, dataset: Dataset): Promise<void> {
  await store.database.runTransaction(async (session) => {
    for (const kind of ENTITY_KINDS) await insertRows(session, kind, createRows(dataset, kind));
  });
  await checkAllBadges(store);
  store.publishChange({ tables: ENTITY_KINDS, unlockedBadges: [] });
}
