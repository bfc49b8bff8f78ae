import { useTranslation } from 'react-i18next';

import { petRecordCountQuery } from '../../data/repositories/pets';
import type { Pet } from '../../domain/schemas';
import { useShowDialog, useToast } from '../../ui';
import { useWrite } from '../common';

/** Returns a function that deletes a pet after confirmation, and resolves to whether it did. */
export function useDeletePet(): (pet: Pet) => Promise<boolean> {
  const { t } = useTranslation();
  const write = useWrite();
  const showDialog = useShowDialog();
  const { showToast } = useToast();

  return async ({ id, name }) => {
    const recordCount = await write((writer) => petRecordCountQuery.run(writer.session, id));
    if (recordCount === null) return false;
    const choice = await showDialog({
      title: t('pets.deletion.title', { name }),
      message: t('pets.deletion.message', { name, count: recordCount.result }),
      choices: [{ value: 'delete', label: t('pets.deletion.confirm'), variant: 'danger' }],
    });
    if (choice === null || !(await write((writer) => writer.remove('pets', id)))) return false;
    showToast({ message: t('common.deleted') });
    return true;
  };
}
