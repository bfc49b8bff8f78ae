import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Text, useTextStyle } from '../Text';
import { useTheme } from '../theme';
import { TOUCH_TARGET } from '../tokens';
import { FieldFrame, useField } from './FieldFrame';

const MULTILINE_MIN_HEIGHT = 104;

type InputProps = TextInputProps & { label: string; variant?: 'body' | 'figure'; maxScale?: number };

/** An unframed text input in the app's type. */
export function Input({ label, variant = 'body', maxScale, style, ...props }: InputProps): ReactElement {
  const { colors } = useTheme();
  // iOS misplaces the text of a single-line input that has a line height.
  const { lineHeight, ...textStyle } = useTextStyle({ variant, maxScale });
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[textStyle, styles.input, props.multiline && { lineHeight }, style]}
      {...props}
    />
  );
}

interface TextFieldProps extends Omit<TextInputProps, 'value' | 'onChangeText'> {
  name: string;
  label: string;
}

/** A labelled row for a `RowGroup`. With `returnKeyType="next"`, the return key moves to the next input. */
export function TextField({
  name,
  label,
  multiline,
  returnKeyType = 'done',
  ...props
}: TextFieldProps): ReactElement {
  const { fontScale, isLargeText } = useTheme();
  const field = useField<string>(name);
  const nextInputProps: TextInputProps =
    returnKeyType === 'next'
      ? { submitBehavior: 'submit', onSubmitEditing: () => KeyboardController.setFocusTo('next') }
      : {};
  return (
    <FieldFrame field={field} isRow>
      <View style={[styles.row, isLargeText && styles.largeTextRow]}>
        <Text aria-hidden variant="caption" color="textMuted">
          {label}
        </Text>
        <Input
          label={label}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          multiline={multiline}
          {...(multiline
            ? { style: [styles.multiline, { minHeight: MULTILINE_MIN_HEIGHT * fontScale }] }
            : { returnKeyType, style: styles.singleLine, ...nextInputProps })}
          {...props}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_TARGET, padding: 0 },
  row: { paddingHorizontal: 16, paddingTop: 11 },
  largeTextRow: { gap: 4, paddingBottom: 8 },
  singleLine: { marginTop: -8 },
  multiline: { paddingTop: 4, paddingBottom: 12, textAlignVertical: 'top' },
});
