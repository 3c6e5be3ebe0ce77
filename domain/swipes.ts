import { z } from 'zod';

import { idSchema, instantSchema } from './fields';
import { limits } from './limits';

/** One thing done to one card. The phone makes the id, so a repeated call changes nothing. */
export const operationSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  action: z.enum(['like', 'pass', 'undo']),
});
export type Operation = z.infer<typeof operationSchema>;

const swipeSchema = z.object({
  placeId: idSchema,
  liked: z.boolean(),
  /** It replaced a pass, which undoing it restores. */
  secondLook: z.boolean(),
  createdAt: instantSchema,
});
export type Swipe = z.infer<typeof swipeSchema>;

/** `swipes/{planId}_{userId}`, which exists from the moment its author joins. */
export const swipeLogSchema = z.object({
  planId: idSchema,
  userId: idSchema,
  /** One entry a place, in the order swiped. */
  entries: z.array(swipeSchema),
  /** The latest operations applied, oldest first. An undo never shrinks this. */
  operationIds: z.array(idSchema),
  createdAt: instantSchema,
});
export type SwipeLog = z.infer<typeof swipeLogSchema>;

export function swipeLogId(planId: string, userId: string): string {
  return `${planId}_${userId}`;
}

// Far more than can be in flight, and a bound on the document's size.
const REMEMBERED_OPERATIONS = 5 * limits.swipeBatchSize;

function applyOne(entries: Swipe[], { placeId, action }: Operation, now: number): Swipe[] {
  const earlier = entries.find((entry) => entry.placeId === placeId);
  const replaceWith = (next: Swipe): Swipe[] =>
    entries.map((entry) => (entry === earlier ? next : entry));

  if (action === 'undo') {
    if (earlier?.secondLook) return replaceWith({ ...earlier, liked: false, secondLook: false });
    return entries.filter((entry) => entry !== earlier);
  }
  const liked = action === 'like';
  if (!earlier) return [...entries, { placeId, liked, secondLook: false, createdAt: now }];
  return replaceWith({ ...earlier, liked, secondLook: earlier.secondLook || !earlier.liked });
}

/** The server stores this result, and the phone shows it ahead of the server's answer. */
export function applyOperations(log: SwipeLog, operations: Operation[], now: number): SwipeLog {
  const seen = new Set(log.operationIds);
  let entries = log.entries;
  for (const operation of operations) {
    if (seen.has(operation.id)) continue;
    seen.add(operation.id);
    entries = applyOne(entries, operation, now);
  }
  return { ...log, entries, operationIds: [...seen].slice(-REMEMBERED_OPERATIONS) };
}
