import * as z from 'zod';

import { defineDecimalInput, definePastDateInput } from '../../domain/formFields';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG, type WeightEntry, type WeightUnit } from '../../domain/schemas';
import { encodeIssue } from '../../domain/validation';
import { fromKilograms, roundToDecimals, toKilograms } from '../../domain/weightUnits';
import type { Formatter } from '../../i18n/formatter';

const MAX_EXACT_DECIMALS = 6;
const CONVERTED_DECIMALS = 3;

/** Returns `kg` in `unit` exactly, or to three decimals when the conversion does not terminate. */
export function toEditableWeight(kg: number, unit: WeightUnit): number {
  const value = fromKilograms(kg, unit);
  const exactValue = roundToDecimals(value, MAX_EXACT_DECIMALS);
  const isExact = exactValue === Number(value.toPrecision(12));
  return isExact ? exactValue : roundToDecimals(value, CONVERTED_DECIMALS);
}

/** The bounds are rounded inwards, so that both are accepted when typed. */
function formatAllowedRange(formatter: Formatter): string {
  const { weightUnit } = formatter.options;
  const minValue = Math.ceil(fromKilograms(MIN_WEIGHT_KG * 100, weightUnit)) / 100;
  const maxValue = Math.floor(fromKilograms(MAX_WEIGHT_KG * 100, weightUnit)) / 100;
  return `${formatter.formatNumber(minValue)}–${formatter.formatNumber(maxValue)} ${formatter.formatWeightUnit()}`;
}

/** The `kg` field holds text in the current unit, and parses to kilograms. */
export function createWeightFormSchema(
  formatter: Formatter,
  decimalSeparator: string,
  storedEntry: WeightEntry | null,
) {
  const { today, weightUnit } = formatter.options;
  return z.object({
    date: definePastDateInput(today, storedEntry?.date),
    kg: defineDecimalInput(decimalSeparator)
      .transform((value) =>
        storedEntry && value === toEditableWeight(storedEntry.kg, weightUnit)
          ? storedEntry.kg
          : toKilograms(value, weightUnit),
      )
      .refine(
        (kg) => kg >= MIN_WEIGHT_KG && kg <= MAX_WEIGHT_KG,
        encodeIssue('weightOutOfRange', formatAllowedRange(formatter)),
      ),
  });
}
