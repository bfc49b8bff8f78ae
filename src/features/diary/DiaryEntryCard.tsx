import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { DiaryPreview } from '../../data/repositories/diary';
import { Card, Column, Text, Touchable } from '../../ui';
import { getRecordHref } from '../common';
import { EntryDateline } from './EntryDateline';
import { PhotoCollage } from './PhotoCollage';

export function DiaryEntryCard({ entry }: { entry: DiaryPreview }): ReactElement {
  return (
    <Touchable onPress={() => router.push(getRecordHref('diaryEntries', entry.id))}>
      <Card style={{ padding: 0, gap: 0 }}>
        <PhotoCollage photoUris={entry.photoUris} />
        <Column gap={6} style={{ padding: 16, paddingTop: 14 }}>
          <EntryDateline entry={entry} dateStyle="longWithoutYear" />
          <Text variant="heading" numberOfLines={3}>
            {entry.title}
          </Text>
          {entry.excerpt !== '' && (
            <Text color="textMuted" numberOfLines={3}>
              {entry.excerpt.replace(/\s+/g, ' ')}
            </Text>
          )}
        </Column>
      </Card>
    </Touchable>
  );
}
