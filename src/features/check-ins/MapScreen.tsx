import { useIsFocused } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLiveQuery } from '../../data/hooks';
import { checkInCountQuery, type CheckInPin, checkInPinsQuery } from '../../data/repositories/checkIns';
import type { Viewport } from '../../domain/geography/camera';
import { usePlatform } from '../../platform/PlatformContext';
import { screenStyles, ScrollContent, useTheme } from '../../ui';
import { EmptyState, QueryFallback, TabHeader, useCurrentPet } from '../common';
import { FilterChips } from './FilterChips';
import { CheckInsPanel } from './list/CheckInsPanel';
import { CitiesPanel } from './list/CitiesPanel';
import { Panel } from './list/Panel';
import { FootprintMap } from './map/FootprintMap';
import { HeaderScrim } from './map/HeaderScrim';
import { type MapFilters, toPinFilter } from './mapFilters';
import { openNewCheckIn } from './routes';

/** The chips and the gap below them. */
const CHIPS_HEIGHT = { regular: 56, largeText: 64 };
/** The panel's title and one row; with large text, only the title. */
const COLLAPSED_PANEL_HEIGHT = { regular: 144, largeText: 60 };
/** Fits an illustration, a message and a button. */
const MESSAGE_PANEL_HEIGHT = 390;
const NO_PINS: CheckInPin[] = [];

function PetMap(): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const { device } = usePlatform();
  const insets = useSafeAreaInsets();
  const textSize = useTheme().isLargeText ? 'largeText' : 'regular';
  const [viewport, setViewport] = useState<Viewport>(useWindowDimensions());
  const [titleHeight, setTitleHeight] = useState<number>(screenStyles.header.minHeight);
  const [filters, setFilters] = useState<MapFilters>({});
  const [panelView, setPanelView] = useState<'collapsed' | 'checkIns' | 'cities'>('collapsed');
  const totalCount = useLiveQuery(checkInCountQuery, { petId: pet.id });
  const pins = useLiveQuery(checkInPinsQuery, toPinFilter(pet.id, filters), { keepsPreviousResult: true });

  const hasFailed = totalCount.isError || pins.isError;
  const showsMessage = hasFailed || totalCount.data === 0;
  const topInset = insets.top + titleHeight + CHIPS_HEIGHT[textSize];
  const expandedHeight = viewport.height - topInset;
  // A message hides the chips, and may take their space.
  const collapsedHeight = showsMessage
    ? Math.min(MESSAGE_PANEL_HEIGHT, expandedHeight + CHIPS_HEIGHT[textSize])
    : COLLAPSED_PANEL_HEIGHT[textSize];
  const layout = {
    collapsedHeight,
    expandedHeight,
    isExpanded: panelView !== 'collapsed' && !showsMessage,
    onExpandedChange(isExpanded: boolean): void {
      if (!isExpanded) setPanelView('collapsed');
      else if (panelView === 'collapsed') setPanelView('checkIns');
    },
  };

  const interceptsBackButton = useIsFocused() && layout.isExpanded;
  useEffect(() => {
    if (interceptsBackButton) return device.interceptBackButton(() => setPanelView('collapsed'));
  }, [device, interceptsBackButton]);

  function changeFilters(changes: MapFilters): void {
    setFilters({ ...filters, ...changes });
    if (panelView === 'cities') setPanelView('collapsed');
    if (changes.area) setPanelView('checkIns');
  }

  function renderPanel(): ReactElement {
    if (hasFailed) {
      return (
        <Panel {...layout}>
          <QueryFallback queries={[totalCount, pins]} heights={[]} />
        </Panel>
      );
    }
    if (totalCount.data === 0) {
      return (
        <Panel {...layout}>
          <ScrollContent>
            <EmptyState
              tone="map"
              icon={MapPin}
              title={t('checkIns.list.emptyTitle', { name: pet.name })}
              message={t('checkIns.list.emptyMessage')}
              action={{ label: t('checkIns.add'), onPress: () => openNewCheckIn() }}
            />
          </ScrollContent>
        </Panel>
      );
    }
    if (panelView === 'cities')
      return (
        <CitiesPanel layout={layout} onSelectCity={(city) => changeFilters({ city, area: undefined })} />
      );
    return <CheckInsPanel layout={layout} filters={filters} onClearFilters={() => setFilters({})} />;
  }

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      // A hidden tab can be laid out with no size.
      onLayout={({ nativeEvent: { layout: size } }) => size.height > 0 && setViewport(size)}
    >
      {(pins.data || hasFailed) && (
        <FootprintMap
          pins={pins.data ?? NO_PINS}
          viewport={viewport}
          topInset={topInset}
          bottomInset={collapsedHeight}
          onSelectArea={(area) => changeFilters({ area })}
        />
      )}
      <HeaderScrim height={topInset} />
      <View
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          pointerEvents: 'box-none',
        }}
      >
        <View
          style={{ pointerEvents: 'box-none' }}
          onLayout={({ nativeEvent: { layout: size } }) => size.height > 0 && setTitleHeight(size.height)}
        >
          <TabHeader
            title={t('common.tabs.map')}
            addAction={{ label: t('checkIns.add'), onPress: () => openNewCheckIn() }}
          />
        </View>
        {!showsMessage && (
          <FilterChips
            filters={filters}
            showsCities={panelView === 'cities'}
            onChangeFilters={changeFilters}
            onToggleCities={() => setPanelView(panelView === 'cities' ? 'collapsed' : 'cities')}
          />
        )}
      </View>
      {renderPanel()}
    </View>
  );
}

export function MapScreen(): ReactElement {
  // The key resets the filters and the camera when the owner switches pets.
  return <PetMap key={useCurrentPet().id} />;
}
