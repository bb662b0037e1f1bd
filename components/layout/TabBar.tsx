import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { translate } from '@/i18n/translate';

// iOS has no trait for the tab role, so VoiceOver would not announce a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { route: 'index', name: 'today', testID: 'tab-today', icon: 'sun', activeIcon: 'sun' },
  { route: 'plan', name: 'plan', testID: 'tab-week-plan', icon: 'plan', activeIcon: 'planFilled' },
  {
    route: 'progress',
    name: 'progress',
    testID: 'tab-progress',
    icon: 'progress',
    activeIcon: 'progressFilled',
  },
  {
    route: 'settings',
    name: 'settings',
    testID: 'tab-settings',
    icon: 'settings',
    activeIcon: 'settingsFilled',
  },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const activeRoute = state.routes[state.index];

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (route !== activeRoute) navigation.navigate(routeName);
  }

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {TABS.map((tab) => {
          const isActive = tab.route === activeRoute?.name;
          const color = isActive ? 'primary' : 'muted';
          return (
            <Touchable
              key={tab.route}
              role={TAB_ROLE}
              aria-selected={isActive}
              testID={tab.testID}
              className="flex-1 items-center gap-0.5 py-2"
              onPress={() => selectTab(tab.route)}
            >
              <Icon name={isActive ? tab.activeIcon : tab.icon} size={26} color={color} />
              <Text variant="micro" color={color} numberOfLines={1}>
                {translate(`common.tabs.${tab.name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
