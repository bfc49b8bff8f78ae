import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { latestWeightQuery } from '../../data/repositories/weights';
import { formatDecimalInput } from '../../domain/numberInput';
import type { WeightEntry } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { DateField, Hint, NumberField, RowGroup } from '../../ui';
import { RecordForm, RecordFormLoader, useCurrentPet, useDeleteWithUndo, useRecordForm } from '../common';
import { createWeightFormSchema, toEditableWeight } from './weightFormSchema';

function LatestWeightHint(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const latest = useLiveQuery(latestWeightQuery, useCurrentPet().id).data;
  if (!latest) return null;
  return (
    <Hint>
      {t('weight.form.latestHint', {
        weight: formatter.formatWeight(latest.kg),
        date: formatter.formatCompactDate(latest.date),
      })}
    </Hint>
  );
}

function WeightForm({ entry }: { entry: WeightEntry | null }): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const formatter = useFormatter();
  const deleteWithUndo = useDeleteWithUndo();
  const { decimalSeparator } = usePlatform().device.getLocale();
  const { today, weightUnit } = formatter.options;
  const form = useRecordForm(createWeightFormSchema(formatter, decimalSeparator, entry), {
    kg: entry ? formatDecimalInput(toEditableWeight(entry.kg, weightUnit), decimalSeparator) : '',
    date: entry?.date ?? today,
  });

  return (
    <RecordForm
      form={form}
      title={t(entry ? 'weight.form.editTitle' : 'weight.form.addTitle')}
      pet={pet}
      save={(writer, values) => writer.save('weightEntries', { id: entry?.id, petId: pet.id, ...values })}
      onDelete={entry ? () => deleteWithUndo('weightEntries', entry.id) : undefined}
    >
      <NumberField
        name="kg"
        label={t('weight.form.weight')}
        suffix={formatter.formatWeightUnit()}
        autoFocus={entry === null}
      />
      <RowGroup>
        <DateField name="date" label={t('weight.form.date')} />
      </RowGroup>
      {entry === null && <LatestWeightHint />}
    </RecordForm>
  );
}

export function WeightEditScreen(): ReactElement {
  return <RecordFormLoader kind="weightEntries">{(entry) => <WeightForm entry={entry} />}</RecordFormLoader>;
}
