import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Pet, SEXES, SPECIES } from '../../domain/schemas';
import { usePlatform } from '../../platform/PlatformContext';
import { ChoiceField, DateField, Hint, RowGroup, Section, TextField } from '../../ui';
import { RecordForm, RecordFormLoader, useCurrentDate, usePets, useRecordForm } from '../common';
import { AvatarField } from './AvatarField';
import { IdentityFields } from './IdentityFields';
import { createPetFormSchema } from './petFormSchema';
import { useDeletePet } from './useDeletePet';

function PetForm({ pet }: { pet: Pet | null }): ReactElement {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const newestPet = usePets().at(-1);
  const deletePet = useDeletePet();
  const form = useRecordForm(createPetFormSchema(useCurrentDate(), pet), {
    avatarUri: pet?.avatarUri ?? null,
    name: pet?.name ?? '',
    breed: pet?.breed ?? '',
    species: (pet ?? newestPet)?.species ?? 'dog',
    sex: pet?.sex ?? 'unknown',
    birthDate: pet?.birthDate ?? null,
    arrivalDate: pet?.arrivalDate ?? null,
    microchipNumber: pet?.microchipNumber ?? '',
    neutered: pet?.neutered ?? null,
    allergies: pet?.allergies ?? '',
    vetName: pet?.vetName ?? '',
    vetPhone: pet?.vetPhone ?? '',
  });

  return (
    <RecordForm
      form={form}
      title={t(pet ? 'pets.form.editTitle' : 'pets.form.addTitle')}
      pet={pet ?? undefined}
      save={async (writer, values) => {
        if (pet) return writer.update('pets', pet.id, values);
        const newPet = await writer.save('pets', { ...values, createdAt: clock.getNow().toISOString() });
        await writer.updateDeviceState({ selectedPetId: newPet.id });
        return newPet;
      }}
      onDelete={pet ? () => deletePet(pet) : undefined}
    >
      <AvatarField />
      <RowGroup>
        <TextField
          name="name"
          label={t('pets.form.name')}
          placeholder={t('pets.form.namePlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
        />
        <TextField
          name="breed"
          label={t('pets.form.breed')}
          placeholder={t('pets.form.breedPlaceholder')}
          autoCapitalize="words"
        />
      </RowGroup>
      <ChoiceField
        name="species"
        variant="segments"
        label={t('pets.form.species')}
        options={SPECIES.map((value) => ({ value, label: t(`common.species.${value}`) }))}
      />
      <ChoiceField
        name="sex"
        variant="segments"
        label={t('pets.form.sex')}
        options={SEXES.map((value) => ({ value, label: t(`common.sex.${value}`) }))}
      />
      <Section title={t('pets.form.dates')}>
        <RowGroup>
          <DateField name="birthDate" label={t('pets.form.birthDate')} optional />
          <DateField name="arrivalDate" label={t('pets.form.arrivalDate')} optional />
        </RowGroup>
        <Hint>{t('pets.form.arrivalHint')}</Hint>
      </Section>
      {pet && <IdentityFields />}
    </RecordForm>
  );
}

export function PetEditScreen(): ReactElement {
  return <RecordFormLoader kind="pets">{(pet) => <PetForm pet={pet} />}</RecordFormLoader>;
}
