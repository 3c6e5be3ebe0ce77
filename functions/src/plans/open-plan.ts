import type { Transaction } from 'firebase-admin/firestore';

import { artworkSubjectSchema } from '@domain/place';
import type { Deck, Plan } from '@domain/plan';
import type { Person } from '@domain/profile';

import { requireAllowance } from '../allowance';
import { unusedCode } from '../codes';
import { docs } from '../database';
import { createMembership } from './membership';
import { WITHOUT_END } from './schedule';

type Settings = Pick<
  Plan,
  | 'title'
  | 'centerLat'
  | 'centerLng'
  | 'locationLabel'
  | 'radiusKm'
  | 'activityTypes'
  | 'area'
  | 'scheduledAt'
  | 'waitFor'
  | 'invitedIds'
>;

type Draft = { organizer: Person; settings: Settings; deck: Deck };

/** Stores a new plan with its code, its deck and its first member. */
export async function openPlan(
  tx: Transaction,
  { organizer, settings, deck }: Draft,
  now: number,
): Promise<Plan> {
  const ownerId = organizer.userId;
  const allowance = await requireAllowance(tx, { rate: 'newPlans', holderId: ownerId, now });
  const plan: Plan = {
    ...settings,
    id: deck.planId,
    ownerId,
    code: await unusedCode(tx, 'plan'),
    status: 'open',
    memberIds: [ownerId],
    finishedIds: [],
    removedIds: [],
    placeIds: deck.places.map(({ id }) => id),
    cover: artworkSubjectSchema.parse(deck.places[0]),
    matchedPlaceId: null,
    matchedPlace: null,
    matchedAt: null,
    endedAt: null,
    listedUntil: WITHOUT_END,
    nextPlanId: null,
    createdAt: now,
  };

  allowance.spend();
  tx.create(docs.plan(plan.id), plan);
  tx.create(docs.deck(plan.id), deck);
  tx.create(docs.code(plan.code), { targetId: plan.id });
  createMembership(tx, plan, organizer, now);
  return plan;
}
