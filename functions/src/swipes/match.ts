import type { Plan } from '@domain/plan';
import type { SwipeLog } from '@domain/swipes';

import { listMatchUntil } from '../plans/schedule';

/** Who likes each place, by the place's id. A place left out cannot match. */
export type Likes = Map<string, string[]>;

type Group = Pick<Plan, 'status' | 'memberIds' | 'waitFor' | 'placeIds' | 'scheduledAt'>;

export function likedIn(log: SwipeLog): string[] {
  return log.entries.filter(({ liked }) => liked).map(({ placeId }) => placeId);
}

/**
 * The match rule: once enough have joined, the first place in the deck that every member likes.
 * Gives the changes that record the match, if there is one.
 */
export function matchChanges(plan: Group, likes: Likes, now: number): Partial<Plan> | null {
  if (plan.status !== 'open' || plan.memberIds.length < plan.waitFor) return null;
  const matchedPlaceId = plan.placeIds.find((placeId) =>
    plan.memberIds.every((memberId) => likes.get(placeId)?.includes(memberId)),
  );
  if (matchedPlaceId === undefined) return null;

  return {
    status: 'matched',
    matchedPlaceId,
    matchedAt: now,
    endedAt: now,
    listedUntil: listMatchUntil(plan.scheduledAt, now),
  };
}
