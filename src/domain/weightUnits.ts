import type { CalendarDate } from './dates';
import type { WeightUnit } from './schemas';

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, jin: 0.5, lb: 0.45359237 };

export function toKilograms(value: number, unit: WeightUnit): number {
  return value * KILOGRAMS_PER_UNIT[unit];
}

export function fromKilograms(kg: number, unit: WeightUnit): number {
  return kg / KILOGRAMS_PER_UNIT[unit];
}

/** Returns the points of a chart of `weights`, with values in `unit`. */
export function toWeightPoints(
  weights: { date: CalendarDate; kg: number }[],
  unit: WeightUnit,
): { date: CalendarDate; value: number }[] {
  return weights.map(({ date, kg }) => ({ date, value: fromKilograms(kg, unit) }));
}

export interface RoundedWeight {
  value: number;
  /** The number of decimals to display. */
  digitCount: number;
}

/** Rounds half up, after removing the binary error that would round 4.35 down. */
export function roundToDecimals(value: number, digitCount: number): number {
  const factor = 10 ** digitCount;
  return Math.round(Number((value * factor).toPrecision(12))) / factor;
}

/** Converts `kg` to `unit` as it is displayed: one decimal, and two below 1. */
export function roundWeight(kg: number, unit: WeightUnit): RoundedWeight {
  const value = fromKilograms(kg, unit);
  const digitCount = Math.abs(roundToDecimals(value, 2)) < 1 ? 2 : 1;
  return { value: roundToDecimals(value, digitCount), digitCount };
}

/** Subtracts the displayed values, so that a change always agrees with the two figures beside it. */
export function computeWeightChange(kg: number, previousKg: number, unit: WeightUnit): RoundedWeight {
  const current = roundWeight(kg, unit);
  const previous = roundWeight(previousKg, unit);
  const digitCount = Math.max(current.digitCount, previous.digitCount);
  return { value: roundToDecimals(current.value - previous.value, digitCount), digitCount };
}
