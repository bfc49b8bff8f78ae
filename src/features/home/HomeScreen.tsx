import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pair, Screen } from '../../ui';
import { BadgesCard } from '../badges';
import { TabHeader, useCurrentPet } from '../common';
import { MonthSpendCard } from '../expenses';
import { VaccinesCard } from '../vaccines';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  return (
    <Screen
      isTab
      header={<TabHeader title={pet.name} addAction={{ label: t('common.add'), onPress: () => undefined }} />}
    >
      <Pair first={<VaccinesCard />} second={<MonthSpendCard />} />
      <Pair first={<></>} second={<BadgesCard />} />
    </Screen>
  );
}
