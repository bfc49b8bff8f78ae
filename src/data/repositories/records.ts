import { eq } from 'drizzle-orm';

import type { Session } from '../database';
import { type EntityKind, getTable, type RowOf } from '../entities';
import type { Query } from '../query';

export async function findRow<Kind extends EntityKind>(
  session: Session,
  kind: Kind,
  id: string,
): Promise<RowOf<Kind> | null> {
  const table = getTable(kind);
  const row = await session.select().from(table).where(eq(table.id, id)).get();
  return (row as RowOf<Kind> | undefined) ?? null;
}

export function createRowQuery<Kind extends EntityKind>(kind: Kind): Query<string, RowOf<Kind> | null> {
  return { name: `${kind}.row`, tables: [kind], run: (session, id) => findRow(session, kind, id) };
}
