import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import PillIcon from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery, usePagedQuery } from '../../data/hooks';
import { endedSchedulesQuery, medicationWeekQuery } from '../../data/repositories/medications';
import { hasEnded, iterateUpcomingDoses, type Medication } from '../../domain/medications/doses';
import type { MedicationSchedule } from '../../domain/schemas';
import { describeSchedule, describeScheduleDates } from '../../i18n/describeMedication';
import { useFormatter } from '../../i18n/FormatterContext';
import {
  Banner,
  Column,
  List,
  ListRow,
  RowGroup,
  RowGroupItem,
  ScrollContent,
  Section,
  SectionTitle,
} from '../../ui';
import { EmptyState, getRecordHref, QueryFallback, useCurrentDate, useCurrentPet } from '../common';
import { CurrentDoses } from './CurrentDoses';
import { describeDateTime, describeLastGiven } from './doseText';
import { useExactAlarms } from './useExactAlarms';
import { useNow } from './useNow';
import { WeekCard } from './WeekCard';

function ScheduleRow({
  schedule,
  subtitle,
  note,
  isEnded,
}: {
  schedule: MedicationSchedule;
  subtitle: string;
  note: string;
  isEnded?: boolean;
}): ReactElement {
  return (
    <ListRow
      showsChevron
      tile={{ icon: PillIcon, tone: isEnded ? 'neutral' : 'badges' }}
      title={schedule.name}
      subtitle={subtitle}
      note={note}
      onPress={() => router.push(getRecordHref('medicationSchedules', schedule.id))}
    />
  );
}

function NoMedicationState({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { name, archivedOn } = useCurrentPet();
  const addAction = {
    label: t('medications.form.addTitle'),
    onPress: () => router.push('/medications/edit'),
  };
  return (
    <EmptyState
      tone="badges"
      icon={PillIcon}
      title={title}
      message={t(archivedOn ? 'medications.empty.archivedMessage' : 'medications.empty.message', { name })}
      action={archivedOn ? undefined : addAction}
    />
  );
}

function CurrentMedications({ medications }: { medications: Medication[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useCurrentDate();
  const now = useNow();
  const { isDenied, requestExactAlarms } = useExactAlarms();
  const runningMedications = medications.filter(({ schedule }) => !hasEnded(schedule, today));
  if (runningMedications.length === 0) return <CurrentDoses medications={medications} now={now} />;

  /** The last given dose, or the first one of a schedule that has none yet. */
  function describeProgress(medication: Medication): string {
    const [nextDose] = iterateUpcomingDoses(medication, now);
    return medication.lastGiven || !nextDose
      ? describeLastGiven(medication.lastGiven, formatter)
      : t('medications.nextDose', { when: describeDateTime(nextDose.date, nextDose.time, formatter) });
  }

  return (
    <>
      {isDenied && (
        <Banner
          tone="warning"
          icon={AlarmClock}
          message={t('medications.exactAlarms.banner')}
          actions={[{ label: t('medications.exactAlarms.allow'), onPress: requestExactAlarms }]}
        />
      )}
      <WeekCard medications={medications} now={now} />
      <CurrentDoses medications={medications} now={now} />
      <Section title={t('medications.panel.running')}>
        <RowGroup>
          {runningMedications.map((medication) => (
            <ScheduleRow
              key={medication.schedule.id}
              schedule={medication.schedule}
              subtitle={describeSchedule(medication.schedule, formatter)}
              note={describeProgress(medication)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function MedicationsPanel(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pet = useCurrentPet();
  const today = useCurrentDate();
  const currentQuery = useLiveQuery(medicationWeekQuery, today, { keepsPreviousResult: true });
  const endedQuery = usePagedQuery(
    endedSchedulesQuery,
    { petId: pet.id, today },
    { keepsPreviousResult: true },
  );
  const medications = currentQuery.data?.filter(({ schedule }) => schedule.petId === pet.id);
  const endedSchedules = endedQuery.data;
  const hasRunningMedication = medications?.some(({ schedule }) => !hasEnded(schedule, today));

  // A list of doses that failed to refresh could offer a dose that has been given.
  if (!medications || !endedSchedules || currentQuery.isError)
    return <QueryFallback queries={[currentQuery, endedQuery]} heights={[136, 200, 72]} />;
  if (medications.length === 0 && endedSchedules.length === 0) {
    return (
      <ScrollContent>
        <NoMedicationState title={t('medications.empty.title')} />
      </ScrollContent>
    );
  }

  return (
    <List
      data={endedSchedules}
      keyExtractor={({ id }) => id}
      onEndReached={endedQuery.loadMore}
      ListHeaderComponent={
        <Column gap={16} style={{ paddingBottom: 8 }}>
          <CurrentMedications medications={medications} />
          {!hasRunningMedication && !pet.archivedOn && (
            <NoMedicationState title={t('medications.empty.noneRunningTitle')} />
          )}
          {endedSchedules.length > 0 && <SectionTitle>{t('medications.panel.ended')}</SectionTitle>}
        </Column>
      }
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === endedSchedules.length - 1}>
          <ScheduleRow
            isEnded
            schedule={item}
            subtitle={item.dose}
            note={describeScheduleDates(item, formatter)}
          />
        </RowGroupItem>
      )}
    />
  );
}
