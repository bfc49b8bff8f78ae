import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IllnessCase } from '../../domain/schemas';
import { Pill } from '../../ui';
import { STATUS_APPEARANCES } from './appearance';

export function StatusPill({ status }: Pick<IllnessCase, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`illness.statuses.${status}`)} tone={STATUS_APPEARANCES[status].tone} />;
}
