import { ENTITIES, ENTITY_KINDS, type EntityKind, type RecordOf } from '../../src/data/entities';
import { insertRows, type Row } from '../../src/data/rowInserts';
import type { Store } from '../../src/data/store';
import { checkAllBadges } from '../../src/data/write';
import type { Dataset } from './generateDataset';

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
