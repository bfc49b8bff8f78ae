import type { ReactElement } from 'react';

import { useLiveQuery } from '../../data/hooks';
import { diarySummaryQuery } from '../../data/repositories/diary';
import { Column, Pair, Screen } from '../../ui';
import { ExportPrompt } from '../backup';
import { BadgesCard } from '../badges';
import { CitiesCard } from '../check-ins';
import { useCurrentPet } from '../common';
import { OnThisDayCard } from '../diary';
import { MonthSpendCard } from '../expenses';
import { VaccinesCard } from '../vaccines';
import { DaysTogetherCard } from './DaysTogetherCard';
import { DueList } from './DueList';
import { HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';

export function HomeScreen(): ReactElement {
  const pet = useCurrentPet();
  const { data: diary, isError } = useLiveQuery(diarySummaryQuery, pet.id);
  const photoUri = diary || isError ? (diary?.latestPhotoUri ?? pet.avatarUri) : undefined;
  return (
    <Screen isTab header={<HomeHeader />}>
      <Column gap={12}>
        <Pair first={<VaccinesCard />} second={<MonthSpendCard />} />
        <Pair first={<CitiesCard />} second={<BadgesCard />} />
      </Column>
      <DueList />
      <Column gap={12}>
        <DaysTogetherCard photoUri={photoUri} />
        <Shortcuts diaryEntryCount={diary?.entryCount} />
      </Column>
      <OnThisDayCard />
      <ExportPrompt />
    </Screen>
  );
}
