import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getStorageErrorCode, type StorageErrorCode } from '../../../data/errors';
import { useStore, useWaitForQueries } from '../../../data/hooks';
import { deleteDraft } from '../../../data/repositories/drafts';
import { commitWrite } from '../../../data/write';
import type { Writer } from '../../../data/writer';
import type { Pet } from '../../../domain/schemas';
import { usePlatform } from '../../../platform/PlatformContext';
import {
  Banner,
  Button,
  FormScrollView,
  goBack,
  Header,
  LoadingState,
  Screen,
  ScreenFooter,
  useToast,
} from '../../../ui';
import { useWrite } from '../writeHooks';
import { FormBusyContext } from './FormBusyContext';
import { useDraft } from './useDraft';
import { useFormExit } from './useFormExit';

interface RecordFormProps<Input extends FieldValues, Output, Saved> {
  form: UseFormReturn<Input, unknown, Output>;
  title: string;
  /** Named under the title. Undefined only for a new pet. */
  pet: Pet | undefined;
  /** Stores the values. It runs inside the write transaction. */
  save(writer: Writer, values: Output): Promise<Saved>;
  /** Runs after the commit, before the form closes. It may show a toast that replaces "Saved". */
  onSaved?(saved: Saved): void;
  /** Shows a Delete button. The form closes when this resolves to true. */
  onDelete?(): Promise<boolean>;
  /** Keeps a draft under this key. A `photoUris` value protects its photos from the clean-up. */
  draftKey?: string;
  /** Values that take precedence over those of a restored draft. */
  draftOverrides?: Partial<Input>;
  children: ReactNode;
}

/** The screen around every form: header, Save above the keyboard, failure message, discard guard and draft. */
export function RecordForm<Input extends FieldValues, Output, Saved>({
  form,
  title,
  pet,
  save,
  onSaved,
  onDelete,
  draftKey,
  draftOverrides,
  children,
}: RecordFormProps<Input, Output, Saved>): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const write = useWrite();
  const waitForQueries = useWaitForQueries();
  const { haptics } = usePlatform();
  const { showToast } = useToast();
  const insets = useSafeAreaInsets();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isFieldBusy, setIsFieldBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<StorageErrorCode | null>(null);
  // A second tap on Save or Delete can arrive before the render that disables the button.
  const isWriteLocked = useRef(false);
  const { isExiting, exitForm } = useFormExit(isDirty || isFieldBusy, discardDraft);
  const draftStatus = useDraft(form, {
    key: draftKey,
    petId: pet?.id,
    overrides: draftOverrides,
    isPaused: isSubmitting || isExiting,
  });

  function discardDraft(): void {
    if (draftKey !== undefined) void write((writer) => deleteDraft(writer.session, draftKey));
  }

  async function saveValues(values: Output): Promise<void> {
    if (isWriteLocked.current) return;
    isWriteLocked.current = true;
    Keyboard.dismiss();
    try {
      const saved = await commitWrite(store, async (writer) => {
        if (draftKey !== undefined) await deleteDraft(writer.session, draftKey);
        return save(writer, values);
      });
      // The screen below would otherwise show its previous rows, or its empty state, first.
      await waitForQueries();
      showToast({ message: t('common.saved') });
      onSaved?.(saved);
      exitForm(goBack);
    } catch (error) {
      isWriteLocked.current = false;
      haptics.playFeedback('error');
      setErrorCode(getStorageErrorCode(error));
    }
  }

  function submitForm(): void {
    setErrorCode(null);
    void form.handleSubmit(saveValues, () => haptics.playFeedback('warning'))();
  }

  async function deleteRecord(): Promise<void> {
    if (isWriteLocked.current) return;
    isWriteLocked.current = true;
    if (await onDelete?.()) {
      discardDraft();
      exitForm(goBack);
    } else {
      isWriteLocked.current = false;
    }
  }

  return (
    <Screen
      scrolls={false}
      header={
        <Header
          navigation="close"
          title={title}
          subtitle={pet && t('common.form.forPet', { name: pet.name })}
        />
      }
    >
      <FormProvider {...form}>
        <FormBusyContext value={setIsFieldBusy}>
          <FormScrollView>
            {draftStatus === 'restored' && (
              <Banner tone="primary" icon={PencilLine} message={t('common.form.draftRestored')} />
            )}
            {draftStatus === 'loading' ? <LoadingState heights={[120, 104, 160]} /> : children}
            {onDelete && (
              <Button
                variant="plainDanger"
                icon={Trash}
                label={t('common.delete')}
                disabled={isExiting}
                onPress={deleteRecord}
              />
            )}
          </FormScrollView>
        </FormBusyContext>
      </FormProvider>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          {errorCode && <Banner tone="danger" icon={CircleAlert} message={t(`common.errors.${errorCode}`)} />}
          <Button
            label={t('common.save')}
            busy={isSubmitting || isFieldBusy}
            disabled={draftStatus === 'loading'}
            onPress={submitForm}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
