import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLandOutlines } from '../../data/geography';
import { saveMemoir } from '../../data/repositories/memoirs';
import { getYear } from '../../domain/dates';
import { usePlatform } from '../../platform/PlatformContext';
import { Button, Header, Pair, Screen, ScrollContent, useTheme } from '../../ui';
import {
  EmptyState,
  ImageExportControls,
  ImageExportProblem,
  QueryFallback,
  useCurrentDate,
  useCurrentPet,
  useImageExport,
  useWrite,
} from '../common';
import { MemoirPager } from './MemoirPager';
import { openNewDiaryEntry } from './openNewDiaryEntry';
import { createMemoirPages } from './pages';
import { useMemoirContent } from './useMemoirContent';
import { YearPicker } from './YearPicker';

function EmptyYear({ year }: { year: number }): ReactElement {
  const { t } = useTranslation();
  const { name } = useCurrentPet();
  const isCurrentYear = year === getYear(useCurrentDate());
  return (
    <EmptyState
      tone="expenses"
      icon={Sparkles}
      title={t('memoir.empty.title', { year })}
      message={t(isCurrentYear ? 'memoir.empty.currentYear' : 'memoir.empty.pastYear', { name })}
      action={{ label: t('memoir.empty.action'), onPress: () => openNewDiaryEntry(year) }}
    />
  );
}

function EditButtons({ year, disabled }: { year: number; disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pair
      first={
        <Button
          compact
          variant="plain"
          icon={Images}
          disabled={disabled}
          label={t('memoir.photos.title')}
          onPress={() => router.push({ pathname: '/memoir/photos/edit', params: { year } })}
        />
      }
      second={
        <Button
          compact
          variant="plain"
          icon={Feather}
          disabled={disabled}
          label={t('memoir.editNote')}
          onPress={() => router.push({ pathname: '/memoir/note/edit', params: { year } })}
        />
      }
    />
  );
}

export function MemoirScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { isLargeText } = useTheme();
  const pet = useCurrentPet();
  const write = useWrite();
  const query = useMemoirContent();
  const { year } = query;
  const landQuery = useLandOutlines();
  // Waiting for the land outlines keeps an export from capturing the map page without its map.
  const content = landQuery.data && query.data;
  const pages = useMemo(() => (content?.hasRecords ? createMemoirPages(content, t) : []), [content, t]);
  const imageExport = useImageExport({
    pages: pages.map((page) => page.element),
    fileNameParts: [pet.name, t('memoir.title'), String(year)],
    onExported: () =>
      write((writer) =>
        saveMemoir(writer, { petId: pet.id, year }, { exportedAt: clock.getNow().toISOString() }),
      ),
  });
  const isExporting = imageExport.state.status === 'rendering';

  function changeYear(selectedYear: number): void {
    // Clears a failed export, whose Try again would otherwise apply to `selectedYear`.
    imageExport.cancelExport();
    router.setParams({ year: selectedYear });
  }

  return (
    <>
      {imageExport.stage}
      <Screen
        scrolls={false}
        header={
          <Header
            title={t('memoir.title')}
            trailing={<YearPicker year={year} disabled={isExporting} onChange={changeYear} />}
          />
        }
        footer={
          <>
            <ImageExportProblem imageExport={imageExport} />
            <ImageExportControls
              imageExport={imageExport}
              shareLabel={t(isLargeText ? 'memoir.exportShort' : 'memoir.export')}
              disabled={pages.length === 0}
            />
          </>
        }
      >
        {content === undefined ? (
          <QueryFallback queries={[query, landQuery]} heights={[466, 48]} />
        ) : (
          <ScrollContent>
            {content.hasRecords ? <MemoirPager key={year} pages={pages} /> : <EmptyYear year={year} />}
            {content.hasRecords && <EditButtons year={year} disabled={isExporting} />}
          </ScrollContent>
        )}
      </Screen>
    </>
  );
}
