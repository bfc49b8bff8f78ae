import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useStore } from '../../../data/hooks';
import { deleteDraft, findDraft, saveDraft } from '../../../data/repositories/drafts';

const SAVE_DELAY_MS = 300;

export type DraftStatus = 'loading' | 'restored' | 'none';

interface DraftOptions<Input> {
  /** Undefined for a form that keeps no draft. */
  key: string | undefined;
  petId: string | undefined;
  overrides: Partial<Input> | undefined;
  /** True while the form saves or closes, when a late write would bring the draft back. */
  isPaused: boolean;
}

/** Restores the form's stored draft, then stores each change so that it survives the process being killed. */
export function useDraft<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  { key, petId, overrides, isPaused }: DraftOptions<Input>,
): DraftStatus {
  const store = useStore();
  const [status, setStatus] = useState<DraftStatus>(key === undefined ? 'none' : 'loading');
  const restoreValues = useEffectEvent((draftValues: FieldValues) =>
    form.reset({ ...form.getValues(), ...draftValues, ...overrides }, { keepDefaultValues: true }),
  );

  useEffect(() => {
    if (key === undefined) return;
    store.database
      .read((session) => findDraft(session, key))
      .then(
        (draft) => {
          if (draft) {
            store.photos.retainPhotos(draft.photoUris);
            restoreValues(draft.formValues);
          }
          setStatus(draft ? 'restored' : 'none');
        },
        () => setStatus('none'),
      );
  }, [store, key]);

  useEffect(() => {
    if (key === undefined || petId === undefined || isPaused) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = form.subscribe({
      formState: { values: true, isDirty: true },
      callback({ values, isDirty }) {
        clearTimeout(timer);
        timer = setTimeout(() => {
          const write = isDirty
            ? saveDraft(store, { key, petId, formValues: values, photoUris: values.photoUris ?? [] })
            : store.database.runTransaction((session) => deleteDraft(session, key));
          // The input is still in the form, and Save reports the same storage failure.
          write.catch(() => undefined);
        }, SAVE_DELAY_MS);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, form, key, petId, isPaused]);

  return status;
}
