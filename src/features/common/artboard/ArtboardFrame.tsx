import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADII, SCREEN_MARGIN, useTheme } from '../../../ui';
import { ARTBOARD_WIDTH } from './primitives';

/** Returns the on-screen width of an artboard: a third of its exported pixels, or less on a narrow screen. */
export function usePreviewWidth(): number {
  return Math.min(ARTBOARD_WIDTH, useWindowDimensions().width - 2 * SCREEN_MARGIN);
}

/** Rounds and lifts an artboard on screen. The exported image has square corners. */
export function ArtboardFrame({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        alignSelf: 'center',
        borderRadius: RADII.card,
        overflow: 'hidden',
        backgroundColor: colors.surface,
        boxShadow: '0 4px 12px rgba(40, 30, 10, 0.16)',
      }}
    >
      {children}
    </View>
  );
}
