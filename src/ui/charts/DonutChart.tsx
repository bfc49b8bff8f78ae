import { arc, pie } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../theme';

export const DONUT_THICKNESS = 20;
const GAP_ANGLE = 0.035;
/** A smaller slice is drawn at this fraction of the ring, so that it stays visible. */
const MIN_SLICE_FRACTION = 0.008;

interface DonutSlice {
  value: number;
  color: string;
}

interface DonutChartProps {
  /** Clockwise from the top. Without slices, the ring is grey. */
  slices: readonly DonutSlice[];
  size: number;
  /** Centred in the hole. */
  children?: ReactNode;
}

/** The ring is hidden from screen readers: show the slices as text beside it. */
export function DonutChart({ slices, size, children }: DonutChartProps): ReactElement {
  const { colors } = useTheme();
  const radius = size / 2;
  const total = slices.reduce((sum, { value }) => sum + value, 0);
  const layOutSlices = pie<DonutSlice>()
    .value(({ value }) => Math.max(value, total * MIN_SLICE_FRACTION))
    .sortValues(null)
    .padAngle(slices.length > 1 ? GAP_ANGLE : 0);
  const createPath = arc().cornerRadius(6);

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <G transform={`translate(${radius} ${radius})`}>
            {slices.length === 0 && (
              <Circle
                r={radius - DONUT_THICKNESS / 2}
                fill="none"
                stroke={colors.neutralTint}
                strokeWidth={DONUT_THICKNESS}
              />
            )}
            {layOutSlices([...slices]).map((slice) => (
              <Path
                key={slice.data.color}
                d={createPath({ ...slice, innerRadius: radius - DONUT_THICKNESS, outerRadius: radius }) ?? ''}
                fill={slice.data.color}
              />
            ))}
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
