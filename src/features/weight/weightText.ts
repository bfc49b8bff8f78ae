import type { Weight } from '../../data/repositories/weights';
import { computeWeightChange } from '../../domain/weightUnits';
import type { Formatter } from '../../i18n/formatter';

/** Returns the signed change in the current unit, such as `−0.2`, or null when the displayed weights are equal. */
export function formatWeightChange(kg: number, previousKg: number, formatter: Formatter): string | null {
  const { value, digitCount } = computeWeightChange(kg, previousKg, formatter.options.weightUnit);
  if (value === 0) return null;
  const magnitude = formatter.formatNumber(Math.abs(value), {
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

/** Returns a phrase such as `−0.2 since 8 Mar`. */
export function describeChange(kg: number, previous: Weight, formatter: Formatter): string {
  const { t } = formatter.options;
  const change = formatWeightChange(kg, previous.kg, formatter);
  const date = formatter.formatCompactDate(previous.date, 'medium');
  return change === null ? t('weight.unchangedSince', { date }) : t('weight.changeSince', { change, date });
}

/** Returns the text equivalent of a chart of `weights`, which are oldest first and end with `latest`. */
export function describeChart(weights: Weight[], latest: Weight, formatter: Formatter): string {
  return formatter.options.t('weight.chart', {
    from: formatter.formatDate((weights[0] ?? latest).date),
    to: formatter.formatDate(latest.date),
    lowest: formatter.formatWeight(weights.reduce((least, { kg }) => Math.min(least, kg), latest.kg)),
    highest: formatter.formatWeight(weights.reduce((greatest, { kg }) => Math.max(greatest, kg), latest.kg)),
  });
}
