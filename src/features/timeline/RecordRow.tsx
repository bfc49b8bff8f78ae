import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BADGE_KEYS } from '../../domain/schemas';
import { createSnippet, splitByMatches } from '../../domain/search';
import type { TimelineRow } from '../../domain/timeline';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, IconTile, RADII, Row, Text, Touchable, useTheme } from '../../ui';
import { joinDetails, Medal, StoredPhoto, useCurrentPet, useDetailsLayout } from '../common';
import { describeRow, getRowHref } from './describeRow';
import { getRowStyle } from './kinds';
import type { Labels } from './labels';

function RowIcon({ row }: { row: TimelineRow }): ReactElement {
  const badgeKey = BADGE_KEYS.find((key) => key === row.labelKey);
  return badgeKey ? <Medal badgeKey={badgeKey} size={40} /> : <IconTile {...getRowStyle(row)} />;
}

interface RecordRowProps {
  row: TimelineRow;
  labels: Labels;
  /** The folded search words to highlight. */
  words: string[];
}

export function RecordRow({ row, labels, words }: RecordRowProps): ReactElement {
  const formatter = useFormatter();
  const layOutDetails = useDetailsLayout();
  const pet = useCurrentPet();
  const { colors, isLargeText } = useTheme();
  const { title, details, figure } = describeRow(row, labels, formatter);
  const snippet = createSnippet(row.text ?? '', words);
  const lineCount = isLargeText ? 4 : 2;

  function highlightMatches(text: string, variant: 'body' | 'label' | 'caption'): ReactNode {
    return splitByMatches(text, words).map((segment, index) =>
      segment.isMatch ? (
        <Text
          key={index}
          variant={variant}
          strong
          color="expenses"
          style={{ backgroundColor: colors.expensesTint }}
        >
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    );
  }

  return (
    <Touchable onPress={() => router.push(getRowHref(row, pet))} style={styles.row}>
      {!isLargeText && <RowIcon row={row} />}
      <Column fill gap={1}>
        <Row wrap justify="space-between" style={styles.titleRow}>
          <Text strong numberOfLines={lineCount}>
            {highlightMatches(title, 'body')}
          </Text>
          {figure !== undefined && <Text strong>{figure}</Text>}
        </Row>
        <Text variant="caption" color="textMuted" numberOfLines={lineCount}>
          {highlightMatches(
            layOutDetails(joinDetails(formatter.formatDate(row.date, 'mediumWithoutYear'), ...details)),
            'caption',
          )}
        </Text>
        {snippet !== '' && (
          <Text variant="label" numberOfLines={lineCount} style={styles.snippet}>
            {highlightMatches(snippet, 'label')}
          </Text>
        )}
      </Column>
      {!isLargeText && row.photoUri !== null && <StoredPhoto photoUri={row.photoUri} style={styles.photo} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 14 },
  snippet: { marginTop: 3 },
  titleRow: { columnGap: 12 },
  photo: { width: 64, height: 64, borderRadius: RADII.tile },
});
