import { eq } from 'drizzle-orm';

import type { Session } from '../database';
import type { Store } from '../store';
import { drafts } from '../tables';

export type Draft = typeof drafts.$inferSelect;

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
