import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDraftKey } from '../../../data/repositories/drafts';
import { type CheckIn, MAX_DESCRIPTION_LENGTH } from '../../../domain/schemas';
import { countCodePoints } from '../../../domain/text';
import { ChoiceField, DateField, Hint, RowGroup, Section, SwitchField, TextField } from '../../../ui';
import {
  RecordForm,
  RecordFormLoader,
  useCurrentDate,
  useCurrentPet,
  useDeleteWithUndo,
  useRecordForm,
} from '../../common';
import { listPlaceTypeOptions } from '../placeTypes';
import { createCheckInFormSchema, getCoordinatesText } from './checkInFormSchema';
import { CheckInPhotoField } from './CheckInPhotoField';
import { CitySuggestions } from './CitySuggestions';
import { useFormText } from './formValues';
import { PositionField } from './PositionField';

/** The character count appears from this length on. */
const MIN_COUNTED_LENGTH = 800;

function DescriptionLength(): ReactElement | null {
  const { t } = useTranslation();
  const used = countCodePoints(useFormText('description').trim());
  if (used < MIN_COUNTED_LENGTH) return null;
  return <Hint>{t('checkIns.form.characterCount', { used, limit: MAX_DESCRIPTION_LENGTH })}</Hint>;
}

function CheckInForm({ checkIn }: { checkIn: CheckIn | null }): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const today = useCurrentDate();
  const deleteWithUndo = useDeleteWithUndo();
  const { coordinates: pressedCoordinates = '' } = useLocalSearchParams<{ coordinates?: string }>();
  const form = useRecordForm(createCheckInFormSchema(today, checkIn), {
    placeName: checkIn?.placeName ?? '',
    city: checkIn?.city ?? '',
    photoUris: checkIn?.photoUris ?? [],
    placeType: checkIn?.placeType ?? 'park',
    coordinates: checkIn ? getCoordinatesText(checkIn) : pressedCoordinates,
    date: checkIn?.date ?? today,
    favorite: checkIn?.favorite ?? false,
    description: checkIn?.description ?? '',
  });

  return (
    <RecordForm
      form={form}
      title={t(checkIn ? 'checkIns.form.editTitle' : 'checkIns.form.addTitle')}
      pet={pet}
      draftKey={getDraftKey('checkIns', checkIn, pet.id)}
      draftOverrides={pressedCoordinates === '' ? undefined : { coordinates: pressedCoordinates }}
      save={(writer, { coordinates, ...values }) =>
        writer.save('checkIns', { ...values, ...coordinates, id: checkIn?.id, petId: pet.id })
      }
      onDelete={checkIn ? () => deleteWithUndo('checkIns', checkIn.id) : undefined}
    >
      <Section>
        <RowGroup>
          <TextField
            name="placeName"
            label={t('checkIns.form.placeName')}
            placeholder={t('checkIns.form.placeNamePlaceholder')}
            autoCapitalize="words"
            returnKeyType="next"
          />
          <TextField
            name="city"
            label={t('checkIns.form.city')}
            placeholder={t('checkIns.form.cityPlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </RowGroup>
        <CitySuggestions />
      </Section>
      <CheckInPhotoField />
      <ChoiceField name="placeType" label={t('checkIns.form.placeType')} options={listPlaceTypeOptions(t)} />
      <PositionField />
      <Section>
        <RowGroup>
          <DateField name="date" label={t('checkIns.form.date')} />
          <SwitchField name="favorite" label={t('checkIns.favorite')} />
          <TextField
            name="description"
            label={t('checkIns.form.description')}
            placeholder={t('checkIns.form.descriptionPlaceholder', { name: pet.name })}
            multiline
          />
        </RowGroup>
        <DescriptionLength />
      </Section>
    </RecordForm>
  );
}

export function CheckInEditScreen(): ReactElement {
  return (
    <RecordFormLoader kind="checkIns">{(checkIn) => <CheckInForm checkIn={checkIn} />}</RecordFormLoader>
  );
}
