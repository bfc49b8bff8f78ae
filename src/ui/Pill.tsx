import type { ReactElement } from 'react';

import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import type { Tone } from './tokens';

/** A state in words and colour. It is not a control. */
export function Pill({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}): ReactElement {
  const { colors, isLargeText } = useTheme();
  return (
    <Row
      gap={4}
      style={{
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: 16,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      {icon && !isLargeText && <Icon icon={icon} color={tone} size={13} />}
      <Text variant="caption" strong color={tone}>
        {label}
      </Text>
    </Row>
  );
}
