import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLiveQuery, usePagedQuery } from '../../data/hooks';
import { type CaseSummary, ongoingCasesQuery, recoveredCasesQuery } from '../../data/repositories/illness';
import { useFormatter } from '../../i18n/FormatterContext';
import { Button, List, ListRow, Pair, RowGroupItem, ScrollContent, SectionTitle } from '../../ui';
import { EmptyState, getRecordHref, QueryFallback, useCurrentPet, useDetailsLayout } from '../common';
import { STATUS_APPEARANCES } from './appearance';
import { describeCasePeriod } from './descriptions';
import { StatusPill } from './StatusPill';

interface CaseItem {
  summary: CaseSummary;
  isFirst: boolean;
  isLast: boolean;
}

function createSectionItems(summaries: CaseSummary[]): CaseItem[] {
  return summaries.map((summary, index) => ({
    summary,
    isFirst: index === 0,
    isLast: index === summaries.length - 1,
  }));
}

function CaseRow({ summary, isFirst, isLast }: CaseItem): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const layOutDetails = useDetailsLayout();
  const { archivedOn } = useCurrentPet();
  const { id, title, status } = summary;
  const isRecovered = status === 'recovered';
  return (
    <View>
      {isFirst && (
        <View style={{ paddingTop: 16, paddingBottom: 8 }}>
          <SectionTitle>
            {t(isRecovered ? 'illness.sections.recovered' : 'illness.sections.ongoing')}
          </SectionTitle>
        </View>
      )}
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <ListRow
          title={title}
          subtitle={layOutDetails(describeCasePeriod(summary, formatter))}
          tile={STATUS_APPEARANCES[status]}
          trailing={!isRecovered && <StatusPill status={status} />}
          showsChevron={isRecovered}
          onPress={() => router.push(getRecordHref('illnessCases', id))}
        />
        {status === 'active' && archivedOn === null && (
          <View style={{ paddingHorizontal: 16, paddingBottom: 16 }}>
            <Button
              compact
              icon={Plus}
              label={t('illness.detail.addEntry')}
              accessibilityLabel={`${t('illness.detail.addEntry')}, ${title}`}
              onPress={() => router.push({ pathname: '/illness/entry/edit', params: { caseId: id } })}
            />
          </View>
        )}
      </RowGroupItem>
    </View>
  );
}

function VetActions(): ReactElement {
  const { t } = useTranslation();
  return (
    <Pair
      first={
        <Button
          variant="secondary"
          icon={Stethoscope}
          label={t('illness.vetView.title')}
          onPress={() => router.push('/illness/vet-view')}
        />
      }
      second={
        <Button
          variant="secondary"
          icon={FileText}
          label={t('vetReport.title')}
          onPress={() => router.push('/vet-report')}
        />
      }
    />
  );
}

export function IllnessPanel(): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const ongoing = useLiveQuery(ongoingCasesQuery, pet.id);
  const recovered = usePagedQuery(recoveredCasesQuery, pet.id);
  if (!ongoing.data || !recovered.data)
    return <QueryFallback queries={[ongoing, recovered]} heights={[52, 132, 198]} />;

  const items = [ongoing.data, recovered.data].flatMap(createSectionItems);
  if (items.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          tone="health"
          icon={Stethoscope}
          title={t('illness.empty.title')}
          message={t('illness.empty.message', { name: pet.name })}
          action={{ label: t('health.add.illness'), onPress: () => router.push('/illness/edit') }}
        />
      </ScrollContent>
    );
  }
  return (
    <List
      data={items}
      // The two queries refetch separately, so a case whose status changes is briefly in both results.
      keyExtractor={({ summary }) => `${summary.status}/${summary.id}`}
      renderItem={({ item }) => <CaseRow {...item} />}
      ListHeaderComponent={VetActions}
      onEndReached={recovered.loadMore}
    />
  );
}
