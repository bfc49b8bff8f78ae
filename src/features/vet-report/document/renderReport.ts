import { joinDetails } from '../../common';
import { renderConditions, renderCurrentMedications, renderOtherMedications } from './healthTables';
import { html } from './html';
import { renderHeader, renderIdentity } from './identity';
import type { Report } from './report';
import { createStyles } from './styles';
import { renderPhotoOmissions, renderPhotos, renderTimeline } from './timeline';
import { renderVaccineHistory, renderVaccines } from './vaccines';
import { renderWeight } from './weight';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** Returns a self-contained HTML document for A4 pages. What is true today comes first, and the history follows. */
export function renderReport(report: Report): string {
  const { pet, formatter } = report;
  const { t, today, languageTag } = formatter.options;
  const title = joinDetails(pet.name, t('vetReport.title'), formatter.formatDate(today, 'medium'));
  const head = html`<meta charset="utf-8" />
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
    <title>${title}</title>`;
  const source = t('vetReport.document.source', { appName: t('common.appName') });
  const sections = [
    renderHeader(report),
    renderIdentity(report),
    renderConditions(report),
    renderCurrentMedications(report),
    renderVaccines(report),
    renderWeight(report),
    renderTimeline(report),
    renderPhotoOmissions(report),
    renderOtherMedications(report),
    renderVaccineHistory(report),
    html`<p class="source muted">${source}</p>`,
    renderPhotos(report),
  ];
  const body = html`<body lang="${languageTag}">
    ${sections}
  </body>`;
  return `<!doctype html><html><head>${head.markup}<style>${createStyles(title)}</style></head>${body.markup}</html>`;
}
