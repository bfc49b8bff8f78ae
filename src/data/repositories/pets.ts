import type { Pet } from '../../domain/schemas';
import { ENTITY_KINDS } from '../entities';
import type { Query } from '../query';
import { pets } from '../tables';

export const petsQuery: Query<null, Pet[]> = {
  name: 'pets',
  tables: ['pets'],
  run: (session) => session.select().from(pets).orderBy(pets.createdAt, pets.id),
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
