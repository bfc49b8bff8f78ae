import { toWeightPoints } from '../../../domain/weightUnits';
import { computeLineChartGeometry, formatDateTick } from '../../../ui/charts/lineChartGeometry';
import { LIGHT_COLORS as COLORS } from '../../../ui/tokens';
import { type Html, html } from './html';
import { renderSection, renderTable } from './parts';
import type { Report } from './report';

const CHART_SIZE = { width: 430, height: 170 };
const PLOT = { left: 40, top: 10, right: 406, bottom: 146 };
const RECENT_WEIGHT_COUNT = 6;
/** A longer series has a dot only at its last point. */
const MAX_DOT_COUNT = 30;

function renderChart({ weights, formatter }: Report): Html {
  const points = toWeightPoints(weights, formatter.options.weightUnit);
  const { linePath, areaPath, positions, valueTicks, dateTicks } = computeLineChartGeometry(points, PLOT);
  const dots = positions.length <= MAX_DOT_COUNT ? positions : positions.slice(-1);
  return html`<svg width="${CHART_SIZE.width}" height="${CHART_SIZE.height}">
    ${valueTicks.map(
      ({ value, y }) =>
        html`<line x1="${PLOT.left}" x2="${PLOT.right}" y1="${y}" y2="${y}" stroke="${COLORS.border}" />
          <text x="${PLOT.left - 10}" y="${y + 4}" text-anchor="end">${formatter.formatNumber(value)}</text>`,
    )}
    <path d="${areaPath}" fill="${COLORS.health}" fill-opacity="0.1" />
    <path d="${linePath}" fill="none" stroke="${COLORS.health}" stroke-width="1.6" stroke-linejoin="round" />
    ${dots.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2.6" fill="${COLORS.health}" />`)}
    ${dateTicks.map(
      (tick) =>
        html`<text x="${tick.x}" y="${PLOT.bottom + 18}" text-anchor="middle"
          >${formatDateTick(tick, formatter)}</text
        >`,
    )}
  </svg>`;
}

/** The chart, which needs two weights, beside the latest values. */
export function renderWeight(report: Report): Html {
  const { weights, latestWeight, formatter } = report;
  const { t } = formatter.options;
  const table = renderTable({
    columns: [
      [t('illness.entryForm.date'), 60],
      [t('illness.vetView.weight'), 40],
    ],
    rows: weights
      .slice(-RECENT_WEIGHT_COUNT)
      .reverse()
      .map(({ date, kg }) => [
        html`${formatter.formatDate(date, 'medium')}`,
        html`<strong>${formatter.formatWeight(kg)}</strong>`,
      ]),
    emptyText: t(latestWeight ? 'vetReport.document.noneInScope' : 'vetReport.document.noneRecorded'),
  });
  const section = renderSection(
    t('vetReport.document.weight', { unit: formatter.formatWeightUnit() }),
    html`<div class="weight">
      ${weights.length > 1 && renderChart(report)}
      <div class="recent">${table}</div>
    </div>`,
  );
  return html`<div class="unbroken">${section}</div>`;
}
