import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '../../data/backup/importBackup';
import type { DataCounts } from '../../data/backup/summary';
import { toCalendarDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterContext';
import { Button, goBack, Hint } from '../../ui';
import { CountsComparison, CountsList } from './CountsTable';
import { startExport } from './exportRoute';
import { StatusScreen } from './StatusScreen';
import { useLastExportText } from './useLastExportText';

interface ImportConfirmationProps {
  summary: ImportSummary;
  currentCounts: DataCounts;
  onConfirm(): void;
}

export function ImportConfirmation({
  summary,
  currentCounts,
  onConfirm,
}: ImportConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lastExportText = useLastExportText();
  const replacesData = currentCounts.petCount > 0;
  const { keptPhotoCount, missingPhotoCount } = summary;

  return (
    <StatusScreen
      headerTitle={t('backup.import.title')}
      icon={replacesData ? null : ArchiveRestore}
      title={t(replacesData ? 'backup.import.replaceTitle' : 'backup.import.restoreTitle')}
      message={t(replacesData ? 'backup.import.replaceWarning' : 'backup.import.exportedOn', {
        date: formatter.formatDate(toCalendarDate(new Date(summary.exportedAt))),
      })}
      buttons={
        <>
          {replacesData && (
            <Button variant="secondary" label={t('backup.import.exportFirst')} onPress={startExport} />
          )}
          <Button
            variant={replacesData ? 'danger' : 'primary'}
            label={t(replacesData ? 'backup.import.replace' : 'backup.import.restore')}
            onPress={onConfirm}
          />
          <Button variant="plain" label={t('common.cancel')} onPress={goBack} />
        </>
      }
    >
      {replacesData ? (
        <CountsComparison current={currentCounts} incoming={summary} />
      ) : (
        <CountsList counts={summary} />
      )}
      {keptPhotoCount > 0 && (
        <Hint icon={Images}>{t('backup.import.keptPhotos', { count: keptPhotoCount })}</Hint>
      )}
      {missingPhotoCount > 0 && (
        <Hint icon={ImageOff}>{t('backup.import.missingPhotos', { count: missingPhotoCount })}</Hint>
      )}
      {replacesData && <Hint icon={Smartphone}>{lastExportText}</Hint>}
    </StatusScreen>
  );
}
