import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { estimateExportSize } from '../../data/backup/summary';
import { ENTITY_KINDS } from '../../data/entities';
import { useStore } from '../../data/hooks';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { Hint, ListRow, RowGroup, Section, SwitchRow } from '../../ui';
import { startExport } from './exportRoute';
import { formatFileSize } from './formatFileSize';
import { useLastExportText } from './useLastExportText';

/** Returns undefined while the estimate is loading or unavailable; an export does not depend on it. */
function useSizeText(includePhotos: boolean): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const store = useStore();
  const { data: estimate } = useQuery({
    queryKey: ['exportSize'],
    queryFn: () => estimateExportSize(store),
    meta: { tables: ENTITY_KINDS },
  });
  if (estimate === undefined) return undefined;
  const size = formatFileSize(formatter, estimate.recordBytes + (includePhotos ? estimate.photoBytes : 0));
  return t(includePhotos ? 'backup.settings.sizeWithPhotos' : 'backup.settings.sizeWithoutPhotos', { size });
}

export function BackupSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const { documents } = usePlatform();
  const [includePhotos, setIncludePhotos] = useState(true);
  const sizeText = useSizeText(includePhotos);
  const lastExportText = useLastExportText();
  const photos = includePhotos ? 'on' : 'off';

  return (
    <Section title={t('backup.settings.title')}>
      <RowGroup>
        <ListRow
          title={t('backup.settings.export')}
          subtitle={lastExportText}
          tile={{ icon: Share, tone: 'primary' }}
          showsChevron
          onPress={() => startExport({ photos })}
        />
        {documents.saveToDirectory && (
          <ListRow
            title={t('backup.export.saveToDirectory')}
            subtitle={t('backup.export.saveToDirectoryHint')}
            tile={{ icon: FolderDown, tone: 'primary' }}
            showsChevron
            onPress={() => startExport({ photos, destination: 'directory' })}
          />
        )}
        <SwitchRow
          title={t('backup.settings.includePhotos')}
          subtitle={sizeText}
          tile={{ icon: Images, tone: 'primary' }}
          value={includePhotos}
          onChange={setIncludePhotos}
        />
        <ListRow
          title={t('backup.settings.import')}
          subtitle={t('backup.settings.importHint')}
          tile={{ icon: ArchiveRestore, tone: 'map' }}
          showsChevron
          onPress={() => router.navigate('/backup/import')}
        />
      </RowGroup>
      <Hint icon={Smartphone}>{t('backup.advice')}</Hint>
    </Section>
  );
}
