import { getTableColumns } from 'drizzle-orm';

import type { Session } from './database';
import { ENTITIES, ENTITY_KINDS, getTable } from './entities';
import type { Store } from './store';

/** Returns the URI of every photo that a record refers to. */
export async function listRecordPhotoUris(session: Session): Promise<string[]> {
  const selects = ENTITY_KINDS.flatMap((kind) => {
    const { photoField } = ENTITIES[kind];
    if (photoField === undefined) return [];
    const isList = getTableColumns(getTable(kind))[photoField]?.dataType === 'json';
    return isList
      ? `SELECT value FROM ${kind}, json_each(${photoField})`
      : `SELECT ${photoField} FROM ${kind} WHERE ${photoField} IS NOT NULL`;
  });
  const rows = await session.connection.query(selects.join(' UNION '));
  return rows.map(([photoUri]) => String(photoUri));
}

async function listDraftPhotoUris(session: Session): Promise<string[]> {
  const rows = await session.connection.query('SELECT value FROM drafts, json_each(photoUris)');
  return rows.map(([photoUri]) => String(photoUri));
}

/** Deletes the photos that no record, draft, open form or pending Undo refers to. */
export async function deleteUnreferencedPhotos({ database, photos }: Store): Promise<void> {
  await photos.maintenanceMutex.runExclusive(async () => {
    const storedUris = await photos.listStoredUris();
    const referencedUris = await database.read(
      async (session) =>
        new Set([...(await listRecordPhotoUris(session)), ...(await listDraftPhotoUris(session))]),
    );
    for (const photoUri of storedUris) {
      if (!referencedUris.has(photoUri)) await photos.removeUnlessRetained(photoUri);
    }
  });
}
