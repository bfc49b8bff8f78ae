import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './layout';
import { getFittingScale, Text } from './Text';
import { useTheme } from './theme';
import { RADII, type Tone } from './tokens';
import { Touchable } from './Touchable';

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
  /** The queries behind `content`. The card reports a failed one, and a press retries it. */
  queries: { isError: boolean; retry(): void }[];
  onPress(): void;
}

/** One of Home's four cards. */
export function StatCard({
  title,
  icon,
  tone,
  content: loadedContent,
  queries,
  onPress,
}: StatCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [contentWidth, setContentWidth] = useState(0);
  const failedQueries = queries.filter((query) => query.isError);
  const content: StatCardContent | undefined =
    failedQueries.length > 0 ? { figure: '–', lines: [t('common.errors.loadTitle')] } : loadedContent;
  return (
    <Touchable
      onPress={() => {
        failedQueries.forEach((query) => query.retry());
        onPress();
      }}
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
        <Column onLayout={({ nativeEvent }) => setContentWidth(nativeEvent.layout.width)}>
          <Text
            variant="title"
            maxScale={contentWidth > 0 ? getFittingScale(content.figure, 'title', contentWidth) : undefined}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{ marginBottom: 4 }}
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
        <View
          style={{ width: '60%', height: 28, borderRadius: 8, backgroundColor: colors[tone], opacity: 0.12 }}
        />
      )}
    </Touchable>
  );
}
