import type { DocumentData, UpdateData } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { isDeepStrictEqual } from 'node:util';

import { personOf, type Person, type Profile } from '@domain/profile';

import {
  collections,
  docs,
  find,
  friendshipsOf,
  plansOf,
  read,
  transact,
  updateExisting,
  type Ref,
} from '../database';
import type { Trigger } from '../trigger';

function updateCopies<Data extends DocumentData>(
  userId: string,
  refs: Ref<Data>[],
  changesFor: (person: Person, data: Data) => UpdateData<Data>,
): Promise<void> {
  return transact(async (tx) => {
    // Events come in any order, so the profile is read afresh.
    const [profile] = await read(tx, docs.profile(userId));
    if (profile) await updateExisting(tx, refs, (data) => changesFor(personOf(profile), data));
  });
}

async function carryToCopies(userId: string): Promise<void> {
  const [plans, friendships, invites] = await Promise.all([
    find(plansOf(userId)),
    find(friendshipsOf(userId)),
    find(collections.invites().where('fromUserId', '==', userId)),
  ]);
  const members = plans.map(({ id }) => docs.member(id, userId));

  await Promise.all([
    updateCopies(userId, members, (person) => person),
    updateCopies(userId, invites, (person) => ({ from: person })),
    updateCopies(userId, friendships, (person, { requesterId }) =>
      requesterId === userId ? { requester: person } : { addressee: person },
    ),
  ]);
}

export function onProfileChanged(): Trigger {
  return onDocumentUpdated({ document: 'users/{userId}', retry: true }, async ({ data }) => {
    if (!data) return;
    const before = personOf(data.before.data() as Profile);
    const after = personOf(data.after.data() as Profile);
    if (!isDeepStrictEqual(before, after)) await carryToCopies(after.userId);
  });
}
