import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../layout';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { ChartScrubber } from './ChartScrubber';

const PLOT_HEIGHT = 84;
/** Keeps a small value distinct from none. */
const MIN_BAR_HEIGHT = 3;

interface BarGroup {
  label: string;
  current: number;
  previous: number;
}

interface ComparisonBarChartProps {
  groups: readonly BarGroup[];
  currentColor: string;
  previousColor: string;
  /** The text equivalent, for screen readers. */
  label: string;
  selectedIndex: number;
  /** Called for a tap or a sideways drag. */
  onSelectIndex(index: number): void;
}

/** Two bars for each group, on one scale that starts at zero. */
export function ComparisonBarChart({
  groups,
  currentColor,
  previousColor,
  label,
  selectedIndex,
  onSelectIndex,
}: ComparisonBarChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(...groups.flatMap(({ current, previous }) => [current, previous]));

  function renderBar(value: number, color: string): ReactElement {
    const height = value > 0 ? Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT) : 0;
    return <View style={[styles.bar, { height, backgroundColor: color }]} />;
  }

  function selectGroupAt(x: number): void {
    const index = Math.floor((x / width) * groups.length);
    if (index >= 0 && index < groups.length && index !== selectedIndex) onSelectIndex(index);
  }

  return (
    <Row
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {groups.map((group, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Column
            key={index}
            fill
            gap={4}
            style={[styles.group, isSelected && { backgroundColor: colors.expensesTint }]}
          >
            <Row gap={2} align="flex-end" justify="center" style={styles.bars}>
              {renderBar(group.previous, previousColor)}
              {renderBar(group.current, currentColor)}
            </Row>
            <Text
              variant="caption"
              align="center"
              strong={isSelected}
              color={isSelected ? 'text' : 'textMuted'}
              maxScale={1.15}
            >
              {group.label}
            </Text>
          </Column>
        );
      })}
      <ChartScrubber onScrub={selectGroupAt} />
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: 6, paddingBottom: 2, borderRadius: 8, overflow: 'hidden' },
  bars: { height: PLOT_HEIGHT },
  bar: { width: '32%', maxWidth: 14, borderRadius: 4 },
});
