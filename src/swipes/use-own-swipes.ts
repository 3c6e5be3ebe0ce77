import { useStore } from 'zustand';

import { useAccount } from '@/api/account';
import { ownSwipesFeed } from '@/api/plans';
import { useListener, type Live } from '@/api/use-feed';
import type { Swipe } from '@domain/swipes';

import { swipesSoFar } from './own-swipes';
import { useSwipeQueue } from './swipe-queue-provider';

/** This person's swipes in a plan, the unsent ones included. */
export function useOwnSwipes(planId: string): Live<Swipe[]> {
  const queue = useSwipeQueue();
  const own = useStore(queue.store, (plans) => plans[planId]);
  const listening = useListener(ownSwipesFeed(useAccount(), planId), (copy) => {
    if (copy) queue.acceptServerCopy(copy);
  });
  return { data: own && swipesSoFar(own), ...listening };
}

/** How many of a plan's swipes are held up. Those merely on their way do not count. */
export function useHeldCount(planId: string): number {
  return useStore(useSwipeQueue().store, (plans) =>
    plans[planId]?.held ? plans[planId].pending.length : 0,
  );
}

export function useUnsentSwipeCount(): number {
  return useStore(useSwipeQueue().store, (plans) =>
    Object.values(plans).reduce((total, plan) => total + plan.pending.length, 0),
  );
}
