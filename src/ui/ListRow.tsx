import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  /** A line below the subtitle that is never truncated. */
  note?: string;
  /** A decorative icon before the title. Large text takes its space. */
  tile?: ComponentProps<typeof IconTile>;
  leading?: ReactNode;
  /** A value or a pill, never a control. It moves below the title when the text is large. */
  trailing?: ReactNode;
  showsChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  note,
  tile,
  leading,
  trailing,
  showsChevron,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const content = (
    <>
      {tile && !isLargeText && <IconTile {...tile} />}
      {leading}
      <Column fill gap={1} align="flex-start">
        <Text strong numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={isLargeText ? 4 : 2}>
            {subtitle}
          </Text>
        ) : null}
        {note !== undefined && (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        )}
        {isLargeText && trailing}
      </Column>
      {!isLargeText && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {showsChevron && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </>
  );
  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 13,
  },
  trailing: { maxWidth: '55%' },
});
