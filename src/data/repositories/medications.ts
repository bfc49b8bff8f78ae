import { addDays, type CalendarDate, type DateRange } from '../../domain/dates';
import type { Adherence } from '../../domain/medications/adherence';
import { ALL_DATES, countDoses, getEarlierDate, getLaterDate } from '../../domain/medications/periods';
import type { MedicationSchedule } from '../../domain/schemas';
import type { Query } from '../query';

/** The columns of `schedule` as one JSON text, which is much faster to read than Drizzle's row mapping. */
export const SCHEDULE_JSON = `json_object(
  'id', schedule.id, 'petId', schedule.petId, 'caseId', schedule.caseId, 'name', schedule.name,
  'dose', schedule.dose, 'times', json(schedule.times), 'intervalDays', schedule.intervalDays,
  'startsOn', schedule.startsOn, 'endsOn', schedule.endsOn, 'effectiveFrom', schedule.effectiveFrom,
  'earlierPeriods', json(schedule.earlierPeriods), 'trackedFrom', schedule.trackedFrom)`;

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
    total(log.date >= coalesce(schedule.trackedFrom, '') AND log.date < min(?4, coalesce(pet.archivedOn, ?4)))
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
  tables: ['pets', 'medicationSchedules', 'medicationLogs'],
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
