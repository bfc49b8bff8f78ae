import type { ReportMedication, ReportVaccine } from '../../../data/repositories/vetReport';
import { getVaccineState } from '../../../domain/vaccines';
import { describeAdherence, describeSchedule } from '../../../i18n/describeMedication';
import { describeCurrentPeriodDates, describeEarlierPeriod } from '../../illness';
import { type Html, html } from './html';
import { renderDetail, renderSection, renderStatusTag, renderTable, renderTag } from './parts';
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

function listMedicationCells(
  { schedule, isCurrent, adherence }: ReportMedication,
  { formatter }: Report,
): Html[] {
  const { t } = formatter.options;
  const earlierPeriods = [...schedule.earlierPeriods].reverse();
  const details = [
    describeCurrentPeriodDates(schedule, formatter),
    ...earlierPeriods.map((period) => describeEarlierPeriod(period, formatter)),
  ];
  return [
    html`<strong>${schedule.name}</strong
      >${isCurrent && renderTag(t('vetReport.document.current'), 'health')}`,
    html`${describeSchedule(schedule, formatter)}${details.map(renderDetail)}`,
    html`${adherence ? describeAdherence(adherence, formatter) : renderDetail(t('vetReport.document.outsideScope'))}`,
  ];
}

export function renderMedications(report: Report): Html {
  const { t } = report.formatter.options;
  const table = renderTable({
    columns: [
      [t('vetReport.document.medicine'), 26],
      [t('vetReport.document.dose'), 40],
      [t('vetReport.document.adherence'), 34],
    ],
    rows: report.medications.map((medication) => listMedicationCells(medication, report)),
    emptyText: t(
      report.scope.kind === 'all' ? 'vetReport.document.noneRecorded' : 'vetReport.document.noneInScope',
    ),
  });
  return renderSection(t('vetReport.document.medications'), table);
}

function renderDueDate({ nextDueOn, trackingStopped }: ReportVaccine, { pet, formatter }: Report): Html {
  const { t, today } = formatter.options;
  if (trackingStopped || pet.archivedOn !== null)
    return html`${renderDetail(t('vetReport.document.notTracked'))}`;
  const state = getVaccineState(nextDueOn, today);
  const tag =
    state !== 'ok' && renderTag(t(`vetReport.document.${state}`), state === 'overdue' ? 'danger' : 'warning');
  return html`${formatter.formatDate(nextDueOn, 'medium')}${tag}`;
}

function listVaccineCells(vaccine: ReportVaccine, report: Report): Html[] {
  const { formatter } = report;
  const { t } = formatter.options;
  const name = vaccine.presetKey === null ? vaccine.customName : t(`vaccines.presets.${vaccine.presetKey}`);
  const earlierDates = vaccine.earlierDates.map((date, index) => [
    index > 0 && t('medications.listSeparator'),
    html`<span class="date">${formatter.formatDate(date, 'medium')}</span>`,
  ]);
  return [
    html`<strong>${name}</strong>${renderDetail(vaccine.note)}`,
    html`${formatter.formatDate(vaccine.givenOn, 'medium')}${renderDetail(vaccine.clinic)}`,
    renderDueDate(vaccine, report),
    html`<span class="muted">${earlierDates}</span>`,
  ];
}

export function renderVaccines(report: Report): Html {
  const { t } = report.formatter.options;
  const table = renderTable({
    columns: [
      [t('vetReport.document.vaccine'), 24],
      [t('vetReport.document.lastGiven'), 20],
      [t('vetReport.document.nextDue'), 26],
      [t('vetReport.document.otherDoses'), 30],
    ],
    rows: report.vaccines.map((vaccine) => listVaccineCells(vaccine, report)),
    emptyText: t('vetReport.document.noneRecorded'),
  });
  return renderSection(t('vetReport.document.vaccines'), table);
}
