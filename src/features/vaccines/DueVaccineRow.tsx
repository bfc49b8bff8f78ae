import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackedDose } from '../../domain/vaccines';
import { useFormatter } from '../../i18n/FormatterContext';
import { DueRow, useCurrentDate, useOpenHealthTab, usePets } from '../common';
import { describeDueDate, getVaccineName } from './describeVaccine';
import { GivenTodayButton } from './GivenTodayButton';

export function DueVaccineRow({ dose }: { dose: TrackedDose }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useCurrentDate();
  const openVaccines = useOpenHealthTab('vaccines');
  const pet = usePets().find(({ id }) => id === dose.petId);
  if (!pet) return null;
  return (
    <DueRow
      pet={pet}
      title={getVaccineName(dose, t)}
      status={describeDueDate(dose.nextDueOn, formatter)}
      statusColor={dose.nextDueOn < today ? 'danger' : 'warning'}
      action={<GivenTodayButton compact dose={dose} petName={pet.name} />}
      onPress={() => openVaccines(pet.id)}
    />
  );
}
