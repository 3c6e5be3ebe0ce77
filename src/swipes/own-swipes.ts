import { z } from 'zod';

import { limits } from '@domain/limits';
import {
  applyOperations,
  operationSchema,
  swipeLogSchema,
  type Operation,
  type Swipe,
  type SwipeLog,
} from '@domain/swipes';

/** One person's swipes in one plan: what the server has, and what it has yet to acknowledge. */
export const ownSwipesSchema = z.object({
  confirmed: swipeLogSchema,
  pending: z.array(operationSchema),
});
export type OwnSwipes = z.infer<typeof ownSwipesSchema>;

// The server stamps each swipe. The phone never shows or sends these times.
const UNSTAMPED = 0;

export function swipesSoFar({ confirmed, pending }: OwnSwipes): Swipe[] {
  return applyOperations(confirmed, pending, UNSTAMPED).entries;
}

export function nextBatch(own: OwnSwipes | undefined): Operation[] {
  return own?.pending.slice(0, limits.swipeBatchSize) ?? [];
}

export function withAcknowledged({ confirmed, pending }: OwnSwipes, batch: Operation[]): OwnSwipes {
  return {
    confirmed: applyOperations(confirmed, batch, UNSTAMPED),
    pending: pending.filter((operation) => !batch.includes(operation)),
  };
}

export function withServerCopy(own: OwnSwipes | undefined, copy: SwipeLog): OwnSwipes {
  // Leaving and rejoining starts a new log, and nothing from the old one belongs in it.
  if (own?.confirmed.createdAt !== copy.createdAt) return { confirmed: copy, pending: [] };

  // A reply can outrun the listener, whose older copy would bring a swiped card back.
  const latest = own.confirmed.operationIds.at(-1);
  const isBehind =
    latest !== undefined &&
    !copy.operationIds.includes(latest) &&
    copy.operationIds.length <= own.confirmed.operationIds.length;
  return isBehind ? own : { ...own, confirmed: copy };
}
