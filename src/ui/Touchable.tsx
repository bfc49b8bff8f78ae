import { createContext, type ReactElement, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from './tokens';

/** Provides a function that returns whether the enclosing screen is the focused one. */
export const ScreenFocusContext = createContext((): boolean => true);

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a role, a 44-point target and press feedback. */
export function Touchable({
  role = 'button',
  disabled,
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const isScreenFocused = use(ScreenFocusContext);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => {
        // The second tap of a double tap can reach a screen that the first has left, and would navigate again.
        if (isScreenFocused()) onPress?.(event);
      }}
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
