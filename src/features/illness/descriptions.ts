import type { CaseSummary } from '../../data/repositories/illness';
import { type CalendarDate, countDaysBetween } from '../../domain/dates';
import type { DosingPeriod, MedicationSchedule, Pet } from '../../domain/schemas';
import { describeSchedule, describeScheduleDates } from '../../i18n/describeMedication';
import type { Formatter } from '../../i18n/formatter';
import { joinDetails } from '../common';

/** `3 May to 17 May · 15 days`, or `Since 22 March 2025`. `formatDate` defaults to omitting the current year. */
export function describeCasePeriod(
  { status, startedOn, endedOn }: CaseSummary,
  formatter: Formatter,
  formatDate = (date: CalendarDate): string => formatter.formatCompactDate(date, 'medium'),
): string {
  const { t } = formatter.options;
  const from = formatDate(startedOn);
  if (status !== 'recovered') return t('illness.since', { date: from });
  if (endedOn === null || endedOn < startedOn) return t('illness.started', { date: from });
  return joinDetails(
    endedOn === startedOn ? from : t('illness.period', { from, to: formatDate(endedOn) }),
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

/** The dates of the schedule's latest dose settings, or of the whole schedule when it ended before they applied. */
export function describeCurrentPeriodDates(schedule: MedicationSchedule, formatter: Formatter): string {
  const { startsOn, endsOn, effectiveFrom, earlierPeriods } = schedule;
  const hasChanged =
    earlierPeriods.length > 0 && effectiveFrom !== null && effectiveFrom <= (endsOn ?? effectiveFrom);
  return describeScheduleDates({ startsOn: hasChanged ? effectiveFrom : startsOn, endsOn }, formatter);
}

/** `Earlier: 1 unit · Every day at 8:00 · 3 May 2026 to 16 May 2026`. */
export function describeEarlierPeriod(period: DosingPeriod, formatter: Formatter): string {
  const dates = describeScheduleDates({ startsOn: period.from, endsOn: period.to }, formatter);
  return formatter.options.t('illness.earlierDose', {
    details: joinDetails(describeSchedule(period, formatter), dates),
  });
}
