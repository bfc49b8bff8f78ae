import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { repeatDose } from '../../data/repositories/vaccineWrites';
import type { CurrentDose } from '../../domain/vaccines';
import { useFormatter } from '../../i18n/FormatterContext';
import { Button, useToast } from '../../ui';
import { useCurrentDate, useWrite } from '../common';
import { getVaccineName } from './describeVaccine';

interface GivenTodayButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'compact'> {
  dose: CurrentDose;
  petName: string;
}

/** Repeats `dose` and offers Undo. It renders nothing once today has a dose of that vaccine. */
export function GivenTodayButton({
  dose,
  petName,
  ...buttonProps
}: GivenTodayButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useCurrentDate();
  const write = useWrite();
  const { showToast } = useToast();
  const vaccine = getVaccineName(dose, t);

  async function removeDose(doseId: string): Promise<void> {
    if (await write((writer) => writer.remove('vaccineDoses', doseId)))
      showToast({ message: t('vaccines.givenToday.undone') });
  }

  async function logDose(): Promise<void> {
    const newDose = (await write((writer) => repeatDose(writer, dose, today)))?.result;
    if (!newDose) return;
    showToast({
      message: t('vaccines.givenToday.logged', { vaccine, date: formatter.formatDate(newDose.nextDueOn) }),
      action: { label: t('common.undo'), onPress: () => removeDose(newDose.id) },
    });
  }

  if (dose.givenOn >= today) return null;
  return (
    <Button
      {...buttonProps}
      icon={Check}
      label={t(buttonProps.compact ? 'vaccines.givenToday.compactButton' : 'vaccines.givenToday.button')}
      accessibilityLabel={t('vaccines.givenToday.accessibilityLabel', { vaccine, pet: petName })}
      onPress={logDose}
    />
  );
}
