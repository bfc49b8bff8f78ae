import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { BadgeKey } from '../../domain/schemas';
import { Column, useTheme } from '../../ui';
import { MEDAL_DESIGNS } from './medalDesigns';

const SCALLOP_COUNT = 16;
const RIM_RADIUS = 44;
const RING_RADIUS = 32;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function getRimPoint(index: number): string {
  const angle = ((index + 0.5) / SCALLOP_COUNT) * 2 * Math.PI;
  return `${(RIM_RADIUS * Math.cos(angle)).toFixed(2)} ${(RIM_RADIUS * Math.sin(angle)).toFixed(2)}`;
}

const SCALLOP_ARCS = Array.from(
  { length: SCALLOP_COUNT },
  (_, index) => `A9.4 9.4 0 0 1 ${getRimPoint(index + 1)}`,
);
const RIM_PATH = `M${getRimPoint(0)}${SCALLOP_ARCS.join('')}Z`;
const HIGHLIGHT_PATH = 'M-27.58 27.58A39 39 0 0 1 27.58 -27.58Z';

interface MedalProps {
  badgeKey: BadgeKey;
  size: number;
  isLocked?: boolean;
  /** From 0 to 1. A locked medal draws it as an arc. */
  progressFraction?: number;
}

/** A badge's artwork. It is hidden from screen readers, so show the badge's name beside it. */
export function Medal({ badgeKey, size, isLocked = false, progressFraction = 0 }: MedalProps): ReactElement {
  const { colors } = useTheme();
  const { icon: Glyph, rim, face } = MEDAL_DESIGNS[badgeKey];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Path d={RIM_PATH} fill={isLocked ? colors.textMuted : rim} fillOpacity={isLocked ? 0.25 : 1} />
        <Circle r={39} fill={isLocked ? colors.neutralTint : face} />
        {!isLocked && <Path d={HIGHLIGHT_PATH} fill="white" fillOpacity={0.1} />}
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={isLocked ? colors.textMuted : 'white'}
          strokeOpacity={isLocked ? 0.3 : 0.55}
          strokeWidth={1.2}
          strokeDasharray={[RING_LENGTH / 64, RING_LENGTH / 64]}
        />
        {isLocked && progressFraction > 0 && (
          <Circle
            r={RING_RADIUS}
            fill="none"
            stroke={colors.badges}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH * progressFraction, RING_LENGTH]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Glyph color={isLocked ? colors.textMuted : 'white'} size={size * 0.38} />
      </Column>
    </View>
  );
}
