import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../../platform/PlatformContext';
import { useShowDialog } from '../../../ui';

interface FormExit {
  isExiting: boolean;
  /** Lifts the discard guard, then calls `navigate`. */
  exitForm(navigate: () => void): void;
}

/** Asks before any navigation discards changes. `onDiscard` runs when the owner agrees. */
export function useFormExit(hasChanges: boolean, onDiscard?: () => void): FormExit {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const showDialog = useShowDialog();
  const [exit, setExit] = useState<{ navigate(): void } | null>(null);

  usePreventRemove(hasChanges && exit === null, async ({ repeat }) => {
    const choice = await showDialog({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      choices: [{ value: 'discard', label: t('common.form.discard'), variant: 'danger' }],
      cancelLabel: t('common.form.keepEditing'),
    });
    if (choice === null) return;
    onDiscard?.();
    setExit({ navigate: repeat });
  });

  // A reload would discard the changes without asking.
  useEffect(() => (hasChanges ? device.deferReload() : undefined), [device, hasChanges]);

  useEffect(() => exit?.navigate(), [exit]);

  return { isExiting: exit !== null, exitForm: (navigate) => setExit({ navigate }) };
}
