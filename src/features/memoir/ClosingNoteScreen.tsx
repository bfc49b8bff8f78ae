import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { getDraftKey } from '../../data/repositories/drafts';
import { saveMemoir } from '../../data/repositories/memoirs';
import { defineTextInput } from '../../domain/formFields';
import { memoirSchema } from '../../domain/schemas';
import { Button, Hint, RowGroup, Section, TextField } from '../../ui';
import { RecordForm, useRecordForm } from '../common';
import type { MemoirContent } from './memoirContent';
import { MemoirLoader } from './MemoirLoader';

const formSchema = z.object({ closingNote: defineTextInput(memoirSchema.shape.closingNote) });

function ClosingNoteForm({
  content: { pet, year, closingNote, defaultClosingNote },
}: {
  content: MemoirContent;
}): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm(formSchema, { closingNote });
  return (
    <RecordForm
      form={form}
      title={t('memoir.sections.note')}
      pet={pet}
      // The key omits the record's id, because an export can create the record while a draft exists.
      draftKey={getDraftKey('memoirs', null, `${pet.id}/${year}`)}
      // The suggested note is not stored, so that it keeps up with the year's records.
      save={(writer, values) =>
        saveMemoir(
          writer,
          { petId: pet.id, year },
          { closingNote: values.closingNote === defaultClosingNote ? '' : values.closingNote },
        )
      }
    >
      <Section>
        <RowGroup>
          <TextField
            name="closingNote"
            label={t('memoir.note.label', { year })}
            multiline
            style={{ minHeight: 300, paddingTop: 4, textAlignVertical: 'top' }}
          />
        </RowGroup>
        <Hint>{t('memoir.note.hint')}</Hint>
      </Section>
      <Button
        variant="plain"
        label={t('memoir.note.reset')}
        onPress={() => form.setValue('closingNote', defaultClosingNote, { shouldDirty: true })}
      />
    </RecordForm>
  );
}

export function ClosingNoteScreen(): ReactElement {
  return <MemoirLoader>{(content) => <ClosingNoteForm content={content} />}</MemoirLoader>;
}
