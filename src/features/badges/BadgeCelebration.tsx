import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition, ZoomIn, ZoomInRotate } from 'react-native-reanimated';

import { useStore } from '../../data/hooks';
import type { BadgeUnlock, Pet } from '../../domain/schemas';
import { Column, Icon, RADII, Row, SCREEN_MARGIN, Text, useNoticeOffset, useTheme } from '../../ui';
import { Medal, usePets } from '../common';

const DURATION_MS = 4_000;
const MAX_MEDAL_COUNT = 3;
const MEDAL_DELAY_MS = 140;

/** Reanimated skips these entering and exiting animations when the system asks for reduced motion. */
function CelebrationBanner({ unlocks, pets }: { unlocks: BadgeUnlock[]; pets: Pet[] }): ReactElement {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const bottom = useNoticeOffset();
  const separator = t('badges.celebration.listSeparator');
  const badgeKeys = [...new Set(unlocks.map((unlock) => unlock.badgeKey))];
  const badgeNames = badgeKeys.map((key) => t(`badges.items.${key}.name`)).join(separator);
  const message = t('badges.celebration.message', {
    name: pets.map((pet) => pet.name).join(separator),
    count: unlocks.length,
  });

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${message}: ${badgeNames}`),
    [message, badgeNames],
  );

  return (
    <Animated.View
      entering={FadeIn.duration(200)}
      exiting={FadeOut.duration(200)}
      layout={LinearTransition.duration(180)}
      style={[styles.banner, { bottom, backgroundColor: colors.brand, borderColor: colors.brandAccent }]}
    >
      <Row style={styles.medals}>
        {badgeKeys.slice(0, isLargeText ? 1 : MAX_MEDAL_COUNT).map((key, index) => (
          <Animated.View
            key={key}
            entering={ZoomInRotate.duration(300).delay(index * MEDAL_DELAY_MS)}
            style={[styles.medal, { backgroundColor: colors.onBrand }]}
          >
            <Medal badgeKey={key} size={52} />
          </Animated.View>
        ))}
      </Row>
      <Column fill>
        <Text variant="caption" strong color="brandAccent" maxScale={1.3} numberOfLines={2}>
          {message}
        </Text>
        <Text
          variant={badgeKeys.length === 1 ? 'heading' : 'label'}
          strong
          color="onBrand"
          maxScale={1.3}
          numberOfLines={3}
        >
          {badgeNames}
        </Text>
      </Column>
      {!isLargeText && (
        <Animated.View entering={ZoomIn.duration(200).delay(MEDAL_DELAY_MS)}>
          <Icon icon={Sparkles} color="brandAccent" size={24} />
        </Animated.View>
      )}
    </Animated.View>
  );
}

/** Briefly shows the badges that a write has just unlocked. Touches pass through it. */
export function BadgeCelebration(): ReactElement | null {
  const store = useStore();
  const [unlocks, setUnlocks] = useState<BadgeUnlock[]>([]);
  const pets = usePets().filter((pet) => unlocks.some((unlock) => unlock.petId === pet.id));

  useEffect(
    () =>
      store.subscribe(({ unlockedBadges }) => {
        if (unlockedBadges.length > 0) setUnlocks((shownUnlocks) => [...shownUnlocks, ...unlockedBadges]);
      }),
    [store],
  );

  useEffect(() => {
    if (unlocks.length === 0) return;
    const timer = setTimeout(() => setUnlocks([]), DURATION_MS);
    return () => clearTimeout(timer);
  }, [unlocks]);

  return pets.length > 0 ? <CelebrationBanner unlocks={unlocks} pets={pets} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: '0 10px 28px rgba(12, 43, 37, 0.35)',
    pointerEvents: 'none',
  },
  medals: { paddingLeft: 26 },
  medal: { marginLeft: -26, padding: 2, borderRadius: RADII.round },
});
