import Building2 from 'lucide-react-native/icons/building-2';
import Heart from 'lucide-react-native/icons/heart';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useLiveQuery } from '../../data/hooks';
import { placeSummaryQuery } from '../../data/repositories/checkIns';
import type { PlaceType } from '../../domain/schemas';
import { Chip, ChipGroup, IconButton, SCREEN_MARGIN, Sheet } from '../../ui';
import { useCurrentPet } from '../common';
import type { MapFilters } from './mapFilters';
import { listPlaceTypeOptions } from './placeTypes';

function ActiveFilterChip({ label, onClear }: { label: string; onClear(): void }): ReactElement {
  return <Chip role="checkbox" selected icon={X} label={label} onPress={onClear} />;
}

interface FilterChipsProps {
  filters: MapFilters;
  showsCities: boolean;
  onChangeFilters(changes: MapFilters): void;
  onToggleCities(): void;
}

/** The city and favourite counts, which are also the way into those filters. */
export function FilterChips({
  filters,
  showsCities,
  onChangeFilters,
  onToggleCities,
}: FilterChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const petId = useCurrentPet().id;
  const summary = useLiveQuery(placeSummaryQuery, petId).data;
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const { placeType, favoritesOnly, city, area } = filters;

  function selectPlaceType(selectedType: PlaceType | undefined): void {
    setIsTypeSheetOpen(false);
    onChangeFilters({ placeType: selectedType });
  }

  if (!summary) return null;
  const { cityCount, favoriteCount } = summary;
  return (
    <>
      <ScrollView
        // An active filter is listed first, so a new one scrolls back to the start.
        key={JSON.stringify([area, placeType, city])}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {area && (
          <ActiveFilterChip
            label={t('checkIns.filters.thisSpot')}
            onClear={() => onChangeFilters({ area: undefined })}
          />
        )}
        {placeType && (
          <ActiveFilterChip
            label={t(`checkIns.placeTypes.${placeType}`)}
            onClear={() => onChangeFilters({ placeType: undefined })}
          />
        )}
        {city ? (
          <ActiveFilterChip label={city.name} onClear={() => onChangeFilters({ city: undefined })} />
        ) : (
          <Chip
            role="checkbox"
            selected={showsCities}
            icon={Building2}
            label={t('checkIns.cityCount', { count: cityCount })}
            onPress={onToggleCities}
          />
        )}
        <Chip
          role="checkbox"
          selected={favoritesOnly}
          icon={Heart}
          label={t('checkIns.favoriteCount', { count: favoriteCount })}
          onPress={() => onChangeFilters({ favoritesOnly: favoritesOnly ? undefined : true })}
        />
        <IconButton
          icon={ListFilter}
          label={t('checkIns.filters.typeTitle')}
          onPress={() => setIsTypeSheetOpen(true)}
        />
      </ScrollView>
      {isTypeSheetOpen && (
        <Sheet title={t('checkIns.filters.typeTitle')} onClose={() => setIsTypeSheetOpen(false)}>
          <ChipGroup
            label={t('checkIns.form.placeType')}
            options={[
              { value: undefined, label: t('checkIns.filters.allTypes') },
              ...listPlaceTypeOptions(t),
            ]}
            value={placeType}
            onChange={selectPlaceType}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  chips: { alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
