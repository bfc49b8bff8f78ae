import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from './tokens';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a role, a 44-point target and press feedback. */
export function Touchable({ role = 'button', disabled, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
        style,
        pressed && { opacity: 0.65 },
        disabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
