import type { Transaction } from 'firebase-admin/firestore';

import type { Deck, Plan } from '@domain/plan';

import { docs, read } from '../database';
import { refusal } from '../refusal';

export async function readAsMember(tx: Transaction, planId: string, userId: string): Promise<Plan> {
  const [plan] = await read(tx, docs.plan(planId));
  if (!plan?.memberIds.includes(userId)) throw refusal('not-a-member');
  return plan;
}

export async function readAsOrganizer(
  tx: Transaction,
  planId: string,
  userId: string,
): Promise<Plan> {
  const plan = await readAsMember(tx, planId, userId);
  if (plan.ownerId !== userId) throw refusal('not-organizer');
  return plan;
}

export function requireOpen(plan: Plan): void {
  if (plan.status !== 'open') throw refusal('plan-ended');
}

export async function readDeck(tx: Transaction, plan: Plan): Promise<Deck> {
  const [deck] = await read(tx, docs.deck(plan.id));
  if (!deck) throw new Error(`Plan ${plan.id} has no deck.`);
  return deck;
}
