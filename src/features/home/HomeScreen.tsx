import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../../ui';
import { TabHeader, useCurrentPet } from '../common';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  return (
    <Screen
      isTab
      header={<TabHeader title={pet.name} addAction={{ label: t('common.add'), onPress: () => undefined }} />}
    >
      <Text>{t('common.tabs.home')}</Text>
    </Screen>
  );
}
