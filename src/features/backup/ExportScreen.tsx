import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import Package from 'lucide-react-native/icons/package';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportedBackup } from '../../data/backup/exportBackup';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { Banner, Button, goBack, ListRow, RowGroup } from '../../ui';
import type { ExportDestination, ExportParameters } from './exportRoute';
import { formatFileSize } from './formatFileSize';
import { ProgressScreen, StatusScreen } from './StatusScreen';
import { type Delivery, useDelivery, useExport } from './useExport';

function ReadyScreen({ backup, delivery }: { backup: ExportedBackup; delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { documents } = usePlatform();
  const { isDelivered, pendingDestination, deliverBackup } = delivery;

  function renderDestinationButton(destination: ExportDestination, label: string): ReactElement {
    return (
      <Button
        variant={destination === 'share' && !isDelivered ? 'primary' : 'secondary'}
        label={label}
        busy={pendingDestination === destination}
        disabled={pendingDestination !== null}
        onPress={() => deliverBackup(backup, destination)}
      />
    );
  }

  return (
    <StatusScreen
      headerTitle={t('backup.export.title')}
      icon={isDelivered ? Check : Share}
      title={t(isDelivered ? 'backup.export.doneTitle' : 'backup.export.readyTitle')}
      message={t(isDelivered ? 'backup.export.doneMessage' : 'backup.export.readyMessage')}
      buttons={
        <>
          {isDelivered && <Button label={t('common.done')} onPress={goBack} />}
          {renderDestinationButton(
            'share',
            t(isDelivered ? 'backup.export.shareAgain' : 'backup.export.share'),
          )}
          {documents.saveToDirectory &&
            renderDestinationButton('directory', t('backup.export.saveToDirectory'))}
        </>
      }
    >
      <RowGroup>
        <ListRow
          title={backup.fileName}
          subtitle={t('backup.export.contents', {
            size: formatFileSize(formatter, backup.byteCount),
            count: backup.photoCount,
          })}
          tile={{ icon: FileText, tone: 'primary' }}
        />
      </RowGroup>
      {backup.missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          icon={ImageOff}
          message={t('backup.export.missingPhotos', { count: backup.missingPhotoCount })}
        />
      )}
    </StatusScreen>
  );
}

interface ExportAttemptProps {
  includePhotos: boolean;
  destination: ExportDestination;
  onRetry(includePhotos: boolean): void;
}

function ExportAttempt({ includePhotos, destination, onRetry }: ExportAttemptProps): ReactElement {
  const { t } = useTranslation();
  const delivery = useDelivery();
  const state = useExport(includePhotos, (backup) => void delivery.deliverBackup(backup, destination));
  const headerTitle = t('backup.export.title');

  if (state.status === 'ready') return <ReadyScreen backup={state.backup} delivery={delivery} />;
  if (state.status === 'running') {
    return (
      <ProgressScreen
        headerTitle={headerTitle}
        icon={Package}
        title={t('backup.export.running')}
        fraction={state.fraction}
        onCancel={goBack}
      />
    );
  }
  return (
    <StatusScreen
      headerTitle={headerTitle}
      tone="warning"
      icon={TriangleAlert}
      title={t('backup.export.failedTitle')}
      message={t(state.errorCode === 'diskFull' ? 'common.errors.diskFull' : 'backup.export.failedMessage')}
      buttons={
        <>
          <Button label={t('common.tryAgain')} onPress={() => onRetry(includePhotos)} />
          {includePhotos && (
            <Button
              variant="secondary"
              label={t('backup.export.withoutPhotos')}
              onPress={() => onRetry(false)}
            />
          )}
        </>
      }
    />
  );
}

export function ExportScreen(): ReactElement {
  const { photos, destination } = useLocalSearchParams<ExportParameters>();
  const [attempt, setAttempt] = useState({ number: 1, includePhotos: photos !== 'off' });
  return (
    <ExportAttempt
      key={attempt.number}
      includePhotos={attempt.includePhotos}
      destination={destination === 'directory' ? 'directory' : 'share'}
      onRetry={(includePhotos) => setAttempt({ number: attempt.number + 1, includePhotos })}
    />
  );
}
