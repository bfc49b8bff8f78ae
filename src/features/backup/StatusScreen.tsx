import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n/FormatterContext';
import {
  Button,
  Column,
  Header,
  type IconComponent,
  ProgressBar,
  Screen,
  SpotIllustration,
  Text,
  type Tone,
  useTheme,
} from '../../ui';
import { CurrentPetContext } from '../common';

interface StatusScreenProps {
  headerTitle: string;
  tone?: Tone;
  /** Null leaves the illustration's space to the content. */
  icon: IconComponent | null;
  title: string;
  message: string;
  buttons: ReactNode;
  children?: ReactNode;
}

/** One step of an export or an import. With large text, the buttons scroll and the illustration is left out. */
export function StatusScreen({
  headerTitle,
  tone = 'primary',
  icon,
  title,
  message,
  buttons,
  children,
}: StatusScreenProps): ReactElement {
  const { isLargeText } = useTheme();
  // There is no pet yet when a backup is restored on a new phone.
  const species = use(CurrentPetContext)?.species ?? 'dog';
  return (
    // With large text the buttons are at the end, so the key returns the next step to the top.
    <Screen
      key={isLargeText ? title : undefined}
      header={<Header title={headerTitle} />}
      footer={!isLargeText && buttons}
    >
      <Column justify="center" gap={16} style={{ flexGrow: 1 }}>
        <Column align="center" gap={8} aria-live="polite" style={{ marginBottom: 4 }}>
          {icon && !isLargeText && <SpotIllustration species={species} tone={tone} icon={icon} />}
          <Text role="heading" variant="title" align="center" style={{ marginTop: 8 }}>
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </Column>
        {children}
      </Column>
      {isLargeText && <Column gap={8}>{buttons}</Column>}
    </Screen>
  );
}

interface ProgressScreenProps extends Pick<StatusScreenProps, 'headerTitle' | 'icon' | 'title'> {
  fraction: number;
  onCancel(): void;
}

export function ProgressScreen({ fraction, onCancel, ...props }: ProgressScreenProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <StatusScreen
      {...props}
      message={t('backup.keepOpen')}
      buttons={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Column gap={12} style={{ paddingHorizontal: 24 }}>
        <Text variant="figure" color="primary" align="center">
          {formatter.formatNumber(fraction, { style: 'percent' })}
        </Text>
        <ProgressBar label={props.title} fraction={fraction} />
      </Column>
    </StatusScreen>
  );
}
