import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RecordedMilestone } from '../../data/repositories/diary';
import { MILESTONE_KEYS, type MilestoneKey } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, Icon, ListRow, RADII, RowGroup, Section, Sheet, Text, Touchable, useTheme } from '../../ui';
import { getRecordHref, useCurrentPet } from '../common';
import { MILESTONE_ICONS } from './milestoneIcons';

/** Keeps the first entry on a small screen. The sheet repeats the card's text at full size. */
const MAX_TEXT_SCALE = 1.5;

interface MilestonesSheetProps {
  recordedMilestones: RecordedMilestone[];
  upcomingKeys: MilestoneKey[];
  onClose(): void;
}

function MilestonesSheet({ recordedMilestones, upcomingKeys, onClose }: MilestonesSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function openRoute(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={t('diary.progress.title')} onClose={onClose}>
      {upcomingKeys.length > 0 && (
        <Section title={t('diary.progress.upcoming')}>
          <RowGroup>
            {upcomingKeys.map((key) => (
              <ListRow
                key={key}
                tile={{ icon: MILESTONE_ICONS[key], tone: 'neutral' }}
                title={t(`diary.milestones.${key}.title`)}
                subtitle={t(`diary.milestones.${key}.prompt`)}
                showsChevron
                onPress={() => openRoute({ pathname: '/diary-entries/edit', params: { milestone: key } })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {recordedMilestones.length > 0 && (
        <Section title={t('diary.progress.recorded')}>
          <RowGroup>
            {recordedMilestones.map(({ milestoneKey, entryId, date }) => (
              <ListRow
                key={milestoneKey}
                tile={{ icon: MILESTONE_ICONS[milestoneKey], tone: 'diary' }}
                title={t(`diary.milestones.${milestoneKey}.title`)}
                subtitle={formatter.formatDate(date)}
                showsChevron
                onPress={() => openRoute(getRecordHref('diaryEntries', entryId))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}

/** Counts the recorded milestones and names the first of those still to come. An archived pet has none to come. */
export function MilestonesCard({
  recordedMilestones,
}: {
  recordedMilestones: RecordedMilestone[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const isArchived = useCurrentPet().archivedOn !== null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = recordedMilestones.length;
  if (isArchived && count === 0) return null;

  const recordedKeys = new Set(recordedMilestones.map((milestone) => milestone.milestoneKey));
  const upcomingKeys = isArchived ? [] : MILESTONE_KEYS.filter((key) => !recordedKeys.has(key));
  const [nextKey, ...laterKeys] = upcomingKeys;

  return (
    <>
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        style={[styles.card, { backgroundColor: colors.diaryTint }]}
      >
        {!isLargeText && <Icon icon={Flag} color="diary" />}
        <Column fill>
          <Text variant="label" strong color="diary" maxScale={MAX_TEXT_SCALE}>
            {isArchived
              ? t('diary.progress.count', { count })
              : t('diary.progress.countOfTotal', { recordedCount: count, total: MILESTONE_KEYS.length })}
          </Text>
          {nextKey && (
            <Text variant="caption" color="textMuted" maxScale={MAX_TEXT_SCALE}>
              {t(laterKeys.length > 0 ? 'diary.progress.nextAndLater' : 'diary.progress.next', {
                title: t(`diary.milestones.${nextKey}.title`),
                laterCount: laterKeys.length,
              })}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronRight} color="diary" size={18} />
      </Touchable>
      {isSheetOpen && (
        <MilestonesSheet
          recordedMilestones={recordedMilestones}
          upcomingKeys={upcomingKeys}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
});
