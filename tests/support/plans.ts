import { randomUUID } from 'node:crypto';

import { newPerson } from './people';
import { readPlan } from './reading';

export const MONTEVIDEO = { lat: -34.903, lng: -56.188 };

const CAST = ['Maya', 'Theo', 'Jun', 'Priya'];

export function planRequest(choices = {}) {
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

/** Sixty restaurants in Montevideo, unless `choices` say otherwise. Gives the plan's document. */
export async function newPlan(organizer, choices = {}) {
  const { planId } = await organizer.call('createPlan', planRequest(choices));
  return readPlan(organizer, { id: planId });
}

/** One after another, so that their standing is in this order. */
export async function join(plan, ...people) {
  for (const person of people) await person.call('joinPlan', { code: plan.code });
}

/** Maya organizes. Theo, Jun and Priya join in that order, then guests, up to `size` members. */
export async function planWith(size, choices = {}) {
  const members = [];
  // The Functions emulator starts a process for each concurrent call, so in turn is quicker.
  while (members.length < size) {
    members.push(await newPerson(CAST[members.length] ?? `Guest ${members.length + 1}`));
  }
  const [maya, theo, jun, priya] = members;
  const plan = await newPlan(maya, choices);
  await join(plan, ...members.slice(1));
  return { plan: await readPlan(maya, plan), members, maya, theo, jun, priya };
}

export function operation(action, placeId) {
  return { id: randomUUID(), placeId, action };
}

export function send(person, plan, operations) {
  return person.call('recordSwipe', { planId: plan.id, operations });
}

/** Does one thing to each of the places, in one batch. */
export function swipe(person, plan, action, ...placeIds) {
  return send(
    person,
    plan,
    placeIds.map((placeId) => operation(action, placeId)),
  );
}

export async function allLike(people, plan, placeId = plan.placeIds[0]) {
  for (const person of people) await swipe(person, plan, 'like', placeId);
}

export async function allPassEverything(people, plan) {
  for (const person of people) await swipe(person, plan, 'pass', ...plan.placeIds);
}
