import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';
import { QueryFallback } from '../common';
import type { MemoirContent } from './memoirContent';
import { useMemoirContent } from './useMemoirContent';

export function MemoirLoader({ children }: { children(content: MemoirContent): ReactElement }): ReactElement {
  const query = useMemoirContent();
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header navigation="close" />} scrolls={false}>
      <QueryFallback queries={[query]} heights={[104, 320]} />
    </Screen>
  );
}
