import { useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDraftKey } from '../../data/repositories/drafts';
import type { CalendarDate } from '../../domain/dates';
import { inferMilestoneDate } from '../../domain/diary';
import { calendarDateSchema, type DiaryEntry, MILESTONE_KEYS, type MilestoneKey } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { Banner, DateField, RowGroup, TextField } from '../../ui';
import {
  PhotoField,
  RecordForm,
  RecordFormLoader,
  useCurrentDate,
  useCurrentPet,
  useDeleteWithUndo,
  useRecordForm,
} from '../common';
import { createDiaryFormSchema } from './diaryFormSchema';
import { MilestonePicker } from './MilestonePicker';

const AS_OWNER_CHANGE = { shouldDirty: true, shouldValidate: true };

function DiaryEntryForm({ entry }: { entry: DiaryEntry | null }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pet = useCurrentPet();
  const today = useCurrentDate();
  const deleteWithUndo = useDeleteWithUndo();
  const parameters = useLocalSearchParams<{ milestone?: string; date?: string }>();
  const initialKey = MILESTONE_KEYS.find((key) => key === parameters.milestone) ?? null;
  const requestedDate = calendarDateSchema.catch(today).parse(parameters.date);
  const initialDate = requestedDate < today ? requestedDate : today;
  const getDefaultTitle = (key: MilestoneKey | null): string =>
    key ? t(`diary.milestones.${key}.title`) : '';
  const getDefaultDate = (key: MilestoneKey | null): CalendarDate =>
    inferMilestoneDate(pet, key, today) ?? initialDate;

  const form = useRecordForm(createDiaryFormSchema(today, entry), {
    milestoneKey: entry ? entry.milestoneKey : initialKey,
    title: entry?.title ?? getDefaultTitle(initialKey),
    date: entry?.date ?? getDefaultDate(initialKey),
    text: entry?.text ?? '',
    photoUris: entry?.photoUris ?? [],
  });
  const [milestoneKey = null, date] = useWatch({ control: form.control, name: ['milestoneKey', 'date'] });
  const [photoDate, setPhotoDate] = useState<CalendarDate | null>(null);

  /** The title and a new entry's date follow the milestone until the owner changes them. */
  function changeMilestone(nextKey: MilestoneKey | null): void {
    if (['', getDefaultTitle(milestoneKey)].includes(form.getValues('title').trim()))
      form.setValue('title', getDefaultTitle(nextKey), {
        shouldDirty: true,
        shouldValidate: nextKey !== null,
      });
    if (!entry && date === getDefaultDate(milestoneKey))
      form.setValue('date', getDefaultDate(nextKey), AS_OWNER_CHANGE);
    form.setValue('milestoneKey', nextKey, AS_OWNER_CHANGE);
  }

  return (
    <RecordForm
      form={form}
      title={t(entry ? 'diary.form.editTitle' : 'diary.form.addTitle')}
      pet={pet}
      draftKey={getDraftKey('diaryEntries', entry, pet.id)}
      save={(writer, values) => writer.save('diaryEntries', { id: entry?.id, petId: pet.id, ...values })}
      onDelete={entry ? () => deleteWithUndo('diaryEntries', entry.id) : undefined}
    >
      <MilestonePicker value={milestoneKey} onChange={changeMilestone} />
      <RowGroup>
        <TextField
          name="title"
          label={t('diary.form.title')}
          placeholder={t('diary.form.titlePlaceholder')}
          returnKeyType="next"
        />
        <TextField
          name="text"
          multiline
          label={t('diary.form.text', { name: pet.name })}
          placeholder={t(
            milestoneKey ? `diary.milestones.${milestoneKey}.prompt` : 'diary.form.textPlaceholder',
          )}
        />
        <DateField name="date" label={t('diary.form.date')} />
      </RowGroup>
      <PhotoField onPhotoAdded={({ takenOn }) => setPhotoDate((firstDate) => firstDate ?? takenOn)} />
      {photoDate !== null && photoDate !== date && photoDate <= today && (
        <Banner
          tone="diary"
          icon={CalendarClock}
          message={t('diary.form.photoDate', { date: formatter.formatDate(photoDate) })}
          actions={[
            {
              label: t('diary.form.usePhotoDate'),
              onPress: () => form.setValue('date', photoDate, AS_OWNER_CHANGE),
            },
          ]}
        />
      )}
    </RecordForm>
  );
}

/** A new entry starts with the route's `milestone` and `date`. A future `date` becomes today. */
export function DiaryEntryEditScreen(): ReactElement {
  return (
    <RecordFormLoader kind="diaryEntries">{(entry) => <DiaryEntryForm entry={entry} />}</RecordFormLoader>
  );
}
