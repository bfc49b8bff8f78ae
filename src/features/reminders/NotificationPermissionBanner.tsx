import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { Banner, Button, useTheme } from '../../ui';
import { useCurrentPet, useNotificationPermission } from '../common';

/** Renders nothing unless the permission is denied. An archived pet has no reminders to miss. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { archivedOn } = useCurrentPet();
  const { isLargeText } = useTheme();
  const { status } = useNotificationPermission();
  if (status !== 'denied' || archivedOn !== null) return null;

  const openSettings = (): void => void device.openSystemSettings();
  // The banner does not scroll, and with large text it would leave no room for the list below it.
  if (isLargeText)
    return (
      <Button
        compact
        variant="warning"
        label={t('reminders.denied.title')}
        accessibilityLabel={`${t('reminders.denied.title')}. ${t('common.openSettings')}`}
        onPress={openSettings}
      />
    );
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('reminders.denied.title')}
      message={t('reminders.denied.message')}
      actions={[{ label: t('common.openSettings'), onPress: openSettings }]}
    />
  );
}
