import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n/FormatterContext';
import { Button, ListRow, Pill, RowGroup, Sheet } from '../../ui';
import { describePet, PetAvatar, useCurrentPet, usePets, useSelectPet } from '../common';

interface PetSwitcherSheetProps {
  overduePetIds: string[];
  onClose(): void;
}

export function PetSwitcherSheet({ overduePetIds, onClose }: PetSwitcherSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pets = usePets();
  const currentPet = useCurrentPet();
  const selectPet = useSelectPet();
  return (
    <Sheet title={t('pets.switcher.title')} onClose={onClose}>
      <RowGroup>
        {pets.map((pet) => (
          <ListRow
            key={pet.id}
            isChecked={pet.id === currentPet.id}
            leading={<PetAvatar pet={pet} size={48} />}
            title={pet.name}
            subtitle={describePet(pet, formatter)}
            trailing={
              overduePetIds.includes(pet.id) && <Pill tone="danger" label={t('pets.switcher.overdue')} />
            }
            onPress={() => {
              onClose();
              void selectPet(pet.id);
            }}
          />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('pets.switcher.addPet')}
        onPress={() => {
          onClose();
          router.push('/pets/edit');
        }}
      />
    </Sheet>
  );
}
