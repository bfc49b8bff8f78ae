import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  LANGUAGES,
  REMINDER_LEAD_DAYS,
  type Settings,
  THEME_PREFERENCES,
  WEIGHT_UNITS,
} from '../../domain/schemas';
import {
  Header,
  Hint,
  ListRow,
  type Option,
  RowGroup,
  Screen,
  Section,
  SegmentedControl,
  SwitchRow,
} from '../../ui';
import { BackupSettingsSection } from '../backup';
import { useSettings } from '../common';
import { CurrencyRow } from './CurrencyRow';
import { NotificationStatusRow } from './NotificationStatusRow';
import { useUpdateSettings } from './useUpdateSettings';

interface SettingChoiceProps<Name extends keyof Settings> {
  name: Name;
  title: string;
  options: Option<Settings[Name]>[];
  children?: ReactNode;
}

function SettingChoice<Name extends keyof Settings>({
  name,
  title,
  options,
  children,
}: SettingChoiceProps<Name>): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        options={options}
        value={settings[name]}
        onChange={(value) => updateSettings({ [name]: value })}
      />
      {children}
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { onlineTilesEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <SettingChoice
        name="weightUnit"
        title={t('settings.weightUnit')}
        options={WEIGHT_UNITS.map((value) => ({ value, label: t(`common.weightUnit.${value}`) }))}
      />
      <RowGroup>
        <CurrencyRow />
      </RowGroup>
      <SettingChoice
        name="reminderLeadDays"
        title={t('settings.reminders.title')}
        options={REMINDER_LEAD_DAYS.map((value) => ({
          value,
          label: t('settings.reminders.leadDays', { count: value }),
        }))}
      >
        <Hint>{t('settings.reminders.leadHint')}</Hint>
      </SettingChoice>
      <RowGroup>
        <NotificationStatusRow />
      </RowGroup>
      <BackupSettingsSection />
      <SettingChoice
        name="theme"
        title={t('settings.theme.title')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
      />
      <SettingChoice
        name="language"
        title={t('settings.language.title')}
        options={(['system', ...LANGUAGES] as const).map((value) => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
      />
      <Section title={t('settings.onlineTiles.section')}>
        <RowGroup>
          <SwitchRow
            tile={{ icon: Globe, tone: 'map' }}
            title={t('settings.onlineTiles.title')}
            subtitle={t('settings.onlineTiles.subtitle')}
            value={onlineTilesEnabled}
            onChange={(value) => updateSettings({ onlineTilesEnabled: value })}
          />
        </RowGroup>
        <Hint>{t('settings.onlineTiles.hint')}</Hint>
      </Section>
      <RowGroup>
        <ListRow
          tile={{ icon: Info, tone: 'neutral' }}
          title={t('settings.about.title')}
          showsChevron
          onPress={() => router.push('/about')}
        />
      </RowGroup>
    </Screen>
  );
}
