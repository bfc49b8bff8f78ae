import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { unlockedBadgesQuery } from '../../data/repositories/badges';
import { BADGE_KEYS } from '../../domain/schemas';
import { StatCard, type StatCardContent } from '../../ui';
import { useCurrentPet } from '../common';

/** Home's card: how many badges are unlocked, and the latest one. */
export function BadgesCard(): ReactElement {
  const { t } = useTranslation();
  const { data: badges, isError } = useLiveQuery(unlockedBadgesQuery, useCurrentPet().id);

  function getContent(): StatCardContent | undefined {
    if (!badges) return isError ? { figure: '–', lines: [t('common.errors.loadTitle')] } : undefined;
    const [latestBadge] = badges;
    return {
      figure: String(badges.length),
      figureSuffix: `/ ${BADGE_KEYS.length}`,
      lines: latestBadge
        ? [t('badges.latest', { name: t(`badges.items.${latestBadge.badgeKey}.name`) })]
        : [],
    };
  }

  return (
    <StatCard
      title={t('badges.title')}
      icon={Award}
      tone="badges"
      content={getContent()}
      onPress={() => router.push('/badges')}
    />
  );
}
