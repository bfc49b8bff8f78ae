import Lightbulb from 'lucide-react-native/icons/lightbulb';
import WeightIcon from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { earlierWeightsQuery } from '../../data/repositories/weights';
import { formatDecimalInput } from '../../domain/numberInput';
import type { WeightEntry } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { DateField, Hint, NumberField, RowGroup } from '../../ui';
import {
  joinDetails,
  PetAvatar,
  RecordForm,
  RecordFormLoader,
  useCurrentPet,
  useDeleteWithUndo,
  useRecordForm,
  useRecordId,
} from '../common';
import { createWeightFormSchema, toEditableWeight } from './weightFormSchema';
import { describeChange } from './weightText';
import { WeightTrend } from './WeightTrend';

function WeightForm({ entry }: { entry: WeightEntry | null }): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const formatter = useFormatter();
  const deleteWithUndo = useDeleteWithUndo();
  const { decimalSeparator } = usePlatform().device.getLocale();
  const { today, weightUnit } = formatter.options;
  const id = useRecordId(entry);
  const schema = createWeightFormSchema(formatter, decimalSeparator, entry);
  const form = useRecordForm(schema, {
    kg: entry ? formatDecimalInput(toEditableWeight(entry.kg, weightUnit), decimalSeparator) : '',
    date: entry?.date ?? today,
  });
  const [weightText, date] = useWatch({ control: form.control, name: ['kg', 'date'] });
  const typedKg = schema.shape.kg.safeParse(weightText).data;
  const earlierWeights = useLiveQuery(
    earlierWeightsQuery,
    { petId: pet.id, id, date },
    { keepsPreviousResult: true },
  ).data;

  function getCaption(): string {
    if (earlierWeights === undefined) return '';
    const previous = earlierWeights.at(-1);
    if (previous === undefined) return t('weight.form.first', { name: pet.name });
    return joinDetails(
      t('weight.form.previous', { weight: formatter.formatWeight(previous.kg) }),
      typedKg === undefined
        ? formatter.formatRelativeDate(previous.date)
        : describeChange(typedKg, previous, formatter),
    );
  }

  return (
    <RecordForm
      form={form}
      title={t(entry ? 'weight.form.editTitle' : 'weight.form.addTitle')}
      pet={pet}
      save={(writer, values) => writer.save('weightEntries', { id, petId: pet.id, ...values })}
      onDelete={entry ? () => deleteWithUndo('weightEntries', id) : undefined}
    >
      <NumberField
        name="kg"
        label={t('weight.form.weight')}
        tone="health"
        icon={WeightIcon}
        suffix={formatter.formatWeightUnit()}
        picture={<PetAvatar pet={pet} size={72} />}
        caption={getCaption()}
        autoFocus={entry === null}
      />
      <RowGroup>
        <DateField name="date" label={t('weight.form.date')} />
      </RowGroup>
      {earlierWeights && (
        <WeightTrend
          weights={typedKg === undefined ? earlierWeights : [...earlierWeights, { id, date, kg: typedKg }]}
        />
      )}
      {entry === null && earlierWeights?.length === 0 && (
        <Hint icon={Lightbulb}>{t('weight.form.tip', { name: pet.name })}</Hint>
      )}
    </RecordForm>
  );
}

export function WeightEditScreen(): ReactElement {
  return <RecordFormLoader kind="weightEntries">{(entry) => <WeightForm entry={entry} />}</RecordFormLoader>;
}
