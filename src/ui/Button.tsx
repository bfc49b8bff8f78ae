import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { type ColorName, RADII, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  plain: { background: null, foreground: 'primary' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  plainDanger: { background: null, foreground: 'danger' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof BUTTON_COLORS;
  /** Decorative. Large text takes its space. */
  icon?: IconComponent;
  compact?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Replaces `label` for screen readers where several buttons share it. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  disabled,
  busy,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !busy && !isLargeText && <Icon icon={icon} color={foreground} size={18} />}
      <Text strong color={foreground} align="center" variant={compact ? 'label' : 'body'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconComponent;
  variant?: 'surface' | 'primary' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'surface',
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const variantStyles = {
    surface: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    primary: { backgroundColor: colors.primary },
    plain: null,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconButton, variantStyles[variant]]}
    >
      <Icon icon={icon} color={variant === 'primary' ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: 28,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 16 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
