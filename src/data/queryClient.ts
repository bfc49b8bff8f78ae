import { type Query as CachedQuery, QueryClient } from '@tanstack/react-query';

import type { TableName } from './entities';
import type { Store } from './store';

/** Creates a cache whose entries stay valid until `store` publishes a change to one of their tables. */
export function createQueryClient(store: Store): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { staleTime: Infinity, retry: false, networkMode: 'always' } },
  });

  store.subscribe(({ tables }) => {
    function isAffected(query: CachedQuery): boolean {
      return (query.meta?.tables as TableName[]).some((table) => tables.includes(table));
    }
    // A screen that opens later must not show the old rows first.
    queryClient.removeQueries({ predicate: (query) => isAffected(query) && query.getObserversCount() === 0 });
    void queryClient.invalidateQueries({ predicate: isAffected });
  });
  return queryClient;
}
