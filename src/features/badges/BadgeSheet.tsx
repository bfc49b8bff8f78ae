import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeStatus } from '../../data/repositories/badges';
import { useFormatter } from '../../i18n/FormatterContext';
import { Card, Column, Pill, ProgressBar, Sheet, Text } from '../../ui';
import { Medal, useCurrentPet } from '../common';
import { describeProgress } from './describeProgress';

export function BadgeSheet({ badge, onClose }: { badge: BadgeStatus; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pet = useCurrentPet();
  const { key, unlockedOn } = badge;
  const progressFraction = badge.progress / badge.threshold;
  const progressText = describeProgress(badge, t);

  return (
    <Sheet title={t(`badges.items.${key}.name`)} onClose={onClose}>
      <Column align="center" gap={16} style={{ paddingBottom: 8 }}>
        <Medal badgeKey={key} size={148} isLocked={!unlockedOn} progressFraction={progressFraction} />
        {unlockedOn ? (
          <>
            <Text variant="bodyLarge" align="center">
              {t(`badges.items.${key}.story`, { name: pet.name })}
            </Text>
            <Pill
              tone="badges"
              icon={Check}
              label={t('badges.unlockedOn', { date: formatter.formatDate(unlockedOn) })}
            />
          </>
        ) : (
          <Pill tone="neutral" icon={Lock} label={t('badges.locked')} />
        )}
      </Column>
      <Card>
        <Column gap={2}>
          <Text variant="caption" color="textMuted">
            {t(unlockedOn ? 'badges.howItWasEarned' : 'badges.howToEarn')}
          </Text>
          <Text strong>{t(`badges.items.${key}.condition`)}</Text>
        </Column>
        {!unlockedOn && progressText !== null && (
          <Column gap={6}>
            <ProgressBar
              label={t('badges.progressLabel')}
              fraction={progressFraction}
              color="badges"
              trackColor="badgesTint"
            />
            <Text variant="label" color="textMuted">
              {progressText}
            </Text>
          </Column>
        )}
      </Card>
    </Sheet>
  );
}
