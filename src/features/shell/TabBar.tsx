import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, RADII, Row, Text, Touchable, useTheme } from '../../ui';

export const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.home', icon: House },
  { routeName: 'health', labelKey: 'common.tabs.health', icon: HeartPulse },
  { routeName: 'expenses', labelKey: 'common.tabs.expenses', icon: Wallet },
  { routeName: 'map', labelKey: 'common.tabs.map', icon: MapIcon },
  { routeName: 'diary', labelKey: 'common.tabs.diary', icon: BookOpen },
] as const;

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom - 8, 6),
        },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === routeName);
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => route && navigateToTab(route.key)}
            style={styles.tab}
          >
            <View style={[styles.iconFrame, isSelected && { backgroundColor: colors.primaryTint }]}>
              <Icon icon={icon} color={color} size={22} />
            </View>
            <Text variant="caption" strong color={color} maxScale={1} numberOfLines={1}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 6, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center' },
  iconFrame: { paddingHorizontal: 15, paddingVertical: 4, borderRadius: RADII.round, overflow: 'hidden' },
});
