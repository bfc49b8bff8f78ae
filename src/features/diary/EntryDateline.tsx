import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDayNumber } from '../../domain/diary';
import type { DiaryEntry } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { Pill, Row, Text } from '../../ui';
import { joinDetails, useCurrentPet, useDetailsLayout } from '../common';
import { MILESTONE_ICONS } from './milestoneIcons';

interface EntryDatelineProps {
  entry: Pick<DiaryEntry, 'date' | 'milestoneKey' | 'title'>;
  dateStyle: 'long' | 'longWithoutYear';
}

/** The entry's milestone, date and day number. The milestone is named only where the title does not name it. */
export function EntryDateline({ entry, dateStyle }: EntryDatelineProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const layOutDetails = useDetailsLayout();
  const { date, milestoneKey, title } = entry;
  const dayNumber = getDayNumber(useCurrentPet(), date);
  const milestoneTitle = milestoneKey && t(`diary.milestones.${milestoneKey}.title`);
  return (
    <Row wrap style={{ columnGap: 10, rowGap: 4 }}>
      {milestoneTitle && (
        <Pill
          tone="diary"
          icon={MILESTONE_ICONS[milestoneKey]}
          label={milestoneTitle === title ? t('diary.milestone') : milestoneTitle}
        />
      )}
      <Text variant="caption" color="textMuted">
        {layOutDetails(
          joinDetails(
            formatter.formatDate(date, dateStyle),
            dayNumber !== null && t('diary.dayNumber', { dayNumber }),
          ),
        )}
      </Text>
    </Row>
  );
}
