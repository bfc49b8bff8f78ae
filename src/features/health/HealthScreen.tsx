import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen, SCREEN_MARGIN, SegmentedControl } from '../../ui';
import { type HealthTab, TabHeader, useCurrentPet } from '../common';
import { IllnessPanel } from '../illness';
import { MedicationsPanel } from '../medications';
import { NotificationPermissionBanner } from '../reminders';
import { VaccinesPanel } from '../vaccines';
import { WeightPanel } from '../weight';

const TABS = {
  vaccines: { Panel: VaccinesPanel, addPath: '/vaccines/edit' },
  medications: { Panel: MedicationsPanel, addPath: '/medications/edit' },
  illness: { Panel: IllnessPanel, addPath: '/illness/edit' },
  weight: { Panel: WeightPanel, addPath: '/weight/edit' },
} satisfies Record<HealthTab, unknown>;

const TAB_NAMES = Object.keys(TABS) as HealthTab[];

export function HealthScreen(): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const parameters = useLocalSearchParams<{ tab?: string }>();
  const tab = TAB_NAMES.find((name) => name === parameters.tab) ?? 'vaccines';
  const { Panel, addPath } = TABS[tab];

  return (
    <Screen
      isTab
      scrolls={false}
      header={
        <TabHeader
          title={t('common.tabs.health')}
          addAction={{ label: t(`health.add.${tab}`), onPress: () => router.push(addPath) }}
          secondaryAction={{
            icon: FileText,
            label: t('vetReport.title'),
            onPress: () => router.push('/vet-report'),
          }}
        />
      }
    >
      <View style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12, gap: 12 }}>
        <SegmentedControl
          asTabs
          label={t('common.tabs.health')}
          options={TAB_NAMES.map((value) => ({ value, label: t(`health.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
        {(tab === 'vaccines' || tab === 'medications') && <NotificationPermissionBanner />}
      </View>
      <Panel key={pet.id} />
    </Screen>
  );
}
