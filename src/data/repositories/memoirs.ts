import { and, eq } from 'drizzle-orm';

import { type CalendarDate, getYear, getYearRange, toCalendarDate } from '../../domain/dates';
import type { BadgeKey, IllnessCase, Memoir, VaccinePresetKey } from '../../domain/schemas';
import type { SqlValue } from '../../platform/database';
import type { Session } from '../database';
import type { EntityKind } from '../entities';
import type { Query } from '../query';
import { memoirs } from '../tables';
import type { Writer } from '../writer';
import { type Weight, weightSeriesQuery } from './weights';

export interface MemoirKey {
  petId: string;
  year: number;
}

export interface YearPhoto {
  photoUri: string;
  date: CalendarDate;
}

export interface YearCheckIn {
  placeName: string;
  city: string;
  cityKey: string | null;
  lat: number | null;
  lng: number | null;
  favorite: 0 | 1;
  date: CalendarDate;
}

export interface YearRecords {
  hasRecords: boolean;
  memoir: Memoir | null;
  /** From the diary and check-ins, never from illness records. Newest first. */
  photos: YearPhoto[];
  vaccines: { presetKey: VaccinePresetKey | null; customName: string | null; doseCount: number }[];
  cases: Pick<IllnessCase, 'title' | 'status'>[];
  weights: Weight[];
  /** Oldest first, like the other lists. */
  checkIns: YearCheckIn[];
  diaryEntries: { title: string; date: CalendarDate }[];
  badges: { badgeKey: BadgeKey; date: CalendarDate }[];
}

/** The records that give a year a memoir, with the column that dates them. */
const DATE_COLUMNS = {
  vaccineDoses: 'givenOn',
  illnessCases: 'startedOn',
  illnessEntries: 'date',
  medicationLogs: 'date',
  weightEntries: 'date',
  expenses: 'date',
  checkIns: 'date',
  diaryEntries: 'date',
} satisfies Partial<Record<EntityKind, string>>;

type DatedKind = keyof typeof DATE_COLUMNS;

const DATED_KINDS = Object.keys(DATE_COLUMNS) as DatedKind[];

/** The FROM and WHERE clauses for the rows of pet ?1 from date ?2 to date ?3. */
function buildYearClauses(kind: DatedKind, joinClause = ''): string {
  return `FROM ${kind} ${joinClause} WHERE petId = ?1 AND ${DATE_COLUMNS[kind]} BETWEEN ?2 AND ?3`;
}

const HAS_RECORDS_SQL = DATED_KINDS.map((kind) => `EXISTS (SELECT 1 ${buildYearClauses(kind)})`).join(' OR ');
const PHOTOS_SQL = `FROM (${(['diaryEntries', 'checkIns'] as const)
  .map(
    (kind) =>
      `SELECT value AS photoUri, date, ${kind}.id, key ${buildYearClauses(kind, ', json_each(photoUris)')}`,
  )
  .join(' UNION ALL ')}) ORDER BY date DESC, id DESC, key`;

/** Runs `SELECT columns clauses` and returns objects with the keys of `columns`. */
async function selectObjects<Row>(
  session: Session,
  columns: Record<keyof Row, string>,
  clauses: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  const fields = Object.entries<string>(columns).map(([name, expression]) => `'${name}', ${expression}`);
  const rows = await session.connection.query(
    `SELECT json_object(${fields.join(', ')}) ${clauses}`,
    parameters,
  );
  return rows.map(([json]) => JSON.parse(String(json)));
}

async function findMemoir(session: Session, { petId, year }: MemoirKey): Promise<Memoir | null> {
  return (
    (await session
      .select()
      .from(memoirs)
      .where(and(eq(memoirs.petId, petId), eq(memoirs.year, year)))
      .get()) ?? null
  );
}

async function listBadges(session: Session, { petId, year }: MemoirKey): Promise<YearRecords['badges']> {
  const rows = await session.connection.query(
    'SELECT badgeKey, unlockedAt FROM badgeUnlocks WHERE petId = ? ORDER BY unlockedAt, id',
    [petId],
  );
  return (rows as [BadgeKey, string][])
    .map(([badgeKey, unlockedAt]) => ({ badgeKey, date: toCalendarDate(new Date(unlockedAt)) }))
    .filter(({ date }) => getYear(date) === year);
}

export const yearRecordsQuery: Query<MemoirKey, YearRecords> = {
  name: 'yearRecords',
  tables: [...DATED_KINDS, 'memoirs', 'badgeUnlocks'],
  async run(session, key) {
    const range = getYearRange(key.year);
    const parameters = [key.petId, range.from, range.to];
    const selectRows = <Row>(columns: Record<keyof Row, string>, clauses: string): Promise<Row[]> =>
      selectObjects(session, columns, clauses, parameters);
    const [hasRecordsRow] = await session.connection.query(`SELECT ${HAS_RECORDS_SQL}`, parameters);
    const photos = await selectRows<YearPhoto>({ photoUri: 'photoUri', date: 'date' }, PHOTOS_SQL);

    return {
      hasRecords: hasRecordsRow?.[0] === 1,
      memoir: await findMemoir(session, key),
      photos: [...new Map(photos.map((photo) => [photo.photoUri, photo])).values()],
      vaccines: await selectRows<YearRecords['vaccines'][number]>(
        { presetKey: 'presetKey', customName: 'customName', doseCount: 'count(*)' },
        `${buildYearClauses('vaccineDoses')} GROUP BY +vaccineKey ORDER BY min(givenOn)`,
      ),
      cases: await selectRows<YearRecords['cases'][number]>(
        { title: 'title', status: 'status' },
        `${buildYearClauses('illnessCases')} ORDER BY startedOn, id`,
      ),
      weights: await weightSeriesQuery.run(session, { petId: key.petId, ...range }),
      checkIns: await selectRows<YearRecords['checkIns'][number]>(
        {
          placeName: 'placeName',
          city: 'trim(city)',
          cityKey: 'cityKey',
          lat: 'lat',
          lng: 'lng',
          favorite: 'favorite',
          date: 'date',
        },
        `${buildYearClauses('checkIns')} ORDER BY date, id`,
      ),
      diaryEntries: await selectRows<YearRecords['diaryEntries'][number]>(
        { title: 'title', date: 'date' },
        `${buildYearClauses('diaryEntries')} ORDER BY date, id`,
      ),
      badges: await listBadges(session, key),
    };
  },
};

/** The first and the last year with a record, or none. */
export const recordYearsQuery: Query<string, number[]> = {
  name: 'recordYears',
  tables: DATED_KINDS,
  async run(session, petId) {
    const selects = DATED_KINDS.flatMap((kind) =>
      ['min', 'max'].map(
        (aggregate) => `SELECT ${aggregate}(${DATE_COLUMNS[kind]}) AS date FROM ${kind} WHERE petId = ?1`,
      ),
    );
    const [dates = []] = await session.connection.query(
      `SELECT min(date), max(date) FROM (${selects.join(' UNION ALL ')})`,
      [petId],
    );
    return dates.filter((date) => date !== null).map((date) => getYear(String(date)));
  },
};

/** Creates or updates the year's memoir. No photos and an empty note stand for the defaults. */
export async function saveMemoir(writer: Writer, key: MemoirKey, changes: Partial<Memoir>): Promise<void> {
  const storedMemoir = await findMemoir(writer.session, key);
  await writer.save('memoirs', {
    featuredPhotoUris: [],
    closingNote: '',
    ...storedMemoir,
    ...key,
    ...changes,
  });
}
