import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';
import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from './theme';
import { RADII } from './tokens';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'tile'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives it a full-size target and one accessibility element. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptics.playFeedback('selection');
        onChange(!value);
      }}
      trailing={
        <View
          style={{
            width: 50,
            padding: 3,
            borderRadius: RADII.round,
            alignItems: value ? 'flex-end' : 'flex-start',
            backgroundColor: value ? colors.primary : colors.border,
          }}
        >
          <View
            style={{
              width: 24,
              height: 24,
              borderRadius: RADII.round,
              backgroundColor: value ? colors.onPrimary : colors.textMuted,
            }}
          />
        </View>
      }
    />
  );
}
