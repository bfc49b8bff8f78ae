import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';
import { InitialPetProvider, QueryFallback } from '../common';
import type { MemoirContent } from './memoirContent';
import { useMemoirContent } from './useMemoirContent';

interface MemoirLoaderProps {
  children(content: MemoirContent): ReactElement;
}

function ContentLoader({ children }: MemoirLoaderProps): ReactElement {
  const query = useMemoirContent();
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header navigation="close" />} scrolls={false}>
      <QueryFallback queries={[query]} heights={[104, 320]} />
    </Screen>
  );
}

/** Gives a form the memoir of the route's year, for the pet that was selected when the form opened. */
export function MemoirLoader({ children }: MemoirLoaderProps): ReactElement {
  return (
    <InitialPetProvider>
      <ContentLoader>{children}</ContentLoader>
    </InitialPetProvider>
  );
}
