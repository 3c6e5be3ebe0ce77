import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useColors } from '@/theme/look';
import { textStyles } from '@/theme/typography';

export type TabBarProps = { friendRequests: number };

const { Trigger } = NativeTabs;

export function TabBar({ friendRequests }: TabBarProps): ReactNode {
  const colors = useColors();
  return (
    <NativeTabs
      backgroundColor={Platform.select({ android: colors.card })}
      badgeBackgroundColor={colors.harm}
      iconColor={{ default: colors.secondary, selected: colors.brand }}
      indicatorColor={colors.brandWash}
      labelStyle={textStyles.tab}
      labelVisibilityMode="labeled"
      tintColor={colors.brand}
    >
      <Trigger name="index">
        <Trigger.Label>Plans</Trigger.Label>
        <Trigger.Icon sf="square.stack" md="layers" />
      </Trigger>
      <Trigger name="friends">
        <Trigger.Label>Friends</Trigger.Label>
        <Trigger.Icon sf="person.2" md="group" />
        {friendRequests > 0 && <Trigger.Badge>{String(friendRequests)}</Trigger.Badge>}
      </Trigger>
      <Trigger name="wishlist">
        <Trigger.Label>Wishlist</Trigger.Label>
        <Trigger.Icon sf="heart" md="favorite" />
      </Trigger>
      <Trigger name="past">
        <Trigger.Label>Past</Trigger.Label>
        <Trigger.Icon sf="clock" md="history" />
      </Trigger>
    </NativeTabs>
  );
}
