import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IllnessEvent } from '../../data/repositories/illness';
import { useFormatter } from '../../i18n/FormatterContext';
import { Row, Text } from '../../ui';
import { ENTRY_APPEARANCES, SCHEDULE_APPEARANCE, STATUS_APPEARANCES } from './appearance';
import { ExpandableText } from './ExpandableText';
import { ScheduleDetails } from './ScheduleDetails';
import { StatusPill } from './StatusPill';
import { TimelineRow } from './TimelineRow';

const PHOTO_SIZE = 94;

interface VetEventRowProps {
  event: IllnessEvent;
  /** True when the timeline mixes several cases. */
  namesCase: boolean;
  isLast: boolean;
}

/** An event of Vet view. It opens nothing but photos, so that a vet cannot edit a record by accident. */
export function VetEventRow({ event, namesCase, isLast }: VetEventRowProps): ReactElement {
  const { t } = useTranslation();
  const rowProps = {
    dateText: useFormatter().formatDate(event.date, 'medium'),
    photoSize: PHOTO_SIZE,
    isLast,
  };

  if (event.kind === 'case') {
    const { title, status, notes, photoUris } = event.illnessCase;
    return (
      <TimelineRow
        {...rowProps}
        appearance={STATUS_APPEARANCES[status]}
        title={t('illness.vetView.caseStarted')}
        photoUris={photoUris}
      >
        {namesCase && (
          <Row wrap style={{ columnGap: 8 }}>
            <CaseTitle title={title} />
            <StatusPill status={status} />
          </Row>
        )}
        {notes !== '' && <ExpandableText key={event.sortKey} text={notes} />}
      </TimelineRow>
    );
  }

  const caseTitle = namesCase && event.caseTitle !== null && <CaseTitle title={event.caseTitle} />;
  if (event.kind === 'schedule') {
    return (
      <TimelineRow {...rowProps} appearance={SCHEDULE_APPEARANCE} title={event.schedule.name}>
        {caseTitle}
        <ScheduleDetails schedule={event.schedule} />
      </TimelineRow>
    );
  }

  const { type, text, photoUris } = event.entry;
  return (
    <TimelineRow
      {...rowProps}
      appearance={ENTRY_APPEARANCES[type]}
      title={t(`illness.entryTypes.${type}`)}
      photoUris={photoUris}
    >
      {caseTitle}
      {text !== '' && <ExpandableText key={event.sortKey} text={text} />}
    </TimelineRow>
  );
}

function CaseTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="label" strong color="primary" numberOfLines={2}>
      {title}
    </Text>
  );
}
