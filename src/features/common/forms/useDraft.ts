import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useStore } from '../../../data/hooks';
import { deleteDraft, findDraft, isNewRecordDraft, saveDraft } from '../../../data/repositories/drafts';

const SAVE_INTERVAL_MS = 300;

export type DraftStatus = 'loading' | 'restored' | 'none';

interface DraftOptions<Input> {
  /** Undefined for a form that keeps no draft. */
  key: string | undefined;
  petId: string | undefined;
  overrides: Partial<Input> | undefined;
  /** True while the form saves or closes, when a late write would bring the draft back. */
  isPaused: boolean;
}

/**
 * A stored record can change before its draft is restored, so its draft holds only the edited fields. The draft of a
 * new record holds them all, which keeps the date on which it was started.
 */
function selectDraftValues(key: string, values: FieldValues, defaultValues: FieldValues = {}): FieldValues {
  if (isNewRecordDraft(key)) return values;
  const editedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
  );
  return Object.fromEntries(editedEntries);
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
    let isDirty = false;
    const writeDraft = (): Promise<void> => {
      const values = form.getValues();
      if (!isDirty) return store.database.runTransaction((session) => deleteDraft(session, key));
      const formValues = selectDraftValues(key, values, form.formState.defaultValues);
      return saveDraft(store, { key, petId, formValues, photoUris: values.photoUris ?? [] });
    };
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = form.subscribe({
      formState: { values: true, isDirty: true },
      callback(state) {
        isDirty = state.isDirty === true;
        // A timer that restarted at each change would store nothing during continuous typing.
        timer ??= setTimeout(() => {
          timer = undefined;
          // The input is still in the form, and Save reports the same storage failure.
          writeDraft().catch(() => undefined);
        }, SAVE_INTERVAL_MS);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, form, key, petId, isPaused]);

  return status;
}
