import type { WeightUnit } from './schemas';

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, jin: 0.5, lb: 0.45359237 };

export function toKilograms(value: number, unit: WeightUnit): number {
  return value * KILOGRAMS_PER_UNIT[unit];
}

export function fromKilograms(kg: number, unit: WeightUnit): number {
  return kg / KILOGRAMS_PER_UNIT[unit];
}
