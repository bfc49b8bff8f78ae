import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { cityCountQuery, favoriteCountQuery, latestCityQuery } from '../../data/repositories/checkIns';
import { useFormatter } from '../../i18n/FormatterContext';
import { StatCard, type StatCardContent } from '../../ui';
import { useCurrentPet } from '../common';

export function CitiesCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pet = useCurrentPet();
  const cityCount = useLiveQuery(cityCountQuery, pet.id);
  const latestCity = useLiveQuery(latestCityQuery, pet.id);
  const favoriteCount = useLiveQuery(favoriteCountQuery, pet.id);

  function getContent(): StatCardContent | undefined {
    if (cityCount.data === undefined || latestCity.data === undefined || favoriteCount.data === undefined)
      return undefined;
    const showsPrompt = cityCount.data === 0 && favoriteCount.data === 0 && pet.archivedOn === null;
    return {
      figure: formatter.formatNumber(cityCount.data),
      lines: [
        ...(latestCity.data === null ? [] : [t('checkIns.card.latest', { city: latestCity.data })]),
        showsPrompt ? t('checkIns.card.empty') : t('checkIns.card.favorites', { count: favoriteCount.data }),
      ],
    };
  }

  return (
    <StatCard
      title={t('checkIns.card.title')}
      icon={MapPin}
      tone="map"
      content={getContent()}
      queries={[cityCount, latestCity, favoriteCount]}
      onPress={() => router.navigate('/map')}
    />
  );
}
