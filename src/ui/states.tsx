import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Species } from '../domain/schemas';
import { type Action, Button } from './Button';
import type { IconComponent } from './Icon';
import { SpotIllustration } from './illustrations/SpotIllustration';
import { Column } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADII, type Tone } from './tokens';

/** Below this window height, divided by the text size factor, the illustration would push the action off screen. */
const MIN_ILLUSTRATED_HEIGHT = 400;

interface MessageStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: Action & { icon?: IconComponent };
}

/** An illustration, one sentence and the action that follows. Empty and error states are made of it. */
export function MessageState({ illustration, title, message, action }: MessageStateProps): ReactElement {
  const { fontScale } = useTheme();
  const isCompact = useWindowDimensions().height / fontScale < MIN_ILLUSTRATED_HEIGHT;
  return (
    <Column
      align="center"
      justify="center"
      gap={8}
      style={[{ flexGrow: 1 }, !isCompact && { paddingVertical: 24, paddingHorizontal: 12 }]}
    >
      {!isCompact && illustration}
      <Text role="heading" variant="heading" align="center" style={{ marginTop: 12 }}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {action && (
        <View style={{ marginTop: 12, minWidth: 148, maxWidth: '100%' }}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

interface ErrorStateProps {
  icon: IconComponent;
  tone?: Tone;
  species?: Species;
  title: string;
  message: string;
  action: Action;
}

export function ErrorState({
  icon,
  tone = 'warning',
  species = 'cat',
  ...props
}: ErrorStateProps): ReactElement {
  return (
    <MessageState illustration={<SpotIllustration species={species} tone={tone} icon={icon} />} {...props} />
  );
}

/** Blocks of the given heights, which stand in for the final layout while it loads. */
export function LoadingState({ heights }: { heights: number[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap={16} accessible role="progressbar" aria-label={t('common.loading')}>
      {heights.map((height, index) => (
        <View key={index} style={{ height, borderRadius: RADII.card, backgroundColor: colors.neutralTint }} />
      ))}
    </Column>
  );
}
