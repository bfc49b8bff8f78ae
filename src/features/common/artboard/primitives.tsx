/**
 * The parts of a shareable image. Lengths are design units, of which a page has 360 × 480. They are multiplied out
 * during layout instead of by a transform, which would blur an enlarged capture.
 */
import type { ReactElement, ReactNode } from 'react';
import { Text, type TextStyle, View, type ViewStyle } from 'react-native';

import { createRequiredContext } from '../../../platform/createRequiredContext';
import { type ColorName, FONTS, Icon, type IconComponent, LIGHT_COLORS } from '../../../ui';

export const ARTBOARD_WIDTH = 360;
export const ARTBOARD_HEIGHT = 480;

const UNITLESS_PROPERTIES = new Set(['flex', 'flexGrow', 'flexShrink', 'opacity', 'aspectRatio']);

/** Points per design unit. */
export const [ArtScaleContext, useArtScale] = createRequiredContext<number>('ArtScaleContext');

function useScaledStyle<Style extends object>(style: Style): Style {
  const scale = useArtScale();
  const entries = Object.entries(style).map(([property, value]) => [
    property,
    typeof value === 'number' && !UNITLESS_PROPERTIES.has(property) ? value * scale : value,
  ]);
  return Object.fromEntries(entries);
}

export function ArtBox({ style, children }: { style: ViewStyle; children?: ReactNode }): ReactElement {
  return <View style={useScaledStyle(style)}>{children}</View>;
}

interface ArtTextProps {
  size: number;
  font?: keyof typeof FONTS;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  style?: TextStyle;
  children: string;
}

export function ArtText({
  size,
  font = 'regular',
  color = 'text',
  align,
  style,
  children,
}: ArtTextProps): ReactElement {
  const scaledStyle = useScaledStyle({ fontSize: size, lineHeight: size * 1.28, flexShrink: 1, ...style });
  return (
    <Text
      allowFontScaling={false}
      style={[FONTS[font], { color: LIGHT_COLORS[color], textAlign: align }, scaledStyle]}
    >
      {children}
    </Text>
  );
}

export function ArtIcon({
  icon,
  color,
  size,
}: {
  icon: IconComponent;
  color: ColorName;
  size: number;
}): ReactElement {
  return <Icon icon={icon} color={color} size={size * useArtScale()} />;
}

export interface Figure {
  value: string;
  label: string;
}

/** A row of equally wide figures with their labels. */
export function ArtFigures({ figures, color }: { figures: Figure[]; color?: ColorName }): ReactElement {
  return (
    <ArtBox style={{ flexDirection: 'row' }}>
      {figures.map(({ value, label }) => (
        <ArtBox key={label} style={{ flex: 1 }}>
          <ArtText font="display" size={24} color={color} align="center">
            {value}
          </ArtText>
          <ArtText size={11.5} color="textMuted" align="center">
            {label}
          </ArtText>
        </ArtBox>
      ))}
    </ArtBox>
  );
}
