import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Adherence, getAdherenceRatio } from '../../domain/medications/adherence';
import type { MedicationLog } from '../../domain/schemas';
import { describeAdherence } from '../../i18n/describeMedication';
import { useFormatter } from '../../i18n/FormatterContext';
import { Card, Column, ProgressBar, Text } from '../../ui';
import { useDetailsLayout } from '../common';
import { describeLastGiven } from './doseText';

interface AdherenceCardProps {
  title: string;
  adherence: Adherence;
  lastGiven: MedicationLog | null;
}

export function AdherenceCard({ title, adherence, lastGiven }: AdherenceCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const layOutDetails = useDetailsLayout();
  const ratio = getAdherenceRatio(adherence);
  return (
    <Card>
      <Column>
        <Text variant="caption" color="textMuted">
          {title}
        </Text>
        {ratio !== null && (
          <Text variant="figure">{formatter.formatNumber(ratio, { style: 'percent' })}</Text>
        )}
      </Column>
      {ratio !== null && (
        <ProgressBar label={t('medications.detail.adherence')} fraction={ratio} color="health" />
      )}
      <Column gap={2}>
        <Text variant="label" strong>
          {layOutDetails(describeAdherence(adherence, formatter))}
        </Text>
        {lastGiven && (
          <Text variant="label" color="textMuted">
            {describeLastGiven(lastGiven, formatter)}
          </Text>
        )}
      </Column>
    </Card>
  );
}
