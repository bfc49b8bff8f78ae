import type { ReactElement } from 'react';

import { Column, Pair, Screen } from '../../ui';
import { ExportPrompt } from '../backup';
import { BadgesCard } from '../badges';
import { MonthSpendCard } from '../expenses';
import { VaccinesCard } from '../vaccines';
import { DaysTogetherCard } from './DaysTogetherCard';
import { HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';

export function HomeScreen(): ReactElement {
  return (
    <Screen isTab header={<HomeHeader />}>
      <Column gap={12}>
        <Pair first={<VaccinesCard />} second={<MonthSpendCard />} />
        <Pair first={<></>} second={<BadgesCard />} />
        <DaysTogetherCard photoUri={null} />
        <Shortcuts diaryEntryCount={0} />
        <ExportPrompt />
      </Column>
    </Screen>
  );
}
