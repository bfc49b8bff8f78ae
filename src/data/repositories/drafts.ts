import { eq } from 'drizzle-orm';

import type { Session } from '../database';
import type { EntityKind } from '../entities';
import type { Store } from '../store';
import { drafts } from '../tables';

export type Draft = typeof drafts.$inferSelect;

const NEW_RECORD_SEGMENT = '/new/';

/** A record has one draft, and so has the new record of each parent. */
export function getDraftKey(kind: EntityKind, record: { id: string } | null, parentId: string): string {
  return record ? `${kind}/${record.id}` : `${kind}${NEW_RECORD_SEGMENT}${parentId}`;
}

export function isNewRecordDraft(key: string): boolean {
  return key.includes(NEW_RECORD_SEGMENT);
}

export async function findDraft(session: Session, key: string): Promise<Draft | null> {
  return (await session.select().from(drafts).where(eq(drafts.key, key)).get()) ?? null;
}

export async function saveDraft(store: Store, draft: Draft): Promise<void> {
  await store.database.runTransaction((session) =>
    session.insert(drafts).values(draft).onConflictDoUpdate({ target: drafts.key, set: draft }),
  );
}

export async function deleteDraft(session: Session, key: string): Promise<void> {
  await session.delete(drafts).where(eq(drafts.key, key));
}

/** Deletes the drafts of `rows`, which are of `kind`, and the draft of a new record of that kind under `parentId`. */
export async function deleteRecordDrafts(
  session: Session,
  kind: EntityKind,
  rows: { id: string }[],
  parentId: string,
): Promise<void> {
  const keys = [null, ...rows].map((row) => getDraftKey(kind, row, parentId));
  await session.connection.query('DELETE FROM drafts WHERE key IN (SELECT value FROM json_each(?))', [
    JSON.stringify(keys),
  ]);
}
