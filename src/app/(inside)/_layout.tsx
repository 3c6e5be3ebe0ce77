import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useOpenAwaitedDestination } from '@/notifications/destinations';
import {
  useIncomingNotices,
  useNotificationTaps,
  useReminders,
} from '@/notifications/use-notifications';
import { ListedPlansProvider } from '@/plans/listed-plans-provider';
import { useRevealMatches } from '@/plans/match/reveals';
import { useListedPlans } from '@/plans/plan-data';
import { SwipeQueueProvider } from '@/swipes/swipe-queue-provider';
import { WishlistProvider } from '@/wishlist/wishlist-provider';

export const unstable_settings = { anchor: '(tabs)' };

export default function InsideLayout(): ReactNode {
  return (
    <SwipeQueueProvider>
      <WishlistProvider>
        <ListedPlansProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            {/* From iOS 26 a swipe anywhere goes back, which would take drags from cards and the slider. */}
            <Stack.Screen name="plans/[planId]/deck" options={{ gestureEnabled: false }} />
            <Stack.Screen name="new-plan" options={{ fullScreenGestureEnabled: false }} />
            <Stack.Screen name="plans/[planId]/match" options={{ animation: 'fade' }} />
          </Stack>
          <Watchers />
        </ListedPlansProvider>
      </WishlistProvider>
    </SwipeQueueProvider>
  );
}

/** What goes on behind every signed-in screen. */
function Watchers(): ReactNode {
  useIncomingNotices();
  useNotificationTaps();
  useOpenAwaitedDestination();
  useRevealMatches();
  useReminders(useListedPlans().data);
  return null;
}
