import { personSchema } from '@domain/profile';

import { requireProfile } from '../accounts/require-profile';
import { callable, type Callable } from '../callable';
import { lookUpCode } from '../codes';
import type { Context } from '../context';
import { docs, read, transact } from '../database';
import { refusal } from '../refusal';
import { admit, requireWelcome } from './membership';

export function previewPlan({ now }: Context): Callable {
  return callable('previewPlan', async ({ code }, caller) => {
    const planId = await lookUpCode({ kind: 'plan', code, userId: caller.id, now: now() });
    return transact(async (tx) => {
      const [plan] = await read(tx, docs.plan(planId));
      if (!plan) throw refusal('code-not-found');
      requireWelcome(plan, caller.id);

      // The organizer is the longest-standing member, and so comes first.
      const members = await read(tx, ...plan.memberIds.map((id) => docs.member(planId, id)));
      return {
        title: plan.title,
        locationLabel: plan.locationLabel,
        radiusKm: plan.radiusKm,
        activityTypes: plan.activityTypes,
        scheduledAt: plan.scheduledAt,
        area: plan.area,
        cover: plan.cover,
        people: members.map((member) => personSchema.parse(member)),
        deckSize: plan.placeIds.length,
        joinedPlanId: plan.memberIds.includes(caller.id) ? planId : null,
      };
    });
  });
}

export function joinPlan({ now }: Context): Callable {
  return callable('joinPlan', async ({ code }, caller) => {
    const planId = await lookUpCode({ kind: 'plan', code, userId: caller.id, now: now() });
    await transact(async (tx) => {
      const person = await requireProfile(tx, caller.id);
      const [plan] = await read(tx, docs.plan(planId));
      if (!plan) throw refusal('code-not-found');
      await admit(tx, plan, person, now());
    });
    return { planId };
  });
}
