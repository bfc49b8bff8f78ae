import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { recordedMilestonesQuery } from '../../data/repositories/diary';
import { MILESTONE_KEYS, type MilestoneKey } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { ListRow, RowGroup, Sheet } from '../../ui';
import { useCurrentPet } from '../common';
import { MILESTONE_ICONS } from './milestoneIcons';

interface MilestonePickerProps {
  value: MilestoneKey | null;
  onChange(value: MilestoneKey | null): void;
}

function MilestoneOptions({
  value,
  onChange,
  onClose,
}: MilestonePickerProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: recordedMilestones } = useLiveQuery(recordedMilestonesQuery, useCurrentPet().id);
  return (
    <Sheet title={t('diary.form.chooseMilestone')} onClose={onClose}>
      <RowGroup>
        {[null, ...MILESTONE_KEYS].map((key) => {
          const recordedOn = recordedMilestones?.find((milestone) => milestone.milestoneKey === key)?.date;
          return (
            <ListRow
              key={String(key)}
              isChecked={key === value}
              tile={{ icon: key ? MILESTONE_ICONS[key] : Feather, tone: key ? 'diary' : 'neutral' }}
              title={key ? t(`diary.milestones.${key}.title`) : t('diary.form.noMilestone')}
              subtitle={
                recordedOn && t('diary.form.recordedOn', { date: formatter.formatDate(recordedOn, 'medium') })
              }
              onPress={() => {
                onChange(key);
                onClose();
              }}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

/** Shows the chosen milestone with its writing prompt, and opens the list of milestones. */
export function MilestonePicker({ value, onChange }: MilestonePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          tile={{ icon: value ? MILESTONE_ICONS[value] : Flag, tone: 'diary' }}
          title={value ? t(`diary.milestones.${value}.title`) : t('diary.form.chooseMilestone')}
          subtitle={value ? t(`diary.milestones.${value}.prompt`) : t('diary.form.milestoneHint')}
          showsChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <MilestoneOptions value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
