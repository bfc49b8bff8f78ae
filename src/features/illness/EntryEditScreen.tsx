import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDraftKey } from '../../data/repositories/drafts';
import { ILLNESS_ENTRY_TYPES, type IllnessCase, type IllnessEntry } from '../../domain/schemas';
import { ChoiceField, DateField, RowGroup, SwitchField, Text, TextField } from '../../ui';
import {
  PhotoField,
  RecordDetailLoader,
  RecordForm,
  RecordFormLoader,
  useCurrentDate,
  useCurrentPet,
  useDeleteWithUndo,
  useRecordForm,
} from '../common';
import { canMarkRecovered, createEntryFormSchema } from './illnessFormSchema';

interface EntryFormProps {
  illnessCase: IllnessCase;
  entry: IllnessEntry | null;
  /** Starts as a recovery note that also marks the case as recovered. */
  closesCase: boolean;
}

function EntryForm({ illnessCase, entry, closesCase }: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const today = useCurrentDate();
  const deleteWithUndo = useDeleteWithUndo();
  const form = useRecordForm(createEntryFormSchema(today, illnessCase, entry), {
    type: entry?.type ?? (closesCase ? 'recovery' : 'check'),
    date: entry?.date ?? today,
    text: entry?.text ?? '',
    photoUris: entry?.photoUris ?? [],
    marksRecovered: closesCase,
  });
  const type = useWatch({ control: form.control, name: 'type' });

  return (
    <RecordForm
      form={form}
      title={t(entry ? 'illness.entryForm.editTitle' : 'illness.entryForm.addTitle')}
      pet={pet}
      draftKey={getDraftKey('illnessEntries', entry, illnessCase.id)}
      save={async (writer, { marksRecovered, ...values }) => {
        await writer.save('illnessEntries', { id: entry?.id, caseId: illnessCase.id, ...values });
        if (marksRecovered)
          await writer.save('illnessCases', {
            ...illnessCase,
            status: 'recovered',
            recoveredOn: values.date,
          });
      }}
      onDelete={entry ? () => deleteWithUndo('illnessEntries', entry.id) : undefined}
    >
      <Text variant="heading" numberOfLines={2} maxScale={1.3} style={{ paddingHorizontal: 4 }}>
        {illnessCase.title}
      </Text>
      <ChoiceField
        name="type"
        variant="segments"
        label={t('illness.entryForm.type')}
        options={ILLNESS_ENTRY_TYPES.map((value) => ({
          value,
          label: t(`illness.entryTypes.${value}`),
        }))}
      />
      <RowGroup>
        <DateField name="date" label={t('illness.entryForm.date')} />
        <TextField
          name="text"
          multiline
          label={t('illness.entryForm.text')}
          placeholder={t(`illness.entryForm.placeholders.${type}`)}
        />
        {canMarkRecovered(illnessCase, type) && (
          <SwitchField name="marksRecovered" label={t('illness.entryForm.marksRecovered')} />
        )}
      </RowGroup>
      <PhotoField />
    </RecordForm>
  );
}

export function EntryEditScreen(): ReactElement {
  const { caseId = '', closesCase } = useLocalSearchParams<{ caseId?: string; closesCase?: string }>();
  return (
    <RecordFormLoader kind="illnessEntries">
      {(entry) => (
        <RecordDetailLoader kind="illnessCases" id={entry?.caseId ?? caseId}>
          {(illnessCase) => (
            <EntryForm illnessCase={illnessCase} entry={entry} closesCase={closesCase === 'true'} />
          )}
        </RecordDetailLoader>
      )}
    </RecordFormLoader>
  );
}
