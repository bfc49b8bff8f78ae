import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Weight } from '../../data/repositories/weights';
import { toWeightPoints } from '../../domain/weightUnits';
import { useFormatter } from '../../i18n/FormatterContext';
import { Card, LineChart, Section } from '../../ui';
import { describeChart } from './weightText';

const CHART_HEIGHT = 168;

/** The form's chart of `weights`, which are oldest first. It renders nothing for fewer than two. */
export function WeightTrend({ weights }: { weights: Weight[] }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { weightUnit } = formatter.options;
  const latest = weights.at(-1);
  if (!latest || weights.length === 1) return null;
  return (
    <Section title={t('weight.form.trend')}>
      <Card>
        <LineChart
          points={toWeightPoints(weights, weightUnit)}
          label={describeChart(weights, latest, formatter)}
          height={CHART_HEIGHT}
        />
      </Card>
    </Section>
  );
}
