import { FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';

import type { PlanInvite } from '@domain/friends';
import type { Plan } from '@domain/plan';
import type { Person } from '@domain/profile';

import { docs, transact, updateExisting } from '../database';
import type { PushSender } from '../dependencies';
import { notify } from '../notifications/notify';
import { aboutPlan, fromPerson } from '../notifications/payload-parts';

export type Invitation = { plan: Plan; from: Person; userIds: string[] };

export function storeInvites(
  tx: Transaction,
  { plan, from, userIds }: Invitation,
  now: number,
): void {
  for (const toUserId of userIds) {
    tx.set(docs.invite(plan.id, toUserId), {
      planId: plan.id,
      fromUserId: from.userId,
      toUserId,
      from,
      planTitle: plan.title,
      planCode: plan.code,
      status: 'sent',
      createdAt: now,
    });
  }
}

export function notifyInvited(
  push: PushSender,
  { plan, from, userIds }: Invitation,
): Promise<void> {
  return notify(push, userIds, {
    kind: 'invite',
    ...aboutPlan(plan),
    ...fromPerson(from),
    planCode: plan.code,
  });
}

/** Deletes invites, and frees the people they were for to be invited by someone else. */
export async function withdrawInvites(invites: Query<PlanInvite, PlanInvite>): Promise<void> {
  // One at a time, since several may change the same plan.
  for (const invite of (await invites.get()).docs) {
    const { planId, toUserId } = invite.data();
    await transact(async (tx) => {
      const changes = { invitedIds: FieldValue.arrayRemove(toUserId) };
      await updateExisting(tx, [docs.plan(planId)], () => changes);
      tx.delete(invite.ref);
    });
  }
}
