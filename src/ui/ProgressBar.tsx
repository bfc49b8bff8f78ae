import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import { type ColorName, RADII } from './tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  trackColor = 'border',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{
        height: 8,
        borderRadius: RADII.round,
        overflow: 'hidden',
        backgroundColor: colors[trackColor],
      }}
    >
      <View
        style={{ width: `${percent}%`, height: 8, borderRadius: RADII.round, backgroundColor: colors[color] }}
      />
    </View>
  );
}
