import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useCallback, useState } from 'react';

import { useTheme } from '../../ui';
import { PetSwitcherContext } from '../common';
import { PetSwitcher } from './PetSwitcher';
import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const openSwitcher = useCallback(() => setIsSwitcherOpen(true), []);
  return (
    <PetSwitcherContext value={openSwitcher}>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
      {isSwitcherOpen && <PetSwitcher onClose={() => setIsSwitcherOpen(false)} />}
    </PetSwitcherContext>
  );
}
