import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLiveQuery } from '../../data/hooks';
import { currentDosesQuery, doseCountsQuery } from '../../data/repositories/vaccines';
import type { CalendarDate } from '../../domain/dates';
import type { Pet } from '../../domain/schemas';
import { type CurrentDose, getVaccineState } from '../../domain/vaccines';
import { useFormatter } from '../../i18n/FormatterContext';
import { Card, LayoutShiftGuard, ListRow, Pill, RowGroup, ScrollContent, Section } from '../../ui';
import { EmptyState, joinDetails, QueryFallback, useCurrentDate, useCurrentPet } from '../common';
import {
  describeDueDate,
  describeState,
  getVaccineIcon,
  getVaccineName,
  STATE_TONES,
} from './describeVaccine';
import { GivenTodayButton } from './GivenTodayButton';

const LIST_SECTIONS = ['dueSoon', 'ok', 'stopped', 'archived'] as const;

/** `dueNow` holds what is overdue or due today, each on a card of its own. */
type SectionName = 'dueNow' | (typeof LIST_SECTIONS)[number];

function getSectionName(dose: CurrentDose, pet: Pet, today: CalendarDate): SectionName {
  if (pet.archivedOn !== null) return 'archived';
  if (dose.trackingStopped) return 'stopped';
  if (dose.nextDueOn <= today) return 'dueNow';
  return getVaccineState(dose.nextDueOn, today) === 'ok' ? 'ok' : 'dueSoon';
}

interface VaccineRowProps {
  dose: CurrentDose;
  doseCount: number;
  section: SectionName;
}

function VaccineRow({ dose, doseCount, section }: VaccineRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useCurrentDate();
  const isTracked = section !== 'stopped' && section !== 'archived';
  const tone = isTracked ? STATE_TONES[getVaccineState(dose.nextDueOn, today)] : 'neutral';
  const icon = section === 'ok' ? ShieldCheck : getVaccineIcon(dose);

  function describeDates(): string {
    if (section === 'dueNow' || section === 'dueSoon') return describeDueDate(dose.nextDueOn, formatter);
    return joinDetails(
      t('vaccines.doseCount', { count: doseCount }),
      isTracked
        ? t('vaccines.row.due', { date: formatter.formatCompactDate(dose.nextDueOn, 'medium') })
        : t('vaccines.row.lastGiven', { date: formatter.formatCompactDate(dose.givenOn, 'medium') }),
    );
  }

  return (
    <ListRow
      title={getVaccineName(dose, t)}
      subtitle={describeDates()}
      tile={{ icon, tone, size: section === 'dueNow' ? 48 : undefined }}
      trailing={isTracked && <Pill tone={tone} label={describeState(dose.nextDueOn, formatter)} />}
      showsChevron={!isTracked}
      onPress={() => router.push({ pathname: '/vaccines/history', params: { vaccineKey: dose.vaccineKey } })}
    />
  );
}

export function VaccinesPanel(): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const today = useCurrentDate();
  const dosesQuery = useLiveQuery(currentDosesQuery, pet.id);
  const countsQuery = useLiveQuery(doseCountsQuery, pet.id);
  const doses = dosesQuery.data;
  const doseCounts = countsQuery.data;

  if (!doses || !doseCounts)
    return <QueryFallback queries={[dosesQuery, countsQuery]} heights={[140, 136, 204]} />;
  if (doses.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          tone="health"
          icon={Syringe}
          title={t('vaccines.empty.title')}
          message={t(pet.archivedOn ? 'vaccines.empty.archivedMessage' : 'vaccines.empty.message', {
            name: pet.name,
          })}
          action={{ label: t('vaccines.empty.action'), onPress: () => router.push('/vaccines/edit') }}
        />
      </ScrollContent>
    );
  }

  const listDoses = (section: SectionName): CurrentDose[] =>
    doses.filter((dose) => getSectionName(dose, pet, today) === section);
  const dueNowDoses = listDoses('dueNow');
  const renderRow = (dose: CurrentDose, section: SectionName): ReactElement => (
    <VaccineRow
      key={dose.vaccineKey}
      dose={dose}
      doseCount={doseCounts[dose.vaccineKey] ?? 1}
      section={section}
    />
  );

  return (
    <ScrollContent>
      {dueNowDoses.length > 0 && (
        <LayoutShiftGuard gap={16} itemCount={dueNowDoses.length}>
          {dueNowDoses.map((dose) => (
            <Card key={dose.vaccineKey} style={{ padding: 0, paddingTop: 3, gap: 0 }}>
              {renderRow(dose, 'dueNow')}
              <View style={{ paddingHorizontal: 16, paddingBottom: 16 }}>
                <GivenTodayButton dose={dose} petName={pet.name} />
              </View>
            </Card>
          ))}
        </LayoutShiftGuard>
      )}
      {LIST_SECTIONS.filter((section) => listDoses(section).length > 0).map((section) => (
        <Section key={section} title={t(`vaccines.sections.${section}`)}>
          <RowGroup>{listDoses(section).map((dose) => renderRow(dose, section))}</RowGroup>
        </Section>
      ))}
    </ScrollContent>
  );
}
