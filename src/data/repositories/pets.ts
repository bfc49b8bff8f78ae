import { getTableColumns } from 'drizzle-orm';

import type { Pet } from '../../domain/schemas';
import type { SqlValue } from '../../platform/database';
import { ENTITY_KINDS } from '../entities';
import type { Query } from '../query';
import { pets } from '../tables';

const PET_COLUMN_NAMES = Object.keys(getTableColumns(pets));
const PETS_SQL = `SELECT ${PET_COLUMN_NAMES.join(', ')} FROM pets ORDER BY createdAt, id`;

function toPet(row: SqlValue[]): Pet {
  const fields = Object.fromEntries(PET_COLUMN_NAMES.map((name, index) => [name, row[index]]));
  return { ...fields, neutered: fields.neutered === null ? null : fields.neutered === 1 } as Pet;
}

/** Every launch waits for this, so it avoids the query builder. */
export const petsQuery: Query<null, Pet[]> = {
  name: 'pets',
  tables: ['pets'],
  run: async (session) => (await session.connection.query(PETS_SQL)).map(toPet),
};

/** Badges are awarded by the app, so they are not counted among the owner's records. */
export const OWNER_RECORD_KINDS = ENTITY_KINDS.filter((kind) => kind !== 'pets' && kind !== 'badgeUnlocks');

export const petRecordCountQuery: Query<string, number> = {
  name: 'petRecordCount',
  tables: OWNER_RECORD_KINDS,
  async run(session, petId) {
    const counts = OWNER_RECORD_KINDS.map((kind) => `(SELECT count(*) FROM ${kind} WHERE petId = ?)`);
    const [row] = await session.connection.query(
      `SELECT ${counts.join(' + ')}`,
      counts.map(() => petId),
    );
    return Number(row?.[0]);
  },
};
