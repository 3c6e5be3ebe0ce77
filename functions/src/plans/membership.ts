import type { Transaction } from 'firebase-admin/firestore';

import { limits } from '@domain/limits';
import type { Plan } from '@domain/plan';
import type { Person } from '@domain/profile';

import { docs, read } from '../database';
import { refusal } from '../refusal';
import { without } from '../without';
import { requireOpen } from './access';

export function createMembership(tx: Transaction, plan: Plan, person: Person, now: number): void {
  const { id: planId } = plan;
  const { userId } = person;
  tx.create(docs.member(planId, userId), {
    ...person,
    planId,
    role: userId === plan.ownerId ? 'owner' : 'member',
    joinedAt: now,
    swipedCount: 0,
    finishedDeck: false,
  });
  tx.create(docs.swipes(planId, userId), {
    planId,
    userId,
    entries: [],
    operationIds: [],
    createdAt: now,
  });
}

export function deleteMembership(tx: Transaction, planId: string, userId: string): void {
  tx.delete(docs.member(planId, userId));
  tx.delete(docs.swipes(planId, userId));
  tx.delete(docs.invite(planId, userId));
  tx.delete(docs.reveal(planId, userId));
  tx.delete(docs.told(planId, userId));
}

export function requireRoom(plan: Plan): void {
  if (plan.memberIds.length >= limits.members.max) throw refusal('plan-full');
}

/** Those of the people who are outside the plan and blocked by its organizer. */
export async function shutOutOf(tx: Transaction, plan: Plan, userIds: string[]): Promise<string[]> {
  const outsiderIds = without(userIds, plan.memberIds);
  const blocks = await read(tx, ...outsiderIds.map((id) => docs.block(plan.ownerId, id)));
  return outsiderIds.filter((_id, index) => blocks[index]);
}

/** Refuses someone who may not enter the plan. A member of an open plan passes. */
export function requireWelcome(plan: Plan, userId: string): void {
  requireOpen(plan);
  if (plan.removedIds.includes(userId)) throw refusal('removed');
  if (!plan.memberIds.includes(userId)) requireRoom(plan);
}

/** Adds the person to the plan, unless they are in it. */
export async function admit(
  tx: Transaction,
  plan: Plan,
  person: Person,
  now: number,
): Promise<void> {
  const { userId } = person;
  if ((await shutOutOf(tx, plan, [userId])).length > 0) throw refusal('code-not-found');
  requireWelcome(plan, userId);
  if (plan.memberIds.includes(userId)) return;

  const [invite] = await read(tx, docs.invite(plan.id, userId));
  if (invite) tx.update(docs.invite(plan.id, userId), { status: 'joined' });
  createMembership(tx, plan, person, now);
  tx.update(docs.plan(plan.id), {
    memberIds: [...plan.memberIds, userId],
    invitedIds: without(plan.invitedIds, [userId]),
  });
}
