import type { ReactElement } from 'react';

import type { CaseSummary } from '../../data/repositories/illness';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, Text, useTheme } from '../../ui';
import { describeCasePeriod } from './descriptions';
import { StatusPill } from './StatusPill';

const MAX_LARGE_TITLE_LENGTH = 30;

export function CaseHeading({ summary }: { summary: CaseSummary }): ReactElement {
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const isLongTitle = summary.title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <Column gap={2} align="flex-start">
      <StatusPill status={summary.status} />
      <Text role="heading" variant={isLongTitle || isLargeText ? 'heading' : 'largeTitle'} maxScale={1.6}>
        {summary.title}
      </Text>
      <Text color="textMuted">{describeCasePeriod(summary, formatter)}</Text>
    </Column>
  );
}
