import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { definePastDateInput } from '../../domain/formFields';
import { getStartDate } from '../../domain/petAge';
import { ARCHIVE_REASONS, type Pet } from '../../domain/schemas';
import { encodeIssue } from '../../domain/validation';
import { ChoiceField, Column, DateField, RowGroup, Text, useToast } from '../../ui';
import {
  NotFoundScreen,
  PetAvatar,
  RecordForm,
  RecordFormLoader,
  useCurrentDate,
  useRecordForm,
} from '../common';

function ArchiveForm({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const today = useCurrentDate();
  const startDate = getStartDate(pet);
  const form = useRecordForm(
    z.object({
      archiveReason: z.enum(ARCHIVE_REASONS),
      archivedOn: definePastDateInput(today, pet.archivedOn).refine(
        (date) => startDate === null || date >= startDate || date === pet.archivedOn,
        encodeIssue('archivedBeforeStart'),
      ),
    }),
    { archiveReason: pet.archiveReason ?? 'passed_away', archivedOn: pet.archivedOn ?? today },
  );

  return (
    <RecordForm
      form={form}
      title={t('pets.archive.title')}
      pet={pet}
      save={(writer, values) => writer.update('pets', pet.id, values)}
      onSaved={() => showToast({ message: t('pets.archive.saved', { name: pet.name }) })}
    >
      <Column align="center" gap={12} style={{ paddingVertical: 16 }}>
        <PetAvatar pet={pet} size={136} />
        <Text role="heading" variant="title" align="center">
          {t('pets.archive.heading', { name: pet.name })}
        </Text>
        <Text color="textMuted" align="center">
          {t('pets.archive.message')}
        </Text>
      </Column>
      <ChoiceField
        name="archiveReason"
        variant="segments"
        label={t('pets.archive.reason')}
        options={ARCHIVE_REASONS.map((value) => ({ value, label: t(`pets.archive.reasons.${value}`) }))}
      />
      <RowGroup>
        <DateField name="archivedOn" label={t('pets.archive.date')} />
      </RowGroup>
    </RecordForm>
  );
}

export function PetArchiveScreen(): ReactElement {
  return (
    <RecordFormLoader kind="pets">
      {(pet) => (pet ? <ArchiveForm pet={pet} /> : <NotFoundScreen />)}
    </RecordFormLoader>
  );
}
