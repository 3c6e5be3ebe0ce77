import type { Transaction } from 'firebase-admin/firestore';

import type { CallAnswer, CallInput } from '@domain/calls';
import type { Plan } from '@domain/plan';
import { applyOperations, type SwipeLog } from '@domain/swipes';

import { callable, type Callable } from '../callable';
import type { Context } from '../context';
import { docs, read } from '../database';
import { refusal } from '../refusal';
import { without } from '../without';
import { hasFinished, updateFinishedIds } from './finishing';
import { likedIn, matchChanges, type Likes } from './match';
import { addLike, readTallies, removeLikes, transactOnTallies, type Tally } from './tallies';

type Batch = CallInput<'recordSwipe'> & { userId: string };
type Stored = { plan: Plan; log: SwipeLog; tallies: Tally[] };
type Outcome = CallAnswer<'recordSwipe'> & { plan: Plan; log: SwipeLog };

async function readFor(tx: Transaction, { planId, userId, operations }: Batch): Promise<Stored> {
  // Only a place liked in this batch can match, so no read has to wait for another.
  const likes = operations.filter(({ action }) => action === 'like');
  const [[plan, log], tallies] = await Promise.all([
    read(tx, docs.plan(planId), docs.swipes(planId, userId)),
    readTallies(planId, [...new Set(likes.map(({ placeId }) => placeId))]),
  ]);
  if (!plan || !log) throw refusal('not-a-member');
  return { plan, log, tallies };
}

/** Only the batch's end state counts, so a like undone within it never matches. */
function save(tx: Transaction, stored: Stored, after: SwipeLog, now: number): void {
  const { plan, log: before, tallies } = stored;
  const { userId } = after;
  tx.set(docs.swipes(plan.id, userId), after);

  const newlyLiked = without(likedIn(after), likedIn(before));
  const likes: Likes = new Map();
  for (const tally of tallies.filter(({ placeId }) => newlyLiked.includes(placeId))) {
    likes.set(tally.placeId, addLike(tx, plan.id, tally, userId));
  }
  removeLikes(tx, plan.id, without(likedIn(before), likedIn(after)), userId);

  // Other members can read the rest, so short of a match it is the same for a like and a pass.
  if (after.entries.length !== before.entries.length) {
    const progress = { swipedCount: after.entries.length, finishedDeck: hasFinished(plan, after) };
    tx.update(docs.member(plan.id, userId), progress);
  }
  const match = matchChanges(plan, likes, now);
  if (match) tx.update(docs.plan(plan.id), match);
}

async function record(tx: Transaction, batch: Batch, now: number): Promise<Outcome> {
  const stored = await readFor(tx, batch);
  const { plan, log } = stored;
  // Refusing an operation on a place outside the deck would hold up the phone's queue for good.
  const fresh = batch.operations.filter(
    ({ id, placeId }) => plan.placeIds.includes(placeId) && !log.operationIds.includes(id),
  );
  // A batch whose reply was lost is still saved, even if the plan has ended since.
  if (fresh.length === 0) return { result: 'saved', plan, log };
  if (plan.status !== 'open') return { result: 'ended', plan, log };

  const after = applyOperations(log, fresh, now);
  save(tx, stored, after, now);
  return { result: 'saved', plan, log: after };
}

export function recordSwipe({ now }: Context): Callable {
  return callable('recordSwipe', async (input, caller) => {
    const batch = { ...input, userId: caller.id };
    const { result, plan, log } = await transactOnTallies((tx) => record(tx, batch, now()));
    await updateFinishedIds(plan, log);
    return { result };
  });
}
