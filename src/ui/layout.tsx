import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { useTheme } from './theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: StackProps): ReactElement {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}

/** Two equal columns, which stack when the text is large. */
export function Pair({
  first,
  second,
  gap = 12,
}: {
  first: ReactElement;
  second: ReactElement;
  gap?: number;
}): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Column gap={gap} style={!isLargeText && { flexDirection: 'row' }}>
      <Column fill={!isLargeText}>{first}</Column>
      <Column fill={!isLargeText}>{second}</Column>
    </Column>
  );
}
