import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntityKind } from '../../data/entities';
import { getStorageErrorCode } from '../../data/errors';
import { useStore } from '../../data/hooks';
import { commitWrite } from '../../data/write';
import type { Writer } from '../../data/writer';
import { type Action, useToast } from '../../ui';

/** Resolves to null after a failure, which has then been shown in a toast with `failureAction`. */
type Write = <Result>(
  task: (writer: Writer) => Promise<Result>,
  failureAction?: Action,
) => Promise<{ result: Result } | null>;

/** Returns a function that commits a write outside a form, such as a toggle or a one-tap action. */
export function useWrite(): Write {
  const { t } = useTranslation();
  const store = useStore();
  const { showToast } = useToast();
  return useCallback<Write>(
    async (task, failureAction) => {
      try {
        return { result: await commitWrite(store, task) };
      } catch (error) {
        showToast({
          type: 'error',
          message: t(`common.errors.${getStorageErrorCode(error)}`),
          action: failureAction,
        });
        return null;
      }
    },
    [store, showToast, t],
  );
}

/** Returns a function that deletes a record and offers Undo. It resolves to whether the delete succeeded. */
export function useDeleteWithUndo(): (kind: EntityKind, id: string) => Promise<boolean> {
  const { t } = useTranslation();
  const write = useWrite();
  const { showToast } = useToast();
  return useCallback(
    async (kind, id) => {
      const outcome = await write((writer) => writer.remove(kind, id));
      if (outcome === null) return false;
      // A repeated delete removes nothing, and its toast would replace the Undo of the first.
      if (outcome.result.rowGroups.length === 0) return true;
      const undoAction: Action = {
        label: t('common.undo'),
        async onPress() {
          // Only this closure holds the deleted rows, so a failed restore offers Undo again.
          if (await write((writer) => writer.restore(outcome.result), undoAction))
            showToast({ message: t('common.restored') });
        },
      };
      showToast({ message: t('common.deleted'), action: undoAction });
      return true;
    },
    [write, showToast, t],
  );
}

export function useSelectPet(): (petId: string) => Promise<unknown> {
  const write = useWrite();
  return useCallback(
    (petId) => write((writer) => writer.updateDeviceState({ selectedPetId: petId })),
    [write],
  );
}
