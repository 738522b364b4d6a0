import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import type { TabParams } from './routes';

const tabIcons = { Home: 'home', Search: 'search', Plans: 'map', Bookmarks: 'bookmark' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  function selectTab({ key, name }: { key: string; name: string }): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-outline bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = tabIcons[route.name as keyof TabParams];
        const color = isSelected ? 'foreground' : 'subtle-foreground';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            className="flex-1 items-center gap-0.5 pb-1 pt-2 active:opacity-60"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.3} numberOfLines={1}>
              {route.name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
