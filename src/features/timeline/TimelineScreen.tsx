import { useLocalSearchParams } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { usePagedQuery } from '../../data/hooks';
import { timelineQuery } from '../../data/repositories/timeline';
import { Button, Chip, Header, IconButton, Row, Screen, SCREEN_MARGIN, ScrollContent } from '../../ui';
import { EmptyState, QueryFallback, useCurrentDate, useCurrentPet } from '../common';
import { FILTER_NAMES, type FilterName, KINDS_BY_FILTER } from './kinds';
import { createLabels, createSearchTerms } from './labels';
import { SearchField } from './SearchField';
import { TimelineList } from './TimelineList';
import { YearSheet } from './YearSheet';

interface TimelineResultsProps {
  searchText: string;
  filterName: FilterName;
  latestYear: number | null;
  onClearFilters(): void;
}

function TimelineResults({
  searchText,
  filterName,
  latestYear,
  onClearFilters,
}: TimelineResultsProps): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const labels = useMemo(() => createLabels(t), [t]);
  const terms = useMemo(() => createSearchTerms(searchText, labels, t), [searchText, labels, t]);
  const words = terms.map((term) => term.word);
  const query = usePagedQuery(
    timelineQuery,
    { pet, today: useCurrentDate(), kinds: KINDS_BY_FILTER[filterName], terms, latestYear },
    { keepsPreviousResult: true },
  );

  // Each selection gets a new list, which starts at its first row, once its own rows have arrived.
  const selectionKey = [pet.id, filterName, latestYear, ...words].join(' ');
  const [listKey, setListKey] = useState(selectionKey);
  if (!query.isPreviousResult && listKey !== selectionKey) setListKey(selectionKey);

  // The previous selection's empty state says nothing about this one.
  if (!query.data || (query.isPreviousResult && query.data.length === 0))
    return <QueryFallback queries={[query]} heights={[32, 220, 32, 180]} />;
  const isFiltered = filterName !== 'all' || latestYear !== null;
  if (query.data.length > 0) {
    // A new pet already has life events and a badge, so its unfiltered timeline is never empty.
    const isNewPet =
      !isFiltered &&
      terms.length === 0 &&
      query.data.every(({ kind }) => kind === 'pets' || kind === 'badgeUnlocks');
    return (
      <TimelineList
        key={listKey}
        rows={query.data}
        labels={labels}
        words={words}
        hint={isNewPet ? t('timeline.empty.message', { name: pet.name }) : undefined}
        onEndReached={query.loadMore}
      />
    );
  }
  const state = terms.length > 0 ? 'noMatch' : 'empty';
  return (
    <ScrollContent>
      <EmptyState
        tone="map"
        icon={Search}
        title={t(`timeline.${state}.title`)}
        message={t(`timeline.${state}.message`, { name: pet.name })}
        action={
          isFiltered
            ? { label: t(`timeline.${state}.action`), icon: undefined, onPress: onClearFilters }
            : undefined
        }
      />
    </ScrollContent>
  );
}

function FilterChips({
  value,
  onChange,
}: {
  value: FilterName;
  onChange(value: FilterName): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
    >
      <Row gap={8} role="radiogroup" aria-label={t('timeline.filterLabel')} style={styles.chips}>
        {FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`timeline.filters.${name}`)}
            selected={name === value}
            onPress={() => onChange(name)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

/** With `?focus=search`, the search field takes the keyboard at once. */
export function TimelineScreen(): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('all');
  const [latestYear, setLatestYear] = useState<number | null>(null);
  const [isYearSheetOpen, setIsYearSheetOpen] = useState(false);

  function clearFilters(): void {
    setFilterName('all');
    setLatestYear(null);
  }

  return (
    <Screen
      scrolls={false}
      header={
        <Header
          title={t('timeline.title')}
          subtitle={
            latestYear === null ? pet.name : t('timeline.untilYear', { name: pet.name, year: latestYear })
          }
          trailing={
            <IconButton
              icon={CalendarSearch}
              label={t('timeline.jumpToYear')}
              onPress={() => setIsYearSheetOpen(true)}
            />
          }
        />
      }
      footer={
        latestYear !== null && (
          <Button
            compact
            variant="secondary"
            icon={ArrowUp}
            label={t('timeline.backToToday')}
            onPress={() => setLatestYear(null)}
          />
        )
      }
    >
      <SearchField autoFocus={focus === 'search'} onSearch={setSearchText} />
      <FilterChips value={filterName} onChange={setFilterName} />
      <TimelineResults
        searchText={searchText}
        filterName={filterName}
        latestYear={latestYear}
        onClearFilters={clearFilters}
      />
      {isYearSheetOpen && (
        <YearSheet year={latestYear} onChange={setLatestYear} onClose={() => setIsYearSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chipScroller: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 6 },
});
