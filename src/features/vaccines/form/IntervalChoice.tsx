import type { TFunction } from 'i18next';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '../../../domain/dates';
import { Banner, ChipGroup } from '../../../ui';
import type { DoseFormValues, IntervalRule } from './doseFormSchema';
import { type DoseFormContext, listIntervalOptions } from './dueDateOptions';

const DAYS_PER_YEAR = 365;

/** Uses whole years or weeks where `dayCount` allows it. */
function formatDuration(dayCount: number, t: TFunction): string {
  const yearCount = Math.floor(dayCount / DAYS_PER_YEAR);
  const maxLeapDayCount = Math.ceil(yearCount / 4);
  if (dayCount % DAYS_PER_YEAR <= maxLeapDayCount)
    return t('vaccines.form.duration.year', { count: yearCount });
  return dayCount % 7 === 0
    ? t('vaccines.form.duration.week', { count: dayCount / 7 })
    : t('vaccines.form.duration.day', { count: dayCount });
}

interface IntervalChoiceProps {
  values: DoseFormValues;
  context: DoseFormContext;
  onChange(rule: IntervalRule): void;
}

/** Offers the intervals for the due date, and explains a young animal's. It is hidden when there is no choice. */
export function IntervalChoice({ values, context, onChange }: IntervalChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const options = listIntervalOptions(values, context);
  const selectedOption = options.find(
    ({ intervalDays }) => addDays(values.givenOn, intervalDays) === values.nextDueOn,
  );
  if (options.every((option) => option === selectedOption && option.rule === 'standard')) return null;

  const reason = options[0]?.reason;
  return (
    <>
      <ChipGroup
        label={t('vaccines.form.interval')}
        options={options.map(({ rule, intervalDays }) => ({
          value: rule,
          label: t(`vaccines.form.intervals.${rule}`, { duration: formatDuration(intervalDays, t) }),
        }))}
        value={selectedOption?.rule}
        onChange={(rule) => rule && onChange(rule)}
      />
      {reason && (
        <Banner
          tone="primary"
          icon={PawPrint}
          message={t('vaccines.form.youngAdvice', { reason: t(`vaccines.form.youngReasons.${reason}`) })}
        />
      )}
    </>
  );
}
