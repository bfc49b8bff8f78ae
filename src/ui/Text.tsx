import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useTheme } from './theme';
import { type ColorName, FONTS, TEXT_VARIANTS } from './tokens';

/** The mean width of a character of a figure in the display font, relative to the font size. */
const FIGURE_CHARACTER_WIDTH = 0.6;

interface Typography {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  strong?: boolean;
  /** Lowers the variant's limit on the system text size factor, for text in a fixed space. */
  maxScale?: number;
}

/** The theme scales text, not React Native, so that layouts can respond to the same factor. */
export function useTextStyle({
  variant = 'body',
  color = 'text',
  strong = false,
  maxScale = Infinity,
}: Typography): TextStyle {
  const { colors, fontScale } = useTheme();
  const metrics = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, metrics.maxScale, maxScale);
  const bodyFont = strong ? FONTS.strong : FONTS.regular;
  return {
    ...(metrics.isDisplay ? FONTS.display : bodyFont),
    color: colors[color],
    fontSize: metrics.fontSize * scale,
    lineHeight: metrics.lineHeight * scale,
  };
}

/** Returns a `maxScale` at which the figure `text` fits `width` on one line, by an estimate from its length. */
export function getFittingScale(text: string, variant: keyof typeof TEXT_VARIANTS, width: number): number {
  return width / (text.length * TEXT_VARIANTS[variant].fontSize * FIGURE_CHARACTER_WIDTH);
}

type TextProps = NativeTextProps & Typography & { align?: TextStyle['textAlign'] };

export function Text({ variant, color, strong, maxScale, align, style, ...props }: TextProps): ReactElement {
  const textStyle = useTextStyle({ variant, color, strong, maxScale });
  return (
    <NativeText
      allowFontScaling={false}
      style={[textStyle, { textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
