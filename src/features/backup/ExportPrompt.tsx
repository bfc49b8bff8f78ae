import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../domain/dates';
import { isExportPromptDue } from '../../domain/exportPrompt';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { Banner } from '../../ui';
import { useCurrentDate, useCurrentPet, useDeviceState, usePets, useWrite } from '../common';
import { startExport } from './exportRoute';

/** Home's reminder to export. It renders nothing until it is due. */
export function ExportPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = usePlatform();
  const write = useWrite();
  const deviceState = useDeviceState();
  const isDue = isExportPromptDue(usePets(), deviceState, useCurrentDate());
  const { archivedOn } = useCurrentPet();
  if (!isDue || archivedOn !== null) return null;

  function dismissPrompt(): void {
    void write((writer) =>
      writer.updateDeviceState({ exportPromptDismissedAt: clock.getNow().toISOString() }),
    );
  }

  const { lastExportedAt } = deviceState;
  const message = lastExportedAt
    ? t('backup.prompt.lastExport', {
        date: formatter.formatCompactDate(toCalendarDate(new Date(lastExportedAt))),
      })
    : t('backup.prompt.neverExported');
  return (
    <Banner
      tone="primary"
      icon={ShieldCheck}
      title={t('backup.prompt.title')}
      message={message}
      actions={[
        { label: t('backup.prompt.export'), onPress: startExport },
        { label: t('backup.prompt.dismiss'), onPress: dismissPrompt },
      ]}
    />
  );
}
