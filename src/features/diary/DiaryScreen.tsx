import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery, usePagedQuery } from '../../data/hooks';
import { diaryEntriesQuery, type DiaryPreview, recordedMilestonesQuery } from '../../data/repositories/diary';
import { getMonth } from '../../domain/dates';
import type { Pet } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, List, Screen, ScrollContent, SectionTitle } from '../../ui';
import { EmptyState, QueryFallback, TabHeader, useCurrentPet } from '../common';
import { DiaryEntryCard } from './DiaryEntryCard';
import { MilestonesCard } from './MilestonesCard';

interface DiaryItem {
  entry: DiaryPreview;
  startsMonth: boolean;
}

function listItems(entries: DiaryPreview[]): DiaryItem[] {
  return entries.map((entry, index) => ({
    entry,
    startsMonth: getMonth(entry.date) !== getMonth(entries[index - 1]?.date ?? ''),
  }));
}

function openNewEntry(): void {
  router.push('/diary-entries/edit');
}

function DiaryRow({ entry, startsMonth }: DiaryItem): ReactElement {
  const formatter = useFormatter();
  return (
    <Column gap={8} style={{ paddingTop: startsMonth ? 18 : 12 }}>
      {startsMonth && <SectionTitle>{formatter.formatMonth(getMonth(entry.date))}</SectionTitle>}
      <DiaryEntryCard entry={entry} />
    </Column>
  );
}

function DiaryContent({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const entries = usePagedQuery(diaryEntriesQuery, pet.id);
  const milestones = useLiveQuery(recordedMilestonesQuery, pet.id);
  const items = useMemo(() => entries.data && listItems(entries.data), [entries.data]);

  if (!items || !milestones.data)
    return <QueryFallback queries={[entries, milestones]} heights={[58, 340, 200]} />;
  const milestonesCard = <MilestonesCard recordedMilestones={milestones.data} />;
  if (items.length === 0) {
    return (
      <ScrollContent>
        {milestonesCard}
        <EmptyState
          tone="diary"
          icon={Feather}
          title={t('diary.empty.title', { name: pet.name })}
          message={t(pet.archivedOn ? 'diary.empty.archivedMessage' : 'diary.empty.message', {
            name: pet.name,
          })}
          action={{ label: t('diary.empty.action'), onPress: openNewEntry }}
        />
      </ScrollContent>
    );
  }
  return (
    <List
      data={items}
      keyExtractor={({ entry }) => entry.id}
      getItemType={({ entry }) => (entry.photoUris.length > 0 ? 'photo' : 'text')}
      renderItem={({ item }) => <DiaryRow {...item} />}
      ListHeaderComponent={milestonesCard}
      onEndReached={entries.loadMore}
    />
  );
}

export function DiaryScreen(): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  return (
    <Screen
      isTab
      scrolls={false}
      header={
        <TabHeader
          title={t('common.tabs.diary')}
          addAction={{ label: t('diary.add'), onPress: openNewEntry }}
        />
      }
    >
      <DiaryContent key={pet.id} pet={pet} />
    </Screen>
  );
}
