import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../ui';
import { CountsList } from './CountsTable';
import { describeProblem } from './describeProblem';
import { ImportConfirmation } from './ImportConfirmation';
import { ProgressScreen, StatusScreen } from './StatusScreen';
import { useImport } from './useImport';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, chooseFile, confirmImport, cancelTask } = useImport();
  const headerTitle = t('backup.import.title');

  switch (state.status) {
    case 'idle':
      return (
        <StatusScreen
          headerTitle={headerTitle}
          icon={ArchiveRestore}
          title={t('backup.import.introTitle')}
          message={t('backup.import.introMessage')}
          buttons={<Button label={t('backup.import.chooseFile')} onPress={chooseFile} />}
        />
      );
    case 'checking':
    case 'replacing':
      return (
        <ProgressScreen
          headerTitle={headerTitle}
          icon={state.status === 'checking' ? FileSearch : ArchiveRestore}
          title={t(`backup.import.${state.status}`)}
          fraction={state.fraction}
          onCancel={cancelTask}
        />
      );
    case 'confirming':
      return (
        <ImportConfirmation
          summary={state.stagedImport.summary}
          currentCounts={state.currentCounts}
          onConfirm={() => confirmImport(state.stagedImport)}
        />
      );
    case 'done':
      return (
        <StatusScreen
          headerTitle={headerTitle}
          icon={Check}
          title={t('backup.import.doneTitle')}
          message={t('backup.import.doneMessage')}
          buttons={<Button label={t('common.errors.goHome')} onPress={() => router.dismissTo('/')} />}
        >
          <CountsList
            counts={{ ...state.summary, photoCount: state.summary.photoCount + state.summary.keptPhotoCount }}
          />
        </StatusScreen>
      );
    case 'refused':
      return (
        <StatusScreen
          headerTitle={headerTitle}
          tone="danger"
          icon={FileX}
          title={t('backup.import.invalidTitle')}
          message={t('backup.import.unchanged')}
          buttons={<Button label={t('backup.import.chooseAnotherFile')} onPress={chooseFile} />}
        >
          <Banner tone="danger" icon={CircleAlert} message={describeProblem(t, state.problem)} />
        </StatusScreen>
      );
    case 'failed':
      return (
        <StatusScreen
          headerTitle={headerTitle}
          tone="warning"
          icon={TriangleAlert}
          title={t('backup.import.failedTitle')}
          message={t(
            state.errorCode === 'diskFull' ? 'common.errors.diskFull' : 'backup.import.failedMessage',
          )}
          buttons={<Button label={t('common.tryAgain')} onPress={chooseFile} />}
        />
      );
  }
}
