import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Column } from './layout';

const DOUBLE_TAP_WINDOW_MS = 500;

interface LayoutShiftGuardProps {
  itemCount: number;
  gap?: number;
  children: ReactNode;
}

/** Ignores touches just after `itemCount` decreases, when a double tap would hit the item that moved up. */
export function LayoutShiftGuard({ itemCount, gap, children }: LayoutShiftGuardProps): ReactElement {
  const [settledCount, setSettledCount] = useState(itemCount);
  if (itemCount > settledCount) setSettledCount(itemCount);

  useEffect(() => {
    const timer = setTimeout(() => setSettledCount(itemCount), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [itemCount]);

  return (
    <Column
      gap={gap}
      collapsable={false}
      style={{ pointerEvents: itemCount < settledCount ? 'none' : 'auto' }}
    >
      {children}
    </Column>
  );
}
