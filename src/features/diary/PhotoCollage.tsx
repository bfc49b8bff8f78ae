import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, RADII, Row, Text, useTheme } from '../../ui';
import { StoredPhoto } from '../common';

const SIDE_PHOTO_COUNT = 2;

/** Up to three thumbnails, the first of them large, and the number of further photos. */
export function PhotoCollage({ photoUris }: { photoUris: string[] }): ReactElement | null {
  const { colors } = useTheme();
  const [coverUri, ...otherUris] = photoUris;
  if (coverUri === undefined) return null;
  const hiddenCount = otherUris.length - SIDE_PHOTO_COUNT;
  return (
    <Row aria-hidden gap={2} align="stretch" style={styles.collage}>
      <StoredPhoto photoUri={coverUri} style={styles.cover} />
      {otherUris.length > 0 && (
        <Column fill gap={2}>
          {otherUris.slice(0, SIDE_PHOTO_COUNT).map((photoUri, index) => (
            <StoredPhoto key={index} photoUri={photoUri} style={styles.sidePhoto} />
          ))}
        </Column>
      )}
      {hiddenCount > 0 && (
        <View style={[styles.hiddenCount, { backgroundColor: colors.surface }]}>
          <Text variant="caption" strong maxScale={1.3}>{`+${hiddenCount}`}</Text>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  collage: {
    width: '100%',
    aspectRatio: 5 / 3,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  cover: { flex: 2 },
  sidePhoto: { flex: 1 },
  hiddenCount: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.round,
  },
});
