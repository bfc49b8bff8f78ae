import type { ReportVaccine } from '../../../data/repositories/vetReport';
import type { CalendarDate } from '../../../domain/dates';
import { getVaccineState } from '../../../domain/vaccines';
import { getVaccineName } from '../../vaccines';
import { type Html, html } from './html';
import { renderDetail, renderSection, renderTable, renderTag } from './parts';
import type { Report } from './report';

/** A vaccine with more earlier doses has them all in the history section, so that the due dates stay on page one. */
const MAX_INLINE_DATE_COUNT = 4;

function renderName(vaccine: ReportVaccine, { formatter }: Report): Html {
  return html`<strong>${getVaccineName(vaccine, formatter.options.t)}</strong>`;
}

function renderDates(dates: CalendarDate[], { formatter }: Report): Html {
  const items = dates.map((date, index) => [
    index > 0 && formatter.options.t('medications.listSeparator'),
    html`<span class="date">${formatter.formatDate(date, 'medium')}</span>`,
  ]);
  return html`<span class="muted">${items}</span>`;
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
  const { earlierDates } = vaccine;
  const historyReference = formatter.options.t('vetReport.document.seeHistory', {
    number: earlierDates.length,
  });
  return [
    html`${renderName(vaccine, report)}${renderDetail(vaccine.note)}`,
    html`${formatter.formatDate(vaccine.givenOn, 'medium')}${renderDetail(vaccine.clinic)}`,
    renderDueDate(vaccine, report),
    earlierDates.length > MAX_INLINE_DATE_COUNT
      ? html`${renderDetail(historyReference)}`
      : renderDates(earlierDates, report),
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

export function renderVaccineHistory(report: Report): Html | null {
  const vaccines = report.vaccines.filter(({ earlierDates }) => earlierDates.length > MAX_INLINE_DATE_COUNT);
  if (vaccines.length === 0) return null;
  const paragraphs = vaccines.map(
    (vaccine) =>
      html`<p>${renderName(vaccine, report)}<br />${renderDates(vaccine.earlierDates, report)}</p>`,
  );
  return renderSection(report.formatter.options.t('vetReport.document.vaccineHistory'), html`${paragraphs}`);
}
