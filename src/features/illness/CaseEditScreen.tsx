import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDraftKey } from '../../data/repositories/drafts';
import { ILLNESS_STATUSES, type IllnessCase } from '../../domain/schemas';
import { ChoiceField, DateField, RowGroup, TextField } from '../../ui';
import {
  PhotoField,
  RecordForm,
  RecordFormLoader,
  useCurrentDate,
  useCurrentPet,
  useDeleteWithUndo,
  useRecordForm,
} from '../common';
import { createCaseFormSchema } from './illnessFormSchema';

function CaseForm({ illnessCase }: { illnessCase: IllnessCase | null }): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const today = useCurrentDate();
  const deleteWithUndo = useDeleteWithUndo();
  const form = useRecordForm(createCaseFormSchema(today, illnessCase), {
    title: illnessCase?.title ?? '',
    startedOn: illnessCase?.startedOn ?? today,
    status: illnessCase?.status ?? 'active',
    recoveredOn: illnessCase?.recoveredOn ?? null,
    notes: illnessCase?.notes ?? '',
    photoUris: illnessCase?.photoUris ?? [],
  });
  const status = useWatch({ control: form.control, name: 'status' });

  return (
    <RecordForm
      form={form}
      title={t(illnessCase ? 'illness.caseForm.editTitle' : 'illness.caseForm.addTitle')}
      pet={pet}
      draftKey={getDraftKey('illnessCases', illnessCase, pet.id)}
      save={(writer, values) =>
        writer.save('illnessCases', { id: illnessCase?.id, petId: pet.id, ...values })
      }
      onDelete={illnessCase ? () => deleteWithUndo('illnessCases', illnessCase.id) : undefined}
    >
      <RowGroup>
        <TextField
          name="title"
          label={t('illness.caseForm.title')}
          placeholder={t('illness.caseForm.titlePlaceholder')}
        />
        <DateField name="startedOn" label={t('illness.caseForm.startedOn')} />
      </RowGroup>
      <ChoiceField
        name="status"
        variant="segments"
        label={t('illness.caseForm.status')}
        options={ILLNESS_STATUSES.map((value) => ({ value, label: t(`illness.statuses.${value}`) }))}
      />
      <RowGroup>
        {status === 'recovered' && (
          <DateField name="recoveredOn" label={t('illness.caseForm.recoveredOn')} optional />
        )}
        <TextField
          name="notes"
          multiline
          label={t('illness.caseForm.notes')}
          placeholder={t('illness.caseForm.notesPlaceholder')}
        />
      </RowGroup>
      <PhotoField label={t('illness.caseForm.photos')} />
    </RecordForm>
  );
}

export function CaseEditScreen(): ReactElement {
  return (
    <RecordFormLoader kind="illnessCases">
      {(illnessCase) => <CaseForm illnessCase={illnessCase} />}
    </RecordFormLoader>
  );
}
