import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useAccount } from '@/api/account';
import { call } from '@/api/call';
import { showToast } from '@/components/toast';

import { createSwipeQueue, type FinalReason, type SwipeQueue } from './swipe-queue';

const SwipeQueueContext = createContext<SwipeQueue | null>(null);

const tooLateWords: Record<FinalReason, string> = {
  'plan-ended': 'A plan ended before your last swipes could be sent.',
  'not-a-member': "You're no longer in a plan, so its last swipes weren't sent.",
};

/** Stands above every signed-in screen, so swipes go out wherever the person has moved on to. */
export function SwipeQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const { backend, saved } = useAccount();
  const [queue] = useState(() =>
    createSwipeQueue({
      saved,
      send: (input) => call(backend, 'recordSwipe', input),
      newId: randomUUID,
      isOnline: () => onlineManager.isOnline(),
      onTooLate: (reason) => showToast(tooLateWords[reason]),
    }),
  );

  useEffect(() => {
    queue.resume();
    const stops = [
      onlineManager.subscribe(queue.resume),
      focusManager.subscribe(queue.resume),
      queue.pause,
    ];
    return () => stops.forEach((stop) => stop());
  }, [queue]);

  return <SwipeQueueContext value={queue}>{children}</SwipeQueueContext>;
}

export function useSwipeQueue(): SwipeQueue {
  const queue = use(SwipeQueueContext);
  if (!queue) throw new Error('This screen belongs inside <SwipeQueueProvider>.');
  return queue;
}
