import { createStore, type StoreApi } from 'zustand/vanilla';

import { reasonOf } from '@/api/failure';
import type { SavedData } from '@/api/saved-data';
import type { CallAnswer, CallInput } from '@domain/calls';
import { SECOND } from '@domain/durations';
import type { Operation, SwipeLog } from '@domain/swipes';

import { nextBatch, withAcknowledged, withServerCopy, type OwnSwipes } from './own-swipes';
import { readStoredSwipes, storageKey } from './stored-swipes';

const FIRST_RETRY = SECOND;
const SLOWEST_RETRY = 30 * SECOND;

/** The only answers that retrying cannot change. */
export type FinalReason = 'plan-ended' | 'not-a-member';

type Dependencies = {
  saved: SavedData;
  send: (input: CallInput<'recordSwipe'>) => Promise<CallAnswer<'recordSwipe'>>;
  newId: () => string;
  isOnline: () => boolean;
  /** Hears when swipes that had to wait turn out to be too late. */
  onTooLate: (reason: FinalReason) => void;
};

/** `held` means that the pending operations could not go at once. */
export type QueuedPlan = OwnSwipes & { held: boolean };

export type SwipeQueue = {
  store: StoreApi<Record<string, QueuedPlan>>;
  /** Takes effect on the phone at once. The plan's server copy must have arrived before. */
  add: (planId: string, placeId: string, action: Operation['action']) => void;
  acceptServerCopy: (copy: SwipeLog) => void;
  /** Sends whatever is waiting, without sitting out a backoff. */
  resume: () => void;
  /** Starts no more calls until `resume`. */
  pause: () => void;
  forget: (planId: string) => void;
};

function loadPlans(saved: SavedData): Record<string, QueuedPlan> {
  return Object.fromEntries(
    readStoredSwipes(saved).map((own) => [
      own.confirmed.planId,
      { ...own, held: own.pending.length > 0 },
    ]),
  );
}

/**
 * Each plan sends from its oldest unacknowledged operation, one call at a time, so a late or
 * repeated call holds nothing that the server has not seen. Plans never wait for each other.
 */
export function createSwipeQueue({
  saved,
  send,
  newId,
  isOnline,
  onTooLate,
}: Dependencies): SwipeQueue {
  const store = createStore(() => loadPlans(saved));
  let neverSent = new WeakSet<Operation>();
  const sending = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let paused = false;

  function keep(planId: string, { confirmed, pending }: OwnSwipes): void {
    const held = pending.length > 0 && store.getState()[planId]?.held === true;
    store.setState({ [planId]: { confirmed, pending, held } });
    saved.write(storageKey(planId), { confirmed, pending });
  }

  function forget(planId: string): void {
    const others = Object.entries(store.getState()).filter(([id]) => id !== planId);
    store.setState(Object.fromEntries(others), true);
    saved.remove(storageKey(planId));
  }

  async function attempt(
    planId: string,
    batch: Operation[],
  ): Promise<'saved' | 'failed' | FinalReason> {
    if (!isOnline()) return 'failed';
    for (const operation of batch) neverSent.delete(operation);
    try {
      const { result } = await send({ planId, operations: batch });
      return result === 'saved' ? 'saved' : 'plan-ended';
    } catch (error) {
      return reasonOf(error) === 'not-a-member' ? 'not-a-member' : 'failed';
    }
  }

  async function flush(planId: string, retryDelay = FIRST_RETRY): Promise<void> {
    const batch = nextBatch(store.getState()[planId]);
    if (paused || sending.has(planId) || batch.length === 0) return;

    clearTimeout(retryTimers.get(planId));
    sending.add(planId);
    const outcome = await attempt(planId, batch);
    sending.delete(planId);

    const plan = store.getState()[planId];
    if (!plan) return;
    if (outcome === 'saved') {
      keep(planId, withAcknowledged(plan, batch));
      await flush(planId);
    } else if (outcome === 'failed') {
      store.setState({ [planId]: { ...plan, held: plan.pending.length > 0 } });
      retryLater(planId, retryDelay);
    } else {
      forget(planId);
      if (plan.held) onTooLate(outcome);
    }
  }

  function retryLater(planId: string, delay: number): void {
    if (paused) return;
    const retry = (): void => void flush(planId, Math.min(2 * delay, SLOWEST_RETRY));
    retryTimers.set(planId, setTimeout(retry, delay));
  }

  return {
    store,
    forget,
    add: (planId, placeId, action) => {
      const plan = store.getState()[planId];
      if (!plan) return;
      // A swipe that never left the phone goes with its undo, so no batch can hold it alone.
      const last = plan.pending.at(-1);
      const takesBack =
        action === 'undo' &&
        last?.placeId === placeId &&
        last.action !== 'undo' &&
        neverSent.has(last);
      const operation = { id: newId(), placeId, action };
      neverSent.add(operation);
      keep(planId, {
        ...plan,
        pending: takesBack ? plan.pending.slice(0, -1) : [...plan.pending, operation],
      });
      void flush(planId);
    },
    acceptServerCopy: (copy) =>
      keep(copy.planId, withServerCopy(store.getState()[copy.planId], copy)),
    resume: () => {
      paused = false;
      // The background check may have sent them while the app was away.
      neverSent = new WeakSet();
      for (const planId of Object.keys(store.getState())) void flush(planId);
    },
    pause: () => {
      paused = true;
      for (const timer of retryTimers.values()) clearTimeout(timer);
    },
  };
}
