import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { type BadgeSummary, badgeSummaryQuery } from '../../data/repositories/badges';
import { BADGE_KEYS } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { StatCard, type StatCardContent } from '../../ui';
import { useCurrentDate, useCurrentPet } from '../common';
import { describeGoal } from './describeProgress';

/** Home's card: how many badges are unlocked, and the next one to earn or else the latest. */
export function BadgesCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pet = useCurrentPet();
  const summary = useLiveQuery(badgeSummaryQuery, { petId: pet.id, today: useCurrentDate() });

  function getLines({ unlockedBadges: [latestBadge], nextGoal }: BadgeSummary): string[] {
    if (nextGoal && pet.archivedOn === null)
      return [t('badges.next', { name: t(`badges.items.${nextGoal.key}.name`) }), describeGoal(nextGoal, t)];
    if (!latestBadge) return [];
    return [
      t('badges.latest', { name: t(`badges.items.${latestBadge.badgeKey}.name`) }),
      formatter.formatDate(latestBadge.unlockedOn),
    ];
  }

  function getContent(): StatCardContent | undefined {
    if (!summary.data) return undefined;
    return {
      figure: String(summary.data.unlockedBadges.length),
      figureSuffix: `/ ${BADGE_KEYS.length}`,
      lines: getLines(summary.data),
    };
  }

  return (
    <StatCard
      title={t('badges.title')}
      icon={Award}
      tone="badges"
      content={getContent()}
      queries={[summary]}
      onPress={() => router.push('/badges')}
    />
  );
}
