import { addDays, type CalendarDate, type DateRange } from '../../domain/dates';
import type { Adherence } from '../../domain/medications/adherence';
import { createHistoryDays, type DoseDay, type Medication } from '../../domain/medications/doses';
import { ALL_DATES, countDoses, getEarlierDate, getLaterDate } from '../../domain/medications/periods';
import type { IllnessCase, MedicationLog, MedicationSchedule } from '../../domain/schemas';
import type { Session } from '../database';
import type { TableName } from '../entities';
import { PAGE_SIZE, type PagedQuery, type Query } from '../query';

/** The columns of `schedule` as one JSON text, which is much faster to read than Drizzle's row mapping. */
const SCHEDULE_JSON = `json_object(
  'id', schedule.id, 'petId', schedule.petId, 'caseId', schedule.caseId, 'name', schedule.name,
  'dose', schedule.dose, 'times', json(schedule.times), 'intervalDays', schedule.intervalDays,
  'startsOn', schedule.startsOn, 'endsOn', schedule.endsOn, 'effectiveFrom', schedule.effectiveFrom,
  'earlierPeriods', json(schedule.earlierPeriods), 'trackedFrom', schedule.trackedFrom)`;

const LOG_JSON = `json_object(
  'id', log.id, 'scheduleId', log.scheduleId, 'date', log.date, 'time', log.time, 'status', log.status,
  'isExtra', json(iif(log.isExtra, 'true', 'false')), 'loggedAt', log.loggedAt, 'name', log.name, 'dose', log.dose)`;

/** SQL expressions for the number of days before today whose logs are read. */
const PAST_WEEK = '6';
const PAST_INTERVAL = `min(schedule.intervalDays, ${PAST_WEEK})`;

/** `?1` is today. The recent logs reach back `pastDayCountSql` days, or to the last logged date if that is earlier. */
function createMedicationJson(pastDayCountSql: string): string {
  return `json_object(
    'schedule', ${SCHEDULE_JSON},
    'petName', pet.name,
    'lastGiven', json((
      SELECT ${LOG_JSON} FROM medicationLogs AS log
      WHERE log.scheduleId = schedule.id AND log.status = 'given' ORDER BY log.loggedAt DESC LIMIT 1)),
    'recentLogs', json((
      SELECT json_group_array(${LOG_JSON}) FROM medicationLogs AS log
      WHERE log.scheduleId = schedule.id AND log.date >= min(date(?1, '-' || ${pastDayCountSql} || ' days'), coalesce((
        SELECT date FROM medicationLogs WHERE scheduleId = schedule.id AND date < ?1 AND NOT isExtra
        ORDER BY date DESC LIMIT 1), ?1)))))`;
}

const MEDICATION_TABLES: TableName[] = ['pets', 'medicationSchedules', 'medicationLogs'];

async function queryJson<Value>(
  session: Session,
  sql: string,
  parameters: (string | null)[],
): Promise<Value[]> {
  const rows = await session.connection.query(sql, parameters);
  return rows.map(([json]) => JSON.parse(String(json)));
}

/** A last dose stays due for half its interval after the end date. The bound of 183 days lets an index apply. */
const FROM_CURRENT_SCHEDULES = `
  FROM pets AS pet CROSS JOIN medicationSchedules AS schedule
  WHERE pet.archivedOn IS NULL AND schedule.id IN (
    SELECT id FROM medicationSchedules WHERE petId = pet.id AND endsOn IS NULL
    UNION ALL
    SELECT id FROM medicationSchedules WHERE petId = pet.id AND endsOn >= date(?1, '-183 days')
      AND endsOn >= date(?1, '-' || max(intervalDays / 2 + 1, 6) || ' days'))
  ORDER BY pet.createdAt, pet.id, schedule.startsOn, schedule.id`;

/** Takes today's date. Returns the running, future and recently ended schedules of all pets that are not archived. */
export const currentMedicationsQuery: Query<CalendarDate, Medication[]> = {
  name: 'currentMedications',
  tables: MEDICATION_TABLES,
  run: (session, today) =>
    queryJson(session, `SELECT ${createMedicationJson(PAST_INTERVAL)} ${FROM_CURRENT_SCHEDULES}`, [today]),
};

/** Like `currentMedicationsQuery`, with every log of the last seven days, which a launch does not need. */
export const medicationWeekQuery: Query<CalendarDate, Medication[]> = {
  name: 'medicationWeek',
  tables: MEDICATION_TABLES,
  run: (session, today) =>
    queryJson(session, `SELECT ${createMedicationJson(PAST_WEEK)} ${FROM_CURRENT_SCHEDULES}`, [today]),
};

export const medicationQuery: Query<{ scheduleId: string; today: CalendarDate }, Medication | null> = {
  name: 'medication',
  tables: MEDICATION_TABLES,
  async run(session, { scheduleId, today }) {
    const [medication] = await queryJson<Medication>(
      session,
      `SELECT ${createMedicationJson(PAST_WEEK)} FROM medicationSchedules AS schedule
       JOIN pets AS pet ON pet.id = schedule.petId WHERE schedule.id = ?2`,
      [today, scheduleId],
    );
    return medication ?? null;
  },
};

/** The schedules that have started and have neither ended nor been stopped. An archived pet has none. */
export const runningSchedulesQuery: Query<{ petId: string; today: CalendarDate }, MedicationSchedule[]> = {
  name: 'runningSchedules',
  tables: ['pets', 'medicationSchedules'],
  run: (session, { petId, today }) =>
    queryJson(
      session,
      `SELECT ${SCHEDULE_JSON} FROM medicationSchedules AS schedule JOIN pets ON pets.id = schedule.petId
       WHERE petId = ?1 AND startsOn <= ?2 AND archivedOn IS NULL
         AND (endsOn IS NULL OR endsOn >= max(?2, coalesce(effectiveFrom, ?2)))
       ORDER BY startsOn DESC, schedule.id DESC`,
      [petId, today],
    ),
};

/** The schedules for which `hasEnded` is true, or all those of an archived pet. Latest start first. */
export const endedSchedulesQuery: PagedQuery<{ petId: string; today: CalendarDate }, MedicationSchedule> = {
  name: 'endedSchedules',
  tables: ['pets', 'medicationSchedules'],
  run: (session, { petId, today }, cursor) =>
    queryJson(
      session,
      `SELECT ${SCHEDULE_JSON} FROM medicationSchedules AS schedule JOIN pets AS pet ON pet.id = schedule.petId
       WHERE schedule.petId = ?1 AND (schedule.endsOn < max(?2, coalesce(schedule.effectiveFrom, ?2)) OR pet.archivedOn IS NOT NULL)
         AND (schedule.startsOn, schedule.id) < (?3, ?4)
       ORDER BY schedule.startsOn DESC, schedule.id DESC LIMIT ${PAGE_SIZE}`,
      [petId, today, cursor?.date ?? ALL_DATES.to, cursor?.id ?? ''],
    ),
  getCursor: ({ startsOn, id }) => ({ date: startsOn, id }),
};

const HISTORY_LOGS_SQL = `
  SELECT ${LOG_JSON} FROM medicationLogs AS log WHERE log.scheduleId = ?1 AND log.date IN (
    SELECT DISTINCT date FROM medicationLogs WHERE scheduleId = ?1 AND date <= ?2
    ORDER BY date DESC LIMIT ${PAGE_SIZE})`;

/** The days that have a log, or a scheduled dose up to `lastDate`. Newest first. */
export const medicationHistoryQuery: PagedQuery<{ scheduleId: string; lastDate: CalendarDate }, DoseDay> = {
  name: 'medicationHistory',
  tables: ['medicationSchedules', 'medicationLogs'],
  async run(session, { scheduleId, lastDate }, cursor) {
    const [schedule] = await queryJson<MedicationSchedule>(
      session,
      `SELECT ${SCHEDULE_JSON} FROM medicationSchedules AS schedule WHERE schedule.id = ?`,
      [scheduleId],
    );
    if (!schedule) return [];
    const pageEnd = cursor ? addDays(cursor.date, -1) : ALL_DATES.to;
    const logs = await queryJson<MedicationLog>(session, HISTORY_LOGS_SQL, [scheduleId, pageEnd]);
    return createHistoryDays(schedule, logs, getEarlierDate(pageEnd, lastDate), PAGE_SIZE);
  },
  getCursor: ({ date }) => ({ date, id: '' }),
};

/** Selects a pet's schedules. An absent condition matches all of them. */
export interface AdherenceFilter {
  petId: string;
  today: CalendarDate;
  caseId?: string;
  scheduleId?: string;
  /** Selects the schedules that overlap it, and counts only its doses. */
  range?: DateRange;
}

export interface ScheduleAdherence {
  schedule: MedicationSchedule;
  adherence: Adherence;
}

const ADHERENCE_SQL = `
  SELECT ${SCHEDULE_JSON}, pet.archivedOn, count(log.date), total(log.status = 'given'),
    total(NOT log.isExtra AND log.date >= coalesce(schedule.trackedFrom, '')
      AND log.date < min(?4, coalesce(pet.archivedOn, ?4)))
  FROM medicationSchedules AS schedule
  JOIN pets AS pet ON pet.id = schedule.petId
  LEFT JOIN medicationLogs AS log ON log.scheduleId = schedule.id AND log.date BETWEEN ?2 AND ?3
  WHERE schedule.petId = ?1 AND schedule.startsOn <= ?3 AND coalesce(schedule.endsOn, ?2) >= ?2
    AND (?5 IS NULL OR schedule.caseId = ?5) AND (?6 IS NULL OR schedule.id = ?6)
  GROUP BY schedule.startsOn, schedule.id
  ORDER BY schedule.startsOn DESC, schedule.id DESC`;

/** Each matching schedule with its adherence, latest start first. No dose is missed from `archivedOn` onwards. */
export const scheduleAdherenceQuery: Query<AdherenceFilter, ScheduleAdherence[]> = {
  name: 'scheduleAdherence',
  tables: MEDICATION_TABLES,
  async run(session, { petId, today, caseId = null, scheduleId = null, range = ALL_DATES }) {
    const parameters = [petId, range.from, range.to, today, caseId, scheduleId];
    const rows = await session.connection.query(ADHERENCE_SQL, parameters);
    return (rows as [string, CalendarDate | null, number, number, number][]).map(
      ([scheduleJson, archivedOn, logCount, givenCount, trackedLogCount]) => {
        const schedule: MedicationSchedule = JSON.parse(scheduleJson);
        const trackedDoseCount = countDoses(schedule, {
          from: getLaterDate(range.from, schedule.trackedFrom ?? range.from),
          to: getEarlierDate(range.to, addDays(getEarlierDate(today, archivedOn ?? today), -1)),
        });
        const missedCount = Math.max(trackedDoseCount - trackedLogCount, 0);
        const skippedCount = logCount - givenCount;
        return {
          schedule,
          adherence: { givenCount, skippedCount, missedCount, totalCount: logCount + missedCount },
        };
      },
    );
  },
};

export type CaseOption = Pick<IllnessCase, 'id' | 'petId' | 'title'>;

/** The case `caseId` and the ongoing cases of its pet, or of `petId` when there is no such case. */
export const caseOptionsQuery: Query<{ petId: string; caseId: string | null }, CaseOption[]> = {
  name: 'medicationCaseOptions',
  tables: ['illnessCases'],
  run: (session, { petId, caseId }) =>
    queryJson(
      session,
      `SELECT json_object('id', id, 'petId', petId, 'title', title) FROM illnessCases
       WHERE petId = coalesce((SELECT petId FROM illnessCases WHERE id = ?2), ?1)
         AND (status != 'recovered' OR id = ?2)
       ORDER BY startedOn DESC, id DESC`,
      [petId, caseId],
    ),
};
