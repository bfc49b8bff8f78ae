/** The pieces that several sections of the document share. */
import type { IllnessCase } from '../../../domain/schemas';
import type { Formatter } from '../../../i18n/formatter';
import { type Html, html } from './html';

type TagTone = 'health' | 'warning' | 'danger' | 'map';

const STATUS_TONES: Record<IllnessCase['status'], TagTone> = {
  active: 'warning',
  chronic: 'map',
  recovered: 'health',
};

export function renderTag(label: string, tone: TagTone): Html {
  return html` <span class="tag ${tone}">${label}</span>`;
}

export function renderStatusTag(status: IllnessCase['status'], formatter: Formatter): Html {
  return renderTag(formatter.options.t(`illness.statuses.${status}`), STATUS_TONES[status]);
}

/** A secondary line, or nothing when `text` is absent. */
export function renderDetail(text: string | null): Html | null {
  return text ? html`<div class="muted">${text}</div>` : null;
}

export function renderSection(title: string, content: Html | null): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

interface TableOptions {
  /** The heading and the width in percent of each column. */
  columns: [heading: string, width: number][];
  rows: Html[][];
  emptyText: string;
}

/** A table whose heading repeats on each page. Without rows it is `emptyText`. */
export function renderTable({ columns, rows, emptyText }: TableOptions): Html | null {
  if (rows.length === 0) return renderDetail(emptyText);
  return html`<table>
    <thead>
      <tr>
        ${columns.map(([heading, width]) => html`<th style="width: ${width}%">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

/** A row with more markup than this may continue on the next page, instead of leaving a gap before it. */
const MAX_UNBROKEN_ROW_LENGTH = 1_500;

function renderRow(cells: Html[]): Html {
  const length = cells.reduce((sum, cell) => sum + cell.markup.length, 0);
  return html`<tr class="${length <= MAX_UNBROKEN_ROW_LENGTH && 'unbroken'}">
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}
