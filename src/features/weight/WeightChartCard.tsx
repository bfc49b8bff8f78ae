import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Weight } from '../../data/repositories/weights';
import { addMonths } from '../../domain/dates';
import { toWeightPoints } from '../../domain/weightUnits';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { Card, Column, Hint, LineChart, Pill, Row, SegmentedControl, Text } from '../../ui';
import { describeChange, describeChart } from './weightText';

const CHART_HEIGHT = 196;
const RANGES = ['threeMonths', 'year', 'all'] as const;
const RANGE_MONTH_COUNTS = { threeMonths: 3, year: 12 };

type Range = (typeof RANGES)[number];

/** A range ends at the latest entry rather than today, so that the chart is never empty. */
function selectRange(series: Weight[], latest: Weight, range: Range): Weight[] {
  if (range === 'all') return series;
  const from = addMonths(latest.date, -RANGE_MONTH_COUNTS[range]);
  return series.filter(({ date }) => date >= from);
}

interface WeightFigureProps {
  weight: Weight;
  previous: Weight | undefined;
  isLatest: boolean;
}

function WeightFigure({ weight, previous, isLatest }: WeightFigureProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const date = formatter.formatCompactDate(weight.date);

  return (
    <Column>
      <Text variant="caption" color="textMuted">
        {isLatest ? t('weight.latest', { date }) : date}
      </Text>
      <Row wrap justify="space-between" style={{ columnGap: 8, rowGap: 4 }}>
        <Text variant="figure">
          {formatter.formatWeightValue(weight.kg)}
          <Text variant="title" color="textMuted" maxScale={1.2}>{` ${formatter.formatWeightUnit()}`}</Text>
        </Text>
        {previous && <Pill tone="health" label={describeChange(weight.kg, previous, formatter)} />}
      </Row>
    </Column>
  );
}

/** `series` is the pet's whole history, oldest first, and ends with `latest`. */
export function WeightChartCard({ series, latest }: { series: Weight[]; latest: Weight }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { haptics } = usePlatform();
  const [range, setRange] = useState<Range>('all');
  // A write replaces `series`, which returns the figure to the latest entry.
  const [selection, setSelection] = useState<{ weights: Weight[]; index: number } | null>(null);

  const { weights, points, label } = useMemo(() => {
    const rangeWeights = selectRange(series, latest, range);
    const { weightUnit } = formatter.options;
    return {
      weights: rangeWeights,
      points: toWeightPoints(rangeWeights, weightUnit),
      label: describeChart(rangeWeights, latest, formatter),
    };
  }, [series, latest, range, formatter]);
  const selectedIndex = selection?.weights === weights ? selection.index : weights.length - 1;
  const seriesIndex = series.length - weights.length + selectedIndex;
  const selectedWeight = series[seriesIndex] ?? latest;

  function selectIndex(index: number): void {
    if (index === selectedIndex) return;
    haptics.playFeedback('selection');
    setSelection({ weights, index });
  }

  return (
    <Card>
      <WeightFigure
        weight={selectedWeight}
        previous={series[seriesIndex - 1]}
        isLatest={selectedWeight === latest}
      />
      <LineChart
        points={points}
        label={label}
        height={CHART_HEIGHT}
        selectedIndex={selectedIndex}
        onSelectIndex={selectIndex}
      />
      {series.length > 1 ? (
        <SegmentedControl
          label={t('weight.ranges.title')}
          options={RANGES.map((value) => ({ value, label: t(`weight.ranges.${value}`) }))}
          value={range}
          onChange={(value) => {
            setRange(value);
            setSelection(null);
          }}
        />
      ) : (
        <Hint>{t('weight.singleEntryHint')}</Hint>
      )}
    </Card>
  );
}
