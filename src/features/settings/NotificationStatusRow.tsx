import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { ListRow, Pill } from '../../ui';
import { useNotificationPermission } from '../common';

const STATUS_TONES = { granted: 'health', denied: 'warning', undetermined: 'neutral' } as const;

export function NotificationStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { status, requestPermission } = useNotificationPermission();
  return (
    <ListRow
      tile={{ icon: status === 'denied' ? BellOff : Bell, tone: STATUS_TONES[status ?? 'undetermined'] }}
      title={t('settings.reminders.notifications')}
      subtitle={status && t(`settings.reminders.statusHint.${status}`)}
      trailing={
        status && <Pill tone={STATUS_TONES[status]} label={t(`settings.reminders.status.${status}`)} />
      }
      onPress={() => (status === 'undetermined' ? requestPermission() : device.openSystemSettings())}
    />
  );
}
