import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/icon';
import type { TabBarProps } from '@/device/tab-bar';
import { useColors } from '@/theme/look';
import { sizes, space } from '@/theme/measures';
import { textStyles } from '@/theme/typography';

const tabs = [
  { name: 'index', title: 'Plans', icon: 'layers' },
  { name: 'friends', title: 'Friends', icon: 'users' },
  { name: 'wishlist', title: 'Wishlist', icon: 'heart' },
  { name: 'past', title: 'Past', icon: 'clock' },
] as const;

export function BrowserTabBar({ friendRequests }: TabBarProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textStyles.tab,
        tabBarBadgeStyle: { backgroundColor: colors.harm, color: colors.card },
        tabBarStyle: {
          height: sizes.control + space.sm + insets.bottom,
          paddingTop: space.xs,
          backgroundColor: colors.card,
          borderTopColor: colors.quiet,
        },
      }}
    >
      {tabs.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: name === 'friends' && friendRequests > 0 ? friendRequests : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size="lg" color={focused ? 'brand' : 'secondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
