import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, IconTile, Row, Text, Touchable, useTheme } from '../../ui';
import { PhotoStrip } from '../common';
import type { Appearance } from './appearance';

const MARKER_SIZE = 36;

interface TimelineRowProps {
  appearance: Appearance;
  title: string;
  dateText: string;
  photoUris?: string[];
  photoSize?: number;
  isLast: boolean;
  /** Makes the title and `children` one control, so `children` must then hold none. */
  onPress?(): void;
  children: ReactNode;
}

/** A marker on the timeline's line, with the event beside it. */
export function TimelineRow({
  appearance,
  title,
  dateText,
  photoUris = [],
  photoSize,
  isLast,
  onPress,
  children,
}: TimelineRowProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const content = (
    <Column gap={2}>
      <Row wrap align="baseline" justify="space-between" style={styles.titleRow}>
        <Text strong>{title}</Text>
        <Text variant="caption" color="textMuted">
          {dateText}
        </Text>
      </Row>
      {children}
    </Column>
  );
  return (
    <Row gap={12} align="stretch">
      <Column align="center">
        <IconTile {...appearance} size={MARKER_SIZE} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </Column>
      <Column fill gap={10} style={[styles.body, isLargeText && styles.largeBody]}>
        {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
        <PhotoStrip photoUris={photoUris} size={photoSize} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2 },
  body: { paddingTop: 6, paddingBottom: 22 },
  largeBody: { paddingTop: 0 },
  titleRow: { columnGap: 12 },
});
