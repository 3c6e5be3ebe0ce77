import type { Transaction } from 'firebase-admin/firestore';

import { limits } from '@domain/limits';
import type { Plan } from '@domain/plan';

import { docs, read, transact } from '../database';
import { likedIn, matchChanges, type Likes } from '../swipes/match';
import { removeLikes } from '../swipes/tallies';
import { without } from '../without';
import { erasePlan } from './erase-plan';
import { deleteMembership } from './membership';

type Regrouping = { leavingIds?: string[]; removedIds?: string[]; waitFor?: number };

/** Takes people out of the tallies, and gives the likes that remain. */
async function withdrawLikes(tx: Transaction, plan: Plan, userIds: string[]): Promise<Likes> {
  // A plan has far fewer members than tallies.
  const logs = await read(tx, ...plan.memberIds.map((id) => docs.swipes(plan.id, id)));
  const likes: Likes = new Map(plan.placeIds.map((placeId) => [placeId, []]));
  for (const log of logs.filter((each) => each !== undefined)) {
    if (userIds.includes(log.userId)) removeLikes(tx, plan.id, likedIn(log), log.userId);
    else for (const placeId of likedIn(log)) likes.get(placeId)?.push(log.userId);
  }
  return likes;
}

/** A group that was complete does not start waiting again for someone who has gone. */
function waitForAfter(plan: Plan, remaining: number): number {
  if (plan.memberIds.length < plan.waitFor) return plan.waitFor;
  return Math.max(limits.members.min, Math.min(plan.waitFor, remaining));
}

/** Changes who has to agree, then checks every place for a match. */
export async function regroup(
  tx: Transaction,
  plan: Plan,
  { leavingIds = [], removedIds = [], waitFor }: Regrouping,
  now: number,
): Promise<void> {
  const departingIds = [...leavingIds, ...removedIds];
  const memberIds = without(plan.memberIds, departingIds);
  const [longestStanding] = memberIds;
  if (longestStanding === undefined) {
    erasePlan(tx, plan);
    return;
  }

  const likes = await withdrawLikes(tx, plan, departingIds);
  for (const userId of departingIds) deleteMembership(tx, plan.id, userId);

  const ownerId = memberIds.includes(plan.ownerId) ? plan.ownerId : longestStanding;
  if (ownerId !== plan.ownerId) tx.update(docs.member(plan.id, ownerId), { role: 'owner' });

  const group = {
    ownerId,
    memberIds,
    finishedIds: without(plan.finishedIds, departingIds),
    removedIds: [...plan.removedIds, ...removedIds],
    waitFor: waitFor ?? waitForAfter(plan, memberIds.length),
  };
  tx.update(docs.plan(plan.id), { ...group, ...matchChanges({ ...plan, ...group }, likes, now) });
}

/** Does nothing for someone who is not in the plan, so it can be repeated. */
export function leave(planId: string, userId: string, now: number): Promise<void> {
  return transact(async (tx) => {
    const [plan] = await read(tx, docs.plan(planId));
    if (plan?.memberIds.includes(userId)) await regroup(tx, plan, { leavingIds: [userId] }, now);
  });
}
