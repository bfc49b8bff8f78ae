import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

const MAX_LARGE_SEGMENTS_PER_ROW = 3;

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface ChipProps {
  label: string;
  icon?: IconComponent;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  /** True where the parent sets the width, which the label may then use in full. */
  stretches?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  icon,
  role = 'button',
  selected = false,
  stretches,
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const foreground = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => {
        haptics.playFeedback('selection');
        onPress();
      }}
      style={[
        styles.chip,
        stretches && { paddingHorizontal: 0 },
        {
          backgroundColor: selected ? colors.primary : colors.surface,
          borderColor: selected ? colors.primary : colors.border,
        },
      ]}
    >
      {icon && <Icon icon={icon} color={foreground} size={16} />}
      <Text variant="label" strong color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoiceProps<Value> {
  /** Accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <Row wrap gap={8} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** `asTabs` is for a control that switches the content below it rather than sets a value. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  asTabs,
}: ChoiceProps<Value> & { asTabs?: boolean }): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { haptics } = usePlatform();
  return (
    <Row
      wrap
      role={asTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            {...(asTabs
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => {
              haptics.playFeedback('selection');
              onChange(option.value);
            }}
            style={[
              styles.segment,
              { borderColor: colors.border },
              isLargeText && styles.largeSegment,
              isLargeText && options.length > MAX_LARGE_SEGMENTS_PER_ROW && styles.halfRowSegment,
              isSelected && { backgroundColor: colors.selectedSegment },
            ]}
          >
            <Text
              variant="label"
              strong
              align="center"
              color={isSelected ? 'text' : 'textMuted'}
              maxScale={1.5}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: 24,
    borderWidth: 1,
  },
  track: { borderRadius: 24 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: 24, borderWidth: 3 },
  largeSegment: { paddingHorizontal: 10 },
  halfRowSegment: { minWidth: '50%' },
});
