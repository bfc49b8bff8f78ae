import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays } from '../../../domain/dates';
import { listPresetKeys } from '../../../domain/vaccines';
import { ChoiceField, DateField, RowGroup, Section, TextField } from '../../../ui';
import { PhotoField } from '../../common';
import { CustomNameField } from './CustomNameField';
import type { DoseFormValues } from './doseFormSchema';
import { computeDueDate, type DoseFormContext } from './dueDateOptions';
import { IntervalChoice } from './IntervalChoice';
import { ReminderHint } from './ReminderHint';
import { Suggestions } from './Suggestions';

export function DoseFields({
  context,
  clinics,
}: {
  context: DoseFormContext;
  clinics: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, formState } = useFormContext<DoseFormValues>();
  const values = useWatch({ control, compute: (formValues: DoseFormValues) => formValues });
  const { pet, currentDoses } = context;
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  // A preset that the pet has had stays on offer after its species is corrected.
  const presetKeys = new Set([
    ...listPresetKeys(pet.species),
    ...currentDoses.flatMap((dose) => dose.presetKey ?? []),
  ]);

  function updateDueDate(): void {
    setValue('nextDueOn', computeDueDate(getValues(), context), changeOptions);
  }

  function changeDueRule(dueRule: DoseFormValues['dueRule']): void {
    setValue('dueRule', dueRule);
    updateDueDate();
  }

  function handleVaccineChange(): void {
    if (getValues('dueRule') !== 'manual') changeDueRule(null);
  }

  function handlePresetChange(presetKey: DoseFormValues['presetKey']): void {
    if (presetKey === values.presetKey) return;
    setValue('customName', '');
    handleVaccineChange();
  }

  return (
    <>
      <ChoiceField
        name="presetKey"
        label={t('vaccines.form.vaccine')}
        options={[
          ...[...presetKeys].map((value) => ({ value, label: t(`vaccines.presets.${value}`) })),
          { value: null, label: t('vaccines.form.other') },
        ]}
        onChanged={handlePresetChange}
      />
      <CustomNameField
        isVisible={values.presetKey === null}
        currentDoses={currentDoses}
        onSuggestionSelected={handleVaccineChange}
      />
      <Section title={t('vaccines.form.dates')}>
        <RowGroup>
          <DateField name="givenOn" label={t('vaccines.form.givenOn')} onChanged={updateDueDate} />
          <DateField
            name="nextDueOn"
            label={t('vaccines.form.nextDueOn')}
            allowsFuture
            minimumDate={addDays(values.givenOn, 1)}
            onChanged={() => changeDueRule('manual')}
          />
        </RowGroup>
        <IntervalChoice values={values} context={context} onChange={changeDueRule} />
        <ReminderHint values={values} context={context} />
      </Section>
      <Section title={t('vaccines.form.details')}>
        <RowGroup>
          <View>
            <TextField
              name="clinic"
              label={t('vaccines.form.clinic')}
              placeholder={t('vaccines.form.clinicPlaceholder')}
              autoCapitalize="words"
              returnKeyType="next"
            />
            <Suggestions
              candidates={pet.vetName ? [...clinics, pet.vetName] : clinics}
              text={values.clinic}
              onSelect={(clinic) => setValue('clinic', clinic, changeOptions)}
            />
          </View>
          <TextField
            name="note"
            label={t('vaccines.form.note')}
            placeholder={t('vaccines.form.notePlaceholder')}
            multiline
          />
        </RowGroup>
      </Section>
      <PhotoField label={t('vaccines.form.photos')} />
    </>
  );
}
