import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../../ui';

/** Fades the top of the map, so that the status bar and the title stay legible over streets and pins. */
export function HeaderScrim({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ position: 'absolute', left: 0, right: 0, height, pointerEvents: 'none' }}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="mapHeaderScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.9} />
            <Stop offset="0.55" stopColor={colors.background} stopOpacity={0.65} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#mapHeaderScrim)" />
      </Svg>
    </View>
  );
}
