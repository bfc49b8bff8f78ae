import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, Row, useTheme } from '../../ui';

const CELL_PADDING = 4;

interface YearGridProps {
  /** Accessibility label of the group. */
  label: string;
  years: number[];
  selectedYear: number;
  onSelect(year: number): void;
}

/** Years in equal columns. Sixteen fit a small phone's sheet at the largest text size. */
export function YearGrid({ label, years, selectedYear, onSelect }: YearGridProps): ReactElement {
  const width = useTheme().isLargeText ? '33.3%' : '25%';
  return (
    <Row wrap role="radiogroup" aria-label={label} style={{ margin: -CELL_PADDING }}>
      {years.map((year) => (
        <View key={year} style={{ width, padding: CELL_PADDING }}>
          <Chip
            stretches
            role="radio"
            label={String(year)}
            selected={year === selectedYear}
            onPress={() => onSelect(year)}
          />
        </View>
      ))}
    </Row>
  );
}
