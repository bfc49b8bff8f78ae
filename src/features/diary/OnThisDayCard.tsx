import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLiveQuery } from '../../data/hooks';
import { memoriesQuery, type Memory } from '../../data/repositories/diary';
import { Column, IconTile, RADII, RowGroup, Section, Text, Touchable, useTheme } from '../../ui';
import { getRecordHref, StoredPhoto, useCurrentDate, useCurrentPet } from '../common';

const PHOTO_SIZE = 84;

function MemoryRow({ memory }: { memory: Memory }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { kind, id, photoUri, excerpt } = memory;
  return (
    <Touchable
      onPress={() => router.push(getRecordHref(kind, id))}
      style={[styles.memory, !isLargeText && styles.sideBySide]}
    >
      {photoUri !== null && (
        <StoredPhoto photoUri={photoUri} style={isLargeText ? styles.widePhoto : styles.photo} />
      )}
      {photoUri === null && !isLargeText && <IconTile icon={Feather} tone="diary" size={56} />}
      <Column fill={!isLargeText} gap={1}>
        <Text variant="caption" strong color="diary">
          {t('diary.onThisDay.yearsAgo', { count: memory.yearsAgo })}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {memory.title}
        </Text>
        {excerpt !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {excerpt.replace(/\s+/g, ' ')}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

/** Home's memories from this day in earlier years. It renders nothing when there are none. */
export function OnThisDayCard(): ReactElement | null {
  const { t } = useTranslation();
  const { data: memories } = useLiveQuery(memoriesQuery, {
    petId: useCurrentPet().id,
    today: useCurrentDate(),
  });
  if (!memories?.length) return null;
  return (
    <Section title={t('diary.onThisDay.title')}>
      <RowGroup>
        {memories.map((memory) => (
          <MemoryRow key={`${memory.kind}/${memory.id}`} memory={memory} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  memory: { gap: 14, padding: 14 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADII.tile },
  widePhoto: { width: '100%', aspectRatio: 5 / 3, borderRadius: RADII.tile },
});
