import type { CalendarDate, DateRange } from '../../domain/dates';
import type { WeightEntry } from '../../domain/schemas';
import type { SqlValue } from '../../platform/database';
import { PAGE_SIZE, type PagedQuery, type Query } from '../query';

export type Weight = Omit<WeightEntry, 'petId'>;

export interface WeightHistoryRow extends Weight {
  /** The entry before this one, or null for the pet's first. */
  previousKg: number | null;
}

const SELECT_WEIGHTS = 'SELECT id, date, kg FROM weightEntries WHERE petId = ?';
const NEWEST_FIRST = 'ORDER BY date DESC, id DESC';
const EARLIER_WEIGHT_COUNT = 6;

function toWeight(row: SqlValue[]): Weight {
  return { id: row[0] as string, date: row[1] as CalendarDate, kg: row[2] as number };
}

export const latestWeightQuery: Query<string, Weight | null> = {
  name: 'latestWeight',
  tables: ['weightEntries'],
  async run(session, petId) {
    const [row] = await session.connection.query(`${SELECT_WEIGHTS} ${NEWEST_FIRST} LIMIT 1`, [petId]);
    return row ? toWeight(row) : null;
  },
};

/** The last few weights before the entry `id` at `date`, oldest first. That entry need not be stored. */
export const earlierWeightsQuery: Query<{ petId: string; id: string; date: CalendarDate }, Weight[]> = {
  name: 'earlierWeights',
  tables: ['weightEntries'],
  async run(session, { petId, id, date }) {
    const rows = await session.connection.query(
      `${SELECT_WEIGHTS} AND (date, id) < (?, ?) AND id <> ? ${NEWEST_FIRST} LIMIT ${EARLIER_WEIGHT_COUNT}`,
      [petId, date, id, id],
    );
    return rows.map(toWeight).reverse();
  },
};

/** The pet's weights, oldest first. An absent bound leaves that end of the range open. */
export const weightSeriesQuery: Query<{ petId: string } & Partial<DateRange>, Weight[]> = {
  name: 'weightSeries',
  tables: ['weightEntries'],
  async run(session, { petId, from = '0000-01-01', to = '9999-12-31' }) {
    const rows = await session.connection.query(
      `${SELECT_WEIGHTS} AND date BETWEEN ? AND ? ORDER BY date, id`,
      [petId, from, to],
    );
    return rows.map(toWeight);
  },
};

export const weightHistoryQuery: PagedQuery<string, WeightHistoryRow> = {
  name: 'weightHistory',
  tables: ['weightEntries'],
  async run(session, petId, cursor) {
    // The extra row supplies `previousKg` for the last row of the page.
    const rows = await session.connection.query(
      `${SELECT_WEIGHTS} ${cursor ? 'AND (date, id) < (?, ?)' : ''} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE + 1}`,
      cursor ? [petId, cursor.date, cursor.id] : [petId],
    );
    const weights = rows.map(toWeight);
    return weights
      .slice(0, PAGE_SIZE)
      .map((weight, index) => ({ ...weight, previousKg: weights[index + 1]?.kg ?? null }));
  },
  getCursor: ({ date, id }) => ({ date, id }),
};
