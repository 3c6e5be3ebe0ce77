import type { Plan } from '@domain/plan';

import { listMatchUntil } from '../plans/schedule';

/** Who likes each place, by the place's id. A place left out cannot match. */
export type Likes = Map<string, string[]>;

type Group = Pick<Plan, 'status' | 'memberIds' | 'waitFor' | 'placeIds' | 'scheduledAt'>;

/**
 * The match rule: once enough have joined, the first place in the deck that every member likes.
 * Gives the changes that record the match, which are empty when there is none.
 */
export function matchChanges(plan: Group, likes: Likes, now: number): Partial<Plan> {
  if (plan.status !== 'open' || plan.memberIds.length < plan.waitFor) return {};
  const matchedPlaceId = plan.placeIds.find((placeId) =>
    plan.memberIds.every((memberId) => likes.get(placeId)?.includes(memberId)),
  );
  if (matchedPlaceId === undefined) return {};

  return {
    status: 'matched',
    matchedPlaceId,
    matchedAt: now,
    endedAt: now,
    listedUntil: listMatchUntil(plan.scheduledAt, now),
  };
}
