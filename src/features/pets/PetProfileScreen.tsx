import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { Button, Column, DetailRow, Header, IconButton, RowGroup, Screen, Section, Text } from '../../ui';
import { describePet, PetAvatar, RecordDetailLoader } from '../common';
import { IdentitySection } from './IdentitySection';
import { RemembranceSection } from './RemembranceSection';

function PetProfile({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openForm = (): void => router.push({ pathname: '/pets/edit', params: { id: pet.id } });
  return (
    <Screen
      header={
        <Header
          title={t('pets.profile.title')}
          trailing={<IconButton icon={Pencil} label={t('common.edit')} onPress={openForm} />}
        />
      }
    >
      <Column align="center" gap={12}>
        <PetAvatar pet={pet} size={148} />
        <Column>
          <Text role="heading" variant="largeTitle" align="center">
            {pet.name}
          </Text>
          <Text color="textMuted" align="center">
            {describePet(pet, formatter)}
          </Text>
        </Column>
        <Button
          compact
          variant="secondary"
          icon={IdCard}
          label={t('pets.profile.card')}
          onPress={() => router.push('/profile-card')}
        />
      </Column>
      <Section title={t('pets.profile.about', { name: pet.name })}>
        <RowGroup>
          <DetailRow label={t('pets.form.species')} value={t(`common.species.${pet.species}`)} />
          <DetailRow label={t('pets.form.sex')} value={t(`common.sex.${pet.sex}`)} />
          {pet.neutered !== null && (
            <DetailRow
              label={t('pets.identity.neutered')}
              value={t(pet.neutered ? 'pets.identity.yes' : 'pets.identity.no')}
            />
          )}
          {pet.birthDate && (
            <DetailRow label={t('pets.form.birthDate')} value={formatter.formatDate(pet.birthDate)} />
          )}
          {pet.arrivalDate && (
            <DetailRow label={t('pets.form.arrivalDate')} value={formatter.formatDate(pet.arrivalDate)} />
          )}
        </RowGroup>
      </Section>
      <IdentitySection pet={pet} onEdit={openForm} />
      <RemembranceSection pet={pet} />
    </Screen>
  );
}

export function PetProfileScreen(): ReactElement {
  return <RecordDetailLoader kind="pets">{(pet) => <PetProfile pet={pet} />}</RecordDetailLoader>;
}
