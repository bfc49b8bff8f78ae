import type { ReactElement } from 'react';

import { useCurrentDate } from '../common';
import { useDueMedications } from '../medications';
import { PetSwitcherSheet } from '../pets';
import { useDueVaccines } from '../vaccines';

/** The switcher, with a mark on each pet that has an overdue vaccine or medication. */
export function PetSwitcher({ onClose }: { onClose(): void }): ReactElement {
  const today = useCurrentDate();
  const vaccineDoses = useDueVaccines().data ?? [];
  const medications = useDueMedications().data ?? [];
  const overduePetIds = [
    ...vaccineDoses.filter((dose) => dose.nextDueOn < today).map((dose) => dose.petId),
    ...medications
      .filter((medication) => medication.state === 'overdue')
      .map((medication) => medication.pet.id),
  ];
  return <PetSwitcherSheet overduePetIds={overduePetIds} onClose={onClose} />;
}
