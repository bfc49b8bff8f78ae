import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { createRequiredContext } from '../platform/createRequiredContext';
import { type Cursor, PAGE_SIZE, type PagedQuery, type Query } from './query';
import type { Store } from './store';

export const [StoreContext, useStore] = createRequiredContext<Store>('StoreContext');

export interface QueryState<Result> {
  /** Undefined until the first result arrives. */
  data: Result | undefined;
  isError: boolean;
  retry(): void;
}

interface QueryOptions {
  /** Shows the previous parameters' result until the new one arrives, as when paging through months. */
  keepsPreviousResult?: boolean;
}

/** Runs `query` and runs it again after each write to its tables. */
export function useLiveQuery<Parameters, Result>(
  query: Query<Parameters, Result>,
  parameters: Parameters,
  options: QueryOptions = {},
): QueryState<Result> {
  const { database } = useStore();
  const { data, isError, refetch } = useQuery<Result>({
    queryKey: [query.name, parameters],
    queryFn: () => database.read((session) => query.run(session, parameters)),
    meta: { tables: query.tables },
    placeholderData: options.keepsPreviousResult ? keepPreviousData : undefined,
  });
  return { data, isError, retry: () => void refetch() };
}

/** Returns a function that resolves once the live queries that are reloading after a write have settled. */
export function useWaitForQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
}

function flattenPages<Row>({ pages }: { pages: Row[][] }): Row[] {
  return pages.flat();
}

/** Like `useLiveQuery`, for a list that loads a page at a time. Pass `loadMore` to the list's `onEndReached`. */
export function usePagedQuery<Parameters, Row>(
  query: PagedQuery<Parameters, Row>,
  parameters: Parameters,
  options: QueryOptions = {},
): QueryState<Row[]> & { isPreviousResult: boolean; hasMore: boolean; loadMore(): void } {
  const { database } = useStore();
  const { data, isError, isPlaceholderData, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [query.name, parameters],
    queryFn: ({ pageParam }) => database.read((session) => query.run(session, parameters, pageParam)),
    initialPageParam: null as Cursor | null,
    getNextPageParam(lastPage) {
      const lastRow = lastPage.at(-1);
      return lastRow && lastPage.length >= PAGE_SIZE ? query.getCursor(lastRow) : null;
    },
    select: flattenPages<Row>,
    meta: { tables: query.tables },
    placeholderData: options.keepsPreviousResult ? keepPreviousData : undefined,
  });
  const loadMore = useCallback(() => {
    // Cancelling a refetch that is under way would keep the pages from before the write.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);
  return {
    data,
    isError,
    isPreviousResult: isPlaceholderData,
    hasMore: hasNextPage,
    retry: () => void refetch(),
    loadMore,
  };
}
