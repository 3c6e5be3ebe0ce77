import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { callable, type Callable } from '../callable';
import type { Context } from '../context';
import {
  collections,
  deleteAll,
  docs,
  find,
  friendshipsOf,
  plansOf,
  read,
  transact,
  updateExisting,
} from '../database';
import { withdrawInvites } from '../plans/invites';
import { leave } from '../plans/regroup';

const PLANS_AT_ONCE = 20;

async function leaveEveryPlan(userId: string, now: number): Promise<void> {
  const plans = await find(plansOf(userId));
  while (plans.length > 0) {
    await Promise.all(plans.splice(0, PLANS_AT_ONCE).map(({ id }) => leave(id, userId, now)));
  }
}

async function strikeFromPlans(list: 'invitedIds' | 'removedIds', userId: string): Promise<void> {
  const plans = await find(collections.plans().where(list, 'array-contains', userId));
  const changes = { [list]: FieldValue.arrayRemove(userId) };
  await transact((tx) => updateExisting(tx, plans, () => changes));
}

async function deleteOwnCollections(userId: string): Promise<void> {
  const own = await docs.profile(userId).listCollections();
  await Promise.all(own.map((collection) => getFirestore().recursiveDelete(collection)));
}

async function removeTraces(userId: string, now: number): Promise<void> {
  const db = getFirestore();
  await leaveEveryPlan(userId, now);
  await withdrawInvites(collections.invites().where('fromUserId', '==', userId));
  await Promise.all([
    strikeFromPlans('invitedIds', userId),
    strikeFromPlans('removedIds', userId),
    deleteAll(collections.invites().where('toUserId', '==', userId)),
    deleteAll(friendshipsOf(userId)),
    deleteAll(db.collectionGroup('blocked').where('userId', '==', userId)),
    deleteAll(db.collectionGroup('notices').where('payload.fromUserId', '==', userId)),
    deleteOwnCollections(userId),
  ]);
}

function deleteProfile(userId: string): Promise<void> {
  return transact(async (tx) => {
    const [profile] = await read(tx, docs.profile(userId));
    if (profile) tx.delete(docs.code(profile.inviteCode)).delete(docs.profile(userId));
  });
}

/** Every step can be repeated, so calling again finishes a deletion that failed half-way. */
export function deleteAccount({ now }: Context): Callable {
  return callable(
    'deleteAccount',
    async (_input, caller) => {
      // The profile outlasts the long part, so that after a failure the app still opens Settings.
      await removeTraces(caller.id, now());
      await deleteProfile(caller.id);
      // Nothing can be added without a profile. This catches what arrived during the first pass.
      await removeTraces(caller.id, now());

      // Unlike `deleteUser`, this accepts a record that is gone already.
      const [failure] = (await getAuth().deleteUsers([caller.id])).errors;
      if (failure) throw new Error(failure.error.message);
      return null;
    },
    { timeoutSeconds: 300 },
  );
}
