import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterContext';
import { useDeviceState } from '../common';

export function useLastExportText(): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { lastExportedAt } = useDeviceState();
  if (lastExportedAt === null) return t('backup.settings.neverExported');
  return t('backup.settings.lastExport', {
    date: formatter.formatDate(toCalendarDate(new Date(lastExportedAt))),
  });
}
