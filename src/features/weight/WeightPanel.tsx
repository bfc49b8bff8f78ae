import { router } from 'expo-router';
import WeightIcon from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery, usePagedQuery } from '../../data/hooks';
import {
  weightHistoryQuery,
  type WeightHistoryRow,
  weightSeriesQuery,
} from '../../data/repositories/weights';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, List, ListRow, Row, RowGroupItem, ScrollContent, SectionTitle, Text } from '../../ui';
import { EmptyState, getRecordHref, QueryFallback, useCurrentPet } from '../common';
import { WeightChartCard } from './WeightChartCard';
import { formatWeightChange } from './weightText';

function HistoryRow({ row }: { row: WeightHistoryRow }): ReactElement {
  const formatter = useFormatter();
  const change = row.previousKg === null ? null : formatWeightChange(row.kg, row.previousKg, formatter);
  return (
    <ListRow
      title={formatter.formatRelativeDate(row.date)}
      trailing={
        <Row wrap align="baseline" style={{ columnGap: 12 }}>
          {change !== null && (
            <Text variant="caption" color="textMuted">
              {change}
            </Text>
          )}
          <Text strong>{formatter.formatWeight(row.kg)}</Text>
        </Row>
      }
      onPress={() => router.push(getRecordHref('weightEntries', row.id))}
    />
  );
}

export function WeightPanel(): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const series = useLiveQuery(weightSeriesQuery, { petId: pet.id });
  const history = usePagedQuery(weightHistoryQuery, pet.id);

  if (!series.data || !history.data)
    return <QueryFallback queries={[series, history]} heights={[364, 160]} />;
  const latest = series.data.at(-1);
  if (!latest) {
    return (
      <ScrollContent>
        <EmptyState
          tone="health"
          icon={WeightIcon}
          title={t('weight.empty.title')}
          message={t('weight.empty.message', { name: pet.name })}
          action={{ label: t('weight.empty.action'), onPress: () => router.push('/weight/edit') }}
        />
      </ScrollContent>
    );
  }

  const rows = history.data;
  return (
    <List
      data={rows}
      keyExtractor={(row) => row.id}
      onEndReached={history.loadMore}
      ListHeaderComponent={
        <Column gap={16} style={{ paddingBottom: 8 }}>
          <WeightChartCard series={series.data} latest={latest} />
          <SectionTitle>{t('weight.history')}</SectionTitle>
        </Column>
      }
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <HistoryRow row={item} />
        </RowGroupItem>
      )}
    />
  );
}
