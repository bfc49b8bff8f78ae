import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { recordYearsQuery } from '../../data/repositories/memoirs';
import { getYear } from '../../domain/dates';
import { clampToArchiveDate, getStartDate } from '../../domain/petAge';
import { Button, Sheet } from '../../ui';
import { useCurrentDate, useCurrentPet, YearGrid } from '../common';

interface YearPickerProps {
  year: number;
  disabled: boolean;
  onChange(year: number): void;
}

/** Offers every year from the start of the time together, or the first record, to the present. */
export function YearPicker({ year, disabled, onChange }: YearPickerProps): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const endDate = clampToArchiveDate(pet, useCurrentDate());
  const recordYears = useLiveQuery(recordYearsQuery, pet.id).data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const knownYears = [year, getYear(endDate), getYear(getStartDate(pet) ?? endDate), ...recordYears];
  const lastYear = Math.max(...knownYears);
  const years = Array.from(
    { length: lastYear - Math.min(...knownYears) + 1 },
    (_, index) => lastYear - index,
  );

  function selectYear(selectedYear: number): void {
    setIsOpen(false);
    onChange(selectedYear);
  }

  return (
    <>
      <Button
        compact
        variant="secondary"
        label={String(year)}
        accessibilityLabel={t('memoir.changeYear', { year })}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('memoir.chooseYear')} onClose={() => setIsOpen(false)}>
          <YearGrid label={t('memoir.chooseYear')} years={years} selectedYear={year} onSelect={selectYear} />
        </Sheet>
      )}
    </>
  );
}
