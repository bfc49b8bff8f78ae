import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { timelineYearsQuery } from '../../data/repositories/timeline';
import { getYear } from '../../domain/dates';
import { Sheet } from '../../ui';
import { InlineQueryFallback, useCurrentDate, useCurrentPet, YearGrid } from '../common';

interface YearSheetProps {
  /** Null stands for the current year, which has no upper limit. */
  year: number | null;
  onChange(year: number | null): void;
  onClose(): void;
}

export function YearSheet({ year, onChange, onClose }: YearSheetProps): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const today = useCurrentDate();
  const query = useLiveQuery(timelineYearsQuery, { pet, today });
  const years = query.data;
  const currentYear = getYear(today);

  function selectYear(selectedYear: number): void {
    onChange(selectedYear === currentYear ? null : selectedYear);
    onClose();
  }

  return (
    <Sheet title={t('timeline.jumpToYear')} onClose={onClose}>
      {years ? (
        <YearGrid
          label={t('timeline.jumpToYear')}
          years={years}
          selectedYear={year ?? currentYear}
          onSelect={selectYear}
        />
      ) : (
        <InlineQueryFallback queries={[query]} heights={[44]} species={pet.species} />
      )}
    </Sheet>
  );
}
