import { getTableColumns } from 'drizzle-orm';

import type { Database, Session } from './database';
import { ENTITIES, ENTITY_KINDS, getTable } from './entities';
import type { Store } from './store';

/** One statement for each record table that holds photos. */
const RECORD_PHOTO_SELECTS = ENTITY_KINDS.flatMap((kind) => {
  const { photoField } = ENTITIES[kind];
  if (photoField === undefined) return [];
  const isList = getTableColumns(getTable(kind))[photoField]?.dataType === 'json';
  return isList
    ? `SELECT value FROM ${kind}, json_each(${photoField}) WHERE ${photoField} <> '[]'`
    : `SELECT ${photoField} FROM ${kind} WHERE ${photoField} IS NOT NULL`;
});
const ALL_PHOTO_SELECTS = [...RECORD_PHOTO_SELECTS, 'SELECT value FROM drafts, json_each(photoUris)'];

async function queryPhotoUris(session: Session, sql: string): Promise<string[]> {
  const rows = await session.connection.query(sql);
  return rows.map(([photoUri]) => String(photoUri));
}

/** Returns the URI of every photo that a record refers to. */
export function listRecordPhotoUris(session: Session): Promise<string[]> {
  return queryPhotoUris(session, RECORD_PHOTO_SELECTS.join(' UNION '));
}

/** Returns those of `photoUris` that none of `selects` returns. Other queries can run between two statements. */
async function excludeReferenced(
  database: Database,
  photoUris: string[],
  selects: string[],
): Promise<string[]> {
  const remainingUris = new Set(photoUris);
  for (const sql of selects) {
    if (remainingUris.size === 0) break;
    const referencedUris = await database.read((session) => queryPhotoUris(session, sql));
    referencedUris.forEach((photoUri) => remainingUris.delete(photoUri));
  }
  return [...remainingUris];
}

/** Deletes the photos that no record, draft, open form or pending Undo refers to. */
export async function deleteUnreferencedPhotos({ database, photos }: Store): Promise<void> {
  await photos.maintenanceMutex.runExclusive(async () => {
    // A screen waits for at most one table. Usually this pass leaves no candidate.
    const candidateUris = await excludeReferenced(database, await photos.listStoredUris(), ALL_PHOTO_SELECTS);
    // A save can move a photo to a table that was read already, so one snapshot of all tables decides.
    const unreferencedUris = await excludeReferenced(database, candidateUris, [
      ALL_PHOTO_SELECTS.join(' UNION '),
    ]);
    for (const photoUri of unreferencedUris) await photos.removeUnlessRetained(photoUri);
  });
}
