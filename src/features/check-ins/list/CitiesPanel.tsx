import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../../data/hooks';
import { type VisitedCity, visitedCitiesQuery } from '../../../data/repositories/checkIns';
import { useFormatter } from '../../../i18n/FormatterContext';
import { List, ListRow, ScrollContent } from '../../../ui';
import { EmptyState, joinDetails, QueryFallback, useCurrentPet, useDetailsLayout } from '../../common';
import { Panel, type PanelLayout } from './Panel';

/** A `ListRow` brings 16 points of the screen margin itself. */
const CONTENT_STYLE = { paddingHorizontal: 4, paddingBottom: 12 };

interface CitiesPanelProps {
  layout: PanelLayout;
  onSelectCity(city: VisitedCity): void;
}

export function CitiesPanel({ layout, onSelectCity }: CitiesPanelProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const layOutDetails = useDetailsLayout();
  const cities = useLiveQuery(visitedCitiesQuery, useCurrentPet().id);

  function renderCity({ item: city }: { item: VisitedCity }): ReactElement {
    return (
      <ListRow
        title={city.name}
        subtitle={layOutDetails(
          joinDetails(
            t('checkIns.checkInCount', { count: city.checkInCount }),
            t('checkIns.list.lastVisit', { date: formatter.formatCompactDate(city.lastVisitedOn, 'medium') }),
          ),
        )}
        tile={{ icon: Building2, tone: 'map' }}
        showsChevron
        onPress={() => onSelectCity(city)}
      />
    );
  }

  function renderContent(): ReactElement {
    if (!cities.data) return <QueryFallback queries={[cities]} heights={[56, 56, 56]} />;
    if (cities.data.length === 0) {
      return (
        <ScrollContent>
          <EmptyState
            tone="map"
            icon={Building2}
            title={t('checkIns.list.noCitiesTitle')}
            message={t('checkIns.list.noCitiesMessage')}
          />
        </ScrollContent>
      );
    }
    return (
      <List
        data={cities.data}
        keyExtractor={({ cityKey }) => cityKey}
        renderItem={renderCity}
        contentContainerStyle={CONTENT_STYLE}
      />
    );
  }

  return (
    <Panel {...layout} title={t('checkIns.card.title')}>
      {renderContent()}
    </Panel>
  );
}
