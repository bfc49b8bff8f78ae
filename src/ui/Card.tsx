import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Column } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { CARD_SHADOW, RADII } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={{ padding: 0, gap: 0, overflow: 'hidden' }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row of a virtualized list, drawn so that consecutive rows look like a `RowGroup`. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface, overflow: 'hidden' },
        isFirst && { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
        isLast && { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" strong color="textMuted" style={{ paddingHorizontal: 4 }}>
      {children}
    </Text>
  );
}

export function Section({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap={8}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, boxShadow: CARD_SHADOW, padding: 16, gap: 12 },
});
