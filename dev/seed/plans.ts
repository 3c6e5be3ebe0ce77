import { format, nextFriday } from 'date-fns';
import { doc, setDoc } from 'firebase/firestore';

import type { Plan } from '@domain/plan';

import { TOWN_CENTER } from '../demo-town/port-alder';
import type { Client } from '../emulators/client';
import { allLike, join, newPlan, operation, send } from '../emulators/planning';

export type Cast = Record<'maya' | 'theo' | 'jun' | 'priya', Client>;

const OLD_HARBOUR = { center: TOWN_CENTER, locationLabel: 'Old Harbour' };

// So that whoever swipes last sees a few cards before the match.
const OPENING_PASSES = 2;

async function likeAllButTheFirst(member: Client, plan: Plan, cards = Infinity): Promise<void> {
  const operations = plan.placeIds
    .slice(0, cards)
    .map((placeId, position) => operation(position < OPENING_PASSES ? 'pass' : 'like', placeId));
  await send(member, plan, operations);
}

/** Matched, and everyone has seen the reveal. */
export async function seedPastMatch({ maya, theo, priya }: Cast): Promise<void> {
  const plan = await newPlan(theo, {
    ...OLD_HARBOUR,
    title: 'Drinks after work',
    activityTypes: ['bar'],
  });
  const members = [theo, maya, priya];
  await join(plan, maya, priya);
  await allLike(members, plan, 'demo-the-lantern-room');
  for (const { backend, userId } of members) {
    await setDoc(doc(backend.db, 'users', userId, 'reveals', plan.id), {
      planId: plan.id,
      seen: true,
    });
  }
}

/** Only Maya has yet to swipe. */
export async function seedFridayDinner({ maya, theo, jun }: Cast): Promise<void> {
  const plan = await newPlan(maya, {
    ...OLD_HARBOUR,
    title: 'Friday dinner',
    activityTypes: ['restaurant', 'bar'],
    scheduledFor: `${format(nextFriday(new Date()), 'yyyy-MM-dd')}T19:30`,
  });
  await join(plan, theo, jun);
  await likeAllButTheFirst(theo, plan);
  await likeAllButTheFirst(jun, plan, 24);
}

export async function seedInvite({ maya, priya }: Cast): Promise<void> {
  const plan = await newPlan(priya, {
    ...OLD_HARBOUR,
    title: 'Sunday outdoors',
    activityTypes: ['outdoor', 'winery'],
    radiusKm: 8,
  });
  await likeAllButTheFirst(priya, plan);
  await priya.call('inviteFriends', { planId: plan.id, userIds: [maya.userId] });
}

/** Jun is alone in it and has finished, so whoever joins can match at once. */
export async function seedOpenPlan({ jun }: Cast): Promise<Plan> {
  const plan = await newPlan(jun, {
    ...OLD_HARBOUR,
    title: 'Coffee and cake',
    activityTypes: ['cafe', 'dessert'],
  });
  await likeAllButTheFirst(jun, plan);
  return plan;
}
