import type { Transaction } from 'firebase-admin/firestore';

import type { Plan } from '@domain/plan';

import { docs } from '../database';
import { deleteMembership } from './membership';

/** Deletes a plan and everything kept for it, all at once. */
export function erasePlan(tx: Transaction, plan: Plan): void {
  for (const userId of plan.memberIds) deleteMembership(tx, plan.id, userId);
  for (const userId of plan.invitedIds) tx.delete(docs.invite(plan.id, userId));
  for (const placeId of plan.placeIds) tx.delete(docs.tally(plan.id, placeId));
  tx.delete(docs.planCounter(plan.id, 'reminders'));
  tx.delete(docs.code(plan.code));
  tx.delete(docs.deck(plan.id));
  tx.delete(docs.plan(plan.id));
}
