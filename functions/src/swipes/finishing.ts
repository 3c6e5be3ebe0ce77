import { FieldValue } from 'firebase-admin/firestore';

import type { Plan } from '@domain/plan';
import type { SwipeLog } from '@domain/swipes';

import { docs, read, transact } from '../database';

export function hasFinished(plan: Plan, log: SwipeLog): boolean {
  return log.entries.length === plan.placeIds.length;
}

/**
 * Copies a member's `finishedDeck` to the plan when the two differ. If it fails, the phone sends
 * its batch again, which brings it back here.
 *
 * The swipe's own transaction holds a read lock on the plan, so writing the plan from there would
 * deadlock members who finish together. This one does not read the plan.
 */
export async function updateFinishedIds(plan: Plan, log: SwipeLog): Promise<void> {
  const { userId } = log;
  if (hasFinished(plan, log) === plan.finishedIds.includes(userId)) return;

  await transact(async (tx) => {
    const [member] = await read(tx, docs.member(plan.id, userId));
    if (!member) return;
    const finishedIds = member.finishedDeck
      ? FieldValue.arrayUnion(userId)
      : FieldValue.arrayRemove(userId);
    tx.update(docs.plan(plan.id), { finishedIds });
  });
}
