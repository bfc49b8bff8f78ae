import type { CalendarDate } from '../../domain/dates';
import type { VaccinePresetKey } from '../../domain/schemas';
import type { CurrentDose, TrackedDose } from '../../domain/vaccines';
import type { Query } from '../query';

type CurrentDoseRow = [
  id: string,
  petId: string,
  presetKey: VaccinePresetKey | null,
  customName: string | null,
  vaccineKey: string,
  givenOn: CalendarDate,
  nextDueOn: CalendarDate,
  trackingStopped: number | null,
  petName: string,
];

/** Steps through the index from one vaccine to the next, so its cost does not grow with the dose history. */
function createCurrentDosesSql(petCondition: string): string {
  return `
    WITH RECURSIVE vaccine (petId, petName, vaccineKey) AS (
      SELECT id, name, (SELECT min(vaccineKey) FROM vaccineDoses WHERE petId = pets.id)
      FROM pets WHERE ${petCondition}
      UNION ALL
      SELECT petId, petName,
        (SELECT min(vaccineKey) FROM vaccineDoses WHERE petId = vaccine.petId AND vaccineKey > vaccine.vaccineKey)
      FROM vaccine WHERE vaccineKey IS NOT NULL
    )
    SELECT dose.id, dose.petId, presetKey, customName, dose.vaccineKey, givenOn, nextDueOn, trackingStopped, petName
    FROM vaccine CROSS JOIN vaccineDoses AS dose ON dose.rowid = (
      SELECT rowid FROM vaccineDoses WHERE petId = vaccine.petId AND vaccineKey = vaccine.vaccineKey
      ORDER BY givenOn DESC, id DESC LIMIT 1
    )
    ORDER BY nextDueOn, dose.petId, dose.vaccineKey`;
}

function toCurrentDose(row: CurrentDoseRow): CurrentDose {
  const [id, petId, presetKey, customName, vaccineKey, givenOn, nextDueOn, trackingStopped] = row;
  return {
    id,
    petId,
    presetKey,
    customName,
    vaccineKey,
    givenOn,
    nextDueOn,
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

/** The latest dose of each tracked vaccine of every pet that is not archived, earliest due date first. */
export const trackedDosesQuery: Query<null, TrackedDose[]> = {
  name: 'trackedDoses',
  tables: ['vaccineDoses', 'pets'],
  async run(session) {
    const rows = await session.connection.query(createCurrentDosesSql('archivedOn IS NULL'));
    return (rows as CurrentDoseRow[])
      .map((row) => ({ ...toCurrentDose(row), petName: row[8] }))
      .filter((dose) => !dose.trackingStopped);
  },
};
