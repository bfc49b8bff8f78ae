import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLiveQuery, usePagedQuery } from '../../../data/hooks';
import { checkInCountQuery, checkInsQuery } from '../../../data/repositories/checkIns';
import { List, LoadingState, screenStyles, ScrollContent, Text, Touchable, useTheme } from '../../../ui';
import { EmptyState, QueryFallback, useCurrentPet } from '../../common';
import { hasActiveFilter, type MapFilters, toListFilter } from '../mapFilters';
import { CheckInRow } from './CheckInRow';
import { Panel, type PanelLayout } from './Panel';

interface CheckInsPanelProps {
  layout: PanelLayout;
  filters: MapFilters;
  onClearFilters(): void;
}

/** Lists the check-ins that match the filters. It is also the map's text equivalent. */
export function CheckInsPanel({ layout, filters, onClearFilters }: CheckInsPanelProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const filter = toListFilter(useCurrentPet().id, filters);
  const checkIns = usePagedQuery(checkInsQuery, filter);
  const count = useLiveQuery(checkInCountQuery, filter, { keepsPreviousResult: true });
  const needsMessage = checkIns.data?.length === 0 || (checkIns.isError && !checkIns.data);

  function renderTrailing(): ReactNode {
    if (!hasActiveFilter(filters)) {
      return (
        !isLargeText && (
          <Text variant="caption" color="textMuted" style={{ paddingTop: 14 }}>
            {t('checkIns.list.newestFirst')}
          </Text>
        )
      );
    }
    return (
      !needsMessage && (
        <Touchable onPress={onClearFilters} style={{ justifyContent: 'center', marginTop: 12 }}>
          <Text variant="label" strong color="primary" maxScale={1.2}>
            {t('checkIns.filters.clear')}
          </Text>
        </Touchable>
      )
    );
  }

  function renderContent(): ReactElement {
    if (!checkIns.data && checkIns.isError) return <QueryFallback queries={[checkIns]} heights={[]} />;
    if (!checkIns.data) {
      return (
        <View style={screenStyles.content}>
          <LoadingState heights={[72, 72, 72]} />
        </View>
      );
    }
    if (checkIns.data.length === 0) {
      return (
        <ScrollContent>
          <EmptyState
            tone="map"
            icon={Search}
            title={t('checkIns.filters.noMatchTitle')}
            message={t('checkIns.filters.noMatchMessage')}
            action={{ label: t('checkIns.filters.clear'), icon: X, onPress: onClearFilters }}
          />
        </ScrollContent>
      );
    }
    return (
      <List
        // A new filter starts at the top of its list.
        key={JSON.stringify(filter)}
        data={checkIns.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CheckInRow checkIn={item} />}
        onEndReached={checkIns.loadMore}
        onScrollBeginDrag={() => layout.onExpandedChange(true)}
      />
    );
  }

  return (
    <Panel
      {...layout}
      collapsedHeight={needsMessage ? layout.expandedHeight : layout.collapsedHeight}
      title={
        count.data === undefined
          ? t('checkIns.list.title')
          : t('checkIns.checkInCount', { count: count.data })
      }
      trailing={renderTrailing()}
    >
      {renderContent()}
    </Panel>
  );
}
