import type { Member, Plan } from '@domain/plan';
import { applyOperations, type Operation, type SwipeLog } from '@domain/swipes';

import { without } from '../without';
import { matchChanges, type Likes } from './match';

type Stored = { plan: Plan; log: SwipeLog; likes: Likes };

type Outcome = {
  log: SwipeLog;
  /** The places that this member has come to like, with all who like them now. */
  gained: Likes;
  /** The places that this member no longer likes. */
  lost: string[];
  // Other members can read these two, so short of a match they are the same for a like and a pass.
  progress: Pick<Member, 'swipedCount' | 'finishedDeck'> | null;
  planChanges: Partial<Plan> | null;
};

function likedIn(log: SwipeLog): string[] {
  return log.entries.filter(({ liked }) => liked).map(({ placeId }) => placeId);
}

function finishChanges({ finishedIds }: Plan, userId: string, finished: boolean): Partial<Plan> {
  if (finished === finishedIds.includes(userId)) return {};
  return { finishedIds: finished ? [...finishedIds, userId] : without(finishedIds, [userId]) };
}

/** What a batch changes. Only its end state counts, so a like undone within it never matches. */
export function judgeBatch(stored: Stored, operations: Operation[], now: number): Outcome {
  const { plan, log: before, likes } = stored;
  const { userId } = before;
  // Refusing a stray operation would hold up the phone's queue for good.
  const inDeck = operations.filter(({ placeId }) => plan.placeIds.includes(placeId));
  const log = applyOperations(before, inDeck, now);

  const gained: Likes = new Map(
    without(likedIn(log), likedIn(before)).map((id) => [id, [...(likes.get(id) ?? []), userId]]),
  );
  const swipedCount = log.entries.length;
  const finishedDeck = swipedCount === plan.placeIds.length;
  const planChanges = {
    ...finishChanges(plan, userId, finishedDeck),
    ...matchChanges(plan, gained, now),
  };

  return {
    log,
    gained,
    lost: without(likedIn(before), likedIn(log)),
    progress: swipedCount === before.entries.length ? null : { swipedCount, finishedDeck },
    planChanges: Object.keys(planChanges).length > 0 ? planChanges : null,
  };
}
