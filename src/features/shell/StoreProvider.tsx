import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { getStorageErrorCode } from '../../data/errors';
import { StoreContext } from '../../data/hooks';
import { createQueryClient } from '../../data/queryClient';
import { openStore, type Store } from '../../data/store';
import { usePlatform } from '../../platform/PlatformContext';
import { FailureScreen } from './FailureScreen';

type OpenState =
  | { status: 'opening' }
  | { status: 'open'; store: Store; queryClient: QueryClient }
  | { status: 'failed'; error: unknown };

/** Opens the database. A failure shows an error screen; the database is never reset. */
export function StoreProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = usePlatform();
  const [state, setState] = useState<OpenState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const opening = openStore(services, services.device.getLocale().currency);
    opening.then(
      (store) => setState({ status: 'open', store, queryClient: createQueryClient(store) }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => void opening.then((store) => store.database.close()).catch(() => undefined);
  }, [services, attemptCount]);

  if (state.status === 'opening') return null;
  if (state.status === 'failed') {
    const failure = getStorageErrorCode(state.error) === 'newerDatabase' ? 'newerDatabase' : 'open';
    return <FailureScreen failure={failure} onRetry={() => setAttemptCount(attemptCount + 1)} />;
  }
  return (
    <StoreContext value={state.store}>
      <QueryClientProvider client={state.queryClient}>{children}</QueryClientProvider>
    </StoreContext>
  );
}
