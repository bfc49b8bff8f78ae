import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../Icon';
import { Column, Row } from '../layout';
import { getFittingScale, Text } from '../Text';
import { useTheme } from '../theme';
import { RADII, TEXT_VARIANTS, type Tone } from '../tokens';
import { FieldFrame, useField } from './FieldFrame';
import { Input } from './textFields';

const PLACEHOLDER = '0';
/** Longer text scrolls inside the input instead of shrinking further. */
const MIN_NUMBER_SCALE = 0.6;
/** Typed digits have no grouping separators, so they are wider on average than a formatted figure. */
const DIGIT_WIDTH_FACTOR = 1.15;
const MAX_AFFIX_SCALE = 1.2;
/** The width at the end of the input that is reserved for a suffix. */
const SUFFIX_WIDTH = 72;

interface SuffixProps {
  suffix: string;
  inputText: string;
  inputScale: number;
}

/** Draws `suffix` after the typed text. An invisible copy of that text positions it, so the input keeps its width. */
function Suffix({ suffix, inputText, inputScale }: SuffixProps): ReactElement {
  return (
    <Column justify="center" style={styles.suffixOverlay}>
      <Row gap={8} align="baseline">
        <Text aria-hidden variant="figure" maxScale={inputScale} numberOfLines={1} style={styles.invisible}>
          {inputText}
        </Text>
        <Text variant="title" color="textMuted" maxScale={MAX_AFFIX_SCALE} style={styles.affix}>
          {suffix}
        </Text>
      </Row>
    </Column>
  );
}

interface NumberFieldProps {
  name: string;
  label: string;
  tone: Tone;
  icon: IconComponent;
  /** A currency symbol. */
  prefix?: string;
  /** A unit. */
  suffix?: string;
  /** Shown beside the figure, except with large text. */
  picture: ReactNode;
  /** A line below the figure that relates it to the stored records. */
  caption: string;
  autoFocus: boolean;
}

/** The large figure that leads a form. Its value is the typed text, which the form's schema parses. */
export function NumberField({
  name,
  label,
  tone,
  icon,
  prefix,
  suffix,
  picture,
  caption,
  autoFocus,
}: NumberFieldProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const field = useField<string>(name);
  const [inputWidth, setInputWidth] = useState(Infinity);
  const inputText = field.value || PLACEHOLDER;
  const suffixWidth = suffix === undefined ? 0 : SUFFIX_WIDTH;
  const fittingScale = getFittingScale(inputText, 'figure', (inputWidth - suffixWidth) / DIGIT_WIDTH_FACTOR);
  const inputScale = Math.max(fittingScale, MIN_NUMBER_SCALE);

  return (
    <FieldFrame field={field}>
      <Column gap={4} style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Row gap={12}>
          <Column fill gap={4}>
            <Row aria-hidden gap={8}>
              <Icon icon={icon} color={tone} size={18} />
              <Text variant="label" strong color={tone}>
                {label}
              </Text>
            </Row>
            <Row gap={6}>
              {prefix !== undefined && (
                <Text variant="title" color="textMuted" maxScale={MAX_AFFIX_SCALE} style={styles.affix}>
                  {prefix}
                </Text>
              )}
              <Column fill onLayout={({ nativeEvent }) => setInputWidth(nativeEvent.layout.width)}>
                {suffix !== undefined && (
                  <Suffix suffix={suffix} inputText={inputText} inputScale={inputScale} />
                )}
                <Input
                  label={label}
                  variant="figure"
                  maxScale={inputScale}
                  inputMode="decimal"
                  autoFocus={autoFocus}
                  placeholder={PLACEHOLDER}
                  value={field.value}
                  onChangeText={field.onChange}
                  onBlur={field.onBlur}
                  style={[styles.input, { paddingRight: suffixWidth }]}
                />
              </Column>
            </Row>
          </Column>
          {!isLargeText && <View style={[styles.picture, { borderColor: colors.surface }]}>{picture}</View>}
        </Row>
        <Text variant="label" color="textMuted" style={styles.caption}>
          {caption}
        </Text>
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: RADII.card },
  input: { minHeight: 64 },
  affix: { flexShrink: 0 },
  suffixOverlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  invisible: { opacity: 0 },
  picture: { borderRadius: RADII.round, borderWidth: 3 },
  // Keeps the card's height while the caption is empty.
  caption: { minHeight: TEXT_VARIANTS.label.lineHeight },
});
