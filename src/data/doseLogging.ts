import { and, desc, eq, getTableColumns, gt, lt, lte, ne, or, sql } from 'drizzle-orm';

import { toLocalInstant } from '../domain/dates';
import { type DoseKey, getIntervalMinutes, MILLISECONDS_PER_MINUTE } from '../domain/medications/doses';
import { listDoses } from '../domain/medications/periods';
import type { MedicationLog, MedicationSchedule } from '../domain/schemas';
import type { Session } from './database';
import { findRow } from './repositories/records';
import { medicationLogs, medicationSchedules } from './tables';
import type { Writer } from './writer';

export interface DoseLogRequest extends DoseKey, Pick<MedicationLog, 'status'> {
  loggedAt: Date;
  /** Replaces the dose's log. Without it, a logged dose is refused. */
  isCorrection?: boolean;
  /** The owner has confirmed a dose whose outcome was `tooSoon` or `tooEarly`. */
  isConfirmed?: boolean;
}

/** `log` is the new log, the dose's existing log, or the log of the nearby dose. */
export type DoseLogOutcome =
  | { type: 'logged' | 'alreadyLogged' | 'tooSoon'; log: MedicationLog }
  | { type: 'notScheduled' }
  | { type: 'tooEarly' };

function findLog(session: Session, key: DoseKey): Promise<MedicationLog | undefined> {
  const { scheduleId, date, time, isExtra } = medicationLogs;
  return session
    .select()
    .from(medicationLogs)
    .where(
      and(eq(scheduleId, key.scheduleId), eq(date, key.date), eq(time, key.time), eq(isExtra, key.isExtra)),
    )
    .get();
}

/**
 * Compares UTC instants, so a clock change or a flight cannot hide a recent dose. The pet's other schedules of the
 * same name count when they have ended, as after a change of dose, or when their dose has the same time of day.
 */
function findNearbyGivenLog(
  session: Session,
  schedule: Pick<MedicationSchedule, 'petId' | 'name'>,
  request: DoseLogRequest,
  distanceMs: number,
  excludedId = '',
): Promise<MedicationLog | undefined> {
  const { id, scheduleId, time, status, loggedAt } = medicationLogs;
  const { petId, name, endsOn } = medicationSchedules;
  const timestamp = request.loggedAt.getTime();
  return session
    .select(getTableColumns(medicationLogs))
    .from(medicationSchedules)
    .crossJoin(medicationLogs)
    .where(
      and(
        eq(petId, schedule.petId),
        sql`${name} = ${schedule.name} COLLATE NOCASE`,
        eq(scheduleId, medicationSchedules.id),
        or(eq(scheduleId, request.scheduleId), lte(endsOn, request.date), eq(time, request.time)),
        eq(status, 'given'),
        gt(loggedAt, new Date(timestamp - distanceMs).toISOString()),
        lt(loggedAt, new Date(timestamp + distanceMs).toISOString()),
        ne(id, excludedId),
      ),
    )
    .orderBy(desc(loggedAt))
    .get();
}

/** The one way to log a dose. Its checks run in the transaction that writes the log, so no second tap can pass them. */
export async function logDose(writer: Writer, request: DoseLogRequest): Promise<DoseLogOutcome> {
  const { scheduleId, date, time, isExtra, status } = request;
  const existingLog = await findLog(writer.session, request);
  if (existingLog && !request.isCorrection) return { type: 'alreadyLogged', log: existingLog };

  const schedule = await findRow(writer.session, 'medicationSchedules', scheduleId);
  if (!schedule) return { type: 'notScheduled' };
  const period = listDoses(schedule, { from: date, to: date }).find((dose) => dose.time === time)?.period;
  if (!period && !isExtra && !existingLog) return { type: 'notScheduled' };

  if (status === 'given' && !request.isConfirmed) {
    const intervalMinutes = getIntervalMinutes(period ?? schedule, isExtra ? null : time);
    const halfIntervalMs = (intervalMinutes * MILLISECONDS_PER_MINUTE) / 2;
    const nearbyLog = await findNearbyGivenLog(
      writer.session,
      schedule,
      request,
      halfIntervalMs,
      existingLog?.id,
    );
    if (nearbyLog) return { type: 'tooSoon', log: nearbyLog };

    // `loggedAt` is nearer to an earlier dose of the same day, so the owner may have tapped the wrong row.
    const hasEarlierDose = !isExtra && period?.times.some((otherTime) => otherTime < time);
    const earlyByMs = toLocalInstant(date, time).getTime() - request.loggedAt.getTime();
    if (hasEarlierDose && earlyByMs > halfIntervalMs) return { type: 'tooEarly' };
  }

  const log = await writer.save('medicationLogs', {
    ...(existingLog ?? {
      scheduleId,
      date,
      time,
      isExtra,
      name: schedule.name,
      dose: (period ?? schedule).dose,
    }),
    status,
    loggedAt: request.loggedAt.toISOString(),
  });
  return { type: 'logged', log };
}
