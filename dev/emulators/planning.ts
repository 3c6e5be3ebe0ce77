// Short ways to arrange a plan, shared by the tests, the stress run and the benchmark.
import { doc, getDocFromServer } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import type { CallAnswer, CallInput } from '@domain/calls';
import { planSchema, type Plan } from '@domain/plan';
import type { Operation } from '@domain/swipes';

import type { Client } from './client';

type SwipeAnswer = Promise<CallAnswer<'recordSwipe'>>;

export const MONTEVIDEO = { lat: -34.903, lng: -56.188 };

/** Sixty restaurants in Montevideo, unless `choices` say otherwise. */
export function planRequest(
  choices: Partial<CallInput<'createPlan'>> = {},
): CallInput<'createPlan'> {
  return {
    requestId: randomUUID(),
    title: 'Friday dinner',
    locationLabel: 'Centro',
    center: MONTEVIDEO,
    radiusKm: 3,
    activityTypes: ['restaurant'],
    scheduledFor: null,
    ...choices,
  };
}

export async function readPlan(member: Client, { id }: Pick<Plan, 'id'>): Promise<Plan> {
  return planSchema.parse((await getDocFromServer(doc(member.backend.db, 'plans', id))).data());
}

export async function newPlan(
  organizer: Client,
  choices: Partial<CallInput<'createPlan'>> = {},
): Promise<Plan> {
  const { planId } = await organizer.call('createPlan', planRequest(choices));
  return readPlan(organizer, { id: planId });
}

/** One after another, so that their standing is in this order. */
export async function join(plan: Plan, ...people: Client[]): Promise<void> {
  for (const person of people) await person.call('joinPlan', { code: plan.code });
}

export function operation(action: Operation['action'], placeId: string): Operation {
  return { id: randomUUID(), placeId, action };
}

export function send(member: Client, plan: Plan, operations: Operation[]): SwipeAnswer {
  return member.call('recordSwipe', { planId: plan.id, operations });
}

/** Does one thing to each of the places, in one batch. */
export function swipe(
  member: Client,
  plan: Plan,
  action: Operation['action'],
  ...placeIds: string[]
): SwipeAnswer {
  const operations = placeIds.map((placeId) => operation(action, placeId));
  return send(member, plan, operations);
}

/** The first card, unless another is named. */
export async function allLike(
  members: Client[],
  plan: Plan,
  placeId = plan.cover.id,
): Promise<void> {
  for (const member of members) await swipe(member, plan, 'like', placeId);
}
