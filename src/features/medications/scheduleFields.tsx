import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CalendarDate, TimeOfDay } from '../../domain/dates';
import type { Medication } from '../../domain/medications/doses';
import { suggestNextDoseDate } from '../../domain/medications/revisions';
import { MAX_DAILY_DOSE_COUNT } from '../../domain/schemas';
import { usePlatform } from '../../platform/PlatformContext';
import {
  Button,
  ChoiceField,
  Column,
  DateRow,
  FieldFrame,
  RowGroup,
  Section,
  TextField,
  TimeRow,
  useField,
} from '../../ui';
import { useCurrentDate } from '../common';
import { createIntervalInput, type MedicationFormValues } from './medicationFormSchema';

const ALL_HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);
/** An added time starts as the first of these that is not in use. */
const SUGGESTED_TIMES = ['20:00', '08:00', '14:00', ...ALL_HOURS];

export function TimesField(): ReactElement {
  const { t } = useTranslation();
  const field = useField<TimeOfDay[]>('times');
  const times = field.value;
  return (
    <FieldFrame field={field}>
      <Section title={t('medications.form.times')}>
        <RowGroup>
          {times.map((time, index) => (
            <TimeRow
              key={index}
              label={t('medications.form.time', { number: index + 1 })}
              value={time}
              onChange={(newTime) =>
                field.onChange(times.map((oldTime, timeIndex) => (timeIndex === index ? newTime : oldTime)))
              }
              onClear={
                times.length > 1
                  ? () => field.onChange(times.filter((_, timeIndex) => timeIndex !== index))
                  : undefined
              }
            />
          ))}
          {times.length < MAX_DAILY_DOSE_COUNT && (
            <Button
              variant="plain"
              icon={Plus}
              label={t('medications.form.addTime')}
              onPress={() =>
                field.onChange([...times, SUGGESTED_TIMES.find((time) => !times.includes(time)) ?? '00:00'])
              }
            />
          )}
        </RowGroup>
      </Section>
    </FieldFrame>
  );
}

/** Shows the suggested date until the owner picks one. */
function NextDoseField({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const today = useCurrentDate();
  const field = useField<CalendarDate | null>('nextDoseOn');
  const intervalText = useWatch<MedicationFormValues, 'intervalDays'>({ name: 'intervalDays' });
  const intervalDays = createIntervalInput(device.getLocale().decimalSeparator).safeParse(intervalText).data;
  return (
    <DateRow
      allowsFuture
      label={t('medications.form.nextDose')}
      minimumDate={today}
      value={field.value ?? (intervalDays ? suggestNextDoseDate(medication, intervalDays, today) : null)}
      onChange={field.onChange}
    />
  );
}

/** `medicationWithHistory` adds the date of the next dose, because its start date can no longer move the rhythm. */
export function FrequencyFields({
  medicationWithHistory,
}: {
  medicationWithHistory: Medication | null;
}): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<MedicationFormValues>();
  const frequency = useWatch<MedicationFormValues, 'frequency'>({ name: 'frequency' });
  return (
    <Column gap={8}>
      <ChoiceField
        name="frequency"
        variant="segments"
        label={t('medications.form.frequency')}
        options={[
          { value: 'daily', label: t('medications.form.daily') },
          { value: 'interval', label: t('medications.form.interval') },
        ]}
        onChanged={(value) => {
          if (value === frequency) return;
          setValue('intervalDays', value === 'daily' ? '1' : '2', { shouldValidate: true });
          setValue('nextDoseOn', null);
        }}
      />
      {frequency === 'interval' && (
        <RowGroup>
          <TextField name="intervalDays" label={t('medications.form.intervalDays')} inputMode="numeric" />
          {medicationWithHistory && <NextDoseField medication={medicationWithHistory} />}
        </RowGroup>
      )}
    </Column>
  );
}
