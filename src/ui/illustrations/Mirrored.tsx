import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

/** Draws `children` and their reflection about the centre of a view box 200 units wide. */
export function Mirrored({ children }: { children: ReactNode }): ReactElement {
  return (
    <G>
      {children}
      <G transform="translate(200 0) scale(-1 1)">{children}</G>
    </G>
  );
}
