import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const GAP = 12;
const CHECK_MARK_SIZE = 20;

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
  /** When defined, the row is a radio button, with a check mark while it is true. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  note,
  tile,
  leading,
  trailing,
  showsChevron,
  isChecked,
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
        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </Column>
      {!isLargeText && trailing ? (
        <View style={[styles.trailing, isChecked === false && styles.checkMarkInset]}>{trailing}</View>
      ) : null}
      {isChecked && <Icon icon={Check} color="primary" size={CHECK_MARK_SIZE} />}
      {showsChevron && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </>
  );
  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      style={styles.row}
      {...(isChecked !== undefined && { role: 'radio', 'aria-checked': isChecked })}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 16,
    paddingVertical: 13,
  },
  trailing: { maxWidth: '55%' },
  stackedTrailing: { alignSelf: 'stretch', alignItems: 'flex-start', marginTop: 6 },
  checkMarkInset: { marginRight: GAP + CHECK_MARK_SIZE },
});
