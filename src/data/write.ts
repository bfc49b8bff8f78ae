import { BADGE_RULES } from '../domain/badges';
import type { DeviceState, Settings } from '../domain/schemas';
import type { EntityKind, RecordOf } from './entities';
import { petsQuery } from './repositories/pets';
import type { Store } from './store';
import { type Deletion, type SaveInput, Writer } from './writer';

/** The one write path: runs `task` in a transaction, then publishes what it changed. */
export async function commitWrite<Result>(
  store: Store,
  task: (writer: Writer) => Promise<Result>,
): Promise<Result> {
  const { result, writer } = await store.database.runTransaction(async (session) => {
    const transactionWriter = new Writer(store, session);
    return { result: await task(transactionWriter), writer: transactionWriter };
  });
  if (writer.changedTables.size > 0) {
    store.publishChange({ tables: [...writer.changedTables], unlockedBadges: writer.unlockedBadges });
  }
  return result;
}

export function saveRecord<Kind extends EntityKind>(
  store: Store,
  kind: Kind,
  input: SaveInput<Kind>,
): Promise<RecordOf<Kind>> {
  return commitWrite(store, (writer) => writer.save(kind, input));
}

export function deleteRecord(store: Store, kind: EntityKind, id: string): Promise<Deletion> {
  return commitWrite(store, (writer) => writer.remove(kind, id));
}

export function restoreDeletion(store: Store, deletion: Deletion): Promise<void> {
  return commitWrite(store, (writer) => writer.restore(deletion));
}

export function updateSettings(store: Store, changes: Partial<Settings>): Promise<void> {
  return commitWrite(store, (writer) => writer.updateSettings(changes));
}

export function updateDeviceState(store: Store, changes: Partial<DeviceState>): Promise<void> {
  return commitWrite(store, (writer) => writer.updateDeviceState(changes));
}

/** Evaluates every locked badge of every pet, for changes that involve no save: a new date or an import. */
export function checkAllBadges(store: Store): Promise<void> {
  return commitWrite(store, async (writer) => {
    for (const pet of await petsQuery.run(writer.session, null))
      await writer.unlockBadges(pet.id, BADGE_RULES);
  });
}
