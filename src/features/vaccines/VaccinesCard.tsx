import { router } from 'expo-router';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { allCurrentDosesQuery } from '../../data/repositories/vaccines';
import { type CurrentDose, DUE_SOON_DAYS, getVaccineState } from '../../domain/vaccines';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import { StatCard, type StatCardContent } from '../../ui';
import { getHealthHref, useCurrentDate, useCurrentPet } from '../common';
import { describeDueDate, describeState, getVaccineName } from './describeVaccine';

/** `trackedDoses` is sorted by due date, which puts the overdue ones first. */
function createContent(
  vaccineCount: number,
  trackedDoses: CurrentDose[],
  formatter: Formatter,
): StatCardContent {
  const { t, today } = formatter.options;
  const [nextDose] = trackedDoses;
  if (!nextDose) {
    const figure = formatter.formatNumber(vaccineCount);
    return { figure, lines: [t('vaccines.card.onRecord', { count: vaccineCount })] };
  }

  const states = trackedDoses.map((dose) => getVaccineState(dose.nextDueOn, today));
  const overdueCount = states.filter((state) => state === 'overdue').length;
  const dueSoonCount = states.filter((state) => state === 'dueSoon').length;
  const vaccine = getVaccineName(nextDose, t);
  return {
    figure:
      states[0] === 'ok'
        ? formatter.formatCompactDate(nextDose.nextDueOn, 'medium')
        : describeState(nextDose.nextDueOn, formatter),
    lines: [
      overdueCount > 1 ? t('vaccines.card.andMore', { vaccine, count: overdueCount - 1 }) : vaccine,
      // Under "Overdue", a count of 0 would read as if nothing were due.
      overdueCount > 0 && dueSoonCount === 0
        ? describeDueDate(nextDose.nextDueOn, formatter)
        : t('vaccines.card.dueSoon', { count: dueSoonCount, days: DUE_SOON_DAYS }),
    ],
  };
}

export function VaccinesCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useCurrentDate();
  const pet = useCurrentPet();
  const allDoses = useLiveQuery(allCurrentDosesQuery, null);
  const doses = allDoses.data?.filter((dose) => dose.petId === pet.id);
  const isArchived = pet.archivedOn !== null;
  const trackedDoses = doses?.filter((dose) => dose.isTracked) ?? [];

  function getContent(): StatCardContent | undefined {
    if (!doses) return undefined;
    if (doses.length === 0 && !isArchived)
      return { figure: t('vaccines.card.emptyFigure'), lines: [t('vaccines.empty.action')] };
    return createContent(doses.length, trackedDoses, formatter);
  }

  return (
    <StatCard
      title={t('vaccines.card.title')}
      icon={Syringe}
      tone={trackedDoses.some((dose) => dose.nextDueOn < today) ? 'danger' : 'health'}
      content={getContent()}
      queries={[allDoses]}
      onPress={() => router.navigate(getHealthHref('vaccines'))}
    />
  );
}
