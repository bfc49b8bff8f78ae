import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import { type ColorName, RADII, type Tone } from './tokens';

/** Import each icon from `lucide-react-native/icons/<name>`, so that only those in use are bundled. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

export function Icon({ icon: Glyph, color = 'text', size = 20, filled = false }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={filled ? colors[color] : 'none'} size={size} />
    </View>
  );
}

export function IconTile({
  icon,
  tone,
  size = 40,
}: {
  icon: IconComponent;
  tone: Tone;
  size?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADII.tile,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}
