import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Card } from '../Card';
import { Row } from '../layout';
import { getFittingScale, Text, useTextStyle } from '../Text';
import { useTheme } from '../theme';
import { TOUCH_TARGET } from '../tokens';
import { FieldFrame, useField } from './FieldFrame';

/** Longer text scrolls inside a `NumberField` instead of shrinking further. */
const MIN_NUMBER_SCALE = 0.6;
/** Typed digits have no grouping separators, so they are wider on average than a formatted figure. */
const DIGIT_WIDTH_FACTOR = 1.15;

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
  const { isLargeText } = useTheme();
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
            ? { style: styles.multiline }
            : { returnKeyType, style: styles.singleLine, ...nextInputProps })}
          {...props}
        />
      </View>
    </FieldFrame>
  );
}

interface NumberFieldProps extends TextFieldProps {
  /** A currency symbol. */
  prefix?: string;
  /** A unit. */
  suffix?: string;
}

/** The large figure that leads a form. Its value is the typed text, which the form's schema parses. */
export function NumberField({ name, label, prefix, suffix, ...props }: NumberFieldProps): ReactElement {
  const field = useField<string>(name);
  const [inputWidth, setInputWidth] = useState(Infinity);
  const fittingScale = getFittingScale(field.value || '0', 'figure', inputWidth / DIGIT_WIDTH_FACTOR);
  return (
    <FieldFrame field={field}>
      <Card style={styles.numberCard}>
        <Text aria-hidden variant="caption" color="textMuted">
          {label}
        </Text>
        <Row gap={8}>
          {prefix !== undefined && (
            <Text variant="title" color="textMuted">
              {prefix}
            </Text>
          )}
          <Input
            label={label}
            variant="figure"
            maxScale={Math.max(fittingScale, MIN_NUMBER_SCALE)}
            onLayout={({ nativeEvent }) => setInputWidth(nativeEvent.layout.width)}
            inputMode="decimal"
            placeholder="0"
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            style={styles.number}
            {...props}
          />
          {suffix !== undefined && (
            <Text variant="title" color="textMuted">
              {suffix}
            </Text>
          )}
        </Row>
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_TARGET, padding: 0 },
  row: { paddingHorizontal: 16, paddingTop: 11 },
  largeTextRow: { gap: 4, paddingBottom: 8 },
  singleLine: { marginTop: -8 },
  multiline: { minHeight: 104, paddingTop: 4, paddingBottom: 12, textAlignVertical: 'top' },
  numberCard: { gap: 0, paddingBottom: 8 },
  number: { flex: 1, minWidth: 0, minHeight: 60 },
});
