import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { petRecordCountQuery } from '../../data/repositories/pets';
import type { Pet } from '../../domain/schemas';
import { usePlatform } from '../../platform/PlatformContext';
import { useShowDialog, useToast } from '../../ui';
import { useWrite } from '../common';

/** Returns a function that deletes a pet after confirmation, and resolves to whether it did. */
export function useDeletePet(): (pet: Pet) => Promise<boolean> {
  const { t } = useTranslation();
  const { mapTileCache } = usePlatform();
  const write = useWrite();
  const showDialog = useShowDialog();
  const { showToast } = useToast();

  function confirmDeletion(
    { name, archivedOn }: Pet,
    recordCount: number,
  ): Promise<'archive' | 'delete' | null> {
    const title = t('pets.deletion.title', { name });
    const message = t('pets.deletion.message', { name, count: recordCount });
    const deleteChoice = { value: 'delete', label: t('pets.deletion.confirm'), variant: 'danger' } as const;
    if (archivedOn !== null) return showDialog({ title, message, choices: [deleteChoice] });
    return showDialog({
      title,
      message: `${message}\n\n${t('pets.deletion.archiveHint', { name })}`,
      choices: [{ value: 'archive', label: t('pets.deletion.archiveInstead') }, deleteChoice],
    });
  }

  return async (pet) => {
    const recordCount = await write((writer) => petRecordCountQuery.run(writer.session, pet.id));
    const choice = recordCount && (await confirmDeletion(pet, recordCount.result));
    if (choice === 'archive') router.replace({ pathname: '/pets/archive/edit', params: { id: pet.id } });
    if (choice !== 'delete' || !(await write((writer) => writer.remove('pets', pet.id)))) return false;
    // The pet is deleted either way, and the cache evicts old tiles by itself.
    mapTileCache.clearTiles().catch(() => undefined);
    showToast({ message: t('common.deleted') });
    return true;
  };
}
