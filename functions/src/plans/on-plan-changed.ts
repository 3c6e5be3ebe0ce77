import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import type { Place } from '@domain/place';
import { finishedWithoutMatch, wallTimeOf, type Plan } from '@domain/plan';

import type { Context } from '../context';
import { collections, deleteAll, docs, read, transact } from '../database';
import type { PushSender } from '../dependencies';
import { fingerprint } from '../fingerprint';
import { aboutPlan } from '../notifications/payload-parts';
import type { Trigger } from '../trigger';
import { readDeck } from './access';
import { announce } from './announce';

/** Copies the matched place onto the plan, and gives each member a reveal. */
function prepareReveals(planId: string): Promise<Place | undefined> {
  return transact(async (tx) => {
    const [plan] = await read(tx, docs.plan(planId));
    if (!plan) return undefined;
    const { places } = await readDeck(tx, plan);
    const refs = plan.memberIds.map((userId) => docs.reveal(planId, userId));
    const reveals = await read(tx, ...refs);

    const matchedPlace = places.find(({ id }) => id === plan.matchedPlaceId);
    if (!plan.matchedPlace) tx.update(docs.plan(planId), { matchedPlace });
    // A phone that had the plan open may have marked its reveal seen already.
    const missing = refs.filter((_ref, index) => !reveals[index]);
    for (const ref of missing) tx.create(ref, { planId, seen: false });
    return matchedPlace;
  });
}

async function announceMatch(push: PushSender, plan: Plan): Promise<void> {
  const place = await prepareReveals(plan.id);
  if (!place) return;
  await announce(push, {
    key: 'match',
    userIds: plan.memberIds,
    payload: { kind: 'match', ...aboutPlan(plan), placeName: place.name },
  });
}

async function announceNoMatch(push: PushSender, planId: string): Promise<void> {
  const plan = (await docs.plan(planId).get()).data();
  if (!plan || !finishedWithoutMatch(plan)) return;
  await announce(push, {
    // Undoing and redoing the last card is not news. A different group finishing is.
    key: `no-match-${fingerprint(plan.memberIds)}`,
    userIds: plan.memberIds,
    payload: { kind: 'no-match', ...aboutPlan(plan) },
  });
}

async function announceNewTime(push: PushSender, moved: Plan, eventId: string): Promise<void> {
  const plan = (await docs.plan(moved.id).get()).data();
  if (plan?.scheduledAt !== moved.scheduledAt) return;
  await announce(push, {
    key: eventId,
    userIds: moved.memberIds.filter((userId) => userId !== moved.ownerId),
    payload: { kind: 'date-moved', ...aboutPlan(plan), scheduledFor: wallTimeOf(plan) },
  });
}

/** Events come late, twice and out of order, so each step checks that its news still holds. */
export function onPlanChanged({ push }: Context): Trigger {
  return onDocumentUpdated({ document: 'plans/{planId}', retry: true }, async ({ id, data }) => {
    if (!data) return;
    const before = data.before.data() as Plan;
    const after = data.after.data() as Plan;

    if (before.status === 'open' && after.status !== 'open') {
      if (after.status === 'matched') await announceMatch(push, after);
      await deleteAll(collections.invites().where('planId', '==', after.id));
    }
    if (!finishedWithoutMatch(before) && finishedWithoutMatch(after)) {
      await announceNoMatch(push, after.id);
    }
    if (before.scheduledAt !== after.scheduledAt) await announceNewTime(push, after, id);
  });
}
