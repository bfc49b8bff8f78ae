import type { CaseSummary } from '../../data/repositories/illness';
import { countDaysBetween, getYear } from '../../domain/dates';
import type { Regimen } from '../../domain/medications/regimens';
import type { Pet } from '../../domain/schemas';
import { describeSchedule, describeScheduleDates } from '../../i18n/describeMedication';
import type { Formatter } from '../../i18n/formatter';
import { joinDetails } from '../common';

/** `3 May to 17 May · 15 days`, or `Since 22 Mar 2025`. The year is omitted when all dates are in the current one. */
export function describeCasePeriod(
  { status, startedOn, endedOn }: CaseSummary,
  formatter: Formatter,
  { alwaysShowsYear = false } = {},
): string {
  const { t, today } = formatter.options;
  const style = alwaysShowsYear || getYear(startedOn) !== getYear(today) ? 'medium' : 'mediumWithoutYear';
  const from = formatter.formatDate(startedOn, style);
  if (status !== 'recovered') return t('illness.since', { date: from });
  if (endedOn === null || endedOn < startedOn) return t('illness.started', { date: from });
  return joinDetails(
    endedOn === startedOn ? from : t('illness.period', { from, to: formatter.formatDate(endedOn, style) }),
    t('illness.dayCount', { count: countDaysBetween(startedOn, endedOn) + 1 }),
  );
}

/** `Female · Neutered` in a vet's terms. It is empty when neither is known. */
export function describeSex({ sex, neutered }: Pet, formatter: Formatter): string {
  const { t } = formatter.options;
  return joinDetails(
    sex !== 'unknown' && t(`illness.vetView.sexes.${sex}`),
    neutered !== null && t(neutered ? 'illness.vetView.neutered' : 'illness.vetView.notNeutered'),
  );
}

/** The weight in kilograms, by which vets dose, when the owner uses another unit. Otherwise null. */
export function describeKilograms(kg: number, formatter: Formatter): string | null {
  const { t, weightUnit } = formatter.options;
  if (weightUnit === 'kg') return null;
  return `${formatter.formatNumber(kg, { maximumFractionDigits: 2 })} ${t('common.weightUnit.kg')}`;
}

/** `Earlier: 1 unit · Every day at 8:00 · 3 May 2026 to 16 May 2026`. */
export function describeEarlierRegimen(regimen: Regimen, formatter: Formatter): string {
  return formatter.options.t('illness.earlierDose', {
    details: joinDetails(describeSchedule(regimen, formatter), describeScheduleDates(regimen, formatter)),
  });
}
