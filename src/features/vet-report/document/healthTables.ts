import type { ReportMedication } from '../../../data/repositories/vetReport';
import { listRegimens } from '../../../domain/medications/regimens';
import {
  describeAdherence,
  describeSchedule,
  describeScheduleDates,
  describeTrackingStart,
} from '../../../i18n/describeMedication';
import { describeEarlierRegimen } from '../../illness';
import { type Html, html } from './html';
import { renderDetail, renderSection, renderStatusTag, renderTable } from './parts';
import type { Report } from './report';

export function renderConditions({ ongoingCases, formatter }: Report): Html {
  const { t } = formatter.options;
  const table = renderTable({
    columns: [
      [t('illness.caseForm.title'), 30],
      [t('illness.caseForm.startedOn'), 17],
      [t('illness.caseForm.notes'), 53],
    ],
    rows: ongoingCases.map(({ title, status, startedOn, notes }) => [
      html`<strong>${title}</strong>${renderStatusTag(status, formatter)}`,
      html`${formatter.formatDate(startedOn, 'medium')}`,
      html`${notes}`,
    ]),
    emptyText: t('vetReport.document.noneRecorded'),
  });
  return renderSection(t('vetReport.document.conditions'), table);
}

function listMedicationCells({ schedule, adherence }: ReportMedication, { formatter }: Report): Html[] {
  const { t } = formatter.options;
  const [latestRegimen, ...earlierRegimens] = listRegimens(schedule);
  const details = [
    describeScheduleDates(latestRegimen, formatter),
    ...earlierRegimens.map((regimen) => describeEarlierRegimen(regimen, formatter)),
  ];
  return [
    html`<strong>${schedule.name}</strong>`,
    html`${describeSchedule(latestRegimen, formatter)}${details.map(renderDetail)}`,
    adherence
      ? html`${describeAdherence(adherence, formatter)}${renderDetail(describeTrackingStart(schedule, formatter))}`
      : html`${renderDetail(t('vetReport.document.outsideScope'))}`,
  ];
}

function renderMedicationTable(medications: ReportMedication[], report: Report): Html | null {
  const { t } = report.formatter.options;
  return renderTable({
    columns: [
      [t('vetReport.document.medicine'), 22],
      [t('vetReport.document.dose'), 36],
      [t('vetReport.document.adherence'), 42],
    ],
    rows: medications.map((medication) => listMedicationCells(medication, report)),
    emptyText: t('vetReport.document.noneRecorded'),
  });
}

export function renderCurrentMedications(report: Report): Html {
  const medications = report.medications.filter(({ isCurrent }) => isCurrent);
  const title = report.formatter.options.t('illness.vetView.currentMedications');
  return renderSection(title, renderMedicationTable(medications, report));
}

export function renderOtherMedications(report: Report): Html | null {
  const medications = report.medications.filter(({ isCurrent }) => !isCurrent);
  if (medications.length === 0) return null;
  const title = report.formatter.options.t('vetReport.document.otherMedications');
  return renderSection(title, renderMedicationTable(medications, report));
}
