import { and, eq } from 'drizzle-orm';

import type { CalendarDate } from '../../domain/dates';
import type { VaccinePresetKey } from '../../domain/schemas';
import type { CurrentDose, TrackedDose } from '../../domain/vaccines';
import type { RowOf } from '../entities';
import { isOlderThan, orderNewestFirst, PAGE_SIZE, type PagedQuery, type Query } from '../query';
import { vaccineDoses } from '../tables';

/** Identifies one vaccine of one pet. */
export interface VaccineReference {
  petId: string;
  vaccineKey: string;
}

/** The dates of a vaccine's earliest and latest dose. */
export interface DoseSpan {
  vaccineKey: string;
  firstGivenOn: CalendarDate;
  lastGivenOn: CalendarDate;
}

type CurrentDoseRow = [
  id: string,
  petId: string,
  presetKey: VaccinePresetKey | null,
  customName: string | null,
  vaccineKey: string,
  givenOn: CalendarDate,
  nextDueOn: CalendarDate,
  dueDateEdited: number | null,
  trackingStopped: number | null,
  petName: string,
  petArchivedOn: CalendarDate | null,
];

const CLINIC_SEARCH_DEPTH = 20;
const DOSES_OF_VACCINE = 'vaccineDoses WHERE petId = vaccine.petId AND vaccineKey = vaccine.vaccineKey';

/**
 * Defines `vaccine`, with a row for each vaccine of the matching pets and a final row with a null key for each pet.
 * It steps through the index from one vaccine to the next, so its cost does not grow with the dose history.
 */
function createVaccinesSql(petCondition: string): string {
  return `
    WITH RECURSIVE vaccine (petId, petName, archivedOn, vaccineKey) AS (
      SELECT id, name, archivedOn, (SELECT min(vaccineKey) FROM vaccineDoses WHERE petId = pets.id)
      FROM pets WHERE ${petCondition}
      UNION ALL
      SELECT petId, petName, archivedOn,
        (SELECT min(vaccineKey) FROM vaccineDoses WHERE petId = vaccine.petId AND vaccineKey > vaccine.vaccineKey)
      FROM vaccine WHERE vaccineKey IS NOT NULL
    )`;
}

function createCurrentDosesSql(petCondition: string): string {
  return `${createVaccinesSql(petCondition)}
    SELECT dose.id, dose.petId, presetKey, customName, dose.vaccineKey, givenOn, nextDueOn, dueDateEdited,
      trackingStopped, petName, archivedOn
    FROM vaccine CROSS JOIN vaccineDoses AS dose
      ON dose.rowid = (SELECT rowid FROM ${DOSES_OF_VACCINE} ORDER BY givenOn DESC, id DESC LIMIT 1)
    ORDER BY nextDueOn, dose.petId, dose.vaccineKey`;
}

function toCurrentDose(row: CurrentDoseRow): CurrentDose {
  const [id, petId, presetKey, customName, vaccineKey, givenOn, nextDueOn, dueDateEdited, trackingStopped] =
    row;
  return {
    id,
    petId,
    presetKey,
    customName,
    vaccineKey,
    givenOn,
    nextDueOn,
    dueDateEdited: dueDateEdited === null ? null : dueDateEdited === 1,
    trackingStopped: trackingStopped === 1,
  };
}

/** The latest dose of each of a pet's vaccines, tracked or not, earliest due date first. */
export const currentDosesQuery: Query<string, CurrentDose[]> = {
  name: 'currentDoses',
  tables: ['vaccineDoses'],
  async run(session, petId) {
    const rows = await session.connection.query(createCurrentDosesSql('id = ?'), [petId]);
    return (rows as CurrentDoseRow[]).map(toCurrentDose);
  },
};

/**
 * The latest dose of each vaccine of every pet, earliest due date first. Home's card and due list share it.
 * `isTracked` is false when tracking has stopped or the pet is archived.
 */
export const allCurrentDosesQuery: Query<null, (TrackedDose & { isTracked: boolean })[]> = {
  name: 'allCurrentDoses',
  tables: ['vaccineDoses', 'pets'],
  async run(session) {
    const rows = await session.connection.query(createCurrentDosesSql('TRUE'));
    return (rows as CurrentDoseRow[]).map((row) => {
      const [petName, petArchivedOn] = [row[9], row[10]];
      const dose = toCurrentDose(row);
      return { ...dose, petName, isTracked: !dose.trackingStopped && petArchivedOn === null };
    });
  },
};

/** The latest dose of each tracked vaccine of every pet that is not archived, earliest due date first. */
export const trackedDosesQuery: Query<null, TrackedDose[]> = {
  name: 'trackedDoses',
  tables: allCurrentDosesQuery.tables,
  run: async (session) => (await allCurrentDosesQuery.run(session, null)).filter((dose) => dose.isTracked),
};

/** A pet's number of doses by vaccine key. */
export const doseCountsQuery: Query<string, Record<string, number>> = {
  name: 'doseCounts',
  tables: ['vaccineDoses'],
  async run(session, petId) {
    const rows = await session.connection.query(
      `${createVaccinesSql('id = ?')}
       SELECT vaccineKey, (SELECT count(*) FROM ${DOSES_OF_VACCINE}) FROM vaccine WHERE vaccineKey IS NOT NULL`,
      [petId],
    );
    return Object.fromEntries(rows);
  },
};

/** The span of each of a pet's vaccines, as if the dose `excludedDoseId` did not exist. */
export const doseSpansQuery: Query<{ petId: string; excludedDoseId: string | null }, DoseSpan[]> = {
  name: 'doseSpans',
  tables: ['vaccineDoses'],
  async run(session, { petId, excludedDoseId }) {
    const rows = await session.connection.query(
      `${createVaccinesSql('id = ?1')}
       SELECT vaccineKey,
         (SELECT min(givenOn) FROM ${DOSES_OF_VACCINE} AND id IS NOT ?2) AS firstGivenOn,
         (SELECT max(givenOn) FROM ${DOSES_OF_VACCINE} AND id IS NOT ?2)
       FROM vaccine WHERE firstGivenOn IS NOT NULL`,
      [petId, excludedDoseId],
    );
    return (rows as [string, CalendarDate, CalendarDate][]).map(
      ([vaccineKey, firstGivenOn, lastGivenOn]) => ({
        vaccineKey,
        firstGivenOn,
        lastGivenOn,
      }),
    );
  },
};

/** The clinics of every pet's latest doses, most recently visited first. */
export const recentClinicsQuery: Query<null, string[]> = {
  name: 'recentClinics',
  tables: ['vaccineDoses'],
  async run(session) {
    const rows = await session.connection.query(
      `SELECT clinic FROM pets CROSS JOIN vaccineDoses AS dose ON dose.rowid IN (
         SELECT rowid FROM vaccineDoses WHERE petId = pets.id AND clinic <> ''
         ORDER BY givenOn DESC LIMIT ${CLINIC_SEARCH_DEPTH}
       )
       GROUP BY clinic ORDER BY max(givenOn) DESC`,
    );
    return rows.map(([clinic]) => String(clinic));
  },
};

export const doseHistoryQuery: PagedQuery<VaccineReference, RowOf<'vaccineDoses'>> = {
  name: 'doseHistory',
  tables: ['vaccineDoses'],
  run: (session, { petId, vaccineKey }, cursor) =>
    session
      .select()
      .from(vaccineDoses)
      .where(
        and(
          eq(vaccineDoses.petId, petId),
          eq(vaccineDoses.vaccineKey, vaccineKey),
          isOlderThan(vaccineDoses.givenOn, vaccineDoses.id, cursor),
        ),
      )
      .orderBy(...orderNewestFirst(vaccineDoses.givenOn, vaccineDoses.id))
      .limit(PAGE_SIZE),
  getCursor: ({ givenOn, id }) => ({ date: givenOn, id }),
};
