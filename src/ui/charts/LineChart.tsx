import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useFormatter } from '../../i18n/FormatterContext';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { TEXT_VARIANTS } from '../tokens';
import { ChartScrubber } from './ChartScrubber';
import {
  type ChartPoint,
  computeLineChartGeometry,
  findNearestIndex,
  formatDateTick,
} from './lineChartGeometry';

const MAX_LABEL_SCALE = 1.3;
const { fontSize: LABEL_FONT_SIZE, lineHeight: LABEL_HEIGHT } = TEXT_VARIANTS.caption;
const VALUE_LABEL_WIDTH = 32;
const DATE_LABEL_WIDTH = 54;
/** Leaves room for the marker and for half of the top label. */
const PLOT_INSET = 12;
/** A series with more points than this is drawn without a dot for each. */
const MAX_DOT_COUNT = 12;

interface LineChartProps {
  /** Oldest first. Memoize it: the geometry is recomputed when the array changes. */
  points: readonly ChartPoint[];
  /** The text equivalent, for screen readers. */
  label: string;
  height: number;
  /** Defaults to the parent's width, which is known only after layout. Pass it for a captured image. */
  width?: number;
  /** Sizes the labels and strokes of a captured image, in place of the system text size. */
  scale?: number;
  /** The point that has the marker. Defaults to the last. */
  selectedIndex?: number;
  /** Makes the chart respond to taps and sideways drags. */
  onSelectIndex?(index: number): void;
}

function countDecimals(value: number): number {
  return String(value).split('.')[1]?.length ?? 0;
}

export function LineChart({
  points,
  label,
  height,
  width: fixedWidth,
  scale,
  selectedIndex = points.length - 1,
  onSelectIndex,
}: LineChartProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const formatter = useFormatter();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = fixedWidth ?? measuredWidth;
  const labelScale = scale ?? Math.min(fontScale, MAX_LABEL_SCALE);
  const strokeScale = scale ?? 1;
  const inset = PLOT_INSET * strokeScale;
  const labelHeight = LABEL_HEIGHT * labelScale;
  const dateLabelWidth = DATE_LABEL_WIDTH * labelScale;
  const gridRight = Math.max(0, width - VALUE_LABEL_WIDTH * labelScale);
  const bottom = height - labelHeight - inset;

  const geometry = useMemo(() => {
    const plot = { left: inset, top: inset, right: gridRight - inset, bottom };
    const maxDateTickCount = Math.floor(gridRight / dateLabelWidth);
    return computeLineChartGeometry(gridRight > 0 ? points : [], plot, maxDateTickCount);
  }, [points, inset, gridRight, bottom, dateLabelWidth]);
  const marker = geometry.positions[selectedIndex];
  const tickDigitCount = Math.max(0, ...geometry.valueTicks.map(({ value }) => countDecimals(value)));
  const isDense = points.length * strokeScale > gridRight / 2;
  const labelStyle = {
    position: 'absolute',
    fontSize: LABEL_FONT_SIZE * labelScale,
    lineHeight: labelHeight,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
      style={{ width: fixedWidth, height }}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {geometry.valueTicks.map(({ value, y }) => (
          <Line key={value} x1={0} x2={gridRight} y1={y} y2={y} stroke={colors.border} />
        ))}
        <Path d={geometry.areaPath} fill={colors.health} fillOpacity={0.11} />
        {marker && selectedIndex < points.length - 1 && (
          <Line x1={marker.x} x2={marker.x} y1={inset} y2={bottom} stroke={colors.health} />
        )}
        <Path
          d={geometry.linePath}
          fill="none"
          stroke={colors.health}
          strokeWidth={(isDense ? 1.5 : 3) * strokeScale}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {points.length <= MAX_DOT_COUNT &&
          geometry.positions.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={3.5 * strokeScale} fill={colors.health} />
          ))}
        {marker && (
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={6 * strokeScale}
            fill={colors.surface}
            stroke={colors.health}
            strokeWidth={3 * strokeScale}
          />
        )}
      </Svg>
      {geometry.valueTicks.map(({ value, y }) => (
        <Text key={value} color="textMuted" style={[labelStyle, { right: 0, top: y - labelHeight / 2 }]}>
          {formatter.formatNumber(value, { minimumFractionDigits: tickDigitCount })}
        </Text>
      ))}
      {geometry.dateTicks.map((tick) => (
        <Text
          key={tick.date}
          color="textMuted"
          align="center"
          numberOfLines={1}
          style={[labelStyle, { bottom: 0, left: tick.x - dateLabelWidth / 2, width: dateLabelWidth }]}
        >
          {formatDateTick(tick, formatter)}
        </Text>
      ))}
      {onSelectIndex && (
        <ChartScrubber onScrub={(x) => onSelectIndex(findNearestIndex(geometry.positions, x))} />
      )}
    </View>
  );
}
