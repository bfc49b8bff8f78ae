import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { timelineYearsQuery } from '../../data/repositories/timeline';
import { getYear } from '../../domain/dates';
import { LoadingState, Sheet } from '../../ui';
import { LoadErrorState, useCurrentDate, useCurrentPet, YearGrid } from '../common';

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
  const { data: years, isError, retry } = useLiveQuery(timelineYearsQuery, { pet, today });
  const fallback = isError ? (
    <LoadErrorState species={pet.species} onRetry={retry} />
  ) : (
    <LoadingState heights={[44]} />
  );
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
        fallback
      )}
    </Sheet>
  );
}
