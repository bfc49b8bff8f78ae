import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery, usePagedQuery } from '../../data/hooks';
import {
  type CaseSummary,
  caseSummaryQuery,
  type IllnessEvent,
  illnessTimelineQuery,
} from '../../data/repositories/illness';
import type { IllnessCase } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { Button, Card, Chip, Column, Header, IconButton, List, Pair, Row, Screen, Text } from '../../ui';
import {
  EmptyState,
  getRecordHref,
  PhotoStrip,
  QueryFallback,
  RecordDetailLoader,
  useCurrentPet,
} from '../common';
import { ENTRY_APPEARANCES, SCHEDULE_APPEARANCE } from './appearance';
import { CaseHeading } from './CaseHeading';
import { createExcerpt, ExpandableText } from './ExpandableText';
import { ScheduleDetails } from './ScheduleDetails';
import { TimelineRow } from './TimelineRow';

type CaseEvent = Exclude<IllnessEvent, { kind: 'case' }>;

function CaseEventRow({ event, isLast }: { event: CaseEvent; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const rowProps = { dateText: useFormatter().formatCompactDate(event.date, 'medium'), isLast };
  if (event.kind === 'schedule') {
    const { schedule } = event;
    return (
      <TimelineRow
        {...rowProps}
        appearance={SCHEDULE_APPEARANCE}
        title={schedule.name}
        onPress={() => router.push(getRecordHref('medicationSchedules', schedule.id))}
      >
        <ScheduleDetails schedule={schedule} />
      </TimelineRow>
    );
  }
  const { id, type, text, photoUris } = event.entry;
  return (
    <TimelineRow
      {...rowProps}
      appearance={ENTRY_APPEARANCES[type]}
      title={t(`illness.entryTypes.${type}`)}
      photoUris={photoUris}
      onPress={() => router.push(getRecordHref('illnessEntries', id))}
    >
      {text !== '' && <Text color="textMuted">{createExcerpt(text)}</Text>}
    </TimelineRow>
  );
}

function CaseOverview({ summary, photoUris }: { summary: CaseSummary; photoUris: string[] }): ReactElement {
  const { t } = useTranslation();
  const { id: caseId, status, notes } = summary;
  return (
    <Column gap={16} style={{ paddingBottom: 16 }}>
      <CaseHeading summary={summary} />
      <Column gap={10}>
        <Pair
          first={
            <Button
              icon={Plus}
              label={t('illness.detail.addEntry')}
              onPress={() => router.push({ pathname: '/illness/entry/edit', params: { caseId } })}
            />
          }
          second={
            <Button
              variant="secondary"
              icon={Stethoscope}
              label={t('illness.vetView.title')}
              onPress={() => router.push({ pathname: '/illness/vet-view', params: { caseId } })}
            />
          }
        />
        {status === 'active' && (
          <Chip
            icon={Heart}
            label={t('illness.detail.markRecovered')}
            onPress={() =>
              router.push({ pathname: '/illness/entry/edit', params: { caseId, closesCase: 'true' } })
            }
          />
        )}
      </Column>
      {(notes !== '' || photoUris.length > 0) && (
        <Card>
          {notes !== '' && <ExpandableText text={notes} />}
          <PhotoStrip photoUris={photoUris} />
        </Card>
      )}
      <Row wrap gap={8} justify="space-between">
        <Text role="heading" variant="heading">
          {t('illness.detail.timeline')}
        </Text>
        <Chip
          icon={Pill}
          label={t('illness.detail.addMedication')}
          onPress={() => router.push({ pathname: '/medications/edit', params: { caseId } })}
        />
      </Row>
    </Column>
  );
}

function CaseDetail({ illnessCase }: { illnessCase: IllnessCase }): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const { id, petId, photoUris } = illnessCase;
  const summary = useLiveQuery(caseSummaryQuery, id);
  const timeline = usePagedQuery(illnessTimelineQuery, { petId, caseId: id });
  // The heading stands for the case's own event.
  const events = timeline.data?.filter((event) => event.kind !== 'case');

  return (
    <Screen
      scrolls={false}
      header={
        <Header
          title={t('illness.detail.title')}
          subtitle={pet.name}
          trailing={
            <IconButton
              icon={Pencil}
              label={t('illness.detail.edit')}
              onPress={() => router.push({ pathname: '/illness/edit', params: { id } })}
            />
          }
        />
      }
    >
      {summary.data && events ? (
        <List
          data={events}
          keyExtractor={(event) => event.sortKey}
          getItemType={(event) => event.kind}
          renderItem={({ item, index }) => <CaseEventRow event={item} isLast={index === events.length - 1} />}
          ListHeaderComponent={<CaseOverview summary={summary.data} photoUris={photoUris} />}
          ListEmptyComponent={
            <EmptyState
              tone="health"
              icon={Thermometer}
              title={t('illness.detail.noEntriesTitle')}
              message={t('illness.detail.noEntries')}
            />
          }
          onEndReached={timeline.loadMore}
        />
      ) : (
        <QueryFallback queries={[summary, timeline]} heights={[96, 52, 260]} />
      )}
    </Screen>
  );
}

export function CaseDetailScreen(): ReactElement {
  return (
    <RecordDetailLoader kind="illnessCases">
      {(illnessCase) => <CaseDetail illnessCase={illnessCase} />}
    </RecordDetailLoader>
  );
}
