import type { ReactElement } from 'react';

import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADII, type Tone } from './tokens';
import { Touchable } from './Touchable';

/** Longer figures use the smaller type size, so that they fit half of a narrow screen. */
const MAX_LARGE_FIGURE_LENGTH = 10;

export interface StatCardContent {
  figure: string;
  /** Smaller text after the figure, such as `/ 17`. */
  figureSuffix?: string;
  lines: string[];
}

interface StatCardProps {
  title: string;
  icon: IconComponent;
  tone: Tone;
  /** Undefined while loading. */
  content: StatCardContent | undefined;
  onPress(): void;
}

/** One of Home's four cards. */
export function StatCard({ title, icon, tone, content, onPress }: StatCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      aria-busy={!content}
      style={{
        flexGrow: 1,
        minHeight: 136,
        gap: 10,
        padding: 16,
        paddingRight: 10,
        borderRadius: RADII.card,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Row gap={8}>
        <Icon icon={icon} color={tone} size={18} />
        <Text variant="label" strong color={tone}>
          {title}
        </Text>
      </Row>
      {content ? (
        <Column>
          <Text
            variant={content.figure.length > MAX_LARGE_FIGURE_LENGTH ? 'heading' : 'title'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {content.figure}
            {content.figureSuffix !== undefined && (
              <Text variant="heading" color="textMuted">{` ${content.figureSuffix}`}</Text>
            )}
          </Text>
          {content.lines.map((line) => (
            <Text key={line} variant="caption" color="textMuted" numberOfLines={2}>
              {line}
            </Text>
          ))}
        </Column>
      ) : (
        <Column
          style={{ width: '60%', height: 28, borderRadius: 8, backgroundColor: colors[tone], opacity: 0.12 }}
        />
      )}
    </Touchable>
  );
}
