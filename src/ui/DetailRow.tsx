import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './layout';
import { Text } from './Text';

/** A read-only label and value for a `RowGroup`. A long value moves below the label. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row wrap accessible justify="space-between" style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text strong selectable>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: 16, paddingHorizontal: 16, paddingVertical: 15 } });
