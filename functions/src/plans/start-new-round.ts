import type { Transaction } from 'firebase-admin/firestore';

import { limits } from '@domain/limits';
import { finishedWithoutMatch, wallTimeOf, type Plan } from '@domain/plan';
import type { Person } from '@domain/profile';

import { requireProfile } from '../accounts/require-profile';
import { callable, WITH_PLACES, type Callable } from '../callable';
import type { Context } from '../context';
import { collections, docs, read, transact } from '../database';
import { withoutBlocked } from '../friends/relations';
import { refusal } from '../refusal';
import { without } from '../without';
import { readAsMember, readDeck } from './access';
import { notifyInvited, storeInvites, type Invitation } from './invites';
import { admit } from './membership';
import { openPlan } from './open-plan';

type Round = {
  /** The plan that it is started from, which gives the settings and the people. */
  previous: Plan;
  /** The last round played since, or else `previous`. */
  latest: Plan;
  organizer: Person;
};

/** Follows a plan's later rounds, for as long as the person was in each. */
async function latestRound(tx: Transaction, plan: Plan, userId: string): Promise<Plan> {
  if (plan.nextPlanId === null || !plan.memberIds.includes(userId)) return plan;
  const [next] = await read(tx, docs.plan(plan.nextPlanId));
  return next ? latestRound(tx, next, userId) : plan;
}

async function openRound(
  tx: Transaction,
  { catalog, now }: Context,
  { previous, latest, organizer }: Round,
): Promise<Invitation> {
  const { title, centerLat, centerLng, locationLabel, radiusKm, activityTypes } = previous;
  const scheduledAt = (previous.scheduledAt ?? 0) > now() ? previous.scheduledAt : null;
  const choices = {
    center: { lat: centerLat, lng: centerLng },
    radiusKm,
    activityTypes,
    scheduledFor: wallTimeOf({ area: previous.area, scheduledAt }),
  };
  const earlierPlaceIds = [...(await readDeck(tx, latest)).earlierPlaceIds, ...latest.placeIds];
  const built = await catalog.buildDeck(choices, earlierPlaceIds);
  if (!built) throw refusal('outside-areas');
  if (built.places.length === 0) throw refusal('no-new-places');

  const others = without(previous.memberIds, [organizer.userId]);
  const settings = {
    title,
    centerLat,
    centerLng,
    locationLabel,
    radiusKm,
    activityTypes,
    area: built.area,
    scheduledAt,
    waitFor: Math.max(limits.members.min, previous.memberIds.length),
    invitedIds: await withoutBlocked(tx, organizer.userId, others),
  };
  const deck = { planId: collections.plans().doc().id, places: built.places, earlierPlaceIds };
  const plan = await openPlan(tx, { organizer, settings, deck }, now());

  const invitation = { plan, from: organizer, userIds: plan.invitedIds };
  storeInvites(tx, invitation, now());
  tx.update(docs.plan(previous.id), { nextPlanId: plan.id });
  if (latest !== previous && latest.memberIds.includes(organizer.userId)) {
    tx.update(docs.plan(latest.id), { nextPlanId: plan.id });
  }
  return invitation;
}

export function startNewRound(context: Context): Callable {
  return callable(
    'startNewRound',
    async ({ planId }, caller) => {
      const invitation = await transact(async (tx): Promise<Invitation> => {
        const previous = await readAsMember(tx, planId, caller.id);
        const person = await requireProfile(tx, caller.id);
        const latest = await latestRound(tx, previous, caller.id);
        if (latest !== previous && latest.status === 'open') {
          await admit(tx, latest, person, context.now());
          return { plan: latest, from: person, userIds: [] };
        }
        if (previous.status === 'open' && !finishedWithoutMatch(previous)) {
          throw refusal('plan-still-open');
        }
        return openRound(tx, context, { previous, latest, organizer: person });
      });

      await notifyInvited(context.push, invitation);
      return { planId: invitation.plan.id };
    },
    WITH_PLACES,
  );
}
