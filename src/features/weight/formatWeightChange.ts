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
