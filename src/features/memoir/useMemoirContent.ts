import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { type QueryState, useLiveQuery } from '../../data/hooks';
import { yearRecordsQuery } from '../../data/repositories/memoirs';
import { getYear } from '../../domain/dates';
import { clampToArchiveDate } from '../../domain/petAge';
import { memoirSchema } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { useCurrentDate, useCurrentPet } from '../common';
import { createMemoirContent, type MemoirContent } from './memoirContent';

/** Loads the memoir of the route's `year`. The default is this year, or an archived pet's last. */
export function useMemoirContent(): QueryState<MemoirContent> & { year: number } {
  const pet = useCurrentPet();
  const formatter = useFormatter();
  const defaultYear = getYear(clampToArchiveDate(pet, useCurrentDate()));
  const year = memoirSchema.shape.year.catch(defaultYear).parse(Number(useLocalSearchParams().year));
  const query = useLiveQuery(yearRecordsQuery, { petId: pet.id, year });
  const records = query.data;
  const content = useMemo(
    () => records && createMemoirContent(pet, year, records, formatter),
    [pet, year, records, formatter],
  );
  return { ...query, data: content, year };
}
