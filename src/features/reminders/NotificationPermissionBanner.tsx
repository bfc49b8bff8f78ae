import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { Banner } from '../../ui';
import { useCurrentPet } from '../common';
import { useNotificationPermission } from './useNotificationPermission';

/** Renders nothing unless the permission is denied. An archived pet has no reminders to miss. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { archivedOn } = useCurrentPet();
  const { status } = useNotificationPermission();
  if (status !== 'denied' || archivedOn !== null) return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('reminders.denied.title')}
      message={t('reminders.denied.message')}
      actions={[{ label: t('common.openSettings'), onPress: () => void device.openSystemSettings() }]}
    />
  );
}
