import { and, between, count, eq, isNotNull, or, type SQL, sql } from 'drizzle-orm';

import type { CalendarDate } from '../../domain/dates';
import type { Bounds } from '../../domain/geography/camera';
import type { Coordinates } from '../../domain/geography/coordinates';
import type { PlaceType } from '../../domain/schemas';
import type { RowOf } from '../entities';
import { isOlderThan, orderNewestFirst, PAGE_SIZE, type PagedQuery, type Query } from '../query';
import { checkIns } from '../tables';

/** Selects a pet's check-ins. An absent condition matches all of them. */
export interface CheckInFilter {
  petId: string;
  placeType?: PlaceType;
  favoritesOnly?: boolean;
  cityKey?: string;
  area?: Bounds;
}

export interface CheckInPin extends Coordinates {
  id: string;
  placeName: string;
  placeType: PlaceType;
  photoUri: string | null;
}

export interface VisitedCity {
  cityKey: string;
  /** The name and the position come from the latest check-in. */
  name: string;
  lat: number | null;
  lng: number | null;
  checkInCount: number;
  lastVisitedOn: CalendarDate;
}

function isInArea({ west, south, east, north }: Bounds): SQL | undefined {
  return and(
    between(checkIns.lat, south, north),
    or(between(checkIns.lng, west, east), between(sql`${checkIns.lng} + 360`, west, east)),
  );
}

function matchFilter({ petId, placeType, favoritesOnly, cityKey, area }: CheckInFilter): SQL | undefined {
  return and(
    eq(checkIns.petId, petId),
    placeType ? eq(checkIns.placeType, placeType) : undefined,
    favoritesOnly ? eq(checkIns.favorite, true) : undefined,
    cityKey ? eq(checkIns.cityKey, cityKey) : undefined,
    area ? isInArea(area) : undefined,
  );
}

export const checkInsQuery: PagedQuery<CheckInFilter, RowOf<'checkIns'>> = {
  name: 'checkIns',
  tables: ['checkIns'],
  run: (session, filter, cursor) =>
    session
      .select()
      .from(checkIns)
      .where(and(matchFilter(filter), isOlderThan(checkIns.date, checkIns.id, cursor)))
      .orderBy(...orderNewestFirst(checkIns.date, checkIns.id))
      .limit(PAGE_SIZE),
  getCursor: ({ date, id }) => ({ date, id }),
};

export const checkInCountQuery: Query<CheckInFilter, number> = {
  name: 'checkInCount',
  tables: ['checkIns'],
  async run(session, filter) {
    const [row] = await session.select({ value: count() }).from(checkIns).where(matchFilter(filter));
    return row?.value ?? 0;
  },
};

/** Every matching check-in that has coordinates. */
export const checkInPinsQuery: Query<CheckInFilter, CheckInPin[]> = {
  name: 'checkInPins',
  tables: ['checkIns'],
  async run(session, filter) {
    const { id, lat, lng, placeName, placeType, photoUris } = checkIns;
    // `values` skips Drizzle's row mapping, which is slow for thousands of rows.
    const rows = await session
      .select({ id, lat, lng, placeName, placeType, photoUri: sql`${photoUris} ->> 0` })
      .from(checkIns)
      .where(and(matchFilter(filter), isNotNull(lat), isNotNull(lng)))
      .values();
    return (rows as [string, number, number, string, PlaceType, string | null][]).map((row) => ({
      id: row[0],
      lat: row[1],
      lng: row[2],
      placeName: row[3],
      placeType: row[4],
      photoUri: row[5],
    }));
  },
};

/** Steps through the index from one city to the next, so its cost does not grow with repeat visits. */
const CITY_KEYS_SQL = `
  WITH RECURSIVE visited (cityKey) AS (
    SELECT min(cityKey) FROM checkIns WHERE petId = ?1
    UNION ALL
    SELECT (SELECT min(cityKey) FROM checkIns WHERE petId = ?1 AND cityKey > visited.cityKey)
    FROM visited WHERE cityKey IS NOT NULL
  )`;

interface PlaceSummary {
  cityCount: number;
  favoriteCount: number;
  /** The city of the pet's latest check-in that names one. */
  latestCity: string | null;
}

const PLACE_SUMMARY_SQL = `${CITY_KEYS_SQL}
  SELECT
    (SELECT count(cityKey) FROM visited),
    (SELECT count(*) FROM checkIns WHERE petId = ?1 AND favorite = 1),
    (SELECT trim(city) FROM checkIns INDEXED BY checkInsByDate
     WHERE petId = ?1 AND cityKey IS NOT NULL ORDER BY date DESC, id DESC LIMIT 1)`;

export const placeSummaryQuery: Query<string, PlaceSummary> = {
  name: 'placeSummary',
  tables: ['checkIns'],
  async run(session, petId) {
    const [row] = await session.connection.query(PLACE_SUMMARY_SQL, [petId]);
    const [cityCount, favoriteCount, latestCity] = row as [number, number, string | null];
    return { cityCount, favoriteCount, latestCity };
  },
};

/** The pet's cities, most recently visited first. */
export const visitedCitiesQuery: Query<string, VisitedCity[]> = {
  name: 'visitedCities',
  tables: ['checkIns'],
  async run(session, petId) {
    const checkInsOfCity = 'checkIns WHERE petId = ?1 AND cityKey = visited.cityKey';
    const rows = await session.connection.query(
      `${CITY_KEYS_SQL}
       SELECT visited.cityKey, trim(city), lat, lng, (SELECT count(*) FROM ${checkInsOfCity}), date
       FROM visited CROSS JOIN checkIns AS latest
         ON latest.rowid = (SELECT rowid FROM ${checkInsOfCity} ORDER BY date DESC LIMIT 1)
       ORDER BY date DESC, visited.cityKey`,
      [petId],
    );
    return (rows as [string, string, number | null, number | null, number, CalendarDate][]).map(
      ([cityKey, name, lat, lng, checkInCount, lastVisitedOn]) => ({
        cityKey,
        name,
        lat,
        lng,
        checkInCount,
        lastVisitedOn,
      }),
    );
  },
};
