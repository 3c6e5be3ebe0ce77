import type { SavedData } from '@/api/saved-data';
import type { SwipeQueue } from '@/swipes/swipe-queue';
import type { Plan } from '@domain/plan';

const PLAN_ID_IN_KEY = /^(?:plans|planPlaces)\/([^/]+)/;

/** Frees the room taken by plans that are no longer listed. Unsent swipes are never dropped. */
export function tidySavedPlans(saved: SavedData, queue: SwipeQueue, listed: Plan[]): void {
  const isListed = (planId: string): boolean => listed.some((plan) => plan.id === planId);

  for (const key of saved.keys()) {
    const planId = PLAN_ID_IN_KEY.exec(key)?.[1];
    if (planId && !isListed(planId)) saved.remove(key);
  }
  for (const [planId, { pending }] of Object.entries(queue.store.getState())) {
    if (pending.length === 0 && !isListed(planId)) queue.forget(planId);
  }
}
