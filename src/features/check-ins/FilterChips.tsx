import Building2 from 'lucide-react-native/icons/building-2';
import Heart from 'lucide-react-native/icons/heart';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useLiveQuery } from '../../data/hooks';
import { cityCountQuery, favoriteCountQuery } from '../../data/repositories/checkIns';
import type { PlaceType } from '../../domain/schemas';
import { Chip, ChipGroup, SCREEN_MARGIN, Sheet } from '../../ui';
import { useCurrentPet } from '../common';
import type { MapFilters } from './mapFilters';
import { listPlaceTypeOptions, PLACE_TYPE_ICONS } from './placeTypes';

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
  const cityCount = useLiveQuery(cityCountQuery, petId).data;
  const favoriteCount = useLiveQuery(favoriteCountQuery, petId).data;
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const { placeType, favoritesOnly, city, area } = filters;

  function selectPlaceType(selectedType: PlaceType | undefined): void {
    setIsTypeSheetOpen(false);
    onChangeFilters({ placeType: selectedType });
  }

  if (cityCount === undefined || favoriteCount === undefined) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {area && (
        <Chip
          role="checkbox"
          selected
          icon={X}
          label={t('checkIns.filters.thisSpot')}
          onPress={() => onChangeFilters({ area: undefined })}
        />
      )}
      {city ? (
        <Chip
          role="checkbox"
          selected
          icon={X}
          label={city.name}
          onPress={() => onChangeFilters({ city: undefined })}
        />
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
      <Chip
        selected={placeType !== undefined}
        icon={placeType ? PLACE_TYPE_ICONS[placeType] : ListFilter}
        label={placeType ? t(`checkIns.placeTypes.${placeType}`) : t('checkIns.filters.allTypes')}
        onPress={() => setIsTypeSheetOpen(true)}
      />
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
