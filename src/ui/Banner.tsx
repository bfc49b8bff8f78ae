import type { ReactElement, ReactNode } from 'react';

import type { Action } from './Button';
import { CaptionIcon } from './CaptionIcon';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADII, type Tone } from './tokens';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconComponent;
  title?: string;
  message: string;
  actions?: Action[];
}

export function Banner({ tone, icon, title, message, actions = [] }: BannerProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  return (
    <Row
      gap={12}
      align="flex-start"
      style={{
        padding: 16,
        paddingBottom: actions.length > 0 && !isLargeText ? 4 : 16,
        borderRadius: RADII.card,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      {!isLargeText && <Icon icon={icon} color={tone} />}
      <Column fill>
        {title !== undefined && <Text strong>{title}</Text>}
        <Text variant="label" role={tone === 'danger' ? 'alert' : undefined}>
          {message}
        </Text>
        <Row wrap style={{ columnGap: 24, marginTop: actions.length > 0 && isLargeText ? 8 : 0 }}>
          {actions.map((action) => (
            <Touchable
              key={action.label}
              onPress={() => action.onPress()}
              style={{ justifyContent: 'center', maxWidth: '100%' }}
            >
              <Text variant="label" strong color={tone}>
                {action.label}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

/** A quiet line of explanation below a field or a card. */
export function Hint({ icon, children }: { icon?: IconComponent; children: ReactNode }): ReactElement {
  return (
    <Row gap={8} align="flex-start" style={{ paddingHorizontal: 4 }}>
      {icon && <CaptionIcon icon={icon} color="primary" />}
      <Text variant="caption" color="textMuted">
        {children}
      </Text>
    </Row>
  );
}
