import type { ReactElement } from 'react';

import type { CaseSummary } from '../../data/repositories/illness';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, Text } from '../../ui';
import { RecordTitle, useDetailsLayout } from '../common';
import { describeCasePeriod } from './descriptions';
import { StatusPill } from './StatusPill';

export function CaseHeading({ summary }: { summary: CaseSummary }): ReactElement {
  const formatter = useFormatter();
  const layOutDetails = useDetailsLayout();
  return (
    <Column gap={4} align="flex-start">
      <StatusPill status={summary.status} />
      <RecordTitle title={summary.title} />
      <Text color="textMuted">{layOutDetails(describeCasePeriod(summary, formatter))}</Text>
    </Column>
  );
}
