import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery, usePagedQuery } from '../../data/hooks';
import { caseSummaryQuery, illnessTimelineQuery, ongoingCasesQuery } from '../../data/repositories/illness';
import { runningSchedulesQuery } from '../../data/repositories/medications';
import { latestWeightQuery } from '../../data/repositories/weights';
import {
  Column,
  Header,
  IconButton,
  List,
  Screen,
  SegmentedControl,
  Text,
  ThemeProvider,
  useTheme,
} from '../../ui';
import { QueryFallback, RecordDetailLoader, useCurrentDate, useCurrentPet } from '../common';
import { CaseHeading } from './CaseHeading';
import { PatientSummary } from './PatientSummary';
import { VetEventRow } from './VetEventRow';

/** Makes body text 20 points, which can be read across an examination table. */
const MIN_FONT_SCALE = 1.25;

function SelectedCaseHeading({ caseId }: { caseId: string }): ReactElement | null {
  const { data: summary } = useLiveQuery(caseSummaryQuery, caseId);
  return summary ? <CaseHeading summary={summary} /> : null;
}

interface VetTimelineProps {
  caseId: string | null;
  scopeControl: ReactElement | null;
}

function VetTimeline({ caseId, scopeControl }: VetTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { id: petId, name } = useCurrentPet();
  const weight = useLiveQuery(latestWeightQuery, petId);
  const ongoingCases = useLiveQuery(ongoingCasesQuery, petId);
  const schedules = useLiveQuery(runningSchedulesQuery, { petId, today: useCurrentDate() });
  const timeline = usePagedQuery(illnessTimelineQuery, { petId, caseId }, { keepsPreviousResult: true });
  const events = timeline.data;
  if (weight.data === undefined || !ongoingCases.data || !schedules.data || !events)
    return (
      <QueryFallback queries={[weight, ongoingCases, schedules, timeline]} heights={[68, 104, 160, 220]} />
    );

  return (
    <List
      data={events}
      keyExtractor={(event) => event.sortKey}
      getItemType={(event) => event.kind}
      renderItem={({ item, index }) => (
        <VetEventRow event={item} namesCase={caseId === null} isLast={index === events.length - 1} />
      )}
      ListHeaderComponent={
        <Column gap={20} style={{ paddingBottom: 16 }}>
          <PatientSummary
            weight={weight.data}
            ongoingCases={ongoingCases.data}
            currentSchedules={schedules.data}
          />
          {scopeControl}
          {caseId === null ? (
            <Text role="heading" variant="heading">
              {t('illness.detail.timeline')}
            </Text>
          ) : (
            <SelectedCaseHeading caseId={caseId} />
          )}
        </Column>
      }
      ListEmptyComponent={<Text color="textMuted">{t('illness.vetView.empty', { name })}</Text>}
      onEndReached={timeline.loadMore}
    />
  );
}

function VetView({ openedCaseId }: { openedCaseId: string | null }): ReactElement {
  const { t } = useTranslation();
  const { colorScheme, fontScale } = useTheme();
  const { id: petId } = useCurrentPet();
  const [caseId, setCaseId] = useState(openedCaseId);
  const scopeControl =
    openedCaseId === null ? null : (
      <SegmentedControl
        label={t('illness.vetView.scope')}
        options={[
          { value: openedCaseId, label: t('illness.vetView.thisCase') },
          { value: null, label: t('illness.vetView.allCases') },
        ]}
        value={caseId}
        onChange={setCaseId}
      />
    );

  return (
    <Screen
      scrolls={false}
      header={
        <Header
          navigation="close"
          title={t('illness.vetView.title')}
          trailing={
            <IconButton
              icon={FileText}
              label={t('vetReport.title')}
              onPress={() =>
                router.push({ pathname: '/vet-report', params: caseId === null ? { petId } : { caseId } })
              }
            />
          }
        />
      }
    >
      <ThemeProvider colorScheme={colorScheme} fontScale={Math.max(fontScale, MIN_FONT_SCALE)}>
        <VetTimeline caseId={caseId} scopeControl={scopeControl} />
      </ThemeProvider>
    </Screen>
  );
}

export function VetViewScreen(): ReactElement {
  const { caseId } = useLocalSearchParams<{ caseId?: string }>();
  if (!caseId) return <VetView openedCaseId={null} />;
  return (
    <RecordDetailLoader kind="illnessCases" id={caseId}>
      {({ id }) => <VetView openedCaseId={id} />}
    </RecordDetailLoader>
  );
}
