import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, Text } from '../../ui';

export function LegendItem({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <Row gap={6} style={{ flexShrink: 1 }}>
      <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: color }} />
      <Text variant="label">{label}</Text>
    </Row>
  );
}
