import type { Backend } from '@/api/backend';
import { call } from '@/api/call';
import type { SavedData } from '@/api/saved-data';

import { nextBatch, ownSwipesSchema, type OwnSwipes } from './own-swipes';

const KEY_START = 'swipe-queue/';

export function storageKey(planId: string): string {
  return KEY_START + planId;
}

export function readStoredSwipes(saved: SavedData): OwnSwipes[] {
  const keys = saved.keys().filter((key) => key.startsWith(KEY_START));
  return keys.flatMap((key) => saved.read(key, ownSwipesSchema) ?? []);
}

/**
 * Lets a group go on while this phone stays in a pocket. The stored queue is left as it is: the app
 * sends it again later, and the server skips what it has seen.
 */
export async function sendStoredSwipes(backend: Backend, saved: SavedData): Promise<void> {
  const waiting = readStoredSwipes(saved).filter((own) => own.pending.length > 0);
  await Promise.allSettled(
    waiting.map((own) =>
      call(backend, 'recordSwipe', { planId: own.confirmed.planId, operations: nextBatch(own) }),
    ),
  );
}
