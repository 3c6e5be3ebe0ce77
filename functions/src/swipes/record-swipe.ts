import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { CallAnswer, CallInput } from '@domain/calls';
import type { Plan } from '@domain/plan';
import { applyOperations, type SwipeLog } from '@domain/swipes';

import { callable, type Callable } from '../callable';
import type { Context } from '../context';
import { docs, read, transact } from '../database';
import { refusal } from '../refusal';
import { without } from '../without';
import { hasFinished, updateFinishedIds } from './finishing';
import { likedIn, matchChanges, type Likes } from './match';

type Stored = { plan: Plan; log: SwipeLog; likes: Likes };

async function readFor(
  tx: Transaction,
  { planId, operations }: CallInput<'recordSwipe'>,
  userId: string,
): Promise<Stored> {
  // Only a place liked in this batch can match, so one round trip fetches all that is needed.
  const liked = operations.filter(({ action }) => action === 'like');
  const likedIds = [...new Set(liked.map(({ placeId }) => placeId))];
  const [plan, log, ...tallies] = await read(
    tx,
    docs.plan(planId),
    docs.swipes(planId, userId),
    ...likedIds.map((placeId) => docs.tally(planId, placeId)),
  );
  if (!plan || !log) throw refusal('not-a-member');
  return { plan, log, likes: new Map(likedIds.map((id, at) => [id, tallies[at]?.likerIds ?? []])) };
}

/** Only the batch's end state counts, so a like undone within it never matches. */
function save(
  tx: Transaction,
  { plan, log: before, likes }: Stored,
  after: SwipeLog,
  now: number,
): void {
  const { userId } = after;
  tx.set(docs.swipes(plan.id, userId), after);

  const gained: Likes = new Map(
    without(likedIn(after), likedIn(before)).map((id) => [id, [...(likes.get(id) ?? []), userId]]),
  );
  for (const [placeId, likerIds] of gained) tx.set(docs.tally(plan.id, placeId), { likerIds });
  for (const placeId of without(likedIn(before), likedIn(after))) {
    tx.update(docs.tally(plan.id, placeId), { likerIds: FieldValue.arrayRemove(userId) });
  }

  // Other members can read the rest, so short of a match it is the same for a like and a pass.
  const swipedCount = after.entries.length;
  if (swipedCount !== before.entries.length) {
    tx.update(docs.member(plan.id, userId), {
      swipedCount,
      finishedDeck: hasFinished(plan, after),
    });
  }
  const match = matchChanges(plan, gained, now);
  if (match) tx.update(docs.plan(plan.id), match);
}

export function recordSwipe({ now }: Context): Callable {
  return callable('recordSwipe', async (input, caller) => {
    const { result, plan, log } = await transact<CallAnswer<'recordSwipe'> & Omit<Stored, 'likes'>>(
      async (tx) => {
        const stored = await readFor(tx, input, caller.id);
        const { plan, log } = stored;
        // Refusing an operation on a place outside the deck would hold up the phone's queue for good.
        const fresh = input.operations.filter(
          ({ id, placeId }) => plan.placeIds.includes(placeId) && !log.operationIds.includes(id),
        );
        // A batch whose reply was lost is still saved, even if the plan has ended since.
        if (fresh.length === 0) return { result: 'saved', plan, log };
        if (plan.status !== 'open') return { result: 'ended', plan, log };

        const after = applyOperations(log, fresh, now());
        save(tx, stored, after, now());
        return { result: 'saved', plan, log: after };
      },
    );

    await updateFinishedIds(plan, log);
    return { result };
  });
}
