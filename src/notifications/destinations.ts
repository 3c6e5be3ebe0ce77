import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import type { Destination } from '@/device/messages';

// A link can arrive before anyone is signed in. It waits here until there is a screen to open.
const useAwaited = create<{ destination: Destination | null }>(() => ({ destination: null }));

export function openWhenInside(destination: Destination): void {
  useAwaited.setState({ destination });
}

function hrefOf(destination: Destination): Href {
  switch (destination.screen) {
    case 'plan':
      return `/plans/${destination.planId}`;
    case 'deck':
      return `/plans/${destination.planId}/deck`;
    case 'match':
      return `/plans/${destination.planId}/match`;
    case 'join':
      return { pathname: '/join/[code]', params: { code: destination.code } };
    case 'friends':
      return { pathname: '/friends', params: { code: destination.code } };
  }
}

export function useOpenAwaitedDestination(): void {
  const destination = useAwaited((state) => state.destination);
  useEffect(() => {
    if (!destination) return;
    useAwaited.setState({ destination: null });
    // The tabs are at the bottom of the stack already, and must not be opened a second time.
    if (destination.screen === 'friends' && router.canDismiss())
      router.dismissTo(hrefOf(destination));
    else router.navigate(hrefOf(destination));
  }, [destination]);
}
