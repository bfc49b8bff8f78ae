import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { createRequiredContext } from '../../platform/createRequiredContext';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useToast } from './toasts';

interface DialogOptions<Choice extends string> {
  title: string;
  message: string;
  choices: { value: Choice; label: string; variant?: ComponentProps<typeof Button>['variant'] }[];
  cancelLabel?: string;
}

/** Resolves to the chosen value, or to null when the dialog is cancelled. */
type ShowDialog = <Choice extends string>(options: DialogOptions<Choice>) => Promise<Choice | null>;
type OpenDialog = DialogOptions<string> & { resolve(choice: string | null): void };

const [DialogContext, useShowDialog] = createRequiredContext<ShowDialog>('DialogContext');

export { useShowDialog };

/** Shows one dialog at a time, in the order requested. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<OpenDialog[]>([]);
  const showDialog = useCallback<ShowDialog>(
    (options) =>
      new Promise((resolve) =>
        setQueue((dialogs) => [...dialogs, { ...options, resolve: resolve as OpenDialog['resolve'] }]),
      ),
    [],
  );
  const [dialog] = queue;
  const { dismissToast, setToastDeferred } = useToast();
  const hasDialog = dialog !== undefined;

  // A toast is drawn above the dialog, where it would cover the first choice.
  useEffect(() => {
    if (hasDialog) dismissToast();
    setToastDeferred(hasDialog);
  }, [hasDialog, dismissToast, setToastDeferred]);

  function closeDialog(choice: string | null): void {
    setQueue((dialogs) => dialogs.filter((candidate) => candidate !== dialog));
    dialog?.resolve(choice);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && (
        <Sheet title={dialog.title} onClose={() => closeDialog(null)}>
          <Text color="textMuted" style={{ marginBottom: 8 }}>
            {dialog.message}
          </Text>
          {dialog.choices.map(({ value, label, variant }) => (
            <Button key={value} label={label} variant={variant} onPress={() => closeDialog(value)} />
          ))}
          <Button
            variant="plain"
            label={dialog.cancelLabel ?? t('common.cancel')}
            onPress={() => closeDialog(null)}
          />
        </Sheet>
      )}
    </DialogContext>
  );
}
