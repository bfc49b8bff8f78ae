import type { IllnessEvent } from '../../../data/repositories/illness';
import { listRegimens } from '../../../domain/medications/regimens';
import { describeSchedule } from '../../../i18n/describeMedication';
import { joinDetails } from '../../common';
import { describeCasePeriod } from '../../illness';
import { getEventPhotoUris } from '../reportPhotos';
import { type Html, html } from './html';
import { renderDetail, renderSection, renderStatusTag, renderTable } from './parts';
import type { Report } from './report';

function getCaseTitle(event: IllnessEvent): string | null {
  return event.kind === 'case' ? event.illnessCase.title : event.caseTitle;
}

function getEventLabel(event: IllnessEvent, { formatter }: Report): string {
  const { t } = formatter.options;
  if (event.kind === 'entry') return t(`illness.entryTypes.${event.entry.type}`);
  return t(event.kind === 'case' ? 'illness.vetView.caseStarted' : 'vetReport.document.scheduleStarted');
}

function renderEventText(event: IllnessEvent, { formatter }: Report): Html {
  if (event.kind === 'entry') return html`${event.entry.text}`;
  if (event.kind === 'schedule') {
    const { schedule } = event;
    const firstRegimen = listRegimens(schedule).at(-1) ?? schedule;
    return html`${joinDetails(schedule.name, describeSchedule(firstRegimen, formatter))}`;
  }
  const { illnessCase } = event;
  const hasEnd = illnessCase.status === 'recovered' && illnessCase.endedOn !== null;
  const period = describeCasePeriod(illnessCase, formatter, { alwaysShowsYear: true });
  return html`${illnessCase.notes}${hasEnd && renderDetail(period)}`;
}

/** `Photo 2 · Photo 3 · 1 photo not included`. */
function describePhotos(event: IllnessEvent, { photos, formatter }: Report): string {
  const { t } = formatter.options;
  const indexes = getEventPhotoUris(event).map((uri) =>
    photos.included.findIndex(({ photoUri }) => photoUri === uri),
  );
  const absentCount = indexes.filter((index) => index < 0).length;
  return joinDetails(
    ...indexes.map((index) => index >= 0 && t('vetReport.document.photoNumber', { number: index + 1 })),
    absentCount > 0 && t('vetReport.document.photosNotIncluded', { count: absentCount }),
  );
}

export function renderTimeline(report: Report): Html {
  const { events, scope, formatter } = report;
  const { t } = formatter.options;
  const table = renderTable({
    columns: [
      [t('illness.entryForm.date'), 16],
      [t('illness.caseForm.title'), 21],
      [t('illness.entryForm.type'), 16],
      [t('illness.caseForm.notes'), 47],
    ],
    rows: events.map((event) => [
      html`<span class="date">${formatter.formatDate(event.date, 'medium')}</span>`,
      html`<strong>${getCaseTitle(event)}</strong
        >${event.kind === 'case' && renderStatusTag(event.illnessCase.status, formatter)}`,
      html`${getEventLabel(event, report)}`,
      html`${renderEventText(event, report)}${renderDetail(describePhotos(event, report))}`,
    ]),
    emptyText: t(scope.kind === 'all' ? 'vetReport.document.noneRecorded' : 'vetReport.document.noneInScope'),
  });
  return renderSection(t('vetReport.document.timeline'), table);
}

/** Says which photos the report lacks, and why. */
export function renderPhotoOmissions({ photos: { omittedCount, missingCount }, formatter }: Report): Html {
  const { t } = formatter.options;
  const omitted =
    omittedCount > 0 && html`<p>${t('vetReport.document.omittedPhotos', { count: omittedCount })}</p>`;
  const missing =
    missingCount > 0 && html`<p>${t('vetReport.document.missingPhotos', { count: missingCount })}</p>`;
  return html`${omitted}${missing}`;
}

export function renderPhotos(report: Report): Html | null {
  const { photos, formatter } = report;
  const { t } = formatter.options;
  if (photos.included.length === 0) return null;
  const figures = photos.included.map(({ event, dataUri }, index) => {
    const caption = joinDetails(
      formatter.formatDate(event.date, 'medium'),
      getCaseTitle(event),
      getEventLabel(event, report),
    );
    return html`<figure>
      <figcaption>
        <strong>${t('vetReport.document.photoNumber', { number: index + 1 })}</strong> · ${caption}
      </figcaption>
      <img src="${dataUri}" alt="" />
    </figure>`;
  });
  return html`<section class="photos">
    <h2>${t('vetReport.document.photos')}</h2>
    ${figures}
  </section>`;
}
