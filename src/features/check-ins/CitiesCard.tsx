import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { placeSummaryQuery } from '../../data/repositories/checkIns';
import { useFormatter } from '../../i18n/FormatterContext';
import { StatCard, type StatCardContent } from '../../ui';
import { useCurrentPet } from '../common';

export function CitiesCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pet = useCurrentPet();
  const summary = useLiveQuery(placeSummaryQuery, pet.id);

  function getContent(): StatCardContent | undefined {
    if (!summary.data) return undefined;
    const { cityCount, favoriteCount, latestCity } = summary.data;
    const showsPrompt = cityCount === 0 && favoriteCount === 0 && pet.archivedOn === null;
    return {
      figure: formatter.formatNumber(cityCount),
      lines: [
        ...(latestCity === null ? [] : [t('checkIns.card.latest', { city: latestCity })]),
        showsPrompt ? t('checkIns.card.empty') : t('checkIns.card.favorites', { count: favoriteCount }),
      ],
    };
  }

  return (
    <StatCard
      title={t('checkIns.card.title')}
      icon={MapPin}
      tone="map"
      content={getContent()}
      queries={[summary]}
      onPress={() => router.navigate('/map')}
    />
  );
}
