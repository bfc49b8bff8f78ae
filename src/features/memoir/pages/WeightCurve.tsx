import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { Weight } from '../../../data/repositories/weights';
import { fromKilograms } from '../../../domain/weightUnits';
import { useFormatter } from '../../../i18n/FormatterContext';
import { LIGHT_COLORS } from '../../../ui';
import { computeLineChartGeometry, formatDateTick } from '../../../ui/charts/lineChartGeometry';
import { ArtBox, ArtText, useArtScale } from '../../common';

const WIDTH = 284;
const GRID_RIGHT = 258;
const DATE_LABEL_WIDTH = 44;

export function WeightCurve({ weights, height }: { weights: Weight[]; height: number }): ReactElement {
  const formatter = useFormatter();
  const scale = useArtScale();
  const points = weights.map(({ date, kg }) => ({
    date,
    value: fromKilograms(kg, formatter.options.weightUnit),
  }));
  const geometry = computeLineChartGeometry(points, {
    left: 10,
    top: 12,
    right: GRID_RIGHT - 10,
    bottom: height - 20,
  });
  const lastPosition = geometry.positions.at(-1);
  return (
    <ArtBox style={{ width: WIDTH, height }}>
      <Svg width={WIDTH * scale} height={height * scale} viewBox={`0 0 ${WIDTH} ${height}`}>
        {geometry.valueTicks.map(({ value, y }) => (
          <Line key={value} x1={0} x2={GRID_RIGHT} y1={y} y2={y} stroke={LIGHT_COLORS.border} />
        ))}
        <Path d={geometry.areaPath} fill={LIGHT_COLORS.health} fillOpacity={0.12} />
        <Path
          d={geometry.linePath}
          fill="none"
          stroke={LIGHT_COLORS.health}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {lastPosition && (
          <Circle
            cx={lastPosition.x}
            cy={lastPosition.y}
            r={4.5}
            fill={LIGHT_COLORS.surface}
            stroke={LIGHT_COLORS.health}
            strokeWidth={2.5}
          />
        )}
      </Svg>
      {geometry.valueTicks.map(({ value, y }) => (
        <ArtText
          key={value}
          size={9.5}
          color="textMuted"
          style={{ position: 'absolute', right: 0, top: y - 6 }}
        >
          {formatter.formatNumber(value)}
        </ArtText>
      ))}
      {geometry.dateTicks.map((tick) => (
        <ArtText
          key={tick.date}
          size={9.5}
          color="textMuted"
          align="center"
          style={{
            position: 'absolute',
            bottom: 0,
            left: tick.x - DATE_LABEL_WIDTH / 2,
            width: DATE_LABEL_WIDTH,
          }}
        >
          {formatDateTick(tick, formatter)}
        </ArtText>
      ))}
    </ArtBox>
  );
}
