import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import {
  Column,
  Header,
  type IconComponent,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Screen,
  Section,
  SpotIllustration,
  Text,
  useTheme,
} from '../../ui';
import { useCurrentPet } from '../common';

const PRIVACY_POINTS = [
  { key: 'records', icon: ShieldCheck },
  { key: 'backups', icon: CloudOff },
  { key: 'network', icon: Globe },
] as const;
const CREDIT_KEYS = ['tiles', 'land', 'cities', 'vaccines', 'fonts'] as const;

function NoteRow({
  icon,
  title,
  message,
}: {
  icon?: IconComponent;
  title: string;
  message: string;
}): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Row gap={12} align="flex-start" style={{ padding: 16 }}>
      {icon && !isLargeText && <IconTile icon={icon} tone="health" />}
      <Column fill gap={2}>
        <Text strong>{title}</Text>
        <Text variant="label" color="textMuted">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { species } = useCurrentPet();
  return (
    <Screen header={<Header title={t('settings.about.title')} />}>
      <Column align="center" gap={2}>
        <SpotIllustration species={species} tone="primary" icon={PawPrint} />
        <Text role="heading" variant="title" align="center" style={{ marginTop: 12 }}>
          {t('common.appName')}
        </Text>
        <Text variant="label" color="textMuted">
          {t('settings.about.version', { version: device.appVersion })}
        </Text>
      </Column>
      <Section title={t('settings.about.privacyTitle')}>
        <RowGroup>
          {PRIVACY_POINTS.map(({ key, icon }) => (
            <NoteRow
              key={key}
              icon={icon}
              title={t(`settings.about.privacy.${key}.title`)}
              message={t(`settings.about.privacy.${key}.message`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('settings.about.creditsTitle')}>
        <RowGroup>
          {CREDIT_KEYS.map((key) => (
            <NoteRow
              key={key}
              title={t(`settings.about.credits.${key}.title`)}
              message={t(`settings.about.credits.${key}.message`)}
            />
          ))}
          <ListRow
            title={t('settings.about.licensesTitle')}
            showsChevron
            onPress={() => router.push('/licenses')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
