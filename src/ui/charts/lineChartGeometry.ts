/** The layout of a line chart. It has no React imports, so the vet report's HTML can draw it too. */
import { scaleLinear, type ScaleTime, scaleUtc } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import {
  type CalendarDate,
  fromUtcTimestamp,
  getYear,
  MILLISECONDS_PER_DAY,
  toUtcTimestamp,
} from '../../domain/dates';
import type { Formatter } from '../../i18n/formatter';

/** The least width of the column in which `thinPositions` keeps two positions. */
const COLUMN_WIDTH = 2;
/** The value axis spans at least this fraction of the highest value, so that noise does not look like a trend. */
const MIN_RELATIVE_SPAN = 0.1;
const VALUE_TICK_COUNT = 3;
/** A shorter date axis is labelled with days, even when its tick is the first of a month. */
const MIN_MONTH_AXIS_DAYS = 28;

export interface ChartPoint {
  date: CalendarDate;
  /** Positive. */
  value: number;
}

export interface Position {
  x: number;
  y: number;
}

interface DateTick {
  date: CalendarDate;
  x: number;
  unit: 'day' | 'month' | 'year';
}

/** The rectangle that the line may occupy. Tick labels go outside it. */
export interface PlotArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface LineChartGeometry {
  /** One for each point, in the same order. */
  positions: Position[];
  /** SVG path data. */
  linePath: string;
  areaPath: string;
  valueTicks: { value: number; y: number }[];
  dateTicks: DateTick[];
}

/** Keeps both ends and each column's highest and lowest position, in their original order. */
function thinPositions(positions: Position[]): Position[] {
  const columns = new Map<number, { highest: Position; lowest: Position }>();
  for (const position of positions) {
    const columnIndex = Math.floor(position.x / COLUMN_WIDTH);
    const column = columns.get(columnIndex);
    if (column === undefined) columns.set(columnIndex, { highest: position, lowest: position });
    else if (position.y < column.highest.y) column.highest = position;
    else if (position.y > column.lowest.y) column.lowest = position;
  }
  const keptPositions = new Set([positions[0], positions.at(-1)]);
  for (const { highest, lowest } of columns.values()) keptPositions.add(highest).add(lowest);
  return positions.filter((position) => keptPositions.has(position));
}

function computeValueDomain(points: readonly ChartPoint[]): [number, number] {
  const minValue = points.reduce((least, { value }) => Math.min(least, value), Infinity);
  const maxValue = points.reduce((greatest, { value }) => Math.max(greatest, value), 0);
  const padding = Math.max(0, maxValue * MIN_RELATIVE_SPAN - (maxValue - minValue)) / 2;
  return [minValue - padding, maxValue + padding];
}

function listTickDates(scale: ScaleTime<number, number>, maxCount: number): CalendarDate[] {
  // The argument of `ticks` is a hint: d3 may return more ticks, and ticks between midnights.
  for (let countHint = maxCount + 2; countHint > 0; countHint -= 1) {
    const timestamps = scale.ticks(countHint).map(Number);
    const midnights = timestamps.filter((timestamp) => timestamp % MILLISECONDS_PER_DAY === 0);
    if (midnights.length <= maxCount) return midnights.map(fromUtcTimestamp);
  }
  return [];
}

function listDateTicks(scale: ScaleTime<number, number>, maxCount: number): DateTick[] {
  const dates = listTickDates(scale, maxCount);
  const [start = 0, end = 0] = scale.domain().map(Number);
  const spansMonths = end - start >= MIN_MONTH_AXIS_DAYS * MILLISECONDS_PER_DAY;
  const areMonthStarts = spansMonths && dates.every((date) => date.endsWith('-01'));
  return dates.map((date) => {
    const startedUnit = date.endsWith('-01-01') ? 'year' : 'month';
    return { date, x: scale(toUtcTimestamp(date)), unit: areMonthStarts ? startedUnit : 'day' };
  });
}

/** Lays out `points`, which are oldest first, inside `plot`. Points of a single date are centred. */
export function computeLineChartGeometry(
  points: readonly ChartPoint[],
  plot: PlotArea,
  maxDateTickCount = 5,
): LineChartGeometry {
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint)
    return { positions: [], linePath: '', areaPath: '', valueTicks: [], dateTicks: [] };

  const dateScale = scaleUtc(
    [toUtcTimestamp(firstPoint.date), toUtcTimestamp(lastPoint.date)],
    [plot.left, plot.right],
  );
  const valueScale = scaleLinear(computeValueDomain(points), [plot.bottom, plot.top]).nice(VALUE_TICK_COUNT);
  const positions = points.map(({ date, value }) => ({
    x: dateScale(toUtcTimestamp(date)),
    y: valueScale(value),
  }));
  const vertices = thinPositions(positions).map(({ x, y }): [number, number] => [x, y]);
  return {
    positions,
    linePath: line().curve(curveMonotoneX)(vertices) ?? '',
    areaPath: area().y0(plot.bottom).curve(curveMonotoneX)(vertices) ?? '',
    valueTicks: valueScale.ticks(VALUE_TICK_COUNT).map((value) => ({ value, y: valueScale(value) })),
    dateTicks: listDateTicks(dateScale, maxDateTickCount),
  };
}

/** Returns the index of the position nearest to `x`. The later of two equally near positions wins. */
export function findNearestIndex(positions: readonly Position[], x: number): number {
  let nearest = { index: 0, distance: Infinity };
  positions.forEach((position, index) => {
    const distance = Math.abs(position.x - x);
    if (distance <= nearest.distance) nearest = { index, distance };
  });
  return nearest.index;
}

export function formatDateTick({ date, unit }: DateTick, formatter: Formatter): string {
  if (unit === 'year') return String(getYear(date));
  return formatter.formatDate(date, unit === 'month' ? 'shortMonth' : 'mediumWithoutYear');
}
