import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '../../data/hooks';
import { type BadgeStatus, badgeStatusesQuery } from '../../data/repositories/badges';
import { useFormatter } from '../../i18n/FormatterContext';
import {
  Column,
  Header,
  LoadingState,
  ProgressBar,
  RADII,
  Row,
  Screen,
  Text,
  Touchable,
  useTheme,
} from '../../ui';
import { LoadErrorState, Medal, useCurrentDate, useCurrentPet } from '../common';
import { BadgeSheet } from './BadgeSheet';
import { describeProgress } from './describeProgress';

const GRID_MEDAL_SIZE = 78;
const ROW_MEDAL_SIZE = 64;
const PLACEHOLDER_CELL_COUNT = 12;

function BadgeSummary({ badges }: { badges: BadgeStatus[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unlockedCount = badges.filter((badge) => badge.unlockedOn).length;
  return (
    <Column gap={10} style={[styles.summary, { backgroundColor: colors.badgesTint }]}>
      <Text variant="title">
        {unlockedCount}
        <Text variant="heading" color="textMuted">
          {` ${t('badges.unlockedOfTotal', { total: badges.length })}`}
        </Text>
      </Text>
      <ProgressBar
        label={t('badges.progressLabel')}
        fraction={unlockedCount / badges.length}
        color="badges"
        trackColor="background"
      />
    </Column>
  );
}

function BadgeCell({ badge, onPress }: { badge: BadgeStatus; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const { key, unlockedOn } = badge;
  const name = t(`badges.items.${key}.name`);
  const caption = unlockedOn
    ? formatter.formatDate(unlockedOn, 'medium')
    : (describeProgress(badge, t) ?? t(`badges.items.${key}.condition`));
  const textAlign = isLargeText ? 'left' : 'center';
  return (
    <Touchable
      aria-label={t(unlockedOn ? 'badges.unlockedCell' : 'badges.lockedCell', { name, caption })}
      onPress={onPress}
      style={isLargeText ? styles.rowCell : styles.gridCell}
    >
      <Medal
        badgeKey={key}
        size={isLargeText ? ROW_MEDAL_SIZE : GRID_MEDAL_SIZE}
        isLocked={!unlockedOn}
        progressFraction={badge.progress / badge.threshold}
      />
      <Column fill={isLargeText}>
        <Text variant="label" strong align={textAlign}>
          {name}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          align={textAlign}
          style={!isLargeText && styles.gridCaption}
        >
          {caption}
        </Text>
      </Column>
    </Touchable>
  );
}

function BadgesPlaceholder(): ReactElement {
  const { colors, isLargeText } = useTheme();
  const size = isLargeText ? ROW_MEDAL_SIZE : GRID_MEDAL_SIZE;
  const shape = { borderRadius: RADII.round, backgroundColor: colors.neutralTint };
  return (
    <>
      <LoadingState heights={[82]} />
      <Row wrap style={styles.grid}>
        {Array.from({ length: PLACEHOLDER_CELL_COUNT }, (_, index) => (
          <View key={index} style={isLargeText ? styles.rowCell : styles.gridCell}>
            <View style={[shape, { width: size, height: size }]} />
            <View style={[shape, styles.placeholderLabel]} />
          </View>
        ))}
      </Row>
    </>
  );
}

/** With `?badge=<key>`, that badge's sheet is open at first. */
export function BadgesScreen(): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const query = useLiveQuery(badgeStatusesQuery, { petId: pet.id, today: useCurrentDate() });
  const parameters = useLocalSearchParams<{ badge?: string }>();
  const [selectedKey, setSelectedKey] = useState(parameters.badge ?? null);
  const selectedBadge = query.data?.find((badge) => badge.key === selectedKey);
  const fallback = query.isError ? <LoadErrorState onRetry={query.retry} /> : <BadgesPlaceholder />;

  return (
    <Screen header={<Header title={t('badges.title')} subtitle={pet.name} />}>
      {query.data ? (
        <>
          <BadgeSummary badges={query.data} />
          <Row wrap align="flex-start" justify="center" style={styles.grid}>
            {query.data.map((badge) => (
              <BadgeCell key={badge.key} badge={badge} onPress={() => setSelectedKey(badge.key)} />
            ))}
          </Row>
        </>
      ) : (
        fallback
      )}
      {selectedBadge && <BadgeSheet badge={selectedBadge} onClose={() => setSelectedKey(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 16, borderRadius: RADII.card },
  grid: { rowGap: 18, marginHorizontal: -8, paddingTop: 4 },
  gridCell: { width: '33.3%', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
  gridCaption: { paddingHorizontal: 4 },
  placeholderLabel: { width: '60%', height: 14, marginVertical: 12 },
  rowCell: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 8 },
});
