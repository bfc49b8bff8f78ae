import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery, usePagedQuery } from '../../data/hooks';
import {
  medicationHistoryQuery,
  medicationQuery,
  scheduleAdherenceQuery,
} from '../../data/repositories/medications';
import { createRowQuery } from '../../data/repositories/records';
import { addDays, type CalendarDate } from '../../domain/dates';
import { type Dose, getScheduleState } from '../../domain/medications/doses';
import { ALL_DATES, getEarlierDate } from '../../domain/medications/periods';
import type { IllnessCase, MedicationSchedule } from '../../domain/schemas';
import { describeSchedule, describeScheduleDates } from '../../i18n/describeMedication';
import { useFormatter } from '../../i18n/FormatterContext';
import {
  Column,
  Header,
  Hint,
  IconButton,
  List,
  ListRow,
  Pill,
  RowGroup,
  RowGroupItem,
  Screen,
  Section,
  Text,
} from '../../ui';
import {
  getRecordHref,
  QueryFallback,
  RecordDetailLoader,
  RecordTitle,
  useCurrentDate,
  useCurrentPet,
  useDetailsLayout,
} from '../common';
import { AdherenceCard } from './AdherenceCard';
import { DoseSheet } from './DoseSheet';
import { HistoryDayRow } from './HistoryDayRow';
import { ScheduleActions } from './ScheduleActions';
import { useNow } from './useNow';

const ADHERENCE_DAY_COUNT = 30;
const STATE_TONES = { planned: 'map', running: 'badges', ended: 'neutral' } as const;

function CaseLink({ illnessCase }: { illnessCase: IllnessCase }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        showsChevron
        tile={{ icon: Stethoscope, tone: 'health' }}
        title={illnessCase.title}
        subtitle={t('medications.form.case')}
        onPress={() => router.push(getRecordHref('illnessCases', illnessCase.id))}
      />
    </RowGroup>
  );
}

function ScheduleHistory({
  schedule,
  today,
}: {
  schedule: MedicationSchedule;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const layOutDetails = useDetailsLayout();
  const { id: petId, archivedOn } = useCurrentPet();
  const now = useNow();
  const [openDose, setOpenDose] = useState<Dose | null>(null);
  const scheduleId = schedule.id;
  const state = archivedOn ? 'ended' : getScheduleState(schedule, today);
  const isOpenEnded = state === 'running' && schedule.endsOn === null;
  const range = isOpenEnded ? { ...ALL_DATES, from: addDays(today, 1 - ADHERENCE_DAY_COUNT) } : ALL_DATES;
  const lastDate = archivedOn ? getEarlierDate(today, addDays(archivedOn, -1)) : today;
  const options = { keepsPreviousResult: true };
  const statusQuery = useLiveQuery(medicationQuery, { scheduleId, today }, options);
  const adherenceQuery = useLiveQuery(scheduleAdherenceQuery, { petId, scheduleId, today, range }, options);
  const historyQuery = usePagedQuery(medicationHistoryQuery, { scheduleId, lastDate }, options);
  const caseQuery = useLiveQuery(createRowQuery('illnessCases'), schedule.caseId ?? '', options);
  const adherence = adherenceQuery.data?.[0]?.adherence;
  const medication = statusQuery.data;
  const days = historyQuery.data;

  if (!medication || !adherence || !days || caseQuery.data === undefined)
    return (
      <QueryFallback
        queries={[statusQuery, adherenceQuery, historyQuery, caseQuery]}
        heights={[120, 168, 200]}
      />
    );

  const summary = (
    <Column gap={16} style={{ paddingBottom: 8 }}>
      <Column gap={4} align="flex-start">
        <Pill tone={STATE_TONES[state]} label={t(`medications.scheduleStates.${state}`)} />
        <RecordTitle title={schedule.name} />
        <Text>{layOutDetails(describeSchedule(schedule, formatter))}</Text>
        <Text color="textMuted">{describeScheduleDates(schedule, formatter)}</Text>
      </Column>
      {state === 'running' && <ScheduleActions schedule={schedule} onOpenDose={setOpenDose} />}
      <AdherenceCard
        title={
          isOpenEnded
            ? t('medications.detail.recentDays', { days: ADHERENCE_DAY_COUNT })
            : t('medications.detail.wholeCourse')
        }
        adherence={adherence}
        lastGiven={medication.lastGiven}
      />
      {caseQuery.data && <CaseLink illnessCase={caseQuery.data} />}
      {days.length > 0 && (
        <Section title={t('medications.detail.history')}>
          <Hint>{t('medications.detail.historyHint')}</Hint>
        </Section>
      )}
    </Column>
  );

  return (
    <>
      <List
        data={days}
        keyExtractor={({ date }) => date}
        onEndReached={historyQuery.loadMore}
        ListHeaderComponent={summary}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === days.length - 1}>
            <HistoryDayRow day={item} now={now} medication={medication} onOpenDose={setOpenDose} />
          </RowGroupItem>
        )}
      />
      {openDose && <DoseSheet dose={openDose} onClose={() => setOpenDose(null)} />}
    </>
  );
}

function MedicationDetail({ schedule }: { schedule: MedicationSchedule }): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const today = useCurrentDate();
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('common.edit')}
      onPress={() => router.push({ pathname: '/medications/edit', params: { id: schedule.id } })}
    />
  );
  return (
    <Screen
      scrolls={false}
      header={<Header title={t('medications.detail.title')} subtitle={pet.name} trailing={editButton} />}
    >
      <ScheduleHistory schedule={schedule} today={today} />
    </Screen>
  );
}

export function MedicationDetailScreen(): ReactElement {
  return (
    <RecordDetailLoader kind="medicationSchedules">
      {(schedule) => <MedicationDetail schedule={schedule} />}
    </RecordDetailLoader>
  );
}
