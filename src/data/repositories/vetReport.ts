import { and, between, desc, eq } from 'drizzle-orm';

import { addMonths, type CalendarDate, type DateRange } from '../../domain/dates';
import type { Adherence } from '../../domain/medications/adherence';
import { ALL_DATES } from '../../domain/medications/periods';
import type { MedicationSchedule } from '../../domain/schemas';
import type { CurrentDose } from '../../domain/vaccines';
import type { Session } from '../database';
import type { Query } from '../query';
import { vaccineDoses } from '../tables';
import {
  type CaseSummary,
  caseSummaryQuery,
  type IllnessEvent,
  listIllnessEvents,
  ongoingCasesQuery,
} from './illness';
import { runningSchedulesQuery, scheduleAdherenceQuery } from './medications';
import { findRow } from './records';
import { currentDosesQuery } from './vaccines';
import { latestWeightQuery, type Weight, weightSeriesQuery } from './weights';

/** The report of one case shows the weights and vaccine doses from this long before the case started. */
const CASE_HISTORY_MONTHS = 12;

export type ReportScope =
  { kind: 'all' } | { kind: 'range'; range: DateRange } | { kind: 'case'; caseId: string };

export interface ReportParameters {
  petId: string;
  today: CalendarDate;
  scope: ReportScope;
}

export interface ReportMedication {
  schedule: MedicationSchedule;
  isCurrent: boolean;
  /** Null for a current schedule that is outside the scope. */
  adherence: Adherence | null;
}

export interface ReportVaccine extends CurrentDose {
  clinic: string | null;
  note: string | null;
  /** The dates of the other doses in the scope, newest first. */
  earlierDates: CalendarDate[];
}

export interface ReportRecords {
  scope: ReportScope;
  /** The case of a `case` scope. */
  selectedCase: CaseSummary | null;
  ongoingCases: CaseSummary[];
  /** Current schedules come first. */
  medications: ReportMedication[];
  vaccines: ReportVaccine[];
  latestWeight: Weight | null;
  /** Oldest first. */
  weights: Weight[];
  /** Newest first. */
  events: IllnessEvent[];
}

async function listMedications(
  session: Session,
  { petId, today }: ReportParameters,
  filter: { caseId?: string; range: DateRange },
): Promise<ReportMedication[]> {
  const schedulesInScope = await scheduleAdherenceQuery.run(session, { petId, today, ...filter });
  const currentSchedules = await runningSchedulesQuery.run(session, { petId, today });
  const currentIds = new Set(currentSchedules.map(({ id }) => id));
  return [
    ...currentSchedules.map((schedule) => ({
      schedule,
      isCurrent: true,
      adherence: schedulesInScope.find((row) => row.schedule.id === schedule.id)?.adherence ?? null,
    })),
    ...schedulesInScope
      .filter(({ schedule }) => !currentIds.has(schedule.id))
      .map((row) => ({ ...row, isCurrent: false })),
  ];
}

async function listVaccines(session: Session, petId: string, range: DateRange): Promise<ReportVaccine[]> {
  const doses = await session
    .select({ id: vaccineDoses.id, vaccineKey: vaccineDoses.vaccineKey, givenOn: vaccineDoses.givenOn })
    .from(vaccineDoses)
    .where(and(eq(vaccineDoses.petId, petId), between(vaccineDoses.givenOn, range.from, range.to)))
    .orderBy(desc(vaccineDoses.givenOn));
  const vaccines: ReportVaccine[] = [];
  for (const currentDose of await currentDosesQuery.run(session, petId)) {
    const row = await findRow(session, 'vaccineDoses', currentDose.id);
    const earlierDates = doses
      .filter(({ id, vaccineKey }) => vaccineKey === currentDose.vaccineKey && id !== currentDose.id)
      .map(({ givenOn }) => givenOn);
    vaccines.push({ ...currentDose, clinic: row?.clinic ?? null, note: row?.note ?? null, earlierDates });
  }
  return vaccines;
}

/** The scope limits the history. What is true today (conditions, medication, due dates, weight) is always included. */
export const reportRecordsQuery: Query<ReportParameters, ReportRecords> = {
  name: 'reportRecords',
  tables: [
    'pets',
    'illnessCases',
    'illnessEntries',
    'medicationSchedules',
    'medicationLogs',
    'vaccineDoses',
    'weightEntries',
  ],
  async run(session, parameters) {
    const { petId, scope } = parameters;
    const caseId = scope.kind === 'case' ? scope.caseId : null;
    const range = scope.kind === 'range' ? scope.range : ALL_DATES;
    const selectedCase = caseId === null ? null : await caseSummaryQuery.run(session, caseId);
    const historyRange = selectedCase
      ? { ...range, from: addMonths(selectedCase.startedOn, -CASE_HISTORY_MONTHS) }
      : range;

    return {
      scope,
      selectedCase,
      ongoingCases: await ongoingCasesQuery.run(session, petId),
      medications: await listMedications(session, parameters, { caseId: caseId ?? undefined, range }),
      vaccines: await listVaccines(session, petId, historyRange),
      latestWeight: await latestWeightQuery.run(session, petId),
      weights: await weightSeriesQuery.run(session, { petId, ...historyRange }),
      events: await listIllnessEvents(session, { petId, caseId }, { range, cursor: null, limit: -1 }),
    };
  },
};
